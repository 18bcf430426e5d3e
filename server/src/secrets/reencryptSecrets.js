/** @import { Cipher } from './createCipher.js' */

const BATCH_SIZE = 500;
const ENCRYPTED_COLUMNS = [
  { table: 'marketplace_key', column: 'key_ciphertext' },
  { table: 'registration', column: 'push_token_ciphertext' },
  { table: 'registration', column: 'subscription_ciphertext' },
];

/**
 * Encrypts every stored secret with the cipher's current secret. Safe while servers run.
 * @param {{ pool: import('pg').Pool, cipher: Cipher }} services
 * @returns {Promise<number>} The number of values rewritten.
 */
export async function reencryptSecrets({ pool, cipher }) {
  let rewrittenCount = 0;
  for (const { table, column } of ENCRYPTED_COLUMNS) {
    for (;;) {
      const { rows } = await pool.query(
        `SELECT id, ${column} AS ciphertext FROM ${table}
         WHERE substring(${column} FOR length($1::bytea)) <> $1 LIMIT $2`,
        [cipher.currentSecretId, BATCH_SIZE],
      );
      if (rows.length === 0) break;
      for (const { id, ciphertext } of rows) {
        // The comparison keeps a value that a registration replaced after the read.
        const { rowCount } = await pool.query(
          `UPDATE ${table} SET ${column} = $3 WHERE id = $1 AND ${column} = $2`,
          [id, ciphertext, cipher.encrypt(cipher.decrypt(ciphertext))],
        );
        rewrittenCount += rowCount;
      }
    }
  }
  return rewrittenCount;
}
