import { StyleSheet } from 'react-native';
import { space } from './tokens';

/** Arrangements that most components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  // Wraps, so that large text moves to a second line instead of being cut.
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
  },
  stack: { gap: space.md },
  tightStack: { gap: space.xs },
  centered: { alignItems: 'center', justifyContent: 'center' },
  end: { alignItems: 'flex-end' },
});
