import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import Stat from '@/components/ui/Stat';
import { formatQuantity, MISSING_VALUE } from '@/domain/app/formatNumber';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { VERIFICATION_APPEARANCES } from './statusAppearance';

const UNKNOWN_VERIFICATION = { label: `Verification ${MISSING_VALUE}`, tone: 'neutral' };

/**
 * A machine's hardware, network speed and verification.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function HardwareCard({ machine }) {
  const facts = [
    ['CPU', machine.cpuModel ?? MISSING_VALUE],
    ['Cores', formatQuantity(machine.cpuCores)],
    ['RAM', formatQuantity(machine.ramGb, 'GB')],
    ['TFLOPS', formatQuantity(machine.tflops)],
    ['Disk', machine.diskModel ?? MISSING_VALUE],
    ['Free disk', formatQuantity(machine.diskFreeGb, 'GB')],
    ['Download', formatQuantity(machine.netDownMbps, 'Mbps')],
    ['Upload', formatQuantity(machine.netUpMbps, 'Mbps')],
    ['Hostname', machine.hostname],
    ['Machine ID', machine.id],
  ];
  return (
    <Card>
      <View style={layout.spread}>
        <AppText variant="overline" role="heading">
          Hardware
        </AppText>
        <Chip {...(VERIFICATION_APPEARANCES[machine.verified] ?? UNKNOWN_VERIFICATION)} />
      </View>
      <View style={styles.grid}>
        {facts.map(([label, value], index) => (
          <Stat
            key={label}
            label={label}
            value={value}
            style={index % 2 === 0 ? styles.wideFact : styles.fact}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  // The left column holds the model names.
  wideFact: { width: '60%', paddingRight: space.md },
  fact: { width: '40%' },
});
