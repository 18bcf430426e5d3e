import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Age from '@/components/ui/Age';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Figure from '@/components/ui/Figure';
import ListRow from '@/components/ui/ListRow';
import ProgressBar from '@/components/ui/ProgressBar';
import RowGroup from '@/components/ui/RowGroup';
import SkeletonBar from '@/components/ui/SkeletonBar';
import { getDateOfDay } from '@/domain/app/dayRange';
import { formatQuantity, MISSING_VALUE } from '@/domain/app/formatNumber';
import { formatDateWithYear } from '@/domain/app/formatTime';
import { describePayback } from '@/domain/profit/describeProfit';
import { usePayback } from '@/hooks/profit/usePayback';
import { layout } from '@/styles/layout';

const STATUS_MESSAGES = {
  missing_permission:
    'Needs a key with billing read permission, to add up what this machine earned.',
  too_early: 'Appears after the first full day of earnings and checks.',
  failed: 'What this machine earned so far did not load. It will load at the next try.',
};

function Estimate({ machine, costs, dailyProfitState }) {
  const { status, payback, period } = usePayback({ machine, costs, dailyProfitState });
  return (
    <Card testID="machine-payback">
      <View style={layout.spread}>
        <AppText variant="overline" role="heading">
          Payback
        </AppText>
        <Figure value={payback ? `${formatQuantity(payback.percent)}%` : MISSING_VALUE} />
      </View>
      {status === 'loading' && (
        <View accessible aria-label="Loading the payback">
          <SkeletonBar height={44} />
        </View>
      )}
      {status in STATUS_MESSAGES && <AppText variant="caption">{STATUS_MESSAGES[status]}</AppText>}
      {payback && (
        <>
          <ProgressBar share={payback.percent / 100} height={8} />
          <AppText variant="caption">{describePayback(payback, costs.purchasePrice)}</AppText>
          <AppText variant="footnote">
            From {formatDateWithYear(getDateOfDay(period.startDay))} through yesterday, updated{' '}
            <Age time={period.fetchedAt} />.
            {!costs.hostingStartDate &&
              ' That is when your account first earned. If this machine is newer, set its start date in Edit costs.'}
          </AppText>
        </>
      )}
    </Card>
  );
}

/**
 * The share of a machine's purchase price that it has earned back, or the invitation to enter one.
 * @param {Parameters<typeof usePayback>[0]} props
 */
export default function PaybackCard(props) {
  const navigation = useNavigation();
  if (Number(props.costs.purchasePrice) > 0) return <Estimate {...props} />;
  return (
    <RowGroup>
      <ListRow
        icon="hourglass-outline"
        title="Payback"
        caption="Add its purchase price to see when it pays for itself"
        onPress={() => navigation.navigate('Costs', { machineId: props.machine.id })}
      />
    </RowGroup>
  );
}
