import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useScreenLayout } from '@/hooks/ui/useScreenLayout';
import { space } from '@/styles/tokens';
import PullToRefresh from './PullToRefresh';
import ScreenFrame from './ScreenFrame';
import { ScrollToViewContext } from './ScrollToViewContext';

/**
 * A scrolling screen whose children are stacked with the standard gap.
 * @param {object} props
 * @param {import('react').ReactNode} props.children
 * @param {{ run: () => void, isPending: boolean }} [props.refresh] Enables pull to refresh.
 * @param {boolean} [props.isNarrow] Limits the width, for a form or running text.
 */
export default function Screen({ children, refresh, isNarrow = false }) {
  const { contentPadding } = useScreenLayout();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const scrollToView = useCallback(
    (view) =>
      view.measureLayout(contentRef.current, (x, y) => scrollViewRef.current.scrollTo({ y })),
    [],
  );
  return (
    <ScreenFrame>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[styles.scrollContent, contentPadding]}
        keyboardShouldPersistTaps="handled"
        refreshControl={refresh && <PullToRefresh refresh={refresh} />}
      >
        <View ref={contentRef} style={[styles.content, isNarrow && styles.narrow]}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, alignItems: 'center' },
  content: { flexGrow: 1, width: '100%', gap: space.md },
  narrow: { maxWidth: 560 },
});
