import { openAlerts, saveAlerts } from '../support/browser/alerts.js';
import { buildMachineRow, expect, test } from '../support/browser/fixtures.js';

const FIRST_KEY = 'test-first-key';
const SECOND_KEY = 'test-second-key';
const REGISTRATION_TIMEOUT_MS = 30_000;

test.use({ hasRealServer: true });

// Records one rental on the server, then revokes the key and opens the app, which ends on Login.
async function revokeKeyWithHistory({ app, page, backend: { marketplace } }) {
  test.slow();
  marketplace.addAccount({ apiKey: FIRST_KEY, machines: [buildMachineRow({ id: 7 })] });
  marketplace.addKey(FIRST_KEY, SECOND_KEY);
  await app.signInAsPremium(FIRST_KEY);
  await saveAlerts(page, 'Is rented');
  marketplace.rentGpu(FIRST_KEY, 7);
  await expect(app.notification).toBeVisible({ timeout: REGISTRATION_TIMEOUT_MS });
  marketplace.revokeKey(FIRST_KEY);
  await app.open();
}

async function expectOneEvent(page) {
  await openAlerts(page, 'Activity');
  await expect(page.getByTestId('event-row')).toHaveCount(1, { timeout: REGISTRATION_TIMEOUT_MS });
}

test('Activity on the real server survives a rotated key', async ({ app, page, backend }) => {
  await revokeKeyWithHistory({ app, page, backend });

  await app.submitKey(SECOND_KEY);

  await expectOneEvent(page);
});

test('Activity survives a key rotated during an empty list', async ({ app, page, backend }) => {
  await revokeKeyWithHistory({ app, page, backend });
  backend.marketplace.setListFault('emptyLists');
  await app.submitKey(SECOND_KEY);
  await expect(page.getByText('Alerts are off for this key')).toBeVisible();

  backend.marketplace.setListFault(null);
  await app.open();

  await expectOneEvent(page);
});
