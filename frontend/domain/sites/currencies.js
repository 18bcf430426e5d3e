/**
 * A currency and the host's exchange rate for it. A `Site` is one.
 * @typedef {{ currency: string, usdPerUnit: string }} Denomination
 */
import Decimal from 'decimal.js';
import { formatMoney } from '@/domain/app/formatNumber';

/** @type {Denomination} */
export const USD = { currency: 'USD', usdPerUnit: '1' };

const CENT_MARKERS = 'c ¢ cent cents';

// Code, name, display symbol, other markers that people type, and markers of a hundredth.
const CURRENCY_ROWS = [
  ['USD', 'US dollar', '$', 'us$ $us dollar dollars', CENT_MARKERS],
  ['EUR', 'Euro', '€', 'euro euros', `${CENT_MARKERS} ct`],
  ['GBP', 'British pound', '£', 'pound pounds', 'p pence'],
  ['AED', 'UAE dirham'],
  ['ARS', 'Argentine peso', null, '$'],
  ['AUD', 'Australian dollar', 'A$', '$ au$ dollar dollars', CENT_MARKERS],
  ['BRL', 'Brazilian real', 'R$'],
  ['CAD', 'Canadian dollar', 'C$', '$ ca$ dollar dollars', CENT_MARKERS],
  ['CHF', 'Swiss franc', null, 'fr fr.', 'rp rp. rappen'],
  ['CLP', 'Chilean peso', null, '$'],
  ['CNY', 'Chinese yuan', 'CN¥', '¥ 元 rmb'],
  ['CZK', 'Czech koruna', null, 'kč'],
  ['DKK', 'Danish krone', null, 'kr kr.', 'øre'],
  ['GEL', 'Georgian lari', '₾'],
  ['HKD', 'Hong Kong dollar', 'HK$', '$'],
  ['HUF', 'Hungarian forint', null, 'ft'],
  ['IDR', 'Indonesian rupiah', null, 'rp'],
  ['ILS', 'Israeli shekel', '₪'],
  ['INR', 'Indian rupee', '₹', 'rs rs.'],
  ['ISK', 'Icelandic króna', null, 'kr kr.'],
  ['JPY', 'Japanese yen', '¥', '円 yen'],
  ['KRW', 'South Korean won', '₩', '원'],
  ['KZT', 'Kazakhstani tenge', '₸'],
  ['MXN', 'Mexican peso', 'MX$', '$'],
  ['MYR', 'Malaysian ringgit', null, 'rm'],
  ['NOK', 'Norwegian krone', null, 'kr kr.', 'øre'],
  ['NZD', 'New Zealand dollar', 'NZ$', '$ dollar dollars', CENT_MARKERS],
  ['PHP', 'Philippine peso', '₱'],
  ['PLN', 'Polish złoty', null, 'zł zl', 'gr'],
  ['RON', 'Romanian leu', null, 'lei'],
  ['RSD', 'Serbian dinar'],
  ['SAR', 'Saudi riyal'],
  ['SEK', 'Swedish krona', null, 'kr kr.', 'öre'],
  ['SGD', 'Singapore dollar', 'S$', '$', CENT_MARKERS],
  ['THB', 'Thai baht', '฿'],
  ['TRY', 'Turkish lira', '₺', 'tl'],
  ['TWD', 'New Taiwan dollar', 'NT$', '$'],
  ['UAH', 'Ukrainian hryvnia', '₴', 'грн'],
  ['VND', 'Vietnamese dong', '₫'],
  ['ZAR', 'South African rand'],
];

/**
 * The currencies that a site can have. Markers are lowercase.
 * @type {{ code: string, name: string, symbol: string, markers: string[], subunitMarkers: string[] }[]}
 */
export const CURRENCIES = CURRENCY_ROWS.map(([code, name, symbol, markers, subunitMarkers]) => ({
  code,
  name,
  symbol: symbol ?? `${code}\u00a0`,
  markers: [code, symbol, markers].filter(Boolean).join(' ').toLowerCase().split(' '),
  subunitMarkers: subunitMarkers?.split(' ') ?? [],
}));

/**
 * Returns the entry of `CURRENCIES` with this code.
 * @param {string} code
 * @returns {(typeof CURRENCIES)[number]}
 */
export function getCurrency(code) {
  return CURRENCIES.find((currency) => currency.code === code);
}

/**
 * Lists the codes of the currencies that a lowercase marker such as "€" or "kr" can stand for.
 * @param {string} marker
 * @returns {string[]}
 */
export function listCurrencyCodes(marker) {
  return CURRENCIES.filter(({ markers }) => markers.includes(marker)).map(({ code }) => code);
}

/**
 * Returns "€1,234.50" or "PLN 0.95".
 * @param {Decimal.Value} amount
 * @param {string} code
 * @param {number} [decimalCount]
 * @returns {string}
 */
export function formatCurrency(amount, code, decimalCount) {
  return formatMoney(amount, decimalCount).replace('$', () => getCurrency(code).symbol);
}

/**
 * Returns "€0.28" or "$0.1234": a price with every decimal that it has, and at least two.
 * @param {Decimal.Value} price
 * @param {string} code
 * @returns {string}
 */
export function formatUnitPrice(price, code) {
  return formatCurrency(price, code, Math.max(new Decimal(price).decimalPlaces(), 2));
}

/**
 * Converts an amount of `denomination` to USD, without rounding.
 * @param {Decimal.Value} amount
 * @param {Denomination} denomination
 * @returns {string}
 */
export function convertToUsd(amount, { usdPerUnit }) {
  return new Decimal(amount).times(usdPerUnit).toFixed();
}

/**
 * Returns the amount of `target` that is worth `amount` of `source`, rounded to two decimals.
 * @param {Decimal.Value} amount
 * @param {Denomination} source
 * @param {Denomination} target
 * @returns {string}
 */
export function convertAmount(amount, source, target) {
  const converted =
    source.currency === target.currency
      ? new Decimal(amount)
      : new Decimal(convertToUsd(amount, source)).dividedBy(target.usdPerUnit);
  return converted.toDecimalPlaces(2).toFixed();
}
