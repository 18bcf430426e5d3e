import { getDayNumber } from '@rackyield/core';
import { sumMoney } from '@/domain/earnings/earnings';
import { createDemoEarnings } from './demoEarnings';
import { HEALTHY_ROWS } from './demoFleet';

function createDemo(time) {
  const startedAt = new Date(time);
  const demo = createDemoEarnings({ clock: { now: () => startedAt }, startedAt });
  return { ...demo, today: getDayNumber(startedAt) };
}

test.each([
  ['idle', 'garage-02', '2027-03-18T09:00:00Z'],
  ['offline', 'garage-01', '2027-03-18T00:10:00Z'],
])('a machine that has been %s all day earned from storage only', async (_, hostname, time) => {
  const { fetchEarnings, today } = createDemo(time);
  const machineId = String(HEALTHY_ROWS.find((row) => row.hostname === hostname).id);

  const { byMachine } = await fetchEarnings({ startDay: today, endDay: today });

  const row = byMachine.find((other) => other.machineId === machineId);
  expect(row).toMatchObject({ gpu: '0', upload: '0', download: '0' });
  expect(Number(row.storage)).toBeGreaterThan(0);
});

test('the payouts and the balance add up to the earnings of all time', async () => {
  const { fetchEarnings, fetchPayouts, today } = createDemo('2027-03-18T09:00:00Z');

  const { balance, byMachine } = await fetchEarnings({ startDay: 0, endDay: today });
  const { payouts } = await fetchPayouts({ startDay: 0, endDay: today });

  const earnedAmounts = byMachine.flatMap(({ machineId, ...amounts }) => Object.values(amounts));
  expect(sumMoney([balance, ...payouts.map(({ amount }) => amount)])).toBe(sumMoney(earnedAmounts));
});

test('only the payout of the last Friday is pending', async () => {
  const { fetchPayouts, today } = createDemo('2027-03-18T09:00:00Z');

  const { payouts } = await fetchPayouts({ startDay: 0, endDay: today });

  expect(payouts.filter(({ paidAt }) => !paidAt)).toMatchObject([
    { invoicedAt: '2027-03-12T00:00:00.000Z' },
  ]);
});
