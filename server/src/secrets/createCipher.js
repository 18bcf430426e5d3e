import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
// A ciphertext is: secret id | initialization vector | authentication tag | encrypted text.
const SECRET_ID_END = 4;
const IV_END = SECRET_ID_END + 12;
const TAG_END = IV_END + 16;

/**
 * @typedef {object} Cipher
 * @property {(plaintext: string) => Buffer} encrypt
 * @property {(ciphertext: Buffer) => string} decrypt Throws if the secret is not configured or the
 *   ciphertext was modified.
 * @property {(ciphertext: Buffer) => boolean} hasSecretOf Whether its secret is configured.
 * @property {Buffer} currentSecretId The prefix of every ciphertext that `encrypt` returns.
 * @property {Buffer[]} secretIds The prefixes that `decrypt` accepts.
 */

/**
 * Returns the SHA-256 hash by which a key or a token is looked up. These values are random, so the
 * hash needs no salt, and it does not change when the encryption secret is rotated.
 * @param {string | Buffer} secret
 * @returns {Buffer}
 */
export function hashSecret(secret) {
  return createHash('sha256').update(secret).digest();
}

/**
 * Creates an AES-256-GCM cipher.
 * @param {string[]} encryptionSecrets 32 bytes each, in base64. The first encrypts; all decrypt.
 * @returns {Cipher}
 */
export function createCipher(encryptionSecrets) {
  const secrets = encryptionSecrets.map((secret, index) => {
    const key = Buffer.from(secret, 'base64');
    if (key.length !== 32) {
      throw new RangeError(`encryptionSecrets[${index}] has ${key.length} bytes, expected 32`);
    }
    return { id: hashSecret(key).subarray(0, SECRET_ID_END), key };
  });
  const [currentSecret] = secrets;
  const findSecret = (secretId) => secrets.find(({ id }) => id.equals(secretId));

  return {
    currentSecretId: currentSecret.id,
    secretIds: secrets.map(({ id }) => id),
    hasSecretOf: (ciphertext) => findSecret(ciphertext.subarray(0, SECRET_ID_END)) !== undefined,
    encrypt(plaintext) {
      const iv = randomBytes(IV_END - SECRET_ID_END);
      const cipher = createCipheriv(ALGORITHM, currentSecret.key, iv);
      const encrypted = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
      return Buffer.concat([currentSecret.id, iv, cipher.getAuthTag(), encrypted]);
    },
    decrypt(ciphertext) {
      const secretId = ciphertext.subarray(0, SECRET_ID_END);
      const secret = findSecret(secretId);
      if (!secret) {
        const message = `encryptionSecrets has no secret with id ${secretId.toString('hex')}`;
        throw Object.assign(new Error(message), { code: 'UNKNOWN_ENCRYPTION_SECRET' });
      }
      const iv = ciphertext.subarray(SECRET_ID_END, IV_END);
      const decipher = createDecipheriv(ALGORITHM, secret.key, iv, { authTagLength: 16 });
      decipher.setAuthTag(ciphertext.subarray(IV_END, TAG_END));
      const encrypted = ciphertext.subarray(TAG_END);
      return Buffer.concat([decipher.update(encrypted), decipher.final()]).toString('utf8');
    },
  };
}
