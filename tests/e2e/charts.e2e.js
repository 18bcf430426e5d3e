import { expect, test } from '../support/browser/fixtures.js';
import { getMachineItem } from '../support/browser/fleet.js';

const SWIPE_STEP_COUNT = 20;
// Demo Mode derives past outages from the date. lab-01 has one in the week before this time.
const DEMO_TIME = new Date('2027-01-08T12:00:00Z');

const getChart = (page, title) => page.getByLabel(new RegExp(`^${title}, `));
const getCursorText = (page, title) => getChart(page, title).getAttribute('aria-valuetext');
const getChartTop = async (page, title) => (await getChart(page, title).boundingBox()).y;

async function openHistory(page, machineName) {
  await getMachineItem(page, machineName).click();
  await page.getByRole('radio', { name: 'History' }).click();
}

// Playwright's touchscreen only taps, so the swipe goes through Chromium's protocol.
async function swipeOnChart(page, title, { deltaX, deltaY }) {
  const { x, y, width, height } = await getChart(page, title).boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
    const progress = step / SWIPE_STEP_COUNT;
    await dispatchTouch(step === 0 ? 'touchStart' : 'touchMove', [
      { x: x + width / 2 + progress * deltaX, y: y + height / 2 + progress * deltaY },
    ]);
  }
  await dispatchTouch('touchEnd', []);
}

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ app, page }) => {
    await page.clock.setSystemTime(DEMO_TIME);
    await app.enterDemoMode();
    await openHistory(page, 'lab-01');
  });

  test('a horizontal swipe moves every cursor and does not scroll', async ({ page }) => {
    const textBefore = await getCursorText(page, 'Reliability');
    const topBefore = await getChartTop(page, 'Reliability');

    await swipeOnChart(page, 'GPUs rented', { deltaX: -100, deltaY: -20 });

    await expect(getChart(page, 'Reliability')).not.toHaveAttribute('aria-valuetext', textBefore);
    expect(await getChartTop(page, 'Reliability')).toBe(topBefore);
  });

  test('a vertical swipe on a chart scrolls the page and leaves the cursor', async ({ page }) => {
    const textBefore = await getCursorText(page, 'Reliability');
    const topBefore = await getChartTop(page, 'Reliability');

    await swipeOnChart(page, 'Reliability', { deltaX: 20, deltaY: -160 });

    await expect.poll(() => getChartTop(page, 'Reliability')).toBeLessThan(topBefore - 100);
    expect(await getCursorText(page, 'Reliability')).toBe(textBefore);
  });

  test('a tap on the last chart shows the cursor’s time on that chart', async ({ page }) => {
    const chart = getChart(page, 'Asking price');

    await chart.tap();

    await expect(chart.getByText(/^\w{3} \d+, \d\d:00$/)).toBeInViewport();
  });

  test('a row of the change list scrolls to its chart', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });

    await page
      .getByRole('button', { name: /^Offline for/ })
      .first()
      .tap();

    await expect(getChart(page, 'GPUs rented')).toBeInViewport({ ratio: 1 });
  });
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
