import { findSiteOfMachine, groupMachinesBySite, upsertSite } from './sites';

const BERLIN = { id: 'ber', name: 'Berlin', machineIds: ['1', '2'] };
const HELSINKI = { id: 'hel', name: 'Helsinki', machineIds: ['3'] };
const SITES = [BERLIN, HELSINKI];

test('finds the site of a machine, and null for a machine without one', () => {
  expect(findSiteOfMachine(SITES, '3')).toBe(HELSINKI);
  expect(findSiteOfMachine(SITES, '4')).toBeNull();
});

test('groups in site order, keeps the machine order and lists machines without a site last', () => {
  const machines = ['4', '3', '2', '1'].map((id) => ({ id }));

  expect(groupMachinesBySite(SITES, machines)).toEqual([
    { site: BERLIN, name: 'Berlin', machines: [{ id: '2' }, { id: '1' }] },
    { site: HELSINKI, name: 'Helsinki', machines: [{ id: '3' }] },
    { site: null, name: 'No site', machines: [{ id: '4' }] },
  ]);
});

test('omits a site that has none of the rows', () => {
  const groups = groupMachinesBySite(SITES, [{ machineId: '3' }], (row) => row.machineId);

  expect(groups.map(({ name }) => name)).toEqual(['Helsinki']);
});

test('a saved site takes its machines from their previous site', () => {
  const sites = upsertSite(SITES, { ...HELSINKI, machineIds: ['2', '3'] });

  expect(sites.map(({ machineIds }) => machineIds)).toEqual([['1'], ['2', '3']]);
});

test('a new site is appended', () => {
  const oslo = { id: 'osl', name: 'Oslo', machineIds: [] };

  expect(upsertSite(SITES, oslo)).toEqual([BERLIN, HELSINKI, oslo]);
});
