/** @import { PanelContext } from './main.js' */
import { createButton, createElement, createRow } from './elements.js';

const FAULT_LABELS = {
  unknownKey: 'Every key is invalid',
  allOffline: 'Every machine is offline',
  emptyLists: 'Every list is empty',
  badGateway: 'Every request answers 502',
};

/**
 * Creates the controls for faults that affect every account at once.
 * @param {PanelContext} context
 * @returns {HTMLElement[]}
 */
export function createMarketplaceFaultPanel({ state, callFake }) {
  const callScenario = (...values) => callFake('scenarios', ...values);
  const activeName = state.listFault ?? state.failures.machines;
  return [
    createElement(
      'small',
      {},
      'A fault first registers 24 other hosts, and starts 3 seconds later.',
    ),
    createRow(
      ...Object.entries(FAULT_LABELS).map(([name, label]) =>
        createButton(label, () => callScenario('startMarketplaceFault', name), {
          className: name === activeName ? 'problem' : '',
        }),
      ),
    ),
    createRow(
      createButton('Let it last 10 more minutes', () => callScenario('skipFaultTime')),
      createButton('Recover with one stale list', () => callScenario('recoverWithStaleLists')),
      createButton('End the fault', () => callScenario('endMarketplaceFault')),
    ),
    createRow(
      createButton('Answer the next list with 429', () =>
        callFake('marketplace', 'setFailure', 'machines', 'rateLimited', { requestCount: 1 }),
      ),
    ),
  ];
}
