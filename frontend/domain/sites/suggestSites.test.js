import { suggestSites } from './suggestSites';

function buildMachines(...locations) {
  return locations.map((location, index) => ({ id: String(index + 1), location }));
}

test('suggests one site per location, largest first, and none for an unknown location', () => {
  const machines = buildMachines('NO', 'Berlin, DE', null, 'Berlin, DE', undefined);

  expect(suggestSites([], machines)).toEqual([
    { location: 'Berlin, DE', name: 'Berlin', machineIds: ['2', '4'], site: null },
    { location: 'NO', name: 'NO', machineIds: ['1'], site: null },
  ]);
});

test('regions of the same name keep their country', () => {
  const suggestions = suggestSites([], buildMachines('Limburg, NL', 'Limburg, BE'));

  expect(suggestions.map(({ name }) => name)).toEqual(['Limburg, NL', 'Limburg, BE']);
});

test('a new machine is suggested for the site of the other machines at its location', () => {
  const site = { name: 'Garage', machineIds: ['1'] };

  expect(suggestSites([site], buildMachines('Berlin, DE', 'Berlin, DE'))).toEqual([
    { location: 'Berlin, DE', name: 'Garage', machineIds: ['2'], site },
  ]);
});

test('suggests nothing once every machine has a site', () => {
  const site = { name: 'Garage', machineIds: ['1'] };

  expect(suggestSites([site], buildMachines('Berlin, DE'))).toEqual([]);
});
