import { expect } from '@playwright/test';

// The longest case waits for twelve polls.
const CONTROL_TIMEOUT_MS = 120_000;

/** Opens the control page beside the app, optionally on a built-in account. Each control resolves when it is done. */
export async function openControlPage({ page, backend }, apiKey) {
  const controlPage = await page.context().newPage();
  await controlPage.goto(backend.url);
  if (apiKey) await controlPage.getByLabel('API key').selectOption(apiKey);
  await page.bringToFront();
  const getRow = (machineName) => controlPage.getByRole('row').filter({ hasText: machineName });

  async function runControl(operateControl) {
    const [response] = await Promise.all([
      controlPage.waitForResponse(/\/fakes\//, { timeout: CONTROL_TIMEOUT_MS }),
      operateControl(),
    ]);
    expect(response.ok(), await response.text()).toBe(true);
  }

  return {
    runCase: (machineName, caseName) =>
      runControl(() => getRow(machineName).getByLabel('Cause a case').selectOption(caseName)),
    pressButton(name, machineName) {
      const scope = machineName ? getRow(machineName) : controlPage;
      return runControl(() => scope.getByRole('button', { name, exact: true }).click());
    },
    selectOption: (label, value) =>
      runControl(() => controlPage.getByLabel(label, { exact: true }).selectOption(value)),
    waitForPoll: backend.scenarios.waitForPoll,
  };
}
