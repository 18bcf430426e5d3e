// The fixture is what release 1.0 stored. FixtureTests.swift opens the same file on iOS.
import { parseWidgetSnapshot } from '@/widgets/snapshot';
import { drawAndroidWidget, listTexts } from '../support/app/widgets';
import releasedSnapshot from './fixtures/snapshotVersion1.json';

function drawTexts(widgetName) {
  const snapshot = parseWidgetSnapshot(JSON.stringify(releasedSnapshot));
  const currentTime = new Date(releasedSnapshot.account.fleet.fetchedAt);
  return listTexts(drawAndroidWidget(widgetName, snapshot, { currentTime }));
}

test('its machines are drawn', () => {
  expect(drawTexts('MachineLarge')).toEqual(
    expect.arrayContaining(['rig-a', '2/4 rented', 'rig-b', 'Offline', 'rig-c', 'rig-d']),
  );
});

test('its earnings are drawn', () => {
  expect(drawTexts('Earnings')).toEqual(
    expect.arrayContaining(['$187.00', '$8,786.00', '$1,550.42']),
  );
});

test('its four machines are not presented as the whole fleet', () => {
  expect(drawTexts('Fleet')).toContain('No data yet');
});
