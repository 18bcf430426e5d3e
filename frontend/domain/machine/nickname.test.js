import { parseNickname } from './nickname';

test.each([
  ['zero-width spaces', '\u200b \u200b'],
  ['a word joiner and a soft hyphen', '\u2060\u00ad'],
  ['a Hangul filler', '\u3164'],
  ['a variation selector', '\ufe0f'],
])('a nickname of %s is removed', (_description, text) => {
  expect(parseNickname(text)).toEqual({ nickname: null });
});

test('an emoji keeps its zero-width joiner', () => {
  expect(parseNickname('👩\u200d💻')).toEqual({ nickname: '👩\u200d💻' });
});
