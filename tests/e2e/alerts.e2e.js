import { buildMachineRow, expect, test } from '../support/browser/fixtures.js';

const API_KEY = 'test-alerts-account';

const getSlider = (page) => page.getByRole('slider', { name: 'Temperature threshold' });

async function enableTemperatureAlert({ app, page, backend }) {
  const machines = [buildMachineRow({ id: 7, hostname: 'rig-a', gpu_max_cur_temp: 50 })];
  backend.marketplace.addAccount({ apiKey: API_KEY, machines });
  await app.signInAsPremium(API_KEY);
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await page.getByRole('switch', { name: 'Temperature' }).click();
}

async function dragSliderTo(page, pageX) {
  await getSlider(page).evaluate((slider) => slider.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = await getSlider(page).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(pageX, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

async function saveAlerts(page) {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
}

test('the slider stops at 95 when dragged past its end', async ({ app, page, backend }) => {
  await enableTemperatureAlert({ app, page, backend });

  await dragSliderTo(page, page.viewportSize().width - 1);
  await saveAlerts(page);

  expect(backend.notificationServer.getStoredRegistration().alertSettings.tempThresholdC).toBe(95);
});

test.describe('with the real server and PostgreSQL', () => {
  test.use({ hasRealServer: true });

  test('the slider’s threshold yields a notification that opens the machine', async ({
    app,
    page,
    backend,
  }) => {
    await enableTemperatureAlert({ app, page, backend });
    await dragSliderTo(page, 1);
    await saveAlerts(page);

    backend.marketplace.setTemperature(API_KEY, 7, 62);

    await expect(app.notification).toContainText('rig-a reached 62°C');
    await expect(app.notification).toContainText('Your limit is 60°C');
    await app.notification.click();
    await expect(page.getByRole('heading', { name: 'rig-a', exact: true })).toBeVisible();
  });

  test('a relaunch finds the saved registration current', async ({ app, page, backend }) => {
    await enableTemperatureAlert({ app, page, backend });
    await saveAlerts(page);
    const methods = [];
    page.on('request', (request) => {
      if (request.url().endsWith('/registration')) methods.push(request.method());
    });

    await app.open('/alerts');

    await expect(page.getByText('Active', { exact: true })).toBeVisible();
    expect(methods).toEqual(['GET']);
  });
});
