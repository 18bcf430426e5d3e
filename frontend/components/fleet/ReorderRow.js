import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import IconButton from '@/components/ui/IconButton';
import Touchable from '@/components/ui/Touchable';
import { formatGpuModel } from '@/domain/fleet/fleet';
import { playDragFeedback } from '@/hooks/fleet/useReorder';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/ThemeContext';
import { radii, space } from '@/styles/tokens';
import { LONG_PRESS_DELAY_MS } from './FleetItem';
import { getMoveActionProps } from './machineAccessibility';

/** Fixed, so that the list can open at any machine without measuring the rows before it. */
export const REORDER_ROW_HEIGHT = 68;

/**
 * A draggable row of the Reorder screen.
 * @param {{ machine: import('@/domain/fleet/fleet').FleetMachine, position: number, isHighlighted: boolean, onMove: (machineId: string, offset: number) => void }} props
 */
function ReorderRow({ machine, position, isHighlighted, onMove }) {
  const theme = useTheme();
  const drag = useReorderableDrag();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

  function startDrag() {
    playDragFeedback();
    drag();
  }

  return (
    <Card style={[styles.card, isHighlighted && { borderColor: theme.accent }]}>
      <Touchable
        aria-label={`${machine.name}, position ${position}`}
        {...getMoveActionProps(machine.id, onMove)}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={startDrag}
        style={[layout.row, styles.handle]}
      >
        <Icon name="reorder-three" size={22} />
        <View style={layout.fill}>
          <AppText variant="label" {...textProps}>
            {machine.name}
          </AppText>
          <AppText variant="caption" {...textProps}>
            {`${position} · ${formatGpuModel(machine)}`}
          </AppText>
        </View>
      </Touchable>
      {position > 1 && (
        <IconButton
          isPlain
          icon="arrow-up"
          label={`Move ${machine.name} to top`}
          onPress={() => onMove(machine.id, -Infinity)}
        />
      )}
    </Card>
  );
}

export default memo(ReorderRow);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    height: REORDER_ROW_HEIGHT - space.sm,
    marginBottom: space.sm,
    padding: 0,
    paddingRight: space.sm,
    borderRadius: radii.control,
  },
  handle: { flex: 1, alignSelf: 'stretch', paddingLeft: space.md },
});
