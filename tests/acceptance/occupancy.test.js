import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { lightTheme } from '@/styles/tokens';
import { buildMachineRow, launchSignedIn } from '../support/app/driver';

const machines = [buildMachineRow({ id: 1, hostname: 'rig-a', slots: 'DDxx' })];

test('two of four rented GPUs are drawn as two green and two grey squares', async () => {
  await launchSignedIn({ machines });

  const fills = screen.getAllByTestId(/^gpu-/).map((square) => square.props.fill.payload);

  const { rentedSlot, freeSlot } = lightTheme;
  expect(fills).toEqual([rentedSlot, rentedSlot, freeSlot, freeSlot].map(processColor));
});

test('two of four rented GPUs are labelled "2/4 rented"', async () => {
  await launchSignedIn({ machines });

  expect(screen.getByText('2/4 rented')).toBeOnTheScreen();
});
