// axe can't judge text on a gradient, so each stop is checked here.
import { CHART, DAY, INK, NIGHT, PASTELS } from '../../src/theme/colors';

function channelsOf(color) {
  if (color.startsWith('#')) return [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));
  return color.match(/[\d.]+/g).map(Number);
}

function over(color, ground) {
  const [red, green, blue, alpha = 1] = channelsOf(color);
  return `rgb(${[red, green, blue].map((value, index) => value * alpha + channelsOf(ground)[index] * (1 - alpha))})`;
}

function luminance(color) {
  const [red, green, blue] = channelsOf(color).map((value) =>
    value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test('black on white is 21 to 1', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each(Object.entries({ DAY, NIGHT }))(
  '%s text has 4.5 to 1 on every ground, card and button',
  (name, tone) => {
    const grounds = tone.ground.flatMap((ground) => [ground, over(tone.surface, ground)]);
    const pairs = [
      ...[tone.text, tone.muted, tone.accent].flatMap((text) =>
        grounds.map((ground) => [text, ground]),
      ),
      ...[...tone.button, tone.chosen, ...Object.values(PASTELS)].map((fill) => [INK, fill]),
    ];
    expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
  },
);

test("a chart's marks have 3 to 1 on its card, and the colours of its figures 4.5", () => {
  const { bar, peak, before, after } = CHART;
  expect([bar, peak].filter((mark) => contrast(mark, DAY.surface) < 3)).toEqual([]);
  expect([before, after].filter((ink) => contrast(ink, DAY.surface) < 4.5)).toEqual([]);
});
