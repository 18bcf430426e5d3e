import { changeDraftCurrency, changeDraftPrice, createSiteDraft, parseSiteForm } from './siteForm';

const BERLIN = {
  name: 'Berlin',
  machineIds: ['1'],
  electricityPrice: '0.28',
  currency: 'EUR',
  usdPerUnit: '1.09',
};
const SAVED_DRAFT = createSiteDraft(BERLIN);
const EMPTY_DRAFT = createSiteDraft(undefined);

function parseForm(overrides) {
  return parseSiteForm({ ...SAVED_DRAFT, ...overrides }, [{ name: 'Helsinki' }]);
}

test('a saved site reopens as text that parses to the same site', () => {
  expect(parseForm().values).toEqual(BERLIN);
});

test.each(['€0,28', '0,28 €', 'EUR 0.28', '28 ct/kWh'])('%j is €0.28 a kWh', (electricityPrice) => {
  expect(parseForm({ electricityPrice }).priceMessage).toBe('That is €0.28 a kWh, or $0.305.');
});

test('a name is the only required field', () => {
  expect(parseSiteForm({ ...EMPTY_DRAFT, name: ' Old  barn ' }, []).values).toEqual({
    name: 'Old barn',
    machineIds: [],
    electricityPrice: null,
    currency: 'USD',
    usdPerUnit: '1',
  });
});

test.each([
  [{ name: ' \u200b' }, 'name', /Enter a name/],
  [{ name: 'HELSINKI' }, 'name', /“Helsinki” is in use/],
  [{ name: 'x'.repeat(41) }, 'name', /40 characters/],
  [{ usdPerUnit: '' }, 'usdPerUnit', /what 1 EUR is worth/],
  [{ usdPerUnit: '0' }, 'usdPerUnit', /too small/],
  [{ currency: 'CAD', usdPerUnit: '1.37' }, 'usdPerUnit', /If \$1 is 1\.37 CAD, enter 0\.7299/],
  [{ currency: 'KRW', usdPerUnit: '1,400' }, 'usdPerUnit', /1400 KRW, enter 0\.0007143/],
  [{ electricityPrice: '28' }, 'electricityPrice', /For 28 cents, enter 0\.28/],
  [{ electricityPrice: '$0.28' }, 'electricityPrice', /another currency/],
])('%j is rejected', (overrides, field, expected) => {
  expect(parseForm(overrides)).toMatchObject({
    values: null,
    errorMessages: { [field]: expect.stringMatching(expected) },
  });
});

describe('changing the currency', () => {
  test('clears the saved price and rate', () => {
    const draft = changeDraftCurrency(SAVED_DRAFT, 'GBP', SAVED_DRAFT);

    expect(draft).toMatchObject({ electricityPrice: '', usdPerUnit: '' });
  });

  test('and changing it back restores them', () => {
    const draft = changeDraftCurrency(SAVED_DRAFT, 'GBP', SAVED_DRAFT);

    expect(changeDraftCurrency(draft, 'EUR', SAVED_DRAFT)).toEqual(SAVED_DRAFT);
  });

  test('keeps a price that was just typed', () => {
    const draft = changeDraftPrice(EMPTY_DRAFT, '0,28', EMPTY_DRAFT);

    expect(changeDraftCurrency(draft, 'EUR', EMPTY_DRAFT).electricityPrice).toBe('0,28');
  });
});

test.each([
  ['€0,28', 'EUR'],
  ['0,95 zł', 'PLN'],
  ['1,20 kr', 'USD'],
  ['$0.15', 'USD'],
])('typing %j in a new site selects %s', (text, expected) => {
  expect(changeDraftPrice(EMPTY_DRAFT, text, EMPTY_DRAFT).currency).toBe(expected);
});
