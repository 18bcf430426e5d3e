import { useNavigation } from '@react-navigation/native';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import TextButton from '@/components/ui/TextButton';

/** Replaces a screen's earnings when the key lacks billing permission. */
export default function BillingScopeExplainer() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="key"
      tone="warning"
      title="This key cannot read earnings"
      message="Create a new key on Vast.ai with machine read and billing read permission. Your fleet keeps working with the current key."
    >
      <Button label="Replace key" onPress={() => navigation.navigate('ReplaceKey')} />
      <TextButton label="How to create a key" onPress={() => navigation.navigate('KeyHelp')} />
    </EmptyState>
  );
}
