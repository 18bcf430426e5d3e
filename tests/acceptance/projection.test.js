import {
  buildEarningsRow,
  expectSectionText,
  getSection,
  launchWithEarnings,
  openDashboard,
} from '../support/app/earnings';

async function openWithMonthToDateOf100(date) {
  await launchWithEarnings({
    currentTime: `${date}T09:00:00Z`,
    earnings: [buildEarningsRow(1, '2026-11-01', { gpu_earn: 100 })],
  });
  await openDashboard();
}

test('a month to date of 100 on day 10 of a 30-day month projects 300.00', async () => {
  await openWithMonthToDateOf100('2026-11-10');

  expect(getSection('projection')).toHaveTextContent(
    /November projection\$300\.00From 10 of 30 days/,
  );
});

test('the projection on day 3 is labelled an early estimate', async () => {
  await openWithMonthToDateOf100('2026-11-03');

  expectSectionText('projection', 'Early estimate, from 3 of 30 days');
});
