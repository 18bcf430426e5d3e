/** @typedef {'accent' | 'warning' | 'danger' | 'info' | 'neutral'} Tone */

// A tint is one hue as a faint fill, a stronger border and full-strength text.
const createTint = (color) => ({ color, fill: `${color}1F`, border: `${color}47` });

export const darkTheme = {
  isDark: true,
  page: '#0B0F19',
  card: '#111827',
  inset: '#1B2231',
  field: '#0B0F19',
  border: '#242B38',
  divider: '#1F2634',
  text: '#F9FAFB',
  secondaryText: '#94A3B8',
  accent: '#10B981',
  onAccent: '#042F2E',
  warning: '#F59E0B',
  danger: '#F87171',
  info: '#60A5FA',
  rentedSlot: '#10B981',
  freeSlot: '#334155',
  slotOutline: '#64748B',
  thumb: '#FFFFFF',
  backdrop: '#030712D1',
  shadow: '#00000066',
  tints: {
    accent: createTint('#10B981'),
    warning: createTint('#F59E0B'),
    danger: createTint('#F87171'),
    info: createTint('#60A5FA'),
    neutral: createTint('#94A3B8'),
  },
};

/** @typedef {typeof darkTheme} Theme */

/** @type {Theme} */
export const lightTheme = {
  isDark: false,
  page: '#F1F5F9',
  card: '#FFFFFF',
  inset: '#F4F7FA',
  field: '#F8FAFC',
  border: '#E2E8F0',
  divider: '#E9EEF4',
  text: '#0F172A',
  secondaryText: '#475569',
  accent: '#047857',
  onAccent: '#FFFFFF',
  warning: '#B45309',
  danger: '#B91C1C',
  info: '#1D4ED8',
  rentedSlot: '#059669',
  freeSlot: '#CBD5E1',
  slotOutline: '#94A3B8',
  thumb: '#FFFFFF',
  backdrop: '#0F172A73',
  shadow: '#0F172A29',
  // Opaque fills keep 4.5:1 text contrast on the page as well as on a card.
  tints: {
    accent: { color: '#047857', fill: '#E3F3ED', border: '#A7D7C5' },
    warning: { color: '#B45309', fill: '#FFFBEB', border: '#FCD34D' },
    danger: { color: '#B91C1C', fill: '#FEF2F2', border: '#FECACA' },
    info: { color: '#1D4ED8', fill: '#EFF6FF', border: '#BFDBFE' },
    neutral: { color: '#475569', fill: '#EAEDF1', border: '#CBD5E1' },
  },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { chip: 8, tile: 12, control: 14, card: 20, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 64;
export const PRESSED_OPACITY = 0.7;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
};

const defineTextStyle = (weight, fontSize, lineHeight, extras) => ({
  fontFamily: fontFamilies[weight],
  fontSize,
  lineHeight,
  ...extras,
});
const tabularDigits = { fontVariant: ['tabular-nums'] };

export const textStyles = {
  hero: defineTextStyle('heavy', 34, 40, { letterSpacing: -0.8, ...tabularDigits }),
  screenTitle: defineTextStyle('heavy', 28, 34, { letterSpacing: -0.6 }),
  figure: defineTextStyle('heavy', 24, 30, { letterSpacing: -0.4, ...tabularDigits }),
  title: defineTextStyle('heavy', 21, 26, { letterSpacing: -0.4 }),
  heading: defineTextStyle('bold', 17, 22),
  value: defineTextStyle('bold', 15, 20, tabularDigits),
  label: defineTextStyle('semibold', 15, 20),
  body: defineTextStyle('regular', 15, 22),
  smallLabel: defineTextStyle('semibold', 13, 18),
  caption: defineTextStyle('regular', 13, 18),
  footnote: defineTextStyle('regular', 12, 16),
  chip: defineTextStyle('bold', 12, 16),
  smallChip: defineTextStyle('bold', 11, 16),
  overline: defineTextStyle('bold', 11, 16, { letterSpacing: 0.8, textTransform: 'uppercase' }),
};
