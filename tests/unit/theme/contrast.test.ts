import { describe, expect, test } from 'vitest';
import { LABEL_COLORS } from '@/domain/catalog';
import { dark, light } from '@/theme/colors';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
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
