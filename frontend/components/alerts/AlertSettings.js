import { useState } from 'react';
import { View } from 'react-native';
import PendingDeletionBanner from '@/components/auth/PendingDeletionBanner';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Columns from '@/components/ui/Columns';
import Screen from '@/components/ui/Screen';
import SectionLabel from '@/components/ui/SectionLabel';
import { layout } from '@/styles/layout';
import AlertToggles from './AlertToggles';
import MutedMachines from './MutedMachines';
import QuietHoursCard from './QuietHoursCard';
import StopCheckingButton from './StopCheckingButton';
import TestAlertButton from './TestAlertButton';
import UnsavedEditsBar from './UnsavedEditsBar';
import UrgentAlertsCard from './UrgentAlertsCard';

/**
 * The Settings segment of the Alerts screen.
 * @param {{ header: import('react').ReactNode, form: import('@/hooks/alerts/useAlertForm').AlertForm }} props
 */
export default function AlertSettings({ header, form }) {
  const [barHeight, setBarHeight] = useState(0);
  const [stopCount, setStopCount] = useState(0);
  const { hasUnsavedEdits, saveAction } = form;

  // A new key scrolls the screen to its top, where the outcome is shown.
  function handleStop() {
    form.discardEdits();
    setStopCount(stopCount + 1);
  }

  return (
    <View style={layout.fill}>
      <Screen key={stopCount}>
        {header}
        <PendingDeletionBanner />
        {!form.isSetUp && (
          <AppText variant="caption">
            Saving sends your API key to Rackyield’s alert server, which stores it encrypted and
            checks your machines. Your nicknames and sites go with it, for the text of the alerts.
          </AppText>
        )}
        <Columns>
          <>
            <SectionLabel>Wake me</SectionLabel>
            <UrgentAlertsCard form={form} />
          </>
          <>
            <SectionLabel>Tell me</SectionLabel>
            <AlertToggles form={form} />
            <QuietHoursCard form={form} />
          </>
        </Columns>
        <MutedMachines />
        {!hasUnsavedEdits && (
          <Button
            label="Save"
            isDisabled={!form.canSave}
            isBusy={saveAction.isPending}
            onPress={saveAction.run}
          />
        )}
        {!hasUnsavedEdits && form.isSetUp && saveAction.result && (
          <AppText variant="caption" isCentered>
            Your alerts are saved.
          </AppText>
        )}
        <TestAlertButton isDisabled={!form.isSetUp} />
        {form.isSetUp && !form.hasEnabledAlert && (
          <AppText variant="caption" isCentered>
            With every alert off you get none, but Rackyield still checks your machines for Activity
            and uptime.
          </AppText>
        )}
        <StopCheckingButton onStop={handleStop} />
        {hasUnsavedEdits && <View style={{ height: barHeight }} />}
      </Screen>
      {hasUnsavedEdits && <UnsavedEditsBar form={form} onHeightChange={setBarHeight} />}
    </View>
  );
}
