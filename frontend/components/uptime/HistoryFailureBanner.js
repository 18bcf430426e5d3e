import Banner from '@/components/ui/Banner';

/**
 * Replaces a figure whose uptime records could not be read from storage.
 * @param {{ onRetry: () => void }} props
 */
export default function HistoryFailureBanner({ onRetry }) {
  return (
    <Banner
      tone="warning"
      icon="warning"
      title="Saved checks did not load"
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
