import { MINUTE_MS } from '@rackyield/core';
import { createContext, use } from 'react';
import Age from '@/components/ui/Age';
import AppText from '@/components/ui/AppText';
import { needsAgeLabel } from '@/domain/earnings/freshness';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';

/** The fetch time whose age the screen's header shows, or null if it shows none. */
export const HeaderTimeContext = createContext(null);

/**
 * A figure's age, unless the screen's header already states it.
 * @param {{ fetchedAt?: string, prefix?: string }} props
 */
export default function FigureAge({ fetchedAt, prefix = 'Updated ' }) {
  const headerFetchedAt = use(HeaderTimeContext);
  const currentTime = useCurrentTime(MINUTE_MS);
  if (!fetchedAt || !needsAgeLabel(fetchedAt, { headerFetchedAt, currentTime })) return null;
  return (
    <AppText testID="figure-age" variant="footnote">
      {prefix}
      <Age time={fetchedAt} />
    </AppText>
  );
}
