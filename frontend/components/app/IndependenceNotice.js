import AppText from '@/components/ui/AppText';

/** States that the app is not the marketplace's. */
export default function IndependenceNotice() {
  return (
    <AppText variant="caption" isCentered>
      Rackyield is independent and not affiliated with Vast.ai.
    </AppText>
  );
}
