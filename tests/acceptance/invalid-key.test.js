import { screen } from '@testing-library/react-native';
import { createTestServices, launchApp, readStorage, submitKey } from '../support/app/driver';

test('an invalid key shows "Key rejected"', async () => {
  await launchApp(createTestServices());

  await submitKey('not-a-key');

  expect(screen.getByText('Key rejected')).toBeOnTheScreen();
});

test('an invalid key stores nothing', async () => {
  const services = createTestServices();
  await launchApp(services);

  await submitKey('not-a-key');

  expect(await services.keychain.readKey()).toBeNull();
  expect(await readStorage(services)).toEqual({});
});
