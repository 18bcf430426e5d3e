import { StyleSheet, View } from 'react-native';
import LegalLink from '@/components/app/LegalLink';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import TextButton from '@/components/ui/TextButton';
import { usePurchase, useRestore, useStorePrice } from '@/hooks/premium/useBilling';
import { usePlanState } from '@/hooks/premium/usePlanState';
import { space } from '@/styles/tokens';
import BillingNotice from './BillingNotice';
import BillingScopeNotice from './BillingScopeNotice';
import PriceLabel from './PriceLabel';

/** The price, Subscribe, Restore, the outcome of the last attempt, and the legal links. */
export default function PurchasePanel() {
  const { price, isUnavailable, refetchPrice } = useStorePrice();
  const purchase = usePurchase();
  const restore = useRestore();
  const isAwaitingApproval = usePlanState() === 'pending';
  // A pending purchase can be declined later, so its notice follows the plan and not the result.
  const outcome = purchase.result === 'pending' ? undefined : (purchase.result ?? restore.result);

  function startPurchase() {
    restore.reset();
    purchase.run();
  }

  function startRestore() {
    purchase.reset();
    restore.run();
  }

  return (
    <View style={styles.panel}>
      {isUnavailable ? (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="The store is not answering"
          message="Check your connection."
          action={{ label: 'Retry', onPress: refetchPrice }}
        />
      ) : (
        <PriceLabel price={price} />
      )}
      <BillingScopeNotice />
      <BillingNotice outcome={isAwaitingApproval ? 'pending' : outcome} />
      <Button
        label={purchase.isPending ? 'Waiting for the store' : 'Subscribe'}
        onPress={startPurchase}
        isBusy={purchase.isPending}
        isDisabled={!price || restore.isPending || isAwaitingApproval}
      />
      <View>
        <View style={styles.links}>
          <TextButton
            label={restore.isPending ? 'Restoring…' : 'Restore purchases'}
            onPress={startRestore}
            disabled={purchase.isPending || restore.isPending}
          />
          <LegalLink routeName="Terms" />
          <LegalLink routeName="Privacy" />
        </View>
        <AppText variant="footnote" isCentered>
          Billed to your store account. One machine is always free.
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md, paddingTop: space.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.xs,
    marginTop: -space.sm,
  },
});
