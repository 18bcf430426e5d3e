import { getRandomValues } from 'expo-crypto';

/**
 * Returns 256 random bits as 64 hexadecimal digits.
 * @returns {string}
 */
export function createInstallationToken() {
  const bytes = getRandomValues(new Uint8Array(32));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
