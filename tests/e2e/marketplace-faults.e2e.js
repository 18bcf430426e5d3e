import { saveAlerts } from '../support/browser/alerts.js';
import { openControlPage } from '../support/browser/controlPage.js';
import { buildMachineRow, expect, test } from '../support/browser/fixtures.js';

const API_KEY = 'test-faults-account';

test.use({ hasRealServer: true });

const listPushKinds = ({ pushGateway }) => pushGateway.getMessages().map(({ data }) => data.kind);

async function waitForPolls({ marketplace }, pollCount) {
  marketplace.clearRequests();
  const countPolls = () =>
    marketplace.getRequests().filter(({ apiKey, status }) => apiKey === API_KEY && status === 200)
      .length;
  await expect.poll(countPolls, { timeout: 40_000 }).toBeGreaterThanOrEqual(pollCount);
}

// Saves the offline alert, and returns the function that presses a button of the control page.
async function setUpAlerts({ app, page, backend }) {
  backend.marketplace.addAccount({
    apiKey: API_KEY,
    machines: [buildMachineRow({ id: 7, hostname: 'rig-a' })],
  });
  await app.signInAsPremium(API_KEY);
  await saveAlerts(page, 'Goes offline');
  return (await openControlPage({ page, backend })).pressButton;
}

test('an outage of every machine is pushed only once it has lasted 10 minutes', async ({
  app,
  page,
  backend,
}) => {
  const pressControl = await setUpAlerts({ app, page, backend });
  await pressControl('Every machine is offline');
  await waitForPolls(backend, 3);
  expect(listPushKinds(backend)).toEqual([]);

  await pressControl('Let it last 10 more minutes');

  await expect(app.notification).toContainText('rig-a went offline');
});

test('alerts resume by themselves after every key was invalid', async ({ app, page, backend }) => {
  const pressControl = await setUpAlerts({ app, page, backend });
  await pressControl('Every key is invalid');
  await pressControl('Let it last 10 more minutes');
  await expect.poll(() => listPushKinds(backend)).toEqual(['status_unknown']);
  await app.open();
  await expect(page.getByText('Vast.ai is not responding').first()).toBeVisible();

  await pressControl('End the fault');

  await expect.poll(() => listPushKinds(backend)).toEqual(['status_unknown', 'status_recovered']);
});
