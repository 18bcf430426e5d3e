const MAX_KEY_LENGTH = 256;

/**
 * Extracts the key from pasted text, which may carry spaces, line breaks, invisible characters,
 * quotes or a header prefix. The marketplace promises no format, so none is checked.
 * @param {string} text
 * @returns {{ apiKey: string } | { errorMessage: string }}
 */
export function parseApiKey(text) {
  const apiKey = text
    .replace(/["'`‘’“”„«»\u00ad\u200b-\u200f\u2060]/g, '')
    .trim()
    .replace(/^authorization:\s*/i, '')
    .replace(/^bearer(\s+|$)/i, '')
    .replace(/\s/g, '');
  if (apiKey === '') return { errorMessage: 'Paste your API key first.' };
  if (apiKey.length > MAX_KEY_LENGTH) {
    return { errorMessage: 'That is too long to be an API key. Copy only the key.' };
  }
  if (/[^\x21-\x7e]/.test(apiKey)) {
    return { errorMessage: 'That has characters an API key never has. Copy the key again.' };
  }
  return { apiKey };
}
