import { expect, test } from '../support/browser/fixtures.js';
import { getMachineItem } from '../support/browser/fleet.js';

const getChart = (page, title) => page.getByLabel(new RegExp(`^${title}, `));
const getCursorText = (page, title) => getChart(page, title).getAttribute('aria-valuetext');

async function openHistory(page, machineName) {
  await getMachineItem(page, machineName).click();
  await page.getByRole('radio', { name: 'History' }).click();
}

async function dragOnChart(page, deltaX, deltaY) {
  const { x, y, width, height } = await getChart(page, 'GPUs rented').boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 10 });
  await page.mouse.up();
}

test('a horizontal drag on one chart moves the cursor of another', async ({ app, page }) => {
  await app.enterDemoMode();
  await openHistory(page, 'atlas-01');
  const textBefore = await getCursorText(page, 'Reliability');

  await dragOnChart(page, -80, 0);

  await expect(getChart(page, 'Reliability')).not.toHaveAttribute('aria-valuetext', textBefore);
});

test('a vertical drag is left to the page', async ({ app, page }) => {
  await app.enterDemoMode();
  await openHistory(page, 'atlas-01');
  const textBefore = await getCursorText(page, 'Reliability');

  await dragOnChart(page, 20, -80);

  expect(await getCursorText(page, 'Reliability')).toBe(textBefore);
});

test.describe('with the real server and PostgreSQL', () => {
  test.use({ hasRealServer: true });

  test('History shows the first sample after alerts are saved', async ({ app, page }) => {
    await app.signInAsPremium();
    await page.getByRole('tab', { name: 'Alerts' }).click();
    await page.getByRole('switch', { name: 'Is rented' }).click();
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page.getByText('Active', { exact: true })).toBeVisible();
    await page.getByRole('tab', { name: 'Fleet' }).click();

    await openHistory(page, 'atlas-02');

    await expect(page.getByText('2 of 4', { exact: true })).toBeVisible({ timeout: 45_000 });
  });
});
