import { MINUTE_MS } from '@rackyield/core';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  addCosts,
  buildProfitRow,
  earnDailyAverage,
  fillCostForm,
  launchOnMachine,
  openMoney,
} from '../support/app/costs';
import {
  advanceTime,
  API_KEY,
  applyChange,
  launchApp,
  openTab,
  press,
  readStorage,
  signOut,
  submitKey,
  typeText,
} from '../support/app/driver';

const MACHINES = [
  buildProfitRow(1, 'rig-a'),
  buildProfitRow(2, 'rig-b'),
  buildProfitRow(3, 'rig-c', { gpu_name: 'RTX 3090' }),
];

async function switchToMachine(name) {
  await press('Back');
  await openMoney(name);
}

async function shareCostsOverSavedOnes() {
  await launchOnMachine({ machines: MACHINES });
  await addCosts();
  await switchToMachine('rig-b');
  await press('Add costs');
  await fillCostForm({ 'Fixed cost (optional)': '90' });
  await press(/Also use for 1 identical machine/, 'checkbox');
}

describe('validation', () => {
  test('no error is shown before the first attempt to save', async () => {
    await launchOnMachine();
    await press('Add costs');
    await typeText('Idle power', '2');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('an impossible value is explained and the typed text stays', async () => {
    await launchOnMachine();
    await addCosts({ 'Electricity price': '15' });

    expect(screen.getByRole('alert')).toHaveTextContent(/For 15 cents, enter 0\.15/);
    expect(screen.getByLabelText('Full-load power')).toHaveDisplayValue('1 800');
  });
});

test('a field states its value as understood while it is typed', async () => {
  await launchOnMachine();
  await press('Add costs');
  await typeText('Fixed cost (optional)', '$1,200');

  expect(screen.getByText('That is $1,200.00 a month.')).toBeOnTheScreen();
});

test('a double tap on Save closes only the form', async () => {
  await launchOnMachine();
  await press('Add costs');
  await fillCostForm();
  const button = screen.getByRole('button', { name: 'Save costs' });
  await applyChange(() => [button, button].forEach((element) => fireEvent.press(element)));

  expect(screen.getByRole('button', { name: 'Edit costs' })).toBeOnTheScreen();
});

describe('leaving the form', () => {
  test('an unchanged form closes without a question', async () => {
    await launchOnMachine();
    await press('Add costs');
    await press('Back');

    expect(screen.queryByLabelText('Idle power')).toBeNull();
  });

  test('Keep editing keeps the typed text', async () => {
    await launchOnMachine();
    await press('Add costs');
    await typeText('Idle power', '210');
    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Idle power')).toHaveDisplayValue('210');
  });

  test('Discard closes the form and saves nothing', async () => {
    await launchOnMachine();
    await press('Add costs');
    await fillCostForm();
    await press('Back');
    await press('Discard');

    expect(screen.getByRole('button', { name: 'Add costs' })).toBeOnTheScreen();
  });
});

describe('identical machines', () => {
  test('are unchanged by default', async () => {
    await launchOnMachine({ machines: MACHINES });
    await addCosts();
    await switchToMachine('rig-b');

    expect(screen.getByRole('button', { name: 'Add costs' })).toBeOnTheScreen();
  });

  test('receive the costs on request, and other machines do not', async () => {
    await launchOnMachine({ machines: MACHINES });
    await press('Add costs');
    await fillCostForm();
    await press(/Also use for 1 identical machine/, 'checkbox');
    await press('Save costs');

    await switchToMachine('rig-b');
    expect(screen.getByText('$12.64 a day')).toBeOnTheScreen();
    await switchToMachine('rig-c');
    expect(screen.getByRole('button', { name: 'Add costs' })).toBeOnTheScreen();
  });

  test('the number to be overwritten is stated before saving', async () => {
    await shareCostsOverSavedOnes();
    await press('Save costs');

    expect(screen.getByText('Replace the costs of 1 other machine?')).toBeOnTheScreen();
  });

  test('are overwritten after confirmation', async () => {
    await shareCostsOverSavedOnes();
    await press('Save costs');
    await press('Replace');
    await switchToMachine('rig-a');

    expect(screen.getByText('$11.64 a day')).toBeOnTheScreen();
  });
});

describe('saved costs', () => {
  test('can be removed', async () => {
    await launchOnMachine();
    await addCosts();
    await press('Edit costs');
    await press('Remove costs');
    await press('Remove');

    expect(screen.getByRole('button', { name: 'Add costs' })).toBeOnTheScreen();
  });

  test('survive a restart', async () => {
    const services = await launchOnMachine();
    await addCosts();
    await launchApp(services);
    await openMoney('rig-a');

    expect(screen.getByText('$12.64 a day')).toBeOnTheScreen();
  });

  test('survive Replace key', async () => {
    const { fakeMarketplace } = await launchOnMachine();
    fakeMarketplace.addAccount({
      apiKey: 'second-key',
      machines: MACHINES,
      earnings: earnDailyAverage(),
    });
    await addCosts();
    await press('Back');
    await openTab('Settings');
    await press(/Replace key/);
    await submitKey('second-key', 'Use this key');
    await openTab('Fleet');
    await openMoney('rig-a');

    expect(screen.getByText('$12.64 a day')).toBeOnTheScreen();
  });

  test('are deleted by sign-out', async () => {
    const services = await launchOnMachine();
    await addCosts();
    await press('Back');
    await signOut();

    expect(JSON.stringify(await readStorage(services))).not.toContain('fullLoadWatts');
  });
});

test('the form is locked when the plan lapses', async () => {
  const { billing } = await launchOnMachine();
  await press('Add costs');
  await applyChange(billing.lapse);

  expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Idle power')).toBeNull();
});

test('the form stays open when the machine leaves the list', async () => {
  const { fakeMarketplace } = await launchOnMachine({ machines: MACHINES });
  await press('Add costs');
  fakeMarketplace.removeMachine(API_KEY, 1);
  await advanceTime(5 * MINUTE_MS);

  expect(screen.getByLabelText('Idle power')).toBeOnTheScreen();
});
