import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import {
  API_KEY,
  createTestServices,
  launchApp,
  openTab,
  press,
  submitKey,
} from '../support/app/driver';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

async function openHelp(supportEmail) {
  await launchApp({ ...createTestServices(), supportEmail });
  await submitKey(API_KEY);
  await openTab('Settings');
  await press(/Help/);
}

test('a question expands to its answer', async () => {
  await openHelp();
  expect(screen.queryByText(/only the hottest GPU/)).toBeNull();

  await press(/one temperature/);

  expect(screen.getByText(/only the hottest GPU/)).toBeOnTheScreen();
});

test('the contact button opens a mail to the configured address', async () => {
  await openHelp('help@rackyield.example');

  await press('Email support');

  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringMatching(/^mailto:help@rackyield\.example\?subject=Rackyield%20/),
  );
});

test('without a mail app, the screen says to copy the address', async () => {
  await openHelp('help@rackyield.example');
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found for mailto'));

  await press('Email support');

  expect(screen.getByRole('alert')).toHaveTextContent(/Copy the address/);
});

test('a build without an address refers to the store page', async () => {
  await openHelp(undefined);

  expect(screen.getByText(/support contact on Rackyield’s page/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Email support' })).toBeNull();
});
