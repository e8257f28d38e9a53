import { describe, expect, test } from 'vitest';
import { LABEL_COLORS } from '@/domain/catalog';
import { freshColor } from '@/domain/labelForm';
import { warmTonesOf } from '@/domain/tiles/patterns';
import { dark, light } from '@/theme/colors';

const linear = (hex) =>
  [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));

function luminance(hex) {
  const [r, g, b] = linear(hex);
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

const INKS = {
  page: ['text', 'muted', 'primary', 'danger', 'success'],
  card: ['text', 'muted', 'primary', 'danger', 'success'],
  hero: ['onHero', 'onHeroMuted', 'accent'],
  accent: ['onAccent'],
  primary: ['onPrimary'],
  toast: ['onToast'],
};

describe.each(Object.entries({ light, dark }))('%s', (_, colors) => {
  test.each(Object.entries(INKS))('text on %s reaches 4.5', (ground, inks) => {
    expect(inks.filter((ink) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
  });

  test('squares on a card reach 3', () => {
    const squares = [...Object.values(LABEL_COLORS), colors.uncategorised];
    expect(squares.filter((color) => contrast(color, colors.card) < 3)).toEqual([]);
  });
});

/** A colour's place in Oklab, where a distance of 0.02 can just be seen. */
function oklab(hex) {
  const times = (rows, by) => rows.map(([a, b, c]) => a * by[0] + b * by[1] + c * by[2]);
  const toCones = [
    [0.4122, 0.5363, 0.0514],
    [0.2119, 0.6807, 0.1074],
    [0.0883, 0.2817, 0.63],
  ];
  const toLab = [
    [0.2105, 0.7936, -0.0041],
    [1.978, -2.4286, 0.4506],
    [0.0259, 0.7828, -0.8087],
  ];
  return times(toLab, times(toCones, linear(hex)).map(Math.cbrt));
}

test('the first 16 categories can be told from each other and from Uncategorised', () => {
  const labels = [];
  while (labels.length < 16) labels.push({ color: freshColor(labels) });
  const colors = labels.map(({ color }) => color);
  const warm = [
    light.uncategorised,
    dark.uncategorised,
    ...[0, 1, 2, 3, 4, 5, 6].flatMap(warmTonesOf),
  ];
  const apart = (a, b) => Math.hypot(...oklab(a).map((value, at) => value - oklab(b)[at]));
  const alike = colors.flatMap((a, at) =>
    [...colors.slice(at + 1), ...warm].filter((b) => apart(a, b) < 0.055).map((b) => [a, b]),
  );
  expect(alike).toEqual([]);
});
