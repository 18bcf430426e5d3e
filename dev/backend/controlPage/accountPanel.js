import { createButton, createElement, createField, createRow, createSelect } from './elements.js';

const COLUMN_TITLES = ['Machine', 'Rent or free a GPU', 'Hottest °C', 'Change'];
const SKIPPED_MINUTES = {
  '5 min': 5,
  '10 min': 10,
  '30 min': 30,
  '1 h': 60,
  '6 h': 360,
  '3 d': 4320,
};

/**
 * Creates the controls of one marketplace account and its machines.
 * @param {import('./main.js').PanelContext} context
 * @returns {(HTMLElement | false)[]}
 */
export function createAccountPanel(context) {
  const { options, state, apiKey, selectAccount, callFake } = context;
  const callAccount = (methodName) => () => callFake('marketplace', methodName, apiKey);
  const titleCells = COLUMN_TITLES.map((title) => createElement('th', {}, title));
  return [
    createRow(
      createField({
        label: 'API key',
        choices: options.accounts.map((account) => [
          account.apiKey,
          `${account.apiKey} · ${account.description}`,
        ]),
        value: apiKey,
        onChange: selectAccount,
      }),
      state.isKeyRevoked
        ? createButton('Restore key', callAccount('restoreKey'), { className: 'problem' })
        : createButton('Revoke key', callAccount('revokeKey')),
      createButton('Add machine', callAccount('addMachine')),
    ),
    createTimeRow(context),
    ...state.locations.map((location) => createLocationRow(location, context)),
    state.machines.length > 0 &&
      createElement(
        'table',
        {},
        createElement('tr', {}, ...titleCells),
        ...state.machines.map((machine) => createMachineRow(machine, context)),
      ),
    state.machines.length < state.machineCount &&
      createElement('small', {}, `The first ${state.machines.length} of ${state.machineCount}`),
  ];
}

function createTimeRow({ apiKey, callFake }) {
  const buttons = Object.entries(SKIPPED_MINUTES).map(([text, minutes]) =>
    createButton(`Skip ${text}`, () => callFake('scenarios', 'skipTime', apiKey, minutes * 60_000)),
  );
  return createRow(createElement('span', { className: 'caption' }, 'Time'), ...buttons);
}

function createLocationRow(location, { apiKey, callFake }) {
  const createPowerButton = (text, isOn) =>
    createButton(text, () => callFake('scenarios', 'setLocationPower', apiKey, location, isOn), {
      ariaLabel: `${text} in ${location}`,
    });
  return createRow(
    createElement('span', { className: 'caption' }, location),
    createPowerButton('Cut power', false),
    createPowerButton('Restore power', true),
  );
}

function createMachineRow(machine, { options, apiKey, callFake }) {
  const callMachine = (methodName, ...values) =>
    callFake('marketplace', methodName, apiKey, machine.id, ...values);
  const slotButtons = machine.gpus.map(({ index, rented }) =>
    createButton(String(index), () => callMachine(rented ? 'freeGpu' : 'rentGpu', index), {
      className: 'slot',
      ariaLabel: `GPU ${index} rented`,
      ariaPressed: String(rented === true),
    }),
  );
  const temperatureInput = createElement('input', {
    type: 'number',
    ariaLabel: 'Temperature',
    value: machine.maxTempC ?? '',
    onchange: ({ target }) => callMachine('setTemperature', target.valueAsNumber),
  });
  const changeControls = createRow(
    machine.status === 'offline'
      ? createButton('Bring online', () => callMachine('setOnline'))
      : createButton('Take offline', () => callMachine('setOffline')),
    createSelect({
      label: 'Cause a case',
      choices: [['', 'Cause a case…'], ...options.machineCases],
      value: '',
      onChange: (caseName) =>
        caseName && callFake('scenarios', 'runCase', apiKey, machine.id, caseName),
    }),
    createButton('Maintenance', () => callMachine('scheduleMaintenance')),
    createButton('Reset', () => callMachine('resetMachine')),
    createButton('Remove', () => callMachine('removeMachine')),
  );
  const conditions = [
    ...machine.problemKinds,
    ...(machine.maintenanceWindows.length > 0 ? ['maintenance'] : []),
  ];
  const cells = [
    [
      createElement('strong', {}, machine.name),
      createElement('small', {}, `${machine.gpuName ?? 'Unknown GPU'} · ${machine.status ?? '—'}`),
      createElement('small', { className: 'problem' }, conditions.join(', ')),
    ],
    [createRow(...slotButtons)],
    [temperatureInput],
    [changeControls],
  ];
  return createElement('tr', {}, ...cells.map((content) => createElement('td', {}, ...content)));
}
