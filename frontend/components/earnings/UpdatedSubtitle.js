import Age from '@/components/ui/Age';

/**
 * The header's text for figures that were fetched at `fetchedAt`. Use it inside `AppText`.
 * @param {{ fetchedAt?: string }} props
 */
export default function UpdatedSubtitle({ fetchedAt }) {
  if (!fetchedAt) return 'Days end at midnight UTC';
  return (
    <>
      Updated <Age time={fetchedAt} /> · days are UTC
    </>
  );
}
