import { darkTheme, lightTheme } from './tokens';

function computeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(pair: string[]) {
  const luminances = pair.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('keeps a text contrast of 4.5 in the %s theme', (_, { colors, tones }) => {
  const pairs = [
    ...[colors.text, colors.textSecondary, colors.heading, colors.primary, colors.error].flatMap(
      (text) => [colors.page, colors.card, colors.tint].map((background) => [text, background]),
    ),
    ...Object.values(tones).flatMap(({ text, fill }) => [
      [text, fill],
      [text, colors.card],
    ]),
    [colors.onPrimary, colors.primary],
    [colors.onHeaderSecondary, colors.headerEnd],
  ];

  const weakPairs = pairs.filter((pair) => computeContrast(pair) < 4.5);

  expect(weakPairs).toEqual([]);
});
