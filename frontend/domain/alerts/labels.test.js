import { applyLabels } from './labels';

const BERLIN = { id: 'a', name: 'Berlin', machineIds: ['1'] };
const applyNicknames = (nicknames) => applyLabels({}, { nicknames, sites: [] }).nicknames;

test('omits the labels that no longer exist', () => {
  const alertSettings = { offline: true, nicknames: { 1: 'Old' }, sites: [BERLIN] };

  expect(applyLabels(alertSettings, { nicknames: {}, sites: [] })).toStrictEqual({ offline: true });
});

test('omits a site’s electricity price', () => {
  const sites = [{ ...BERLIN, electricityPrice: '0.28', currency: 'EUR', usdPerUnit: '1.09' }];

  expect(applyLabels({}, { nicknames: {}, sites }).sites).toEqual([BERLIN]);
});

test('omits an invisible nickname', () => {
  expect(applyNicknames({ 1: '\u200b', 2: 'Attic' })).toEqual({ 2: 'Attic' });
});

test('removes NUL and an unpaired surrogate, and keeps an emoji', () => {
  expect(applyNicknames({ 1: 'At\0tic\ud83d 🔥' })).toEqual({ 1: 'Attic 🔥' });
});
