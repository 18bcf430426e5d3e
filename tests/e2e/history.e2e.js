import { buildMachineRow, expect, test } from '../support/browser/fixtures.js';

const FIRST_KEY = 'test-first-key';
const SECOND_KEY = 'test-second-key';
const REGISTRATION_TIMEOUT_MS = 30_000;

test.use({ hasRealServer: true });

async function openActivity(page) {
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await page.getByRole('radio', { name: 'Activity' }).click();
}

test('Activity on the real server survives a rotated key', async ({ app, page, backend }) => {
  test.slow();
  const { marketplace } = backend;
  marketplace.addAccount({ apiKey: FIRST_KEY, machines: [buildMachineRow({ id: 7 })] });
  marketplace.addKey(FIRST_KEY, SECOND_KEY);
  await app.signInAsPremium(FIRST_KEY);
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await page.getByRole('switch', { name: 'Is rented' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Active', { exact: true })).toBeVisible({
    timeout: REGISTRATION_TIMEOUT_MS,
  });
  marketplace.rentGpu(FIRST_KEY, 7);
  await expect(app.notification).toBeVisible({ timeout: REGISTRATION_TIMEOUT_MS });

  marketplace.revokeKey(FIRST_KEY);
  await app.open();
  await app.submitKey(SECOND_KEY);
  await openActivity(page);

  await expect(page.getByTestId('event-row')).toHaveCount(1, { timeout: REGISTRATION_TIMEOUT_MS });
});
