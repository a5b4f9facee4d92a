import { CATEGORY_FILLS, DARK_THEME, FIXED_COLORS, LIGHT_THEME } from './themes';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function listColorPairs({ colors, categories }) {
  const { text, secondary, positive, caution, negative } = colors;
  const foregrounds = [text, secondary, positive, caution, negative, ...Object.values(categories)];
  return [
    ...foregrounds.flatMap(foreground =>
      [colors.background, colors.surface, colors.fill].map(background => [foreground, background])
    ),
    [colors.onAction, colors.action],
    [colors.onAction, negative],
    [positive, colors.positiveFill],
    [caution, colors.cautionFill],
    [negative, colors.negativeFill],
  ];
}

const FILLS = [FIXED_COLORS.now, FIXED_COLORS.past, ...Object.values(CATEGORY_FILLS)];

it.each([
  ...listColorPairs(LIGHT_THEME),
  ...listColorPairs(DARK_THEME),
  ...FILLS.map(fill => [FIXED_COLORS.white, fill]),
])('gives %s on %s a contrast of at least 4.5', (foreground, background) => {
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
});
