import { DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_AND_FILL_PAIRS = [
  ...Object.values(TONES).flatMap(({ content, fill }) =>
    [fill, 'card', 'background'].map((background) => [content, background]),
  ),
  ...['text', 'secondaryText', 'success'].map((content) => [content, 'primaryFill']),
  ['text', 'card'],
  ['textOnPrimary', 'primary'],
  ['textOnBrand', 'brandStart'],
  ['textOnBrand', 'brandEnd'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_AND_FILL_PAIRS)('has a contrast of at least 4.5 for %s on %s', (content, fill) => {
    const luminances = [colors[content], colors[fill]].map(calculateLuminance);

    expect(
      (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
