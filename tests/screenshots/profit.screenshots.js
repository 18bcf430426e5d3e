import { pressButton } from '../support/browser/earnings.js';
import {
  buildMachineRow,
  captureScreen,
  expect,
  test,
  TEST_KEYS,
} from '../support/browser/fixtures.js';
import { getMachineItem } from '../support/browser/fleet.js';

const API_KEY = 'test-profit';
const REPORT_TIMEOUT_MS = 20_000;
const VALID_TEXTS = { 'Electricity price': '0,15', 'Idle power': '200', 'Full-load power': '1800' };

async function fillForm(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(text);
  }
}

async function addCosts(page, texts) {
  await pressButton(page, 'Add costs');
  await fillForm(page, { ...VALID_TEXTS, ...texts });
  await pressButton(page, 'Save costs');
  await expect(page.getByLabel('Idle power')).toBeHidden();
}

async function captureSection(page, heading, name) {
  // Each variant changes the layout, so the scroll position is restored continuously.
  const timerId = await page.getByRole('heading', { name: heading }).evaluate((element) => {
    element.style.scrollMarginTop = '40px';
    return setInterval(() => element.scrollIntoView({ block: 'start' }), 20);
  });
  await captureScreen(page, name);
  await page.evaluate((id) => clearInterval(id), timerId);
}

async function openMoney(page, name) {
  await getMachineItem(page, name).click();
  await page.getByRole('radio', { name: 'Money' }).click();
}

async function openOwnMachine({ app, page, backend }, fields, account) {
  const machines = [buildMachineRow({ id: 1, hostname: 'rig-a', ...fields })];
  backend.marketplace.addAccount({ apiKey: API_KEY, machines, ...account });
  await app.signInAsPremium(API_KEY);
  await openMoney(page, 'rig-a');
}

test('profit and market context in Demo Mode', async ({ app, page }) => {
  await app.enterDemoMode();
  await openMoney(page, 'atlas-02');
  await expect(page.getByText(/Paid off around/)).toBeVisible();
  await captureSection(page, 'Estimated profit', 'profit-machine');
  await pressButton(page, 'Back');
  await openMoney(page, 'lab-01');
  await expect(page.getByText('Your price is below break-even')).toBeVisible();
  await captureSection(page, 'Estimated profit', 'profit-below-break-even');
});

test('cost form and its dialogs', async ({ app, page }) => {
  await app.enterDemoMode();
  await openMoney(page, 'atlas-02');
  await pressButton(page, 'Edit costs');
  await fillForm(page, { 'Idle power': '240 W' });
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'costs-filled');
  for (const [buttonName, name, closeLabel] of [
    ['Save costs', 'costs-overwrite', 'Cancel'],
    ['Remove costs', 'costs-remove', 'Cancel'],
    ['Back', 'costs-discard', 'Keep editing'],
  ]) {
    await pressButton(page, buttonName);
    await captureScreen(page, name);
    await pressButton(page, closeLabel);
  }
  await fillForm(page, {
    'Idle power': '2400',
    'Fixed cost (optional)': '$40',
    'Purchase price (optional)': '450²',
  });
  await pressButton(page, 'Save costs');
  await captureScreen(page, 'costs-errors');
});

test('first costs of an idle machine', async ({ app, page, backend }) => {
  await openOwnMachine({ app, page, backend }, { slots: 'xx', earn_day: 0, listed_gpu_cost: 0.09 });
  await captureSection(page, 'Profit after electricity', 'profit-add-costs');
  await pressButton(page, 'Add costs');
  await captureScreen(page, 'costs-empty');
  await fillForm(page, VALID_TEXTS);
  await pressButton(page, 'Save costs');
  await expect(page.getByText(/if fully rented/)).toBeVisible();
  await captureSection(page, 'Estimated profit', 'profit-zero-occupancy');
});

for (const { name, fields, account, failure, expectedText } of [
  { name: 'profit-payback', expectedText: /when your account first earned/ },
  { name: 'profit-no-samples', fields: { gpu_occupancy: null }, expectedText: /costs are saved/ },
  {
    name: 'profit-no-billing',
    account: { permissions: ['machine_read'] },
    expectedText: /running average/,
  },
  { name: 'profit-no-earnings', failure: 'rateLimited', expectedText: /so far did not load/ },
]) {
  test(name, async ({ app, page, backend }) => {
    if (failure) backend.marketplace.setFailure('earnings', failure);
    await openOwnMachine({ app, page, backend }, fields, account);
    await addCosts(page, { 'Purchase price (optional)': '9,000' });
    await expect(page.getByText(expectedText)).toBeVisible({ timeout: REPORT_TIMEOUT_MS });
    await captureSection(page, 'Estimated profit', name);
  });
}

// The browser's AsyncStorage resolves to what `getItem` returns, so a promise delays or fails a read.
function interceptUptimeReads(page, outcome) {
  return page.addInitScript((isFailure) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (!key.startsWith('rackyield.serverUptime.')) return getItem.call(this, key);
      return isFailure
        ? Promise.reject(new Error(`Cannot read key=${key}`))
        : new Promise(() => {});
    };
  }, outcome === 'failed');
}

for (const [outcome, locateState] of Object.entries({
  loading: (page) => page.getByLabel('Loading the profit estimate'),
  failed: (page) => page.getByText('Saved checks did not load'),
})) {
  test(`profit with saved checks ${outcome}`, async ({ app, page, backend }) => {
    await openOwnMachine({ app, page, backend });
    await addCosts(page);
    await interceptUptimeReads(page, outcome);
    // The relaunch comes sooner after the last earnings request than the marketplace allows.
    backend.marketplace.setRateLimitEnabled(false);
    await app.open();
    await openMoney(page, 'rig-a');
    await expect(locateState(page).last()).toBeVisible();
    await captureSection(page, 'Estimated profit', `profit-${outcome}`);
    await pressButton(page, 'Back');
    await page.getByRole('tab', { name: 'Earnings' }).click();
    await expect(locateState(page).last()).toBeVisible();
    await captureSection(page, 'Estimated profit ·', `profit-fleet-${outcome}`);
  });
}

test('cost form after a lapse', async ({ app, page, backend }) => {
  await openOwnMachine({ app, page, backend });
  await pressButton(page, 'Add costs');
  backend.billing.lapse();
  await expect(page.getByText('See profit after electricity')).toBeVisible();
  await captureScreen(page, 'costs-locked');
});

test('fleet profit in Demo Mode', async ({ app, page }) => {
  await app.enterDemoMode();
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await expect(page.getByText('Least profitable')).toBeVisible();
  await captureSection(page, 'Estimated profit', 'profit-fleet');
  await pressButton(page, 'Rank all');
  await captureScreen(page, 'profit-ranking');
});

test('profit ranking of 600 machines', async ({ app, page }) => {
  await app.signInAsPremium(TEST_KEYS.large);
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await pressButton(page, 'Add costs');
  await fillForm(page, VALID_TEXTS);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Save costs');
  await pressButton(page, 'Rank all');
  await expect(page.getByText(/^1\. /)).toBeVisible({ timeout: REPORT_TIMEOUT_MS });
  await captureScreen(page, 'profit-ranking-large');
});

test('fleet profit without costs', async ({ app, page }) => {
  await app.signInAsPremium();
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await captureSection(page, 'Profit after electricity', 'profit-fleet-add-costs');
});

test('fleet profit without samples', async ({ app, page, backend }) => {
  await openOwnMachine({ app, page, backend }, { gpu_occupancy: null });
  await addCosts(page);
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await captureSection(page, 'Estimated profit ·', 'profit-fleet-no-samples');
});
