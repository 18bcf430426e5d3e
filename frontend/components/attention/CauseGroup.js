import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '@/components/ui/Icon';
import RowGroup from '@/components/ui/RowGroup';
import SectionLabel from '@/components/ui/SectionLabel';
import TextButton from '@/components/ui/TextButton';
import Touchable from '@/components/ui/Touchable';
import { describeConsequences } from '@/domain/attention/describeCause';
import { useCauseText } from '@/hooks/attention/useCauseText';
import { layout } from '@/styles/layout';
import CauseCard from './CauseCard';
import CauseHeading from './CauseHeading';

// About one screen below the worst cause's card.
const INITIAL_ROW_COUNT = 7;
const PAGE_SIZE = 25;

function CauseRow({ cause, onPress }) {
  const { title, summary, consequences } = useCauseText(cause);
  return (
    <Touchable onPress={onPress} style={[layout.row, styles.row]}>
      <CauseHeading
        cause={cause}
        title={title}
        summary={consequences.length > 0 ? describeConsequences(consequences) : summary}
        isShortened
      />
      <Icon name={cause.site ? 'chevron-down' : 'chevron-forward'} size={18} />
    </Touchable>
  );
}

/**
 * A titled group of causes. The row of a machine opens the machine, and that of a site becomes a
 * card, as `worstCause` is.
 * @param {{ title: string, causes: import('@/domain/attention/causes').Cause[], worstCause: import('@/domain/attention/causes').Cause }} props
 */
export default function CauseGroup({ title, causes, worstCause }) {
  const navigation = useNavigation();
  const [expandedKeys, setExpandedKeys] = useState([]);
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const isCard = (cause) => cause === worstCause || expandedKeys.includes(cause.key);
  const rowCauses = causes.filter((cause) => !isCard(cause));
  const hiddenCount = rowCauses.length - visibleCount;

  function openCause({ key, site, machines }) {
    if (site) setExpandedKeys([...expandedKeys, key]);
    else navigation.navigate('MachineDetail', { machineId: machines[0].id });
  }

  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      {causes.filter(isCard).map((cause) => (
        <CauseCard key={cause.key} cause={cause} />
      ))}
      {rowCauses.length > 0 && (
        <RowGroup>
          {rowCauses.slice(0, visibleCount).map((cause) => (
            <CauseRow key={cause.key} cause={cause} onPress={() => openCause(cause)} />
          ))}
          {hiddenCount > 0 && (
            <TextButton
              label={`Show more (${hiddenCount} left)`}
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 56, paddingVertical: 10 } });
