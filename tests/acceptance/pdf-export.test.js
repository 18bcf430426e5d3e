import { screen } from '@testing-library/react-native';
import { press } from '../support/app/driver';
import {
  advanceRequests,
  getHtmlTotals,
  getSection,
  launchWithEarnings,
  openDashboard,
  selectPeriod,
} from '../support/app/earnings';

async function exportCurrentMonth() {
  await press('Export PDF');
  await advanceRequests(1);
  await press('Share PDF');
}

test('exporting the current month shares a PDF with both machines', async () => {
  const { documents } = await launchWithEarnings();
  await openDashboard();

  await exportCurrentMonth();

  expect(documents.getSharedFiles()).toMatchObject([
    {
      format: 'pdf',
      fileName: 'Rackyield-statement-2026-11-01-to-2026-11-18.pdf',
      html: expect.stringMatching(/rig-a[^]*rig-b/),
    },
  ]);
});

test('the totals of the PDF equal those of the dashboard', async () => {
  const { documents } = await launchWithEarnings();
  await openDashboard();
  await selectPeriod('Month');
  expect(getSection('total-row')).toHaveTextContent(
    'Total$143.75GPU $128.00Storage $12.00Bandwidth $3.75',
  );

  await exportCurrentMonth();

  const [{ html }] = documents.getSharedFiles();
  expect(getHtmlTotals(html)).toEqual(['$128.00', '$12.00', '$3.75', '$143.75']);
});

test('the totals are shown before export without a further request', async () => {
  const { fakeMarketplace } = await launchWithEarnings();
  await openDashboard();
  fakeMarketplace.clearRequests();

  await press('Export PDF');

  expect(screen.getByTestId('statement-totals')).toHaveTextContent(/\$143\.75.*2 machines/);
  expect(fakeMarketplace.getRequests('earnings')).toEqual([]);
});
