import { MINUTE_MS } from '@rackyield/core';
import { screen } from '@testing-library/react-native';
import { advanceTime, applyChange, openTab, press, signOut, typeText } from '../support/app/driver';
import { advanceRequests, launchWithEarnings, openStatement } from '../support/app/earnings';

const getTotals = () => screen.getByTestId('statement-totals');
const getButton = (name) => screen.getByRole('button', { name });

async function launchAtStatement() {
  const services = await launchWithEarnings();
  await openStatement();
  services.fakeMarketplace.clearRequests();
  return services;
}

describe('period', () => {
  test('a preset loads the totals of its period', async () => {
    await launchAtStatement();

    await press('Last month', 'radio');
    await advanceRequests(1);

    expect(getTotals()).toHaveTextContent(/^Earned\$20\.00.*Oct 1 – Oct 31, 2026/);
  });

  test('export is disabled until the totals of the new period arrive', async () => {
    const { fakeMarketplace } = await launchAtStatement();
    fakeMarketplace.holdResponses('earnings');

    await press('Last month', 'radio');

    expect(getTotals()).not.toHaveTextContent(/\$/);
    expect(getButton('Share PDF')).toBeDisabled();
  });

  test('of several quick choices, only the first and the last are requested', async () => {
    const { fakeMarketplace } = await launchAtStatement();

    await press('Last month', 'radio');
    await press('This quarter', 'radio');
    await press('Last year', 'radio');
    await advanceRequests(3);

    expect(getTotals()).toHaveTextContent(/^Earned\$1,000\.00/);
    expect(fakeMarketplace.getRequests('earnings')).toHaveLength(2);
  });

  test('changing a date makes a custom range', async () => {
    await launchAtStatement();

    await typeText('End date', '2026-11-02');
    await advanceRequests(1);

    expect(getTotals()).toHaveTextContent(/^Earned\$113\.25/);
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  test.each([
    ['Start date', '2025-11-17', 'A statement covers 366 days at most'],
    ['End date', '2026-10-31', 'The end date is before the start date'],
  ])('%s %s is refused without a request', async (label, date, expectedMessage) => {
    const { fakeMarketplace } = await launchAtStatement();

    await typeText(label, date);
    await advanceRequests(1);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getButton('Share PDF')).toBeDisabled();
    expect(fakeMarketplace.getRequests('earnings')).toEqual([]);
  });

  test('a period that failed to load can be retried', async () => {
    const { fakeMarketplace } = await launchAtStatement();
    fakeMarketplace.setFailure('earnings', 'serverError', { requestCount: 1 });
    await press('Last month', 'radio');
    await advanceRequests(1);
    expect(getButton('Share PDF')).toBeDisabled();

    await press('Retry');
    await advanceRequests(1);

    expect(getButton('Share PDF')).toBeEnabled();
  });
});

describe('export', () => {
  test('does not wait behind the queued requests of the dashboard', async () => {
    await launchWithEarnings();
    await openTab('Earnings');

    await press('Export statement');
    await advanceRequests(2);

    expect(getButton('Share PDF')).toBeEnabled();
  });

  test('is disabled while outdated totals are being fetched again', async () => {
    const { fakeMarketplace } = await launchAtStatement();
    fakeMarketplace.holdResponses('earnings');

    await advanceTime(6 * MINUTE_MS);

    expect(getButton('Share CSV')).toBeDisabled();
  });

  test('Share CSV shares a file with the total on screen', async () => {
    const { documents } = await launchAtStatement();

    await press('Share CSV');

    expect(documents.getSharedFiles()).toMatchObject([
      {
        format: 'csv',
        fileName: 'Rackyield-statement-2026-11-01-to-2026-11-18.csv',
        text: expect.stringMatching(/"Total",.*,143\.75\r\n$/),
      },
    ]);
  });

  test('progress is shown and both buttons are disabled while the PDF is created', async () => {
    const { documents } = await launchAtStatement();
    const releaseCalls = documents.holdCalls('createPdf');

    await press('Share PDF');
    expect(getButton('Creating PDF…')).toBeBusy();
    expect(getButton('Share CSV')).toBeDisabled();

    await applyChange(releaseCalls);
    expect(getButton('Share PDF')).toBeEnabled();
  });

  test.each(['createPdf', 'share'])('a failure of %s is shown', async (methodName) => {
    const { documents } = await launchAtStatement();
    documents.setFailingMethod(methodName);

    await press('Share PDF');

    expect(screen.getByText('The statement could not be exported')).toBeOnTheScreen();
  });

  test('an export deletes the file of the previous one', async () => {
    const { documents } = await launchAtStatement();
    await press('Share PDF');

    await press('Share CSV');

    expect(documents.getFiles()).toMatchObject([{ fileName: expect.stringMatching(/\.csv$/) }]);
  });

  test('signing out deletes the exported file', async () => {
    const { documents } = await launchAtStatement();
    await press('Share PDF');
    await press('Back');

    await signOut();

    expect(documents.getFiles()).toEqual([]);
  });
});
