import { describeListing, describeMaintenance } from './listing';

const getLocalTime = (day, hour, minute = 0) => new Date(2026, 10, day, hour, minute);
const createWindow = (day) => ({
  startsAt: getLocalTime(day, 6).toISOString(),
  endsAt: getLocalTime(day, 8).toISOString(),
});
const END_TIME = getLocalTime(20, 9).toISOString();

test.each([
  [true, END_TIME, 'Listed', 'Ends Nov 20, 2026 at 09:00'],
  [true, getLocalTime(18, 14).toISOString(), 'Listed', 'Ended Nov 18, 2026 at 14:00'],
  [true, null, 'Listed', 'No end date reported'],
  [false, END_TIME, 'Not listed', 'Closed to new rentals'],
  [null, null, 'Listing —', 'No end date reported'],
])('listed=%s and listingEndsAt=%s reads "%s, %s"', (listed, listingEndsAt, title, caption) => {
  expect(describeListing({ listed, listingEndsAt }, getLocalTime(18, 14))).toEqual({
    title,
    caption,
  });
});

test.each([
  ['before its start', getLocalTime(20, 5, 59), ['Maintenance scheduled: 06:00 for 2 h']],
  ['at its start', getLocalTime(20, 6), ['Maintenance in progress: Until 08:00']],
  ['at its end', getLocalTime(20, 8), []],
])('describes a maintenance window %s', (_, currentTime, expectedLines) => {
  const texts = describeMaintenance({ maintenanceWindows: [createWindow(20)] }, currentTime);

  expect(texts.map(({ title, caption }) => `${title}: ${caption}`)).toEqual(expectedLines);
});

test('lists the earliest maintenance window first', () => {
  const machine = { maintenanceWindows: [createWindow(25), createWindow(20)] };

  expect(describeMaintenance(machine, getLocalTime(18, 14)).map(({ caption }) => caption)).toEqual([
    'Nov 20, 06:00 for 2 h',
    'Nov 25, 06:00 for 2 h',
  ]);
});

test('a listing that renews itself shows no end date', () => {
  const machine = { listed: true, listingEndsAt: END_TIME, listingRenewalSeconds: 604_800 };

  expect(describeListing(machine, getLocalTime(18, 14)).caption).toBe('Renews automatically');
});
