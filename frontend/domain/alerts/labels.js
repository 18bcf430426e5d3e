/** @import { AlertSettings } from '@rackyield/core' */
import { isNicknameVisible } from '@/domain/machine/nickname';

// The API's limits. One label outside them would fail the whole registration.
const MAX_NICKNAME_COUNT = 5000;
const UNSTORABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/gu;

/**
 * Returns `alertSettings` with the names that pushes use, omitting a list that is empty. A site's
 * costs stay on the phone.
 * @param {AlertSettings} alertSettings
 * @param {{ nicknames: Record<string, string>, sites: import('@/domain/sites/sites').Site[] }} labels
 * @returns {AlertSettings}
 */
export function applyLabels({ nicknames: _nicknames, sites: _sites, ...alertSettings }, labels) {
  const nicknameEntries = Object.entries(labels.nicknames)
    .map(([machineId, nickname]) => [machineId, sanitizeLabel(nickname)])
    .filter(([, nickname]) => isNicknameVisible(nickname))
    .slice(0, MAX_NICKNAME_COUNT);
  const sites = labels.sites
    .map(({ id, name, machineIds }) => ({ id, name: sanitizeLabel(name), machineIds }))
    .filter(({ name, machineIds }) => name !== '' && machineIds.length > 0);
  return {
    ...alertSettings,
    ...(nicknameEntries.length > 0 && { nicknames: Object.fromEntries(nicknameEntries) }),
    ...(sites.length > 0 && { sites }),
  };
}

function sanitizeLabel(text) {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}
