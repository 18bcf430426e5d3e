import { useNavigation } from '@react-navigation/native';
import TextButton from '@/components/ui/TextButton';

/**
 * Opens a legal document, whose route name is also the link's label.
 * @param {{ routeName: 'Privacy' | 'Terms' }} props
 */
export default function LegalLink({ routeName }) {
  const navigation = useNavigation();
  return (
    <TextButton
      label={routeName}
      color="secondaryText"
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
