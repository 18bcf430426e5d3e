import { createFakeBilling } from './createFakeBilling.js';

const createBilling = () => createFakeBilling({ clock: { now: () => new Date('2027-03-01') } });

test('a purchase grants Premium for 30 days', async () => {
  expect(await createBilling().subscribe()).toMatchObject({
    outcome: 'purchased',
    entitlement: { premium: true, expiresAt: '2027-03-31T00:00:00.000Z' },
  });
});

test.each(['cancelled', 'pending'])('a %s purchase leaves the free plan', async (outcome) => {
  const billing = createBilling();
  billing.setPurchaseOutcome(outcome);
  expect(await billing.subscribe()).toEqual({ outcome, entitlement: null });
  expect((await billing.getEntitlement()).premium).toBe(false);
});

test('approving a pending purchase grants Premium and reports the change', async () => {
  const billing = createBilling();
  const handleChange = jest.fn();
  billing.onChange(handleChange);
  billing.setPurchaseOutcome('pending');
  await billing.subscribe();
  billing.approvePendingPurchase();
  expect(handleChange).toHaveBeenCalledTimes(1);
  expect((await billing.getEntitlement()).premium).toBe(true);
});

test('a renewal extends the current period', async () => {
  const billing = createBilling();
  billing.grantPremium();
  billing.renew();
  expect((await billing.getEntitlement()).expiresAt).toBe('2027-04-30T00:00:00.000Z');
});

test('only restore finds a restorable purchase', async () => {
  const billing = createBilling();
  billing.addRestorablePurchase();
  expect((await billing.getEntitlement()).premium).toBe(false);
  expect((await billing.restore()).premium).toBe(true);
});

test('an unavailable store rejects instead of reporting the free plan', async () => {
  const billing = createBilling();
  billing.setStoreAvailable(false);
  await expect(billing.getEntitlement()).rejects.toThrow('isStoreAvailable=false');
});
