import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Dialog from '@/components/ui/Dialog';
import Icon from '@/components/ui/Icon';
import SegmentedControl from '@/components/ui/SegmentedControl';
import SwitchRow from '@/components/ui/SwitchRow';
import Touchable from '@/components/ui/Touchable';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useSites } from '@/hooks/sites/useSites';
import { layout } from '@/styles/layout';
import { MIN_TOUCH_SIZE } from '@/styles/tokens';

const LAYOUT_OPTIONS = [
  { value: false, label: 'Cards' },
  { value: true, label: 'Compact' },
];
const SORTING_TEXTS = {
  order: { label: 'My order', direction: 'As in widgets' },
  earnings: { label: 'Earnings', direction: 'Highest first' },
  freeGpus: { label: 'Free GPUs', direction: 'Most first' },
  temperature: { label: 'Temperature', direction: 'Hottest first' },
  reliability: { label: 'Reliability', direction: 'Lowest first' },
  freeFrom: { label: 'Free-from date', direction: 'Soonest first' },
};

function SortingOptions({ sorting, onChange }) {
  return (
    <View role="radiogroup" aria-label="Sort by">
      <AppText variant="overline">Sort by</AppText>
      {Object.entries(SORTING_TEXTS).map(([value, { label, direction }]) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={label}
          accessibilityHint={direction}
          aria-checked={value === sorting}
          onPress={() => onChange(value)}
          style={[layout.row, styles.option]}
        >
          {value === sorting ? (
            <Icon name="radio-button-on" color="accent" />
          ) : (
            <Icon name="radio-button-off" />
          )}
          <View style={[layout.spread, layout.fill]}>
            <AppText variant="label">{label}</AppText>
            <AppText variant="caption">{direction}</AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/**
 * Chooses cards or the compact list, the grouping and the sorting. Shown while it is mounted.
 * @param {{ view: import('@/hooks/fleet/useFleetView').FleetView, onClose: () => void }} props
 */
export default function FleetViewMenu({ view, onClose }) {
  const navigation = useNavigation();
  const savePreferences = useRuntime().stores.preferences.setState;
  const hasSites = useSites().length > 0;

  function openReorderScreen() {
    onClose();
    navigation.navigate('Reorder');
  }

  return (
    <Dialog
      icon="options"
      title="View"
      closeLabel="Done"
      confirmButton={{ label: 'Edit my order', variant: 'inset', onPress: openReorderScreen }}
      onClose={onClose}
    >
      <View>
        <SegmentedControl
          label="Layout"
          options={LAYOUT_OPTIONS}
          value={view.isCompact}
          onChange={(isCompactList) => savePreferences({ isCompactList })}
        />
        {hasSites && (
          <SwitchRow
            title="Group by site"
            isOn={view.isGrouped}
            onChange={(isGroupedBySite) => savePreferences({ isGroupedBySite })}
          />
        )}
      </View>
      {view.hasAllReadings && (
        <SortingOptions
          sorting={view.sorting}
          onChange={(fleetSorting) => savePreferences({ fleetSorting })}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ option: { minHeight: MIN_TOUCH_SIZE } });
