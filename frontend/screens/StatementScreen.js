import LockedFeature from '@/components/premium/LockedFeature';
import StatementForm from '@/components/statement/StatementForm';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { useIsPremium } from '@/hooks/app/useRuntime';

/** Exports the earnings of a period as PDF or CSV. */
export default function StatementScreen({ route }) {
  return (
    <Screen>
      <ScreenHeader hasBackButton title="Export statement" subtitle="Days end at midnight UTC" />
      {useIsPremium() ? (
        <StatementForm initialRange={route.params?.range} />
      ) : (
        <LockedFeature
          icon="document-text"
          title="Statements are part of Premium"
          message="Export any period as a PDF or CSV, with a line for each machine."
        />
      )}
    </Screen>
  );
}
