import { StyleSheet, View } from 'react-native';
import { getStatusAppearance, isTemperatureHigh } from '@/components/machine/statusAppearance';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import { formatModelAndId, formatOccupancy, getSlotStates } from '@/domain/fleet/fleet';
import { formatTemperature } from '@/domain/app/formatNumber';
import { useTemperatureThreshold } from '@/hooks/fleet/useFleet';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

const ICON_SIZE = 13;

/**
 * A live machine's row during a search, with the GPU model and id that the query also matches.
 * A keystroke renders every visible row, so each element added here adds to the search's latency.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function SearchResultRow({ machine }) {
  const tempThresholdC = useTemperatureThreshold();
  const isOffline = machine.status === 'offline';
  const isHot = isTemperatureHigh(machine.maxTempC, { isOffline, tempThresholdC });
  const status = getStatusAppearance(machine.status);
  return (
    <>
      <View testID="machine-row" style={[layout.row, styles.title]}>
        <Icon name={status.icon} size={ICON_SIZE} color={status.tone} />
        <AppText variant="label" numberOfLines={1} style={layout.fill}>
          {machine.name}
        </AppText>
        <AppText variant="smallLabel" color={isOffline ? 'danger' : 'text'}>
          {isOffline ? status.label : formatOccupancy(getSlotStates(machine))}
        </AppText>
      </View>
      <AppText variant="caption" style={styles.details}>
        {formatModelAndId(machine)}
        {isHot && (
          <AppText variant="caption" color="warning">
            {` · ${formatTemperature(machine.maxTempC)}`}
          </AppText>
        )}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  title: { gap: space.sm, marginTop: space.md },
  details: { marginTop: space.xs, marginBottom: space.md, marginLeft: ICON_SIZE + space.sm },
});
