import { HOUR_MS } from '@rackyield/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import BillingNotice from '@/components/premium/BillingNotice';
import Chip from '@/components/ui/Chip';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import { describePlan } from '@/domain/premium/planStatus';
import { useManageSubscription, useRestore } from '@/hooks/premium/useBilling';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useIsPremium, useStoreValue } from '@/hooks/app/useRuntime';
import { useTheme } from '@/styles/ThemeContext';

function StoreActionRow({ icon, title, action }) {
  const theme = useTheme();
  return (
    <ListRow icon={icon} title={title} aria-busy={action.isPending} onPress={action.run}>
      {action.isPending ? <ActivityIndicator color={theme.accent} /> : undefined}
    </ListRow>
  );
}

/** The plan's status, with Manage and Restore. */
export default function PlanSection() {
  const navigation = useNavigation();
  const plan = useStoreValue('plan', (state) => state);
  const isPremium = useIsPremium();
  const manage = useManageSubscription();
  const restore = useRestore();
  const { title, caption, chip } = describePlan(plan, useCurrentTime(HOUR_MS));
  const hasStore = plan.entitlement?.source !== 'demo';
  // A later purchase or lapse can contradict the last restore.
  const isRestoreResultOutdated = restore.result === (isPremium ? 'nothingToRestore' : 'restored');

  // A tab stays mounted, so its notices would otherwise never clear.
  useEffect(() => navigation.addListener('blur', restore.reset), [navigation, restore.reset]);
  useEffect(() => navigation.addListener('blur', manage.reset), [navigation, manage.reset]);

  return (
    <>
      <RowGroup>
        <ListRow
          icon={isPremium ? 'diamond' : 'diamond-outline'}
          tone={isPremium ? 'accent' : 'neutral'}
          title={title}
          caption={caption}
          onPress={isPremium ? undefined : () => navigation.navigate('Paywall')}
        >
          <Chip {...chip} />
        </ListRow>
        {/* Also on the free plan: a subscription on hold is repaired on the store's page. */}
        {hasStore && (
          <StoreActionRow icon="card-outline" title="Manage subscription" action={manage} />
        )}
        {hasStore && <StoreActionRow icon="refresh" title="Restore purchases" action={restore} />}
      </RowGroup>
      {manage.error && <BillingNotice outcome="manageFailed" />}
      {!isRestoreResultOutdated && <BillingNotice outcome={restore.result} />}
    </>
  );
}
