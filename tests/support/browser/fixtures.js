import { test as baseTest, expect } from '@playwright/test';
import { startDevBackend } from '../../../dev/backend/startDevBackend.js';
import { TEST_KEYS } from '../../../dev/fakes/testKeys.js';
import { createTemporaryDatabase } from '../../../server/src/database/databases.js';

export { buildMachineRow, generateMachineRows } from '../../../dev/fakes/createFakeMarketplace.js';
export { captureScreen } from './captureScreen.js';
export { expect, TEST_KEYS };

// The first request to a Metro server builds the bundle.
const LOAD_TIMEOUT_MS = 180_000;

function createAppDriver(page, backend) {
  const keyField = page.getByLabel('Vast.ai API key', { exact: true });
  const open = (path = '/') => page.goto(path, { timeout: LOAD_TIMEOUT_MS });

  async function submitKey(apiKey) {
    await keyField.fill(apiKey);
    await page.getByRole('button', { name: 'Connect', exact: true }).click();
  }

  async function signIn(apiKey = TEST_KEYS.fleet) {
    await open();
    await submitKey(apiKey);
    await expect(keyField).toBeHidden();
  }

  return {
    open,
    submitKey,
    signIn,
    async signInAsPremium(apiKey) {
      backend.billing.grantPremium();
      await signIn(apiKey);
    },
    async enterDemoMode() {
      await open();
      await page.getByRole('button', { name: 'Try Demo Mode' }).click();
      await expect(keyField).toBeHidden();
    },
    notification: page.getByTestId('system-notification'),
  };
}

/**
 * Playwright's `test` with two more fixtures: `backend`, this test's own dev backend, and `app`,
 * which opens the app and signs in. An uncaught error in the page fails the test. The option
 * `hasRealServer` replaces `backend.notificationServer` with the real server and PostgreSQL.
 */
export const test = baseTest.extend({
  baseURL: async ({ browserName: _browserName }, provide) => provide(process.env.APP_URL),

  hasRealServer: [false, { option: true }],

  backend: async ({ hasRealServer }, provide) => {
    const database = hasRealServer ? await createTemporaryDatabase() : null;
    const backend = await startDevBackend({ databaseUrl: database?.databaseUrl });
    try {
      if (backend.serverErrorMessage) throw new Error(backend.serverErrorMessage);
      await provide(backend);
    } finally {
      await backend.stop();
      await database?.drop();
    }
  },

  page: async ({ page, backend }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await page.context().addInitScript((url) => (globalThis.DEV_BACKEND_URL = url), backend.url);
    // Otherwise a Metro server reloads the page when a source file is saved during the test.
    await page.context().routeWebSocket(/\/(hot|message)$/, () => {});
    await provide(page);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  app: async ({ page, backend }, provide) => provide(createAppDriver(page, backend)),
});
