import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import ActivityList from '@/components/activity/ActivityList';
import AlertSettings from '@/components/alerts/AlertSettings';
import AlertsHeader from '@/components/alerts/AlertsHeader';
import StopCheckingButton from '@/components/alerts/StopCheckingButton';
import PendingDeletionBanner from '@/components/auth/PendingDeletionBanner';
import LockedFeature from '@/components/premium/LockedFeature';
import Dialog from '@/components/ui/Dialog';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { describeAlertFailure } from '@/domain/alerts/alertFailure';
import { useAlertForm } from '@/hooks/alerts/useAlertForm';
import { useIsPremium } from '@/hooks/app/useRuntime';

// Each navigation creates new `params`, so a repeated request for one segment also applies.
function useSegment(defaultSegment) {
  const { params } = useRoute();
  const [segment, setSegment] = useState(params?.segment ?? defaultSegment);
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    setSegment(params?.segment ?? segment);
  }
  return [segment, setSegment];
}

function AlertSegments() {
  const form = useAlertForm();
  const [segment, setSegment] = useSegment(form.isSetUp ? 'activity' : 'settings');
  const header = <AlertsHeader form={form} segment={segment} onSegmentChange={setSegment} />;
  return (
    <>
      {segment === 'activity' ? (
        <ActivityList header={header} onOpenSettings={() => setSegment('settings')} />
      ) : (
        <AlertSettings header={header} form={form} />
      )}
      {form.saveAction.error && (
        <Dialog
          icon="alert-circle"
          tone="danger"
          title="Alerts were not saved"
          message={describeAlertFailure(form.saveAction.error)}
          closeLabel="Close"
          confirmButton={{ label: 'Try again', onPress: form.saveAction.run }}
          onClose={form.saveAction.reset}
        />
      )}
    </>
  );
}

function LockedAlerts() {
  return (
    <Screen>
      <ScreenHeader title="Alerts" />
      <PendingDeletionBanner />
      <LockedFeature
        icon="notifications"
        title="Know the moment it happens"
        message="Premium checks your machines day and night, and tells you when one is rented, stops, goes offline or runs hot."
      />
      <StopCheckingButton />
    </Screen>
  );
}

/** The alert settings and the activity history. The route's `segment` selects one of them. */
export default function AlertsScreen() {
  return useIsPremium() ? <AlertSegments /> : <LockedAlerts />;
}
