import { COLORS } from './colors';

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'success', 'warning', 'danger'].flatMap(token => [
    [token, 'background'],
    [token, 'surface'],
  ]),
  ...['primary', 'success', 'warning', 'danger'].map(token => [token, `${token}Subtle`]),
  ['textMuted', 'surfaceMuted'],
  ['onPrimary', 'primary'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'])('the %s theme', scheme => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (...tokens) => {
    const luminances = tokens.map(token => getLuminance(COLORS[scheme][token]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
