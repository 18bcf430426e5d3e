import { captureScreen, expect, test, TEST_KEYS } from '../support/browser/fixtures.js';

test('login', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText('Try Demo Mode')).toBeVisible();
  await captureScreen(page, 'login');
  await page.getByText('Show me how').click();
  await expect(page.getByText('Open Vast.ai keys')).toBeVisible();
  await captureScreen(page, 'key-help');
});

const FAILURES = [
  { name: 'empty', apiKey: '', title: 'Paste your API key first.' },
  { name: 'rejected', apiKey: 'not-a-key', title: 'Key rejected' },
  { name: 'permission', apiKey: TEST_KEYS.noMachineRead, title: 'This key cannot read machines' },
  { name: 'two-factor', apiKey: TEST_KEYS.twoFactor, title: 'This key needs two-factor login' },
  { name: 'offline', failureName: 'connectionDropped', title: 'No connection' },
  { name: 'rate-limited', failureName: 'rateLimited', title: 'Too many requests' },
];

for (const { name, apiKey = TEST_KEYS.fleet, failureName, title } of FAILURES) {
  test(`login ${name}`, async ({ app, page, backend }) => {
    if (failureName) backend.marketplace.setFailure('machines', failureName);
    await app.open();
    await app.submitKey(apiKey);
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, `login-${name}`);
  });
}

test('login after the key was revoked', async ({ app, page, backend }) => {
  await app.signIn();
  backend.marketplace.revokeKey(TEST_KEYS.fleet);
  await page.reload();
  await expect(page.getByText('Key rejected')).toBeVisible();
  await captureScreen(page, 'login-revoked');
});
