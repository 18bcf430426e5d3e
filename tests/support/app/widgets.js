import { getDayNumber, parseMachineList } from '@rackyield/core';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { buildFleet } from '@/domain/fleet/fleet';
import { PERSISTENT_STATES } from '@/stores/storeDefinitions';
import { renderAndroidWidget } from '@/widgets/androidWidgets';
import { buildWidgetSnapshot } from '@/widgets/snapshot';
import { buildMachineRow } from '../../../dev/fakes/createFakeMarketplace';

export const FETCHED_AT = new Date(2026, 10, 18, 14, 2);
const DIMENSIONS_BY_WIDGET_NAME = {
  Fleet: { width: 338, height: 158 },
  MachineSmall: { width: 158, height: 158 },
  MachineMedium: { width: 338, height: 158 },
  MachineLarge: { width: 338, height: 354 },
  Earnings: { width: 158, height: 158 },
};

/** Builds a Premium user's snapshot. Each of `machines` overrides the fields of a healthy row. */
export function buildTestSnapshot({
  machines = ['a', 'b', 'c', 'd', 'e'].map((letter) => ({ hostname: `rig-${letter}` })),
  entitlement = { premium: true, expiresAt: null, willRenew: null },
  earnings = {},
  hasBillingScope = true,
  savedSettings = null,
} = {}) {
  const fetchedAt = FETCHED_AT.toISOString();
  const rows = machines?.map((fields, index) => buildMachineRow({ id: index + 1, ...fields }));
  const fleet =
    rows &&
    buildFleet({
      machines: parseMachineList({ machines: rows }, FETCHED_AT),
      machineIds: [],
      nicknames: {},
      isPremium: entitlement?.premium === true,
    });
  const states = {
    ...PERSISTENT_STATES,
    credential: { ...PERSISTENT_STATES.credential, validatedAt: fetchedAt, hasBillingScope },
    plan: { entitlement },
    alerts: { savedSettings },
    fleet: { machines: fleet ?? null, fetchedAt },
  };
  return buildWidgetSnapshot(states, {
    currentTime: FETCHED_AT,
    earnings: earnings && {
      today: '187',
      last30: '8786',
      balance: '1550.42',
      dayNumber: getDayNumber(FETCHED_AT),
      fetchedAt,
      ...earnings,
    },
  });
}

/** Returns the tree that the library sends to native code for `element`, flattened depth first. */
export function listNativeNodes(element) {
  const flattenNode = (node) => [node, ...node.children.flatMap(flattenNode)];
  return flattenNode(buildWidgetTree(element));
}

/** Returns the native nodes of one Android widget. */
export function drawAndroidWidget(widgetName, snapshot, options = {}) {
  const { currentTime = FETCHED_AT, colorScheme = 'light', dimensions } = options;
  const widgetInfo = { widgetName, ...(dimensions ?? DIMENSIONS_BY_WIDGET_NAME[widgetName]) };
  return listNativeNodes(renderAndroidWidget(snapshot, widgetInfo, currentTime)[colorScheme]);
}

/** Returns the texts among `nodes`, in reading order. */
export function listTexts(nodes) {
  return nodes.filter((node) => node.type === 'TextWidget').map((node) => node.props.text);
}
