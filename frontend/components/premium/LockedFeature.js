import { useNavigation } from '@react-navigation/native';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';

/**
 * Stands in for a Premium screen's content on the free plan. After a purchase the paywall returns
 * to that screen, now unlocked.
 * @param {{ icon?: string, title: string, message: string }} props
 */
export default function LockedFeature({ icon = 'lock-closed', title, message }) {
  const navigation = useNavigation();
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
