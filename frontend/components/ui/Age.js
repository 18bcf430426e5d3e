import { SECOND_MS } from '@rackyield/core';
import { formatAge } from '@/domain/app/formatTime';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';

/**
 * The text "40 s ago", which stays current without rendering its parent. Use it inside `AppText`.
 * @param {{ time: string }} props
 */
export default function Age({ time }) {
  return formatAge(time, useCurrentTime(5 * SECOND_MS));
}
