import Ionicons from '@expo/vector-icons/Ionicons';
import { ALERT_KINDS } from '@rackyield/core';
import { KIND_APPEARANCES } from './kindAppearances';

test('every kind has an appearance', () => {
  expect(Object.keys(KIND_APPEARANCES).sort()).toEqual(Object.keys(ALERT_KINDS).sort());
});

test('every icon exists', () => {
  const icons = Object.values(KIND_APPEARANCES).map(({ icon }) => icon);

  expect(icons.filter((icon) => !(icon in Ionicons.glyphMap))).toEqual([]);
});
