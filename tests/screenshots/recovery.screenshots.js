import { captureScreen, expect, test } from '../support/browser/fixtures.js';

// Runs in the page before the app, and makes one storage method throw for matching keys.
function breakStorage([methodName, keyPrefix]) {
  const method = Storage.prototype[methodName];
  Storage.prototype[methodName] = function callOrThrow(key, value) {
    if (key.startsWith(keyPrefix)) throw new Error(`${methodName} failed for key=${key}`);
    return method.call(this, key, value);
  };
}

const FAULTS = [
  { name: 'keychain-locked', fault: ['getItem', 'dev-keychain'], text: 'Your key is locked' },
  { name: 'storage-unreadable', fault: ['getItem', 'rackyield.'], text: 'could not be opened' },
  { name: 'storage-full', fault: ['setItem', 'rackyield.'], text: 'could not be saved' },
];

for (const { name, fault, text } of FAULTS) {
  test(name, async ({ app, page }) => {
    await app.signIn();
    await page.addInitScript(breakStorage, fault);
    await page.reload();
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, name);
  });
}

test('crash', async ({ app, page, backend }) => {
  await app.signIn();
  await expect(page.getByText('8/8 rented')).toBeVisible();
  backend.marketplace.holdResponses();
  await page.evaluate(() => {
    const key = 'rackyield.cache.["machines"]';
    // Amounts are the only decimal strings.
    localStorage[key] = localStorage[key].replaceAll('"0.', '"corrupt');
  });
  await page.reload();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'crash');
});
