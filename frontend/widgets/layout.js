/** @import { LayoutNode } from './layoutNodes' */
import { getEarningsDisplay, getMachineDisplay } from './display';
import { getFleetDisplay } from './fleetDisplay';
import { buildFleetContent } from './fleetLayout';
import {
  createColumn,
  createRow,
  createSpacer,
  createText,
  getFittingFontSize,
  scaleNode,
} from './layoutNodes';
import { buildMachineList, buildSingleMachine } from './machineLayout';

/** @typedef {'fleet' | 'small' | 'medium' | 'large' | 'earnings'} WidgetKind */

/** The dimensions in points at which each layout has a scale of 1. */
export const BASE_DIMENSIONS = {
  fleet: { width: 330, height: 158 },
  small: { width: 158, height: 158 },
  medium: { width: 330, height: 158 },
  large: { width: 330, height: 290 },
  earnings: { width: 158, height: 158 },
};
const MAX_SCALE = 1.3;
const HORIZONTAL_PADDING = 14;
const AMOUNT_LABEL_WIDTH = 50;
const STALE_SLOT_ALPHA = '99';

/**
 * Builds a widget's layout. Launchers choose the dimensions, so the layout scales to fit them.
 * @param {object} options
 * @param {import('./snapshot').WidgetSnapshot} options.snapshot
 * @param {WidgetKind} options.kind
 * @param {{ width: number, height: number }} options.dimensions
 * @param {import('@/styles/tokens').Theme} options.theme
 * @param {Date} options.currentTime
 * @returns {LayoutNode}
 */
export function buildWidgetLayout({ snapshot, kind, dimensions, theme, currentTime }) {
  const display = getDisplay(snapshot, kind, currentTime);
  const base = BASE_DIMENSIONS[kind];
  const scale = Math.min(dimensions.width / base.width, dimensions.height / base.height, MAX_SCALE);
  const width = dimensions.width / scale;
  const context = {
    theme: display.isStale ? dimTheme(theme) : theme,
    width: width - 2 * HORIZONTAL_PADDING,
    size: kind,
  };
  const root = createColumn(
    {
      width,
      height: dimensions.height / scale,
      paddingHorizontal: HORIZONTAL_PADDING,
      paddingTop: display.machines && kind !== 'small' ? 6 : 12,
      paddingBottom: 12,
      borderRadius: 22,
      backgroundColor: theme.card,
    },
    [...buildContent(display, context), buildFooter(display, context.theme)],
  );
  const { link, accessibilityLabel } = display;
  return scaleNode({ ...root, link, accessibilityLabel }, scale);
}

function getDisplay(snapshot, kind, currentTime) {
  if (kind === 'fleet') return getFleetDisplay(snapshot, currentTime);
  if (kind === 'earnings') return getEarningsDisplay(snapshot, currentTime);
  return getMachineDisplay(snapshot, kind, currentTime);
}

// Dims by colour instead of opacity, which keeps the text's contrast above 4.5:1.
function dimTheme(theme) {
  const { secondaryText, rentedSlot } = theme;
  return {
    ...theme,
    text: secondaryText,
    accent: secondaryText,
    rentedSlot: rentedSlot + STALE_SLOT_ALPHA,
  };
}

function buildContent(display, context) {
  if (display.message) return buildMessage(display.message, context);
  if (display.fleet) return buildFleetContent(display.fleet, context);
  if (display.earnings) return buildEarnings(display.earnings, context);
  if (context.size === 'small') return buildSingleMachine(display.machines[0], context);
  return buildMachineList(display, context);
}

function buildMessage({ title, detail }, { theme }) {
  return [
    createSpacer(),
    createText(title, { fontSize: 14, color: theme.text, isBold: true, lineCount: 2 }),
    createText(detail, { fontSize: 12, color: theme.secondaryText, lineCount: 3 }),
    createSpacer(),
  ];
}

function buildEarnings({ date, today, last30, balance }, { theme, width }) {
  const buildAmountRow = (label, amount) =>
    createRow({ width }, [
      createText(label, { fontSize: 12, color: theme.secondaryText }),
      createSpacer(),
      createText(amount, {
        fontSize: getFittingFontSize(amount, {
          width: width - AMOUNT_LABEL_WIDTH,
          maxFontSize: 13,
        }),
        color: theme.text,
        isBold: true,
      }),
    ]);
  return [
    createRow({ width }, [
      createText('TODAY', { fontSize: 11, color: theme.secondaryText, isBold: true }),
      createSpacer(),
      createText(date, { fontSize: 11, color: theme.secondaryText }),
    ]),
    createText(today, {
      fontSize: getFittingFontSize(today, { width, maxFontSize: 28 }),
      color: theme.accent,
      isBold: true,
    }),
    createSpacer(),
    buildAmountRow('30 days', last30),
    buildAmountRow('Balance', balance),
    createSpacer(),
  ];
}

function buildFooter({ footer, isStale }, theme) {
  const buildSquare = (backgroundColor) =>
    createColumn({ width: 4.5, height: 4.5, margin: 0.5, borderRadius: 1.25, backgroundColor });
  const logo = createColumn({}, [
    createRow({}, [theme.freeSlot, theme.rentedSlot].map(buildSquare)),
    createRow({}, [theme.rentedSlot, theme.rentedSlot].map(buildSquare)),
  ]);
  const color = isStale ? theme.warning : theme.secondaryText;
  return createRow({}, [logo, createText(footer, { fontSize: 10, color, marginLeft: 4 })]);
}
