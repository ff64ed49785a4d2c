import { darkTheme, hues, lightTheme } from './palette';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5].map(at => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(pair) {
  const [a, b] = pair.map(color => luminance(color) + 0.05);
  return Math.max(a / b, b / a);
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('all %s text reaches 4.5:1', (_, { colors, tones }) => {
  const inks = [
    colors.text,
    colors.secondary,
    colors.tint,
    ...Object.values(tones).map(tone => tone.text),
  ];
  const grounds = [
    colors.page,
    colors.card,
    colors.raised,
    colors.well,
    colors.pressed,
  ];
  const pairs = [
    ...inks.flatMap(ink => grounds.map(ground => [ink, ground])),
    ...Object.values(tones).flatMap(({ text, soft, solid }) => [
      [text, soft],
      [colors.text, soft],
      [colors.onSolid, solid],
    ]),
    ...Object.values(hues).map(hue => [colors.onSolid, hue]),
  ];
  expect(pairs.filter(pair => !(contrast(pair) >= 4.5))).toEqual([]);
});
