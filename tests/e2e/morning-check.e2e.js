import { MINUTE_MS } from '@rackyield/core';
import { saveAlerts } from '../support/browser/alerts.js';
import { openControlPage } from '../support/browser/controlPage.js';
import { pressButton } from '../support/browser/earnings.js';
import { expect as baseExpect, test, TEST_KEYS } from '../support/browser/fixtures.js';
import { getMachineItem } from '../support/browser/fleet.js';

// The app shares the marketplace's rate limit with the server's polls.
const expect = baseExpect.configure({ timeout: 40_000 });

test.use({ hasRealServer: true });
test.describe.configure({ timeout: 240_000 });

const getSummary = (page) => page.getByTestId('fleet-summary');

/** Turns on alerts and closes the app, so that only the server sees what follows. */
async function closeMonitoredApp({ app, page, backend }) {
  await app.signInAsPremium(TEST_KEYS.sites);
  await saveAlerts(page, 'Goes offline');
  const controls = await openControlPage({ page, backend }, TEST_KEYS.sites);
  await page.goto('about:blank');
  return controls;
}

test('the summary reports an outage and a rental that only the server saw', async ({
  app,
  page,
  backend,
}) => {
  const controls = await closeMonitoredApp({ app, page, backend });
  await controls.pressButton('Take offline', 'ber-01');
  await controls.waitForPoll();
  await controls.waitForPoll();
  await controls.pressButton('Bring online', 'ber-01');
  await controls.runCase('ber-04', 'rental_ended');
  await controls.waitForPoll();

  await app.open();

  await expect(getSummary(page)).toContainText(/Yesterday \(UTC\)\$\d/);
  await expect(getSummary(page)).toContainText('1 machine had an outage, 1 rental, 1 ended');
});

test('a machine that was dropped while the app was closed is a loss until it is removed', async ({
  app,
  page,
  backend,
}) => {
  const controls = await closeMonitoredApp({ app, page, backend });
  await controls.runCase('ber-01', 'dropped');
  await controls.waitForPoll();
  // The case backdates only the server's records. The phone's cache must be out of date too.
  await page.clock.setSystemTime(Date.now() + 6 * MINUTE_MS);

  await app.open();
  await expect(getSummary(page)).toContainText('Losing about$99/day');
  await getMachineItem(page, 'ber-01').click();
  await pressButton(page, 'Remove from fleet');
  await pressButton(page, 'Yes, remove');
  await app.open();

  await expect(getSummary(page)).toContainText(/ of\s132Yesterday/);
  await expect(getSummary(page)).toContainText('Since');
  await expect(page.getByText('ber-01')).toBeHidden();
});
