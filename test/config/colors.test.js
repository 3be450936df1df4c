import { DARK_COLORS, LIGHT_COLORS, TONES } from '../../src/config/colors';

const TEXT_COLOR_PAIRS = [
  ...['background', 'surface', 'surfaceVariant'].flatMap(background =>
    [
      'onSurface',
      'onSurfaceVariant',
      'primary',
      'accent',
      'success',
      'warning',
      'error',
    ].map(text => [text, background]),
  ),
  ...['onHeader', 'onHeaderVariant', 'onHeaderPositive', 'onHeaderWarning'].map(
    text => [text, 'header'],
  ),
  ...Object.values(TONES).map(({ foreground, container }) => [
    foreground,
    container,
  ]),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(
    color => getLuminance(color) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every text color of the %s theme has a contrast of 4.5', (_, colors) => {
  const failingPairs = TEXT_COLOR_PAIRS.filter(
    ([text, background]) =>
      getContrastRatio(colors[text], colors[background]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});
