const assert = require('node:assert/strict');
const { execFileSync, spawnSync } = require('node:child_process');

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/**
 * @typedef {object} ExpoOptions
 * @property {string} projectDirectory
 * @property {Record<string, string | undefined>} settings Environment variables to set or unset.
 */

function buildProcessOptions({ projectDirectory, settings }) {
  const defaults = {
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // The result must not depend on the developer's shell.
    GOOGLE_SERVICES_FILE: undefined,
  };
  return { cwd: projectDirectory, env: { ...process.env, ...defaults, ...settings } };
}

/**
 * Runs the Expo CLI, and throws if it fails.
 * @param {string[]} expoArguments
 * @param {ExpoOptions} options
 */
function runExpo(expoArguments, options) {
  const processOptions = { ...buildProcessOptions(options), stdio: 'inherit' };
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...expoArguments], processOptions);
}

/**
 * Runs the Expo CLI, and throws unless it fails with output that matches `expectedPattern`.
 * @param {string[]} expoArguments
 * @param {ExpoOptions & { expectedPattern: RegExp }} options
 */
function assertExpoFailure(expoArguments, { expectedPattern, ...options }) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [EXPO_CLI_PATH, ...expoArguments],
    { ...buildProcessOptions(options), encoding: 'utf8' },
  );
  const description = `expo ${expoArguments[0]} with ${JSON.stringify(options.settings)}`;
  assert.notEqual(status, 0, `${description} must fail`);
  assert.match(stdout + stderr, expectedPattern);
  console.log(`${description} fails as expected`);
}

module.exports = { assertExpoFailure, runExpo };
