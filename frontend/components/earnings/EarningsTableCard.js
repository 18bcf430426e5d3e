import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import TextButton from '@/components/ui/TextButton';
import {
  canTotalBySite,
  getChangesByKey,
  listMachineRows,
  listSiteRows,
} from '@/domain/earnings/earningsTable';
import { useMachineNames } from '@/hooks/fleet/useFleet';
import { useSites } from '@/hooks/sites/useSites';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import EarningsTable from './EarningsTable';
import FigureAge from './FigureAge';
import SectionPlaceholder from './SectionPlaceholder';

/**
 * The selected period by machine or by site. A row opens its machine, unless that was deleted.
 * @param {object} props
 * @param {string} props.title Of the period.
 * @param {boolean} props.isClosed Whether the period has ended, so that its figures have no age.
 * @param {ReturnType<typeof import('@/hooks/earnings/useEarningsDashboard').useEarningsDashboard>} props.dashboard
 */
export default function EarningsTableCard({ title, isClosed, dashboard }) {
  const { selected, comparison } = dashboard;
  const navigation = useNavigation();
  const machineNames = useMachineNames();
  const sites = useSites();
  const [prefersSites, setPrefersSites] = useState(false);
  const isBySite = prefersSites && canTotalBySite(sites);
  const listRows = (report) =>
    isBySite ? listSiteRows(report, sites) : listMachineRows(report, machineNames);
  const rows = selected.report?.byMachine && listRows(selected.report);

  function getPressHandler(machineId) {
    if (isBySite || !machineNames.some(({ id }) => id === machineId)) return undefined;
    return () => navigation.navigate('MachineDetail', { machineId });
  }

  return (
    <Card testID="earnings-table">
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="overline" role="heading">
            {isBySite ? 'By site' : 'By machine'} · {title}
          </AppText>
          {rows && !isClosed && <FigureAge fetchedAt={selected.report.fetchedAt} />}
        </View>
        {canTotalBySite(sites) && (
          <TextButton
            label={isBySite ? 'By machine' : 'By site'}
            onPress={() => setPrefersSites(!isBySite)}
            style={styles.toggle}
          />
        )}
      </View>
      {!rows && (
        <SectionPlaceholder
          error={selected.error}
          failureText="Earnings by machine could not be loaded."
          height={160}
        />
      )}
      {rows?.length === 0 && <AppText variant="caption">No machine earned in this period.</AppText>}
      {rows?.length > 0 && (
        <EarningsTable
          rows={rows}
          totals={selected.report.totals}
          changesByKey={comparison && getChangesByKey(comparison, listRows)}
          getPressHandler={getPressHandler}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ toggle: { marginVertical: -14, marginRight: -space.sm } });
