import { MINUTE_MS } from '@rackyield/core';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Divider from '@/components/ui/Divider';
import SkeletonBar from '@/components/ui/SkeletonBar';
import TextButton from '@/components/ui/TextButton';
import { formatFreeFrom, getFreeFrom } from '@/domain/machine/freeFrom';
import { describeAvailability, listKnownRentals } from '@/domain/rentals/describeRentals';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { layout } from '@/styles/layout';
import ContractRows from './ContractRows';

function KnownRentals({ machine, query: { error, retry } }) {
  return (
    <>
      {listKnownRentals(machine).map((text) => (
        <AppText key={text} variant="label">
          {text}
        </AppText>
      ))}
      {error ? (
        <View style={layout.row}>
          <AppText variant="caption" style={layout.fill}>
            The contracts’ prices and end dates did not load.
          </AppText>
          <TextButton label="Retry" disabled={retry.isBusy} onPress={retry.onPress} />
        </View>
      ) : (
        <SkeletonBar width="60%" />
      )}
    </>
  );
}

/**
 * When a machine can be taken down, and its contracts. Until those load, it shows the rentals that
 * the machine list reports.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine, query: ReturnType<typeof import('@/hooks/rentals/useContracts').useContracts> }} props
 */
export default function RentalsCard({ machine, query }) {
  const currentTime = useCurrentTime(MINUTE_MS);
  return (
    <Card>
      <View accessible style={layout.tightStack}>
        <AppText variant="overline">Rentals</AppText>
        <AppText variant="title">
          {formatFreeFrom(getFreeFrom(machine, currentTime), currentTime)}
        </AppText>
        <AppText variant="caption">
          {describeAvailability(machine, currentTime, query.response?.contracts)}
        </AppText>
      </View>
      {query.isExpected && <Divider />}
      {query.isExpected && !query.response && <KnownRentals machine={machine} query={query} />}
      {query.isExpected && query.response && (
        <ContractRows
          contractList={query.response}
          fetchedAt={query.fetchedAt}
          currentTime={currentTime}
        />
      )}
    </Card>
  );
}
