import { DAY_MS, getDayNumber } from '@rackyield/core';
import { buildTestSnapshot, FETCHED_AT } from '../../tests/support/app/widgets';
import { getEarningsDisplay, getMachineDisplay, MESSAGES } from './display';

const EXPIRES_AT = '2026-12-01T00:00:00.000Z';
const EXPIRY_MS = Date.parse(EXPIRES_AT);
const NEXT_UTC_MIDNIGHT_MS = (getDayNumber(FETCHED_AT) + 1) * DAY_MS;

const buildExpiringSnapshot = (willRenew) =>
  buildTestSnapshot({ entitlement: { premium: true, expiresAt: EXPIRES_AT, willRenew } });

test("today's total is shown until the end of its UTC day", () => {
  const display = getEarningsDisplay(buildTestSnapshot(), new Date(NEXT_UTC_MIDNIGHT_MS - 1));

  expect(display.earnings.today).toBe('$187.00');
});

test("yesterday's total is not shown as today's", () => {
  const display = getEarningsDisplay(buildTestSnapshot(), new Date(NEXT_UTC_MIDNIGHT_MS));

  expect(display.earnings).toMatchObject({ today: '—', last30: '$8,786.00' });
});

test('the earnings widget names the UTC day', () => {
  const display = getEarningsDisplay(buildTestSnapshot(), new Date('2026-11-18T23:59:00Z'));

  expect(display.earnings.date).toBe('Nov 18 UTC');
});

test('an omitted balance is shown as a dash', () => {
  const snapshot = buildTestSnapshot({ earnings: { balance: null } });

  expect(getEarningsDisplay(snapshot, FETCHED_AT).earnings.balance).toBe('—');
});

test('an unconfirmed plan is not called the free plan', () => {
  const snapshot = buildTestSnapshot({ entitlement: null });

  expect(getEarningsDisplay(snapshot, FETCHED_AT).message).toBe(MESSAGES.unknownPlan);
});

test('a cancelled subscription shows earnings until its expiry', () => {
  const display = getEarningsDisplay(buildExpiringSnapshot(false), new Date(EXPIRY_MS - 1));

  expect(display.earnings).toBeDefined();
});

test('a cancelled subscription locks the earnings widget at its expiry', () => {
  const display = getEarningsDisplay(buildExpiringSnapshot(false), new Date(EXPIRY_MS));

  expect(display.message).toBe(MESSAGES.locked);
});

test('a cancelled subscription leaves one machine at its expiry', () => {
  const display = getMachineDisplay(buildExpiringSnapshot(false), 'large', new Date(EXPIRY_MS));

  expect(display.machines.map(({ name }) => name)).toEqual(['rig-a']);
});

test.each([true, null])(
  'a subscription with willRenew=%s is not locked by its date',
  (willRenew) => {
    const display = getEarningsDisplay(
      buildExpiringSnapshot(willRenew),
      new Date(EXPIRY_MS + DAY_MS),
    );

    expect(display.earnings).toBeDefined();
  },
);

test('a free user with one machine is offered no further machines', () => {
  const snapshot = buildTestSnapshot({ machines: [{}], entitlement: { premium: false } });

  expect(getMachineDisplay(snapshot, 'large', FETCHED_AT).lockedNote).toBeNull();
});

test("a machine is hot from the user's own threshold", () => {
  const snapshot = buildTestSnapshot({
    machines: [{ gpu_max_cur_temp: 70 }],
    savedSettings: { tempThresholdC: 70 },
  });

  expect(getMachineDisplay(snapshot, 'small', FETCHED_AT).machines[0].isHot).toBe(true);
});
