import Banner from '@/components/ui/Banner';

export const NOTICES = {
  cancelled: {
    tone: 'info',
    icon: 'information-circle',
    title: 'Purchase cancelled',
    message: 'You were not charged.',
  },
  pending: {
    tone: 'info',
    icon: 'time',
    title: 'Waiting for approval',
    message: 'Premium unlocks when the store confirms the payment.',
  },
  unknown: {
    tone: 'warning',
    icon: 'cloud-offline',
    title: 'Plan not confirmed',
    message: 'The store has not answered yet. A subscription unlocks as soon as it does.',
  },
  failed: {
    tone: 'danger',
    icon: 'close-circle',
    title: 'The purchase did not go through',
    message: 'Try again. If you were charged, choose Restore purchases.',
  },
  restored: {
    tone: 'accent',
    icon: 'checkmark-circle',
    title: 'Premium restored',
    message: 'Every feature is unlocked on this phone.',
  },
  nothingToRestore: {
    tone: 'info',
    icon: 'information-circle',
    title: 'Nothing to restore',
    message: 'The store account on this phone has no active subscription.',
  },
  // Apple reports a dismissed sign-in prompt as an error too, so the text covers both causes.
  restoreFailed: {
    tone: 'warning',
    icon: 'alert-circle',
    title: 'Restore did not finish',
    message: 'Check your connection and try again. Sign in if the store asks.',
  },
  manageFailed: {
    tone: 'warning',
    icon: 'alert-circle',
    title: 'The store did not open',
    message: 'Try again, or open Subscriptions in your store account.',
  },
};

/**
 * The outcome of a store action, or the plan's state. Renders nothing for an outcome without a notice.
 * @param {{ outcome: string | undefined }} props
 */
export default function BillingNotice({ outcome }) {
  return outcome in NOTICES ? <Banner {...NOTICES[outcome]} /> : null;
}
