import { useNavigation } from '@react-navigation/native';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';

/** Advises a read-only key, and opens the steps to create one. */
export default function ReadOnlyKeyNote() {
  const navigation = useNavigation();
  return (
    <Banner
      tone="accent"
      icon="key-outline"
      title="Use a read-only key"
      message={
        <>
          It needs machine read. Add billing read to see earnings.{' '}
          <AppText variant="smallLabel" color="accent">
            Show me how
          </AppText>
        </>
      }
      onPress={() => navigation.navigate('KeyHelp')}
    />
  );
}
