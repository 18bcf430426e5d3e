import { expect } from '@playwright/test';

// The all-time total waits for several requests that are 2.5 s apart.
const ALL_TIME_TIMEOUT_MS = 30_000;

/** Selects the Earnings tab. */
export function openEarnings(page) {
  return page.getByRole('tab', { name: 'Earnings' }).click();
}

/** Presses the button with exactly this name. */
export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Selects the segment or chip with exactly this name. */
export function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Waits until the last of the dashboard's totals has loaded. */
export function waitForAllTimeTotal(page) {
  return expect(page.getByTestId('earnings-all-time')).toContainText('$', {
    timeout: ALL_TIME_TIMEOUT_MS,
  });
}

/** Presses Share PDF and returns the page that shows the statement's HTML. */
export async function openStatementDocument(page) {
  const [documentPage] = await Promise.all([
    page.context().waitForEvent('page'),
    pressButton(page, 'Share PDF'),
  ]);
  await documentPage.getByRole('heading', { name: 'Earnings statement' }).waitFor();
  return documentPage;
}
