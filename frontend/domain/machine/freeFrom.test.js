import { parseMachineList } from '@rackyield/core';
import { formatFreeFrom, getFreeFrom } from './freeFrom';

const CURRENT_TIME = new Date(2026, 10, 18, 14, 0);
const getSeconds = (...localTime) => new Date(...localTime).getTime() / 1000;

test.each([
  ['Free now', { gpu_occupancy: 'x x ', current_rentals_resident: 0 }],
  [
    'Free from Nov 21, 09:30',
    { gpu_occupancy: 'D x ', client_end_date: getSeconds(2026, 10, 21, 9, 30) },
  ],
  ['Free from Mar 2, 2027', { gpu_occupancy: 'x x ', client_end_date: getSeconds(2027, 2, 2) }],
  ['Rented, with no end date', { gpu_occupancy: 'D x ', client_end_date: null }],
  [
    'Rented, with no end date',
    { gpu_occupancy: 'D x ', client_end_date: getSeconds(2026, 10, 17) },
  ],
  ['Rented, with no end date', { gpu_occupancy: 'x x ', current_rentals_resident: 1 }],
  ['Rented, with no end date', { gpu_occupancy: 'D x ', timeout: 900 }],
  ['Free date unknown', { gpu_occupancy: 'x x ' }],
])('"%s" describes %j', (expectedText, fields) => {
  const [machine] = parseMachineList({ machines: [{ id: 1, ...fields }] }, CURRENT_TIME);

  expect(formatFreeFrom(getFreeFrom(machine, CURRENT_TIME), CURRENT_TIME)).toBe(expectedText);
});
