import { screen } from '@testing-library/react-native';
import { TWO_SITE_ROWS } from '../../dev/fakes/marketplace/twoSiteRows';
import { getServerSettings, launchWithSavedAlerts } from '../support/app/alerts';
import { addCosts, buildProfitRow, earnDailyAverage, openMoney } from '../support/app/costs';
import {
  createTestServices,
  launchApp,
  launchSignedIn,
  openTab,
  press,
  pullToRefresh,
  TEST_KEYS,
} from '../support/app/driver';
import { advanceRequests, openDashboard, openStatement } from '../support/app/earnings';
import { chooseView } from '../support/app/fleet';
import {
  getEventTitles,
  getProblemTitles,
  openAttention,
  runServerPoll,
  startOutage,
} from '../support/app/monitoring';
import { addSuggestedSites, openSites, saveSite } from '../support/app/sites';

const MACHINES = [
  buildProfitRow(1, 'ber-01', { geolocation: 'Berlin, DE' }),
  buildProfitRow(2, 'ber-02', { geolocation: 'Berlin, DE' }),
  buildProfitRow(3, 'hel-01', { geolocation: 'Helsinki, FI' }),
];
const BERLIN_IDS = TWO_SITE_ROWS.filter((row) => row.geolocation === 'Berlin, DE').map(
  ({ id }) => id,
);

const getSiteRow = (name) => screen.getByRole('button', { name: new RegExp(name) });

function launchWithMachines() {
  const earnings = earnDailyAverage({ since: '2026-11-01' });
  return launchSignedIn({ isPremium: true, machines: MACHINES, earnings });
}

describe('setting up', () => {
  test('the two locations of the test key are suggested as sites', async () => {
    await launchSignedIn({ isPremium: true, apiKey: TEST_KEYS.sites });

    await addSuggestedSites();
    await openSites();

    expect(getSiteRow('Berlin')).toHaveTextContent(/14 machines · 80 GPUs/);
    expect(getSiteRow('Helsinki')).toHaveTextContent(/11 machines · 60 GPUs/);
  });

  test('Demo Mode has two sites', async () => {
    await launchApp(createTestServices());
    await press(/Demo Mode/);

    await openSites();

    expect(getSiteRow('Berlin')).toHaveTextContent(/€0\.28 a kWh/);
    expect(getSiteRow('Dallas')).toHaveTextContent(/\$0\.15 a kWh/);
  });

  test('the free plan is offered Premium', async () => {
    await launchSignedIn({ machines: MACHINES });

    await openSites();

    expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeOnTheScreen();
  });

  test('a host without sites gets a profit from one price, and no totals by site', async () => {
    await launchWithMachines();
    await openDashboard();

    await addCosts();

    expect(screen.getByTestId('fleet-profit')).toHaveTextContent(/from 1 machine/);
    expect(screen.queryByText('By site')).toBeNull();
  });
});

describe('costs in euros', () => {
  // Berlin pays $0.35 a kWh and $50 a month; hel-01 has no site and pays $0.15 and $60.
  beforeEach(async () => {
    await launchWithMachines();
    await openSites();
    await press(/Add Berlin/);
    await saveSite({ Electricity: '€0,28', 'Exchange rate': '1,25' });
    await press('Back');
    await openTab('Fleet');
    await openMoney('hel-01');
    await addCosts();
    await press('Back');
    await openMoney('ber-01');
    await addCosts({ 'Electricity price': null, 'Fixed cost (optional)': '40,-' });
  });

  test('give a profit in dollars', () => {
    expect(screen.getByTestId('machine-profit')).toHaveTextContent(
      /\$8\.17 a day.*Electricity-\$8\.40Fixed-\$1\.67Berlin’s tariff, €0\.28 a kWh/,
    );
  });

  test('follow a new exchange rate', async () => {
    await press('Edit costs');
    await press(/Berlin/);
    await saveSite({ 'Exchange rate': '1.5' });
    await press('Back');

    expect(screen.getByTestId('machine-profit')).toHaveTextContent(/-\$10\.08Fixed-\$2\.00/);
  });

  test('keep their value when the machine leaves the site for the default price', async () => {
    await press('Edit costs');
    await press(/Berlin/);
    await press(/ber-01/, 'checkbox');
    await saveSite();
    await press('Back');

    expect(screen.getByTestId('machine-profit')).toHaveTextContent(/-\$3\.60Fixed-\$1\.67/);
  });

  test('are totalled by site', async () => {
    await press('Back');

    await openDashboard();

    expect(screen.getByTestId('fleet-profit')).toHaveTextContent(
      /By siteBerlin\$310\.08 earned · \$177\.0\d costs.*No site\$310\.08 earned · \$98\.4\d costs/,
    );
  });
});

