import { MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import { getDateOfDay, getDayOfDate } from '@/domain/app/dayRange';
import { advanceTime, press, readStorage, TEST_KEYS, typeText } from '../support/app/driver';
import {
  advanceRequests,
  buildPayoutRow,
  expectSectionText,
  openLoadedDashboard,
  reopenEarnings,
} from '../support/app/earnings';

const INVOICES = [
  buildPayoutRow(2146.3, '2027-01-15'),
  buildPayoutRow(2071.95, '2027-01-08', '2027-01-15'),
  { ...buildPayoutRow(-25, '2027-01-05', '2027-01-05'), type: 'credit' },
  buildPayoutRow(1887.4, '2027-01-01', '2027-01-08'),
  buildPayoutRow(1972.37, '2026-12-25', '2027-01-01'),
  buildPayoutRow(1904.11, '2026-12-18', '2026-12-25'),
];
// One payout of 10 for each of the 130 weeks up to December 25, 2026: three pages.
const WEEKLY_INVOICES = Array.from({ length: 130 }, (_, index) => {
  const paymentDay = getDayOfDate('2026-12-25') - 7 * index;
  return buildPayoutRow(10, getDateOfDay(paymentDay - 7), getDateOfDay(paymentDay));
});

const getFigure = (name) => screen.getByTestId(`payouts-${name}`);
const openAccount = (options) =>
  openLoadedDashboard({ currentTime: '2027-01-18T12:00:00Z', invoices: INVOICES, ...options });

async function openPayouts() {
  await press('Payouts', 'radio');
  await advanceRequests(4);
}

describe('the Payouts section', () => {
  test('shows the pending payout and when it is expected', async () => {
    await openAccount();

    await openPayouts();

    expect(getFigure('pending')).toHaveTextContent(
      'On its wayPending$2,146.30Invoiced Jan 15. Vast.ai usually pays the next Friday, Jan 22.',
      { normalizer: (text) => text.replace(/\p{Co}/gu, '') },
    );
  });

  test('totals the year by the date of payment, beside the balance', async () => {
    await openAccount();

    await openPayouts();

    expect(getFigure('year')).toHaveTextContent('Paid in 2027$5,931.72');
    expect(getFigure('balance')).toHaveTextContent('Not yet invoiced$55.50');
  });

  test('lists the paid payouts by month, without other invoices', async () => {
    await openAccount();

    await openPayouts();

    const [january, december] = screen.getAllByTestId('payout-group');
    expect(january).toHaveTextContent(/^January 2027\$5,931\.72.*Paid Jan 15Invoiced Jan 8 · Wise/);
    expect(december).toHaveTextContent(/^December 2026\$1,904\.11/);
    expect(screen.getAllByTestId('payout-row')).toHaveLength(4);
  });

  test('says when a pending payout is overdue', async () => {
    await openAccount({ currentTime: '2027-01-23T12:00:00Z' });

    await openPayouts();

    expect(getFigure('pending')).toHaveTextContent(/expected on Jan 22\. Check your payout method/);
  });

  test('an unreadable amount makes its total a dash', async () => {
    await openAccount({
      invoices: [...INVOICES, buildPayoutRow(null, '2027-01-02', '2027-01-09')],
    });

    await openPayouts();

    expect(getFigure('year')).toHaveTextContent('Paid in 2027—');
  });

  test('an account without payouts says so', async () => {
    await openAccount({ invoices: [] });

    await openPayouts();

    expect(screen.getByText('No payouts yet')).toBeOnTheScreen();
  });

  test('the personal fields of an invoice are not stored', async () => {
    const services = await openAccount({ apiKey: TEST_KEYS.fleet });

    await openPayouts();

    const storedText = JSON.stringify(await readStorage(services));
    expect(storedText).toContain('invoicedAt');
    expect(storedText).not.toMatch(/test-host|MASTERCARD/);
  });
});

describe('requests', () => {
  test('every page is read within the rate limit', async () => {
    const { fakeMarketplace } = await openAccount({ invoices: WEEKLY_INVOICES });

    await openPayouts();

    expect(getFigure('year-2026')).toHaveTextContent(/Paid in 2026\$520\.00/);
    const statuses = fakeMarketplace.getRequests('invoices').map(({ status }) => status);
    expect(statuses).toEqual([200, 200, 200]);
  });

  test('a later refresh reads only recent invoices and keeps the others', async () => {
    const services = await openAccount({ invoices: WEEKLY_INVOICES });
    await openPayouts();
    services.fakeMarketplace.clearRequests();

    await reopenEarnings(services, '2027-01-25T12:00:00Z');
    await openPayouts();

    expect(getFigure('year-2026')).toHaveTextContent(/\$520\.00/);
    expect(services.fakeMarketplace.getRequests('invoices')).toHaveLength(1);
  });

  test('a failed second page gives no partial total', async () => {
    const { fakeMarketplace } = await openAccount({ invoices: WEEKLY_INVOICES });
    await press('Payouts', 'radio');
    await advanceRequests(1);

    fakeMarketplace.setFailure('invoices', 'serverError');
    await advanceRequests(3);

    expect(screen.queryByTestId('payout-row')).toBeNull();
    expect(screen.getByText('Payouts could not be loaded.')).toBeOnTheScreen();
  });

  test('a token that repeats ends the paging as a failure', async () => {
    const { marketplace } = await openAccount();
    jest.spyOn(marketplace, 'fetchPayouts').mockResolvedValue({ payouts: [], nextToken: 'same' });

    await openPayouts();

    expect(marketplace.fetchPayouts).toHaveBeenCalledTimes(2);
    expect(screen.getByText('Payouts could not be loaded.')).toBeOnTheScreen();
  });

  test('a 200 with success: false is a failure that can be retried', async () => {
    const { fakeMarketplace } = await openAccount();
    fakeMarketplace.setFailure('invoices', 'unsuccessfulBody', { requestCount: 1 });
    await openPayouts();
    expect(getFigure('year')).toHaveTextContent('Paid in 2027—');

    await press('Retry');
    await advanceRequests(1);

    expect(getFigure('year')).toHaveTextContent('Paid in 2027$5,931.72');
  });

  test.each(['rateLimitedWithRetryAfter', 'missingRouteAccess'])(
    'the failure %s does not affect Income',
    async (failureName) => {
      const { fakeMarketplace } = await openAccount();
      fakeMarketplace.setFailure('invoices', failureName);
      await openPayouts();

      await press('Income', 'radio');
      await press('Year', 'radio');
      await advanceRequests(1);

      expectSectionText('period', '$0.00');
      expect(screen.queryByRole('button', { name: /Retry|Replace key/ })).toBeNull();
    },
  );
});

describe('the statement', () => {
  async function exportPdf({ documents }) {
    await advanceRequests(2);
    await press('Share PDF');
    return documents.getSharedFiles().at(-1).html;
  }

  test('lists the payouts of its period', async () => {
    const services = await openAccount();
    await press('Export statement');
    await press('Last month', 'radio');

    const html = await exportPdf(services);

    expect(html).toMatch(/paid in the period[^]*\$1,904\.11[^]*not paid by its end[^]*\$1,972\.37/);
    expect(html).not.toContain('$1,887.40');
  });

  test('says so when the payouts could not be loaded', async () => {
    const services = await openAccount();
    services.fakeMarketplace.setFailure('invoices', 'serverError');
    await press('Export statement');

    expect(await exportPdf(services)).toContain('Payouts could not be loaded');
  });

  test('omits a payout list that was fetched before the period ended', async () => {
    const services = await openAccount({ currentTime: '2026-12-20T12:00:00Z' });
    await openPayouts();
    services.fakeMarketplace.setFailure('invoices', 'serverError');
    await reopenEarnings(services, '2027-01-11T12:00:00Z');
    await press('Export statement');

    const html = await exportPdf(services);

    expect(screen.getByTestId('statement-payouts')).toHaveTextContent(/^Paid out—/);
    expect(html).toContain('Payouts could not be loaded');
  });

  test('requests the payouts again at midnight', async () => {
    await openAccount({ currentTime: '2027-01-18T23:59:00Z' });
    await press('Export statement');
    await advanceRequests(2);

    await advanceTime(MINUTE_MS);

    expect(screen.getByTestId('statement-payouts')).toHaveTextContent(/^Paid out\$5,931\.72/);
  });

  test('has the business details, which outlast a relaunch', async () => {
    const services = await openAccount();
    await press('Export statement');
    await press(/Business details/);
    await typeText('Business name', ' Nordlicht Compute ');
    await typeText('Address', 'Musterstraße 12,Berlin');
    await typeText('Tax number', 'DE000000000');

    await reopenEarnings(services, Date.now());
    await press('Export statement');

    expect(await exportPdf(services)).toContain(
      '<b>Nordlicht Compute</b><br>Musterstraße 12, Berlin<br>Tax number DE000000000',
    );
  });

  test('has a second CSV with a row per day', async () => {
    const { documents } = await openLoadedDashboard();
    await press('Export statement');

    await press('Share CSV by day');

    const [{ fileName, text }] = documents.getSharedFiles();
    const lines = text.trim().split('\r\n');
    expect(fileName).toBe('Rackyield-statement-2026-11-01-to-2026-11-18-by-day.csv');
    expect(lines).toHaveLength(20);
    expect([lines[2], lines[19]]).toEqual([
      '"2026-11-02",100.00,10.00,3.25,113.25',
      '"Total",128.00,12.00,3.75,143.75',
    ]);
  });
});
