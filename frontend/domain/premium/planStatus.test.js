import { DAY_MS } from '@rackyield/core';
import { describePlan } from './planStatus';

const CURRENT_TIME = new Date(2026, 10, 18, 14);
const SUBSCRIPTION = {
  premium: true,
  expiresAt: new Date(2026, 11, 4, 23, 30).toISOString(),
  willRenew: true,
  inGracePeriod: false,
  source: 'store',
};

const getTimeBefore = (ageMs) => new Date(CURRENT_TIME - ageMs).toISOString();

test.each([
  [null, null, 'Plan not confirmed'],
  [{ premium: false }, null, 'Free plan'],
  [{ premium: false }, getTimeBefore(DAY_MS - 1), 'Purchase pending'],
  [{ premium: false }, getTimeBefore(DAY_MS), 'Free plan'],
  [{ premium: false, isPurchasePending: true }, null, 'Purchase pending'],
  [{ premium: false, isPurchasePending: false }, getTimeBefore(0), 'Free plan'],
])('the entitlement %j, pending since %s, is "%s"', (entitlement, purchasePendingSince, title) => {
  expect(describePlan({ entitlement, purchasePendingSince }, CURRENT_TIME).title).toBe(title);
});

test.each([
  [{}, 'Renews on Dec 4', 'Active'],
  [{ expiresAt: null }, 'Renews monthly', 'Active'],
  [{ expiresAt: CURRENT_TIME.toISOString() }, 'Renews monthly', 'Active'],
  [{ willRenew: false }, 'Ends on Dec 4', 'Ending'],
  [{ willRenew: false, expiresAt: null }, 'Ends after the month you paid for', 'Ending'],
  [{ willRenew: null }, 'Paid until Dec 4', 'Active'],
  [{ willRenew: null, expiresAt: null }, 'Billed monthly', 'Active'],
  [{ inGracePeriod: true }, 'Update payment by Dec 4', 'Unpaid'],
  [{ source: 'demo' }, 'Included in Demo Mode', 'Demo'],
])('a subscription with %j reads "%s"', (fields, caption, chipLabel) => {
  expect(describePlan({ entitlement: { ...SUBSCRIPTION, ...fields } }, CURRENT_TIME)).toMatchObject(
    {
      title: 'Premium',
      caption,
      chip: { label: chipLabel },
    },
  );
});
