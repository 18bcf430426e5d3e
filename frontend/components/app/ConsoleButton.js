import * as Linking from 'expo-linking';
import Button from '@/components/ui/Button';
import LiveText from '@/components/ui/LiveText';
import { useAction } from '@/hooks/app/useAction';

/**
 * Opens a page of the marketplace's console, and shows its address if no browser opens.
 * @param {{ url: string } & Omit<Parameters<typeof Button>[0], 'onPress'>} props
 */
export default function ConsoleButton({ url, ...buttonProps }) {
  const openPage = useAction(() => Linking.openURL(url));
  return (
    <>
      <Button icon="open-outline" onPress={openPage.run} {...buttonProps} />
      {openPage.error && (
        <LiveText variant="caption" color="danger" role="alert" selectable isCentered>
          {`No browser could be opened. Visit ${url}`}
        </LiveText>
      )}
    </>
  );
}
