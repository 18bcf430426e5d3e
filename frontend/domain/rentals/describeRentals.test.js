import { parseMachineList } from '@rackyield/core';
import { describeAvailability } from './describeRentals';

const CURRENT_TIME = new Date('2027-01-10T00:00:00Z');
const END_TIME = '2027-01-20T00:00:00.000Z';
const ROW = { id: 1, client_end_date: Date.parse(END_TIME) / 1000 };

test.each([
  [{}, false],
  [{ isRenewing: true }, true],
  [{ endsAt: null }, true],
  [{ endsAt: '2027-02-01T00:00:00.000Z' }, true],
])('a contract with %j can exceed client_end_date: %s', (fields, isExpected) => {
  const [machine] = parseMachineList({ machines: [ROW] }, CURRENT_TIME);
  const contract = { endsAt: END_TIME, isRenewing: false, ...fields };

  const text = describeAvailability(machine, CURRENT_TIME, [contract]);

  expect(text.includes('can run past that date')).toBe(isExpected);
});
