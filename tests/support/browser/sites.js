import { pressButton } from './earnings.js';

/** Opens the list of sites from any tab. */
export async function openSites(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Sites/ }).click();
}

/** Accepts the two suggested sites of `TEST_KEYS.sites`, and returns to Fleet. */
export async function addSuggestedSites(page) {
  await openSites(page);
  for (const name of ['Add Berlin', 'Add Helsinki']) {
    await page.getByRole('button', { name }).click();
    await pressButton(page, 'Save');
  }
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Fleet' }).click();
}
