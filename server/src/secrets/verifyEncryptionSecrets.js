/** @import { Services } from '../createServices.js' */
import { ConfigError } from '../config/readEnvironment.js';

/**
 * Rejects if marketplace keys are stored and none was encrypted with a configured secret, unless
 * `config.allowUndecryptableKeys` is set.
 * @param {Pick<Services, 'pool' | 'cipher' | 'config'>} services
 * @returns {Promise<void>}
 * @throws {ConfigError}
 */
export async function verifyEncryptionSecrets({ pool, cipher, config }) {
  if (config.allowUndecryptableKeys) return;
  const { rows } = await pool.query(
    `SELECT EXISTS (SELECT FROM marketplace_key) AND NOT EXISTS (
       SELECT FROM marketplace_key WHERE substring(key_ciphertext FOR $2::int) = ANY ($1::bytea[])
     ) AS "isMismatch"`,
    [cipher.secretIds, cipher.currentSecretId.length],
  );
  if (rows[0].isMismatch) {
    throw new ConfigError(
      'ENCRYPTION_SECRETS is invalid: it decrypts none of the stored marketplace keys. ' +
        'Add the secret that encrypted them, or set ALLOW_UNDECRYPTABLE_KEYS=true if it is lost',
    );
  }
}
