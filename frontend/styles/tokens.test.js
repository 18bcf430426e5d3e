import { darkTheme, lightTheme } from './tokens';

const TEXT_COLORS = ['text', 'secondaryText', 'accent', 'warning', 'danger', 'info'];

function parseColor(hex) {
  const [red, green, blue, alpha = 1] = hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

// The relative luminance of WCAG 2, for `color` drawn over the opaque `base`.
function getLuminance(color, base = color) {
  const { channels, alpha } = parseColor(color);
  const [red, green, blue] = channels
    .map((channel, index) => channel * alpha + parseColor(base).channels[index] * (1 - alpha))
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(text, background, base) {
  const luminances = [getLuminance(text), getLuminance(background, base)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries({ darkTheme, lightTheme }))('%s', (_name, theme) => {
  test.each(TEXT_COLORS)('%s reaches 4.5:1 on every surface', (colorName) => {
    const surfaces = [theme.page, theme.card, theme.inset, theme.field];

    const contrasts = surfaces.map((surface) => getContrast(theme[colorName], surface));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.keys(theme.tints))('text reaches 4.5:1 on the %s tint', (tone) => {
    const { color, fill } = theme.tints[tone];

    const contrasts = [color, theme.secondaryText].map((text) =>
      getContrast(text, fill, theme.card),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  test('a primary button’s label reaches 4.5:1', () => {
    expect(getContrast(theme.onAccent, theme.accent)).toBeGreaterThanOrEqual(4.5);
  });
});
