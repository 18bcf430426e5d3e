import { DAY_MS } from '@rackyield/core';
import { formatDate, getLocalDate } from '@/domain/app/formatTime';

/**
 * @typedef {object} PlanStatus
 * @property {string} title
 * @property {string} caption
 * @property {{ label: string, tone: import('@/styles/tokens').Tone }} chip
 */

/**
 * @typedef {import('@/stores/loadStores').States['plan']} StoredPlan
 * @typedef {'premium' | 'free' | 'pending' | 'unknown'} PlanState `unknown` until the store answers.
 */

const ACTIVE_CHIP = { label: 'Active', tone: 'accent' };
// Apple reports neither a pending nor a declined request, and an unanswered one expires after a day.
const PENDING_PURCHASE_LIFETIME_MS = DAY_MS;
const STATUSES_WITHOUT_PREMIUM = {
  free: {
    title: 'Free plan',
    caption: 'One live machine',
    chip: { label: 'Upgrade', tone: 'accent' },
  },
  pending: {
    title: 'Purchase pending',
    caption: 'Not yet confirmed',
    chip: { label: 'Waiting', tone: 'info' },
  },
  unknown: {
    title: 'Plan not confirmed',
    caption: 'No answer from the store',
    chip: { label: 'Checking', tone: 'warning' },
  },
};

/**
 * Returns what is known about the plan.
 * @param {StoredPlan} plan
 * @param {Date} currentTime
 * @returns {PlanState}
 */
export function getPlanState({ entitlement, purchasePendingSince }, currentTime) {
  if (entitlement?.premium) return 'premium';
  const pendingAgeMs = Math.abs(currentTime - Date.parse(purchasePendingSince));
  if (entitlement?.isPurchasePending ?? pendingAgeMs < PENDING_PURCHASE_LIFETIME_MS)
    return 'pending';
  return entitlement ? 'free' : 'unknown';
}

/**
 * Reports whether a cancelled subscription has passed its end date, which needs no answer from the
 * store. The widgets apply the same rule.
 * @param {import('@/services/interfaces').Entitlement | null} entitlement
 * @param {Date} currentTime
 * @returns {boolean}
 */
export function hasCancelledPlanEnded(entitlement, currentTime) {
  return entitlement?.willRenew === false && Date.parse(entitlement.expiresAt) <= currentTime;
}

/**
 * Describes the plan for Settings.
 * @param {StoredPlan} plan
 * @param {Date} currentTime
 * @returns {PlanStatus}
 */
export function describePlan(plan, currentTime) {
  const planState = getPlanState(plan, currentTime);
  if (planState !== 'premium') return STATUSES_WITHOUT_PREMIUM[planState];
  return { title: 'Premium', ...describeSubscription(plan.entitlement, currentTime) };
}

function describeSubscription({ source, expiresAt, willRenew, inGracePeriod }, currentTime) {
  if (source === 'demo') {
    return { caption: 'Included in Demo Mode', chip: { label: 'Demo', tone: 'info' } };
  }
  // Google Play reports no date, and a past one only means that the store has not answered since.
  const endDate =
    expiresAt && new Date(expiresAt) > currentTime ? formatDate(getLocalDate(expiresAt)) : null;
  if (inGracePeriod) {
    return {
      caption: endDate ? `Update payment by ${endDate}` : 'Update your payment method',
      chip: { label: 'Unpaid', tone: 'warning' },
    };
  }
  if (willRenew === false) {
    return {
      caption: endDate ? `Ends on ${endDate}` : 'Ends after the month you paid for',
      chip: { label: 'Ending', tone: 'warning' },
    };
  }
  if (willRenew === null) {
    return { caption: endDate ? `Paid until ${endDate}` : 'Billed monthly', chip: ACTIVE_CHIP };
  }
  return { caption: endDate ? `Renews on ${endDate}` : 'Renews monthly', chip: ACTIVE_CHIP };
}
