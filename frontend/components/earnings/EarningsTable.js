import { Fragment, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Divider from '@/components/ui/Divider';
import TextButton from '@/components/ui/TextButton';
import { formatQuantity } from '@/domain/app/formatNumber';
import { space } from '@/styles/tokens';
import AmountsRow from './AmountsRow';

const INITIAL_ROW_COUNT = 15;
const ROW_COUNT_INCREMENT = 50;
// A component's label and amount share a line only if that fits in every row.
const MIN_INLINE_WIDTH = 380;
const MAX_INLINE_AMOUNTS = { gpu: 100_000, storage: 1000, bandwidth: 1000 };

/**
 * Earnings by machine or site, disclosed in steps. The total always covers every row.
 * @param {object} props
 * @param {import('@/domain/earnings/earningsTable').TableRow[]} props.rows
 * @param {import('@/domain/earnings/earnings').Amounts} props.totals
 * @param {Map<string, number | null> | null} props.changesByKey
 * @param {(rowKey: string) => (() => void) | undefined} props.getPressHandler
 */
export default function EarningsTable({ rows, totals, changesByKey, getPressHandler }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const { width, fontScale } = useWindowDimensions();
  const isStacked =
    width / fontScale < MIN_INLINE_WIDTH ||
    Object.entries(MAX_INLINE_AMOUNTS).some(([name, limit]) => Number(totals[name]) >= limit);
  const hiddenCount = rows.length - visibleCount;
  const nextCount = Math.min(hiddenCount, ROW_COUNT_INCREMENT);
  const remainder = hiddenCount > nextCount ? ` of ${formatQuantity(hiddenCount)}` : '';
  return (
    <View style={styles.table}>
      {rows.slice(0, visibleCount).map((row) => (
        <Fragment key={row.key}>
          <AmountsRow
            testID="earnings-row"
            name={row.name}
            amounts={row}
            isStacked={isStacked}
            changePercent={changesByKey?.get(row.key)}
            onPress={getPressHandler(row.key)}
          />
          <Divider />
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <>
          <TextButton
            label={`Show ${nextCount} more${remainder}`}
            onPress={() => setVisibleCount(visibleCount + nextCount)}
          />
          <Divider />
        </>
      )}
      <AmountsRow testID="earnings-total-row" name="Total" amounts={totals} isStacked={isStacked} />
    </View>
  );
}

const styles = StyleSheet.create({ table: { marginVertical: -space.md } });
