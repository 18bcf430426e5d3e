import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { createSigningKeyPair, createTlsCredentials } from '../providers/certificates.js';
import { createEncryptionSecret } from './setUpTestServer.js';

/** Returns every required environment variable, with generated keys in temporary files. */
export async function createProductionEnvironment() {
  const directory = mkdtempSync(join(tmpdir(), 'rackyield-'));
  after(() => rmSync(directory, { recursive: true }));
  function writeFile(name, content) {
    writeFileSync(join(directory, name), content);
    return join(directory, name);
  }

  const { privateKey } = createSigningKeyPair();
  const keyPath = writeFile('key.p8', privateKey);
  const account = {
    project_id: 'test',
    client_email: 'server@example.com',
    private_key: privateKey,
  };
  return {
    DATABASE_URL: 'postgres://127.0.0.1/unused',
    ENCRYPTION_SECRETS: createEncryptionSecret(),
    APNS_TEAM_ID: 'TEAM123456',
    APNS_KEY_ID: 'APNS123456',
    APNS_KEY_FILE: keyPath,
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'STORE12345',
    APP_STORE_KEY_FILE: keyPath,
    APPLE_ROOT_CERTIFICATE_FILES: writeFile('root.pem', (await createTlsCredentials()).cert),
    GOOGLE_SERVICE_ACCOUNT_FILE: writeFile('account.json', JSON.stringify(account)),
  };
}
