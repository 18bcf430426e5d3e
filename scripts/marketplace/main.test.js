import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { startMarketplace } from './testSupport.js';

const MAIN_PATH = fileURLToPath(new URL('main.js', import.meta.url));

function runCommand({ apiKey, baseUrl }) {
  const env = { MARKETPLACE_API_KEY: apiKey, MARKETPLACE_URL: baseUrl };
  return promisify(execFile)(process.execPath, [MAIN_PATH], { env });
}

test('a missing key is a usage error that names the variable', async (context) => {
  const { baseUrl } = await startMarketplace(context);

  await assert.rejects(runCommand({ baseUrl }), { code: 2, stderr: /MARKETPLACE_API_KEY must be/ });
});

test('a URL without a scheme is a usage error that names the variable', async (context) => {
  const { baseUrl } = await startMarketplace(context);

  const command = runCommand({ apiKey: 'key', baseUrl: baseUrl.replace('http://', '') });

  await assert.rejects(command, { code: 2, stderr: /MARKETPLACE_URL must be/ });
});

test('a rejected key ends the run after one request and is not printed', async (context) => {
  const { marketplace, baseUrl } = await startMarketplace(context);

  const error = await runCommand({ apiKey: 'secret-key', baseUrl }).catch((reason) => reason);

  assert.equal(error.code, 1);
  assert.match(error.stdout, /mismatch +request machines +.*kind=invalid_key status=404/);
  assert.doesNotMatch(error.stdout + error.stderr, /secret-key/);
  assert.equal(marketplace.getRequests().length, 1);
});
