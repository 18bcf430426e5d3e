import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef, useReducedMotion } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import PullToRefresh from '@/components/ui/PullToRefresh';
import { playDragFeedback } from '@/hooks/fleet/useReorder';
import { useScreenLayout } from '@/hooks/ui/useScreenLayout';
import { space } from '@/styles/tokens';
import { LONG_PRESS_DELAY_MS } from './FleetItem';

/** The grid mounts every card, so a larger fleet uses `FleetList`. */
export const MAX_GRID_MACHINE_COUNT = 40;

/**
 * The cards of a small fleet, reordered by long press and drag.
 * @param {object} props
 * @param {import('@/domain/fleet/fleet').FleetMachine[]} props.machines
 * @param {import('./FleetItem').RenderMachine} props.renderMachine
 * @param {import('react').ReactElement} props.header
 * @param {{ run: () => void, isPending: boolean }} props.refresh
 * @param {(machines: import('@/domain/fleet/fleet').FleetMachine[]) => void} props.onReorder
 */
export default function FleetGrid({ machines, renderMachine, header, refresh, onReorder }) {
  const scrollableRef = useAnimatedRef();
  const isMotionReduced = useReducedMotion();
  const { contentPadding, columnCount } = useScreenLayout();

  function finishDrag({ data }) {
    playDragFeedback();
    onReorder(data);
  }

  return (
    <Animated.ScrollView
      ref={scrollableRef}
      contentContainerStyle={[styles.content, contentPadding]}
      refreshControl={<PullToRefresh refresh={refresh} />}
    >
      {header}
      <Sortable.Grid
        data={machines}
        renderItem={({ item }) => renderMachine(item, playDragFeedback)}
        columns={columnCount}
        rowGap={space.md}
        columnGap={space.md}
        scrollableRef={scrollableRef}
        dragActivationDelay={LONG_PRESS_DELAY_MS + 50}
        activeItemScale={isMotionReduced ? 1 : 1.03}
        inactiveItemOpacity={0.7}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        onDragEnd={finishDrag}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md } });
