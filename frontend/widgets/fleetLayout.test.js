import { HOUR_MS } from '@rackyield/core';
import { lightTheme } from '@/styles/tokens';
import {
  buildTestSnapshot,
  drawAndroidWidget,
  FETCHED_AT,
  listTexts,
} from '../../tests/support/app/widgets';

const drawFleet = (machines) => drawAndroidWidget('Fleet', buildTestSnapshot({ machines }));
const LARGE_FLEET = [...Array(599).fill({}), { hostname: 'last', timeout: 600 }];

test('the last of 600 machines is named when it is offline', () => {
  expect(drawFleet(LARGE_FLEET)[0].props.accessibilityLabel).toBe(
    'last is offline. GPUs rented: 1,198 of 2,400. Machines offline: 1 of 600. Updated 14:02',
  );
});

test('one offline machine in 600 has a visible segment in the bar', () => {
  const segment = drawFleet(LARGE_FLEET).find(
    ({ props }) => props.backgroundColor === lightTheme.danger,
  );

  expect(segment.props.width).toBeGreaterThanOrEqual(segment.props.height);
});

test('a long name is truncated instead of its problem', () => {
  const nodes = drawFleet([{ hostname: 'frankfurt-hall-b-row-14-rack-07-unit-22', timeout: 600 }]);

  expect(listTexts(nodes)).toContainEqual(expect.stringMatching(/^frankfurt.+… is offline$/));
});

test('a key without machines gets no figures', () => {
  expect(listTexts(drawFleet([]))).toEqual([
    'No machines',
    'There are none on this key yet.',
    'Updated 14:02',
  ]);
});

test('checks that are an hour older than the machine list are dated and not green', () => {
  const snapshot = buildTestSnapshot({ machines: [{ slots: 'xx' }] });
  snapshot.account.fleet.overview.checkedAt = new Date(FETCHED_AT - HOUR_MS).toISOString();

  const nodes = drawAndroidWidget('Fleet', snapshot);

  expect(listTexts(nodes)).toContain('Last full check 13:02');
  expect(nodes.map(({ props }) => props.backgroundColor)).not.toContain(lightTheme.accent);
});
