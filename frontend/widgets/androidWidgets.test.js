import { DAY_MS, HOUR_MS } from '@rackyield/core';
import fc from 'fast-check';
import { darkTheme, fontFamilies, lightTheme } from '@/styles/tokens';
import appJson from '../../app.json';
import {
  buildTestSnapshot,
  drawAndroidWidget,
  FETCHED_AT,
  listTexts,
} from '../../tests/support/app/widgets';
import { KIND_BY_WIDGET_NAME } from './androidWidgets';
import { SIGNED_OUT_SNAPSHOT } from './snapshot';

const MACHINE_WIDGETS = ['MachineSmall', 'MachineMedium', 'MachineLarge'];
const ALL_WIDGETS = ['Fleet', ...MACHINE_WIDGETS, 'Earnings'];
const FREE_PLAN = { entitlement: { premium: false } };
const [, PLUGIN_OPTIONS] = appJson.expo.plugins.find(
  ([pluginName]) => pluginName === 'react-native-android-widget',
);

const getLaterTime = (durationMs) => new Date(FETCHED_AT.getTime() + durationMs);
const drawState = (widgetName, state, options) =>
  drawAndroidWidget(widgetName, buildTestSnapshot(state), options);
const drawTexts = (...drawArguments) => listTexts(drawState(...drawArguments));
const drawMachine = (widgetName, fields) => drawState(widgetName, { machines: [fields] });
const listNames = (texts) => texts.filter((text) => text.startsWith('rig-'));
const listLinks = (nodes) => nodes.flatMap(({ props }) => props.clickActionData?.uri ?? []);
const findText = (nodes, text) => nodes.find(({ props }) => props.text === text).props;

// The logo's squares are the only ones with a margin on every side.
function listSquares(nodes) {
  return nodes
    .filter(({ props, children }) => children.length === 0 && props.borderRadius)
    .filter(({ props }) => props.margin.right === 0)
    .map(({ props }) => props.backgroundColor ?? props.borderStyle);
}

test('app.json declares exactly the widgets that can be drawn', () => {
  expect(PLUGIN_OPTIONS.widgets.map(({ name }) => name)).toEqual(Object.keys(KIND_BY_WIDGET_NAME));
});

test('app.json bundles the fonts that the widgets use', () => {
  expect(PLUGIN_OPTIONS.fonts.map((fontPath) => fontPath.split('/').at(-1))).toEqual([
    `${fontFamilies.regular}.ttf`,
    `${fontFamilies.bold}.ttf`,
  ]);
});

test.each([
  ['MachineSmall', ['rig-a']],
  ['MachineMedium', ['rig-a', 'rig-b']],
  ['MachineLarge', ['rig-a', 'rig-b', 'rig-c', 'rig-d']],
])('%s shows the first machines in order', (widgetName, expectedNames) => {
  expect(listNames(drawTexts(widgetName))).toEqual(expectedNames);
});

test.each([
  ['MachineSmall', ['rackyield://machine/1']],
  ['MachineMedium', ['rackyield://fleet', 'rackyield://machine/1', 'rackyield://machine/2']],
  ['Earnings', ['rackyield://earnings']],
])('%s links to its screens', (widgetName, expectedLinks) => {
  expect(listLinks(drawState(widgetName))).toEqual(expectedLinks);
});

describe.each(ALL_WIDGETS)('%s', (widgetName) => {
  test('asks a signed-out user to open the app', () => {
    const nodes = drawAndroidWidget(widgetName, SIGNED_OUT_SNAPSHOT);

    expect(listTexts(nodes)).toContain('Not signed in');
    expect(nodes[0].props.clickAction).toBe('OPEN_APP');
  });

  test('shows no figure before the first response', () => {
    const texts = drawTexts(widgetName, { machines: null, earnings: null });

    expect(texts).toContain('No data yet');
    expect(texts.join()).not.toMatch(/\d/);
  });

  test.each([
    ['light', lightTheme],
    ['dark', darkTheme],
  ])('has a %s background', (colorScheme, theme) => {
    expect(drawState(widgetName, {}, { colorScheme })[0].props.backgroundColor).toBe(theme.card);
  });

  test('is not dimmed just under an hour after the update', () => {
    const nodes = drawState(widgetName, {}, { currentTime: getLaterTime(HOUR_MS - 1) });

    expect(nodes.map(({ props }) => props.color)).toContain(lightTheme.text);
    expect(findText(nodes, 'Updated 14:02').color).toBe(lightTheme.secondaryText);
  });

  test('is dimmed an hour after the update', () => {
    const nodes = drawState(widgetName, {}, { currentTime: getLaterTime(HOUR_MS) });

    expect(nodes.map(({ props }) => props.color)).not.toContain(lightTheme.text);
    expect(findText(nodes, 'Updated 14:02').color).toBe(lightTheme.warning);
  });

  test('dates an update of an earlier day', () => {
    const texts = drawTexts(widgetName, {}, { currentTime: getLaterTime(DAY_MS) });

    expect(texts).toContain('Updated Nov 18, 14:02');
  });

  test('fills the dimensions that the launcher reports', () => {
    const length = fc.integer({ min: 40, max: 900 });
    const property = fc.property(length, length, (width, height) => {
      const [root] = drawState(widgetName, {}, { dimensions: { width, height } });
      expect(root.props.width).toBeCloseTo(width);
      expect(root.props.height).toBeCloseTo(height);
    });

    fc.assert(property, { seed: 1, numRuns: 20 });
  });

  test('has finite lengths when the launcher reports no dimensions', () => {
    const [root] = drawState(widgetName, {}, { dimensions: { width: 0, height: 0 } });

    expect(root.props.width).toBeGreaterThan(0);
  });
});

