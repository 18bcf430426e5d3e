import { ScrollView, StyleSheet, View } from 'react-native';
import { useScreenLayout } from '@/hooks/ui/useScreenLayout';
import { space } from '@/styles/tokens';
import PullToRefresh from './PullToRefresh';
import ScreenFrame from './ScreenFrame';

/**
 * A scrolling screen whose children are stacked with the standard gap.
 * @param {object} props
 * @param {import('react').ReactNode} props.children
 * @param {{ run: () => void, isPending: boolean }} [props.refresh] Enables pull to refresh.
 * @param {boolean} [props.isNarrow] Limits the width, for a form or running text.
 */
export default function Screen({ children, refresh, isNarrow = false }) {
  const { contentPadding } = useScreenLayout();
  return (
    <ScreenFrame>
      <ScrollView
        contentContainerStyle={[styles.scrollContent, contentPadding]}
        keyboardShouldPersistTaps="handled"
        refreshControl={refresh && <PullToRefresh refresh={refresh} />}
      >
        <View style={[styles.content, isNarrow && styles.narrow]}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, alignItems: 'center' },
  content: { flexGrow: 1, width: '100%', gap: space.md },
  narrow: { maxWidth: 560 },
});
