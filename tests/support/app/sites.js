import { screen } from '@testing-library/react-native';
import { openTab, press, typeText } from './driver';

/** Opens the list of sites from any tab. */
export async function openSites() {
  await openTab('Settings');
  await press(/Sites/);
}

/** Fills fields of the open site editor, which are given by label, and saves. */
export async function saveSite(textsByLabel = {}) {
  for (const [label, text] of Object.entries(textsByLabel)) await typeText(label, text);
  await press('Save');
}

/** Accepts every suggested site, such as the two of `TEST_KEYS.sites`, and returns to Fleet. */
export async function addSuggestedSites() {
  await openSites();
  const suggestionCount = screen.getAllByText(/^Add /).length;
  for (let index = 0; index < suggestionCount; index += 1) {
    await press(new RegExp(screen.getAllByText(/^Add /)[0].props.children));
    await saveSite();
  }
  await press('Back');
  await openTab('Fleet');
}