describe.each(MACHINE_WIDGETS)('%s', (widgetName) => {
  const { rentedSlot, freeSlot } = lightTheme;

  test('draws one square per GPU with the rented count', () => {
    const nodes = drawMachine(widgetName, { slots: 'DxDx' });

    expect(listSquares(nodes)).toEqual([rentedSlot, freeSlot, rentedSlot, freeSlot]);
    expect(listTexts(nodes)).toContain('2/4 rented');
  });

  test.each([16, 64])('draws all of %i GPUs', (gpuCount) => {
    expect(listSquares(drawMachine(widgetName, { slots: 'D'.repeat(gpuCount) }))).toHaveLength(
      gpuCount,
    );
  });

  test('shows none of the last readings of an offline machine', () => {
    const nodes = drawMachine(widgetName, { slots: 'DD', timeout: 900 });

    expect(listSquares(nodes)).toEqual(['dashed', 'dashed']);
    expect(findText(nodes, 'Offline').color).toBe(lightTheme.danger);
    expect(listTexts(nodes).join()).not.toMatch(/rented|°C/);
  });

  test('shows omitted values as a dash and never as zero', () => {
    const omittedFields = { gpu_occupancy: null, gpu_max_cur_temp: null, earn_day: null };
    const nodes = drawMachine(widgetName, { slots: 'DD', ...omittedFields });

    expect(listSquares(nodes)).toEqual(['solid', 'solid']);
    expect(listTexts(nodes)).toContain('—/2 rented');
    expect(listTexts(nodes).join()).not.toMatch(/\$|°C/);
  });

  test('truncates a long name to one line', () => {
    const hostname = 'x'.repeat(200);

    expect(findText(drawMachine(widgetName, { hostname }), hostname)).toMatchObject({
      maxLines: 1,
      truncate: 'END',
    });
  });

  test.each([
    [79, lightTheme.secondaryText],
    [80, lightTheme.warning],
  ])('colours %i°C by the threshold of 80', (tempC, expectedColor) => {
    const nodes = drawMachine(widgetName, { gpu_max_cur_temp: tempC });

    expect(findText(nodes, `${tempC}°C`).color).toBe(expectedColor);
  });

  test('says when the key has no machines', () => {
    expect(drawTexts(widgetName, { machines: [] })).toEqual(
      expect.arrayContaining(['No machines', 'Updated 14:02']),
    );
  });

  test('shows only the live machine on the free plan', () => {
    expect(listNames(drawTexts(widgetName, FREE_PLAN))).toEqual(['rig-a']);
  });

  test('describes its machine to a screen reader', () => {
    expect(drawMachine(widgetName, { hostname: 'rig-a' })[0].props.accessibilityLabel).toBe(
      'rig-a, Running, 2 of 4 rented, 65°C, $24.16 a day. Updated 14:02',
    );
  });
});

test.each(['MachineMedium', 'MachineLarge'])('%s counts the locked machines', (widgetName) => {
  expect(drawTexts(widgetName, FREE_PLAN)).toContain('4 more machines with Premium');
});

describe('Earnings', () => {
  test('shows today, 30 days and the balance', () => {
    expect(drawState('Earnings')[0].props.accessibilityLabel).toBe(
      'Today $187.00. 30 days $8,786.00. Balance $1,550.42. Updated 14:02',
    );
    expect(drawTexts('Earnings')).toEqual(
      expect.arrayContaining(['$187.00', '$8,786.00', '$1,550.42']),
    );
  });

  test('requires Premium on the free plan', () => {
    expect(drawTexts('Earnings', FREE_PLAN)).toContain('Premium required');
  });

  test('explains a key without billing permission', () => {
    expect(drawTexts('Earnings', { hasBillingScope: false })).toContain('No billing access');
  });

  test('reduces the font size of a long amount', () => {
    const nodes = drawState('Earnings', { earnings: { today: '123456.78' } });

    expect(findText(nodes, '$123,456.78').fontSize).toBeLessThan(
      findText(drawState('Earnings'), '$187.00').fontSize,
    );
  });
});
