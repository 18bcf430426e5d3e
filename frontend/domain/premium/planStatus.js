import { formatDate, getLocalDate } from '@/domain/app/formatTime';

/**
 * @typedef {object} PlanStatus
 * @property {string} title
 * @property {string} caption
 * @property {{ label: string, tone: import('@/styles/tokens').Tone }} chip
 */

const ACTIVE_CHIP = { label: 'Active', tone: 'accent' };

/**
 * Describes the plan for Settings.
 * @param {import('@/services/interfaces').Entitlement | null} entitlement
 * @param {Date} currentTime
 * @returns {PlanStatus}
 */
export function describePlan(entitlement, currentTime) {
  if (!entitlement?.premium) {
    const chip = { label: 'Upgrade', tone: 'accent' };
    return { title: 'Free plan', caption: 'One live machine', chip };
  }
  return { title: 'Premium', ...describeSubscription(entitlement, currentTime) };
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
