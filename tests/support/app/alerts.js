import { fireEvent, screen } from '@testing-library/react-native';
import { applyChange, buildMachineRows, launchSignedIn, openLink, openTab, press } from './driver';

/** Signs in with Premium and opens the Alerts tab. Takes the options of `launchSignedIn`. */
export async function launchOnAlertsTab(options) {
  const machines = buildMachineRows('rig-a', 'rig-b');
  const services = await launchSignedIn({ isPremium: true, machines, ...options });
  await openTab('Alerts');
  return services;
}

/** Like `launchOnAlertsTab`, with the offline alert saved. */
export async function launchWithSavedAlerts(options) {
  const services = await launchOnAlertsTab(options);
  await toggleSwitch('Goes offline');
  await press('Save');
  return services;
}

/** Flips the switch with this title. */
export function toggleSwitch(name) {
  return press(name, 'switch');
}

/** Returns the switch with this title. */
export function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

/** Returns the native temperature slider. */
export function getSlider() {
  return screen.getByLabelText('Temperature threshold');
}

/** Drags the slider toward `tempC`. Like the native control, it stops at its configured limits. */
export function dragSlider(tempC) {
  const { minimumValue, maximumValue } = getSlider().props;
  const value = Math.min(Math.max(tempC, minimumValue), maximumValue);
  return applyChange(() => fireEvent(getSlider(), 'change', { nativeEvent: { value } }));
}

/** Returns the alert settings that the server holds, or undefined without a registration. */
export function getServerSettings({ notificationServer }) {
  return notificationServer.getStoredRegistration()?.alertSettings;
}

/** Opens the machine with id 1 and chooses the button with this label in its Mute dialog. */
export async function muteFirstMachine(durationLabel) {
  await openLink('rackyield://machine/1');
  await press('More');
  await press('Mute');
  await press(durationLabel);
}
