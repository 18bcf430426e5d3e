import { openStatementDocument } from '../support/browser/earnings.js';
import { generateMachineRows, test, TEST_KEYS } from '../support/browser/fixtures.js';

const STATEMENTS = [
  { name: 'statement-2-machines', apiKey: 'test-two-machines' },
  { name: 'statement-600-machines', apiKey: TEST_KEYS.large },
  { name: 'statement-irregular', apiKey: TEST_KEYS.quirks },
];

for (const { name, apiKey } of STATEMENTS) {
  test(`${name} as a PDF`, async ({ app, page, backend }) => {
    const machines = generateMachineRows({ machineCount: 2 });
    backend.marketplace.addAccount({ apiKey: 'test-two-machines', machines });
    await app.signInAsPremium(apiKey);
    await page.getByRole('tab', { name: 'Earnings' }).click();
    await page.getByRole('button', { name: 'Export statement' }).click();
    await page.getByRole('radio', { name: 'Last year' }).click();
    await page.getByRole('button', { name: /Business details/ }).click();
    await page.getByLabel('Business name').fill('Nordlicht Compute GmbH');
    await page.getByLabel('Address').fill('Musterstraße 12, 10115 Berlin, Germany');
    await page.getByLabel('Tax number').fill('DE000000000');
    const documentPage = await openStatementDocument(page);
    await documentPage.pdf({ path: `screenshots/${name}.pdf`, preferCSSPageSize: true });
  });
}
