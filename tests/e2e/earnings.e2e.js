import { readFile } from 'node:fs/promises';
import { getDayNumber } from '@rackyield/core';
import {
  openEarnings,
  openStatementDocument,
  pressButton,
  waitForAllTimeTotal,
} from '../support/browser/earnings.js';
import { buildMachineRow, expect, test, TEST_KEYS } from '../support/browser/fixtures.js';

const API_KEY = 'test-leap-february';
const AMOUNTS_BY_DATE = {
  '2028-01-31': 1000,
  '2028-02-01': 200,
  '2028-02-28': 60,
  '2028-02-29': 30,
  '2028-03-01': 4,
};

async function openLeapYearDashboard({ app, page, backend }, currentTime) {
  backend.marketplace.addAccount({
    apiKey: API_KEY,
    machines: [buildMachineRow({ id: 1, hostname: 'Zoë' })],
    earnings: Object.entries(AMOUNTS_BY_DATE).map(([date, amount]) => ({
      machine_id: 1,
      day: getDayNumber(new Date(date)),
      gpu_earn: amount,
    })),
  });
  await page.clock.setSystemTime(new Date(currentTime));
  await app.signInAsPremium(API_KEY);
  await openEarnings(page);
  await waitForAllTimeTotal(page);
}

// At the first time UTC+13 is already in March; at the second UTC-8 is still in February.
const MONTH_BOUNDARY_CASES = [
  {
    currentTime: '2028-02-29T23:30:00Z',
    figures: {
      today: '$30.00',
      month: '$290.00',
      projection: '$290.00From 29 of 29 days',
      period: '$1,290.00',
      'all-time': '$1,290.00',
    },
    csvRow: '"Zoë",1,2028-02-01,2028-02-29,290.00,0.00,0.00,290.00',
  },
  {
    currentTime: '2028-03-01T00:30:00Z',
    figures: {
      today: '$4.00',
      month: '$4.00',
      projection: '$124.00Early estimate, from 1 of 31 days',
      period: '$294.00',
      'all-time': '$1,294.00',
    },
    csvRow: '"Zoë",1,2028-03-01,2028-03-01,4.00,0.00,0.00,4.00',
  },
];

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    for (const { currentTime, figures, csvRow } of MONTH_BOUNDARY_CASES) {
      test(`the dashboard and the CSV use UTC days at ${currentTime}`, async ({
        app,
        page,
        backend,
      }) => {
        await openLeapYearDashboard({ app, page, backend }, currentTime);
        for (const [name, expectedText] of Object.entries(figures)) {
          await expect(page.getByTestId(`earnings-${name}`)).toContainText(expectedText);
        }

        await pressButton(page, 'Export statement');
        const [download] = await Promise.all([
          page.waitForEvent('download'),
          pressButton(page, 'Share CSV'),
        ]);

        expect(await readFile(await download.path(), 'utf8')).toContain(csvRow);
      });
    }
  });
}

test('dragging across the chart reads the day under the pointer', async ({
  app,
  page,
  backend,
}) => {
  await openLeapYearDashboard({ app, page, backend }, '2028-03-01T12:00:00Z');
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  const moveToDay = (index) =>
    page.mouse.move(x + (width * (index + 0.5)) / 30, y + height / 2, { steps: 5 });

  await moveToDay(5);
  await page.mouse.down();
  await moveToDay(10);
  await expect(page.getByTestId('earnings-readout')).toContainText('Feb 11 $0.00');

  await moveToDay(28);
  await expect(page.getByTestId('earnings-readout')).toContainText('Feb 29 $30.00');
});

test('a statement of 600 machines prints one sheet per numbered page', async ({ app, page }) => {
  await app.signInAsPremium(TEST_KEYS.large);
  await openEarnings(page);
  await waitForAllTimeTotal(page);
  await pressButton(page, 'Export statement');
  const documentPage = await openStatementDocument(page);

  const pdf = await documentPage.pdf({ preferCSSPageSize: true });

  const pageCount = await documentPage.getByText(/Page \d+ of \d+/).count();
  expect(pageCount).toBeGreaterThan(20);
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(pageCount);
});
