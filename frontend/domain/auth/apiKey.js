const MAX_KEY_LENGTH = 256;
// What precedes a key in the console's CLI command, a shell variable and an HTTP header.
const KEY_PREFIX =
  /^.*?(?:\bset\s+api[-_]key(?:\s+|$)|api[-_]key(?:\s*[=:]|\s+)|\bbearer(?:\s+|$))|^authorization:/is;

/**
 * Extracts the key from pasted text, which may carry spaces, line breaks, invisible characters,
 * quotes, or the command or header around it. The marketplace promises no format, so none is checked.
 * @param {string} text
 * @returns {{ apiKey: string } | { errorMessage: string }}
 */
export function parseApiKey(text) {
  const apiKey = text
    .replace(/["'`‘’“”„«»\u00ad\u200b-\u200f\u2060]/g, '')
    .trim()
    .replace(KEY_PREFIX, '')
    // A single-line field turns the line break of a wrapped key into a space.
    .replace(/^[\da-f\s]+$/i, (hexKey) => hexKey.replace(/\s/g, ''))
    .replace(/\s*[\r\n]\s*/g, '')
    .trim();
  if (apiKey === '') return { errorMessage: 'Paste your API key first.' };
  if (apiKey.length > MAX_KEY_LENGTH) {
    return { errorMessage: 'That is too long to be an API key. Copy only the key.' };
  }
  if (/\s/.test(apiKey)) {
    return { errorMessage: 'That has spaces, which an API key never has. Copy only the key.' };
  }
  if (/[^\x21-\x7e]/.test(apiKey)) {
    return { errorMessage: 'That has characters an API key never has. Copy the key again.' };
  }
  return { apiKey };
}
