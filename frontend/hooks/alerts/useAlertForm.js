import { DEFAULT_ALERT_SETTINGS, isAnyAlertEnabled } from '@rackyield/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAction } from '@/hooks/app/useAction';
import { useNotificationPermission } from './useNotificationPermission';
import { useSession, useStoreValue } from '@/hooks/app/useRuntime';

/** @typedef {ReturnType<typeof useAlertForm>} AlertForm */

// An edit to undefined omits the setting.
function applyEdits(settings, edits) {
  const entries = Object.entries({ ...settings, ...edits });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/**
 * Holds the Alerts screen's edits. They are an overlay of only the edited fields, so a mute saved
 * meanwhile neither discards them nor is undone by them.
 */
export function useAlertForm() {
  const session = useSession();
  const savedSettings = useStoreValue('alerts', (alerts) => alerts.savedSettings);
  const { requestPermission } = useNotificationPermission();
  const [edits, setEdits] = useState({});
  const baseSettings = { ...DEFAULT_ALERT_SETTINGS, ...savedSettings };
  const settings = replaceEqualDeep(baseSettings, applyEdits(baseSettings, edits));
  const hasEnabledAlert = isAnyAlertEnabled(settings);
  const saveAction = useAction(async () => {
    await session.registration.save((saved) => applyEdits(saved, edits));
    AccessibilityInfo.announceForAccessibility('Alerts saved');
    return true;
  });

  function updateSettings(changes) {
    setEdits((previousEdits) => ({ ...previousEdits, ...changes }));
    if (isAnyAlertEnabled(changes)) requestPermission();
  }

  return {
    settings,
    hasEnabledAlert,
    isSetUp: savedSettings !== null,
    hasUnsavedEdits: settings !== baseSettings,
    // The API key goes to the server only if an alert is enabled.
    canSave: savedSettings !== null || hasEnabledAlert,
    saveAction,
    updateSettings,
    discardEdits: () => setEdits({}),
  };
}
