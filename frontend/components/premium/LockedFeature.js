import { useNavigation } from '@react-navigation/native';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { usePlanRefresh } from '@/hooks/premium/useBilling';
import { usePlanState } from '@/hooks/premium/usePlanState';
import { NOTICES } from './BillingNotice';

/**
 * Stands in for a Premium screen's content on the free plan. After a purchase the paywall returns
 * to that screen, now unlocked.
 * @param {{ icon?: string, title: string, message: string }} props
 */
export default function LockedFeature({ icon = 'lock-closed', title, message }) {
  const navigation = useNavigation();
  const planState = usePlanState();
  const refresh = usePlanRefresh();
  if (planState === 'unknown' || planState === 'pending') {
    return (
      <EmptyState {...NOTICES[planState]}>
        <Button
          variant="secondary"
          label="Try again"
          onPress={refresh.run}
          isBusy={refresh.isPending}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={icon} title={title} message={message}>
      <Button
        icon="diamond"
        label="Unlock with Premium"
        onPress={() => navigation.navigate('Paywall')}
      />
    </EmptyState>
  );
}
