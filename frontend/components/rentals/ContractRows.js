import { useState } from 'react';
import { View } from 'react-native';
import Age from '@/components/ui/Age';
import AppText from '@/components/ui/AppText';
import ProgressBar from '@/components/ui/ProgressBar';
import TextButton from '@/components/ui/TextButton';
import { describeContract, getRemainingShares } from '@/domain/rentals/describeRentals';
import { layout } from '@/styles/layout';

const PAGE_SIZE = 8;

/**
 * A row per contract, whose bar compares its remaining time with the others'.
 * @param {{ contractList: import('@rackyield/core').ContractList, fetchedAt: string, currentTime: Date }} props
 */
export default function ContractRows({ contractList, fetchedAt, currentTime }) {
  const { contracts, isIncomplete } = contractList;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const remainingShares = getRemainingShares(contracts, currentTime);
  return (
    <>
      {contracts.slice(0, visibleCount).map((contract, index) => {
        const { title, caption } = describeContract(contract, currentTime);
        return (
          <View key={contract.id} accessible style={layout.tightStack}>
            <View>
              <AppText variant="label">{title}</AppText>
              <AppText variant="caption">{caption}</AppText>
            </View>
            <ProgressBar share={remainingShares[index]} height={4} />
          </View>
        );
      })}
      {contracts.length > visibleCount && (
        <TextButton label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
      <AppText variant="footnote">
        {contracts.length === 0
          ? 'Vast.ai lists no contract. It leaves out your own instances.'
          : 'Locked prices are per GPU-hour, after Vast.ai’s fee.'}
        {isIncomplete && ' Some contracts are missing from its list.'} Updated{' '}
        <Age time={fetchedAt} />.
      </AppText>
    </>
  );
}
