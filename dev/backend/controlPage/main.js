import { createAccountPanel } from './accountPanel.js';
import { createMarketplaceFaultPanel } from './marketplaceFaultPanel.js';
import { createBillingPanel, createFailurePanel, createPushPanel } from './servicePanels.js';

/**
 * @typedef {object} PanelContext
 * @property {object} options The body of `GET /options`.
 * @property {object} state The body of `GET /state`.
 * @property {string} apiKey The selected account.
 * @property {(apiKey: string) => void} selectAccount
 * @property {(fakeName: string, methodName: string, ...values: unknown[]) => void} callFake
 */

const REFRESH_INTERVAL_MS = 2000;
const PROGRESS_DELAY_MS = 500;
const PANELS = {
  account: createAccountPanel,
  failures: createFailurePanel,
  faults: createMarketplaceFaultPanel,
  billing: createBillingPanel,
  push: createPushPanel,
};

const options = await fetchJson('options');
let { apiKey } = options.accounts[0];
let renderedStateJson = null;

async function fetchJson(url, requestOptions) {
  const response = await fetch(url, requestOptions);
  const body = await response.json();
  if (!response.ok) throw new Error(body.message);
  return body;
}

function showError(error) {
  Object.assign(document.getElementById('error'), { hidden: !error, textContent: error?.message });
}

function callFake(fakeName, methodName, ...values) {
  const progress = document.getElementById('progress');
  const progressTimer = setTimeout(() => (progress.hidden = false), PROGRESS_DELAY_MS);
  fetchJson(`fakes/${fakeName}/${methodName}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(values),
  })
    .then(refreshPage)
    .then(() => showError(null), showError)
    .finally(() => {
      clearTimeout(progressTimer);
      progress.hidden = true;
    });
}

function selectAccount(selectedKey) {
  apiKey = selectedKey;
  refreshPage().catch(showError);
}

async function refreshPage() {
  const state = await fetchJson(`state?apiKey=${encodeURIComponent(apiKey)}`);
  const stateJson = JSON.stringify([apiKey, state]);
  if (stateJson === renderedStateJson) return;
  renderedStateJson = stateJson;

  document.getElementById('status').textContent = [
    state.marketplaceUrl
      ? `The app uses ${state.marketplaceUrl}, so the account and response controls have no effect.`
      : 'Changes apply to the fake marketplace at once.',
    state.serverErrorMessage ?? 'The notification server is running.',
  ].join(' ');
  const context = { options, state, apiKey, selectAccount, callFake };
  for (const [elementId, createPanel] of Object.entries(PANELS)) {
    document.getElementById(elementId).replaceChildren(...createPanel(context).filter(Boolean));
  }
}

await refreshPage();
setInterval(() => {
  // Rendering would close an open list or discard a half-typed value.
  if (!document.activeElement.matches('select, input')) refreshPage().catch(showError);
}, REFRESH_INTERVAL_MS);
