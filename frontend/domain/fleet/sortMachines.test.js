import { parseMachineList } from '@rackyield/core';
import { sortMachines } from './sortMachines';

const CURRENT_TIME = new Date('2026-11-18T14:00:00Z');
const getSeconds = (date) => Date.parse(date) / 1000;

test.each([
  ['order', [{ earn_day: 1 }, { earn_day: 3 }, { earn_day: 2 }], '123'],
  ['earnings', [{}, { earn_day: 9.5 }, { earn_day: 0 }, { earn_day: 100 }], '4231'],
  ['earnings', [{ earn_day: 5 }, {}, { earn_day: 5 }, {}], '1324'],
  [
    'freeGpus',
    [
      { gpu_occupancy: 'x x x ', timeout: 900 },
      { gpu_occupancy: 'D D ' },
      { gpu_occupancy: 'D x ' },
    ],
    '321',
  ],
  [
    'temperature',
    [{ gpu_max_cur_temp: 95, timeout: 900 }, { gpu_max_cur_temp: 60 }, { gpu_max_cur_temp: 81 }],
    '321',
  ],
  ['reliability', [{}, { reliability2: 0.997 }, { reliability2: 0.88 }], '321'],
  [
    'freeFrom',
    [
      {},
      { gpu_occupancy: 'D ' },
      { client_end_date: getSeconds('2027-01-05') },
      { client_end_date: getSeconds('2026-11-20') },
      { current_rentals_resident: 0 },
    ],
    '54321',
  ],
])('sorting by %s puts %j in the order %s', (sorting, rows, expectedIds) => {
  const body = { machines: rows.map((row, index) => ({ id: index + 1, ...row })) };

  const machines = sortMachines(parseMachineList(body, CURRENT_TIME), sorting, CURRENT_TIME);

  expect(machines.map((machine) => machine.id).join('')).toBe(expectedIds);
});
