import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { createCipher } from './createCipher.js';

const [OLD_SECRET, NEW_SECRET] = [1, 2].map(() => randomBytes(32).toString('base64'));
const cipher = createCipher([OLD_SECRET]);

test('any text decrypts to itself', () => {
  const isRestored = (text) => cipher.decrypt(cipher.encrypt(text)) === text;

  fc.assert(fc.property(fc.string({ unit: 'binary' }), isRestored), { seed: 1 });
});

test('the same text encrypts differently each time', () => {
  assert.notDeepEqual(cipher.encrypt('key'), cipher.encrypt('key'));
});

test('a change to any byte of a ciphertext is detected', () => {
  const ciphertext = cipher.encrypt('key');

  for (let index = 0; index < ciphertext.length; index += 1) {
    const modified = Buffer.from(ciphertext);
    modified[index] ^= 1;
    assert.throws(() => cipher.decrypt(modified));
  }
});

test('a secret that is not the first still decrypts', () => {
  assert.equal(createCipher([NEW_SECRET, OLD_SECRET]).decrypt(cipher.encrypt('key')), 'key');
});

test('a removed secret no longer decrypts', () => {
  assert.throws(() => createCipher([NEW_SECRET]).decrypt(cipher.encrypt('key')), {
    code: 'UNKNOWN_ENCRYPTION_SECRET',
  });
});

test('a secret of the wrong length is refused', () => {
  assert.throws(
    () => createCipher(['c2hvcnQ=']),
    /encryptionSecrets\[0\] has 5 bytes, expected 32/,
  );
});