describe('grouping and totals', () => {
  let services;

  beforeEach(async () => {
    services = await launchWithMachines();
    await addSuggestedSites();
  });

  test('Fleet groups by site', async () => {
    await chooseView('Group by site');

    expect(screen.getByRole('heading', { name: 'Berlin' })).toBeOnTheScreen();
    expect(screen.getByText('4 of 8 rented')).toBeOnTheScreen();
  });

  test('the earnings table totals by site', async () => {
    await openDashboard();

    await press('By site');

    const [berlinRow, helsinkiRow] = screen.getAllByTestId('earnings-row');
    expect(berlinRow).toHaveTextContent(/Berlin.*\$620\.16/);
    expect(helsinkiRow).toHaveTextContent(/Helsinki.*\$310\.08/);
  });

  test('the CSV totals by site', async () => {
    await openStatement();
    await advanceRequests(2);

    await press('Share CSV by site');

    const [{ text }] = services.documents.getSharedFiles();
    expect(text).toMatch(/"Berlin",2,.*,620\.16\r\n"Helsinki",1,.*,310\.08/);
  });
});

describe('with alerts on', () => {
  let services;

  const listPushTitles = () => services.pushGateway.getMessages().map(({ title }) => title);

  async function cutBerlinPower() {
    await startOutage(services, BERLIN_IDS);
    await pullToRefresh();
  }

  beforeEach(async () => {
    services = await launchWithSavedAlerts({ machines: TWO_SITE_ROWS });
    await addSuggestedSites();
    await runServerPoll(services);
  });

  test("the server gets each site's name and machines, and no price or location", () => {
    expect(getServerSettings(services).sites[0]).toEqual({
      id: expect.any(String),
      name: 'Berlin',
      machineIds: BERLIN_IDS.map(String),
    });
  });

  test('a site is muted in one step', async () => {
    await openSites();
    await press(/Berlin/);
    await press('Mute');
    await press('For 1 hour');

    await startOutage(services, BERLIN_IDS);

    expect(getServerSettings(services).mutes).toHaveLength(14);
    expect(listPushTitles()).toEqual([]);
  });

  test("a site's outage is one push", async () => {
    await cutBerlinPower();

    expect(listPushTitles()).toEqual(['Berlin is offline']);
  });

  test("a site's outage is one entry in Activity", async () => {
    await cutBerlinPower();

    await openTab('Alerts');
    await press('Activity', 'radio');

    expect(getEventTitles()).toEqual(['Berlin is offline']);
  });

  test("a site's outage is one entry in Needs attention, with one acknowledgement", async () => {
    await cutBerlinPower();
    await openAttention();
    expect(getProblemTitles().filter((title) => /offline/.test(title))).toEqual([
      'Berlin is offline',
    ]);

    await press('I’m on it');

    expect(screen.getByText(/^On it since/)).toBeOnTheScreen();
  });

  test('a site with one machine still online is not called offline', async () => {
    await startOutage(services, BERLIN_IDS.slice(1));

    expect(listPushTitles()).toEqual([expect.stringMatching(/^13 machines/)]);
  });
});
