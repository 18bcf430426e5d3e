import fc from 'fast-check';
import { parseApiKey } from './apiKey';

test.each([
  ['surrounding spaces', '  abc123  '],
  ['a line break inside', 'abc\r\n123'],
  ['a line break that became a space', 'abc 123'],
  ['straight quotes', '"abc123"'],
  ['typographic quotes', '“abc123”'],
  ['a Bearer prefix', 'bearer abc123'],
  ['a whole header', "'Authorization: Bearer abc123'"],
  ['the CLI command', 'vastai set api-key abc123'],
  ['a shell prompt and the CLI command', '$ ./vast set api-key "abc123"\n'],
  ['a CLI option', '--api-key abc123'],
  ['a shell variable', 'export VAST_API_KEY=abc123'],
  ['invisible characters', '\ufeff\u200babc123\u00a0'],
])('a key with %s is extracted', (_description, text) => {
  expect(parseApiKey(text)).toEqual({ apiKey: 'abc123' });
});

test('a key that merely starts with "bearer" is unchanged', () => {
  expect(parseApiKey('bearer123')).toEqual({ apiKey: 'bearer123' });
});

test('256 characters are accepted and 257 are too long', () => {
  expect(parseApiKey('a'.repeat(256)).apiKey).toHaveLength(256);
  expect(parseApiKey('a'.repeat(257)).errorMessage).toMatch(/too long/);
});

test('several words get a message instead of being joined', () => {
  expect(parseApiKey('my key abc123').errorMessage).toMatch(/spaces/);
});

test('the CLI command without a key asks for the key', () => {
  expect(parseApiKey('vastai set api-key ').errorMessage).toMatch(/Paste your API key/);
});

test('a non-ASCII character gets a message', () => {
  expect(parseApiKey('abc…123').errorMessage).toMatch(/characters/);
});

test('any text gives a message or a valid header value', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    const { apiKey, errorMessage } = parseApiKey(text);
    expect(Boolean(errorMessage) || /^[!-~]+$/.test(apiKey)).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});
