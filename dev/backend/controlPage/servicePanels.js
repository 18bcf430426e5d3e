/** @import { PanelContext } from './main.js' */
import { createButton, createElement, createField, createRow } from './elements.js';

const BILLING_ACTIONS = {
  grantPremium: 'Grant Premium',
  approvePendingPurchase: 'Approve pending',
  renew: 'Renew',
  cancelRenewal: 'Cancel renewal',
  startGracePeriod: 'Grace period',
  lapse: 'Lapse',
  addRestorablePurchase: 'Add purchase to restore',
};

/**
 * Creates the controls for marketplace failures.
 * @param {PanelContext} context
 * @returns {HTMLElement[]}
 */
export function createFailurePanel({ options, state, callFake }) {
  const callMarketplace = (...values) => callFake('marketplace', ...values);
  const failureChoices = options.failures.map(({ name, status }) => [
    name,
    `${status ?? 'No response'} · ${name}`,
  ]);
  const fields = options.endpointNames.map((endpointName) =>
    createField({
      label: endpointName,
      choices: [['', 'Normal'], ...failureChoices],
      value: state.failures[endpointName] ?? '',
      onChange: (failureName) =>
        failureName
          ? callMarketplace('setFailure', endpointName, failureName)
          : callMarketplace('clearFailure', endpointName),
    }),
  );
  return [
    ...fields,
    createRow(
      state.isHoldingResponses
        ? createButton('Release responses', () => callMarketplace('releaseResponses'), {
            className: 'problem',
          })
        : createButton('Hold responses', () => callMarketplace('holdResponses')),
      state.maxEarningsDayCount
        ? createButton('Allow any range', () => callMarketplace('setMaxEarningsDayCount', null), {
            className: 'problem',
          })
        : createButton('Refuse ranges over a year', () =>
            callMarketplace('setMaxEarningsDayCount', 366),
          ),
    ),
  ];
}

function describePlan({ entitlement, isPurchasePending, hasRestorablePurchase }) {
  return [
    entitlement.premium ? `Premium until ${entitlement.expiresAt.slice(0, 10)}` : 'Free plan',
    entitlement.inGracePeriod && 'grace period',
    entitlement.willRenew === false && 'will not renew',
    isPurchasePending && 'purchase pending',
    hasRestorablePurchase && 'Restore finds a purchase',
  ]
    .filter(Boolean)
    .join(' · ');
}

/**
 * Creates the controls of the fake store.
 * @param {PanelContext} context
 * @returns {HTMLElement[]}
 */
export function createBillingPanel({ options, state: { billing }, callFake }) {
  return [
    createElement('p', {}, describePlan(billing)),
    createField({
      label: 'Next purchase',
      choices: options.purchaseOutcomes,
      value: billing.purchaseOutcome,
      onChange: (outcome) => callFake('billing', 'setPurchaseOutcome', outcome),
    }),
    createField({
      label: 'Store',
      choices: ['available', 'unavailable'],
      value: billing.isStoreAvailable ? 'available' : 'unavailable',
      onChange: (value) => callFake('billing', 'setStoreAvailable', value === 'available'),
    }),
    createRow(
      ...Object.entries(BILLING_ACTIONS).map(([methodName, text]) =>
        createButton(text, () => callFake('billing', methodName)),
      ),
    ),
  ];
}

/**
 * Creates the controls for notification permission, and lists the latest pushes.
 * @param {PanelContext} context
 * @returns {HTMLElement[]}
 */
export function createPushPanel({ state: { push, pushMessages }, callFake }) {
  const messageItems = pushMessages.map(({ title, body }) =>
    createElement('p', {}, title, createElement('small', {}, body)),
  );
  return [
    createField({
      label: 'Permission',
      choices: ['undetermined', 'granted', 'denied'],
      value: push.permission,
      onChange: (permission) => callFake('pushGateway', 'setPermission', permission),
    }),
    createField({
      label: 'Prompt answer',
      choices: ['granted', 'denied'],
      value: push.permissionAnswer,
      onChange: (answer) => callFake('pushGateway', 'setPermissionAnswer', answer),
    }),
    createField({
      label: 'Do Not Disturb',
      choices: [
        ['unsupported', 'iOS: time-sensitive'],
        ['blocked', 'Android: silences alerts'],
        ['allowed', 'Android: overridden'],
      ],
      value: push.urgentAlertAccess,
      onChange: (urgentAlertAccess) =>
        callFake('pushGateway', 'updateState', { urgentAlertAccess }),
    }),
    createField({
      label: 'Push service',
      choices: ['available', 'down'],
      value: push.isServiceDown ? 'down' : 'available',
      onChange: (value) =>
        callFake('pushGateway', 'updateState', { isServiceDown: value === 'down' }),
    }),
    createRow(createButton('Rotate push token', () => callFake('pushGateway', 'rotateToken'))),
    ...(messageItems.length > 0 ? messageItems : [createElement('small', {}, 'No push sent yet')]),
  ];
}
