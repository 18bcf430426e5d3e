import ConsoleButton from '@/components/app/ConsoleButton';
import Banner from '@/components/ui/Banner';
import { CONSOLE_URLS } from '@/domain/app/links';
import { useStoreValue } from '@/hooks/app/useRuntime';

/** Says that the alert server has not confirmed Sign out or Stop checking. Otherwise renders nothing. */
export default function PendingDeletionBanner() {
  const isPending = useStoreValue('deregistrations', (state) => state.pendingTokens.length > 0);
  if (!isPending) return null;
  return (
    <>
      <Banner
        tone="warning"
        icon="time"
        title="Deletion is pending"
        message="The alert server may still have your key and history. Rackyield keeps trying. Revoking the key ends its access now."
      />
      <ConsoleButton
        variant="secondary"
        isCompact
        url={CONSOLE_URLS.keys}
        label="Revoke the key at Vast.ai"
      />
    </>
  );
}
