import fc from 'fast-check';
import { expect, test } from 'vitest';
import { tilesOf, unitFor, within } from '@/domain/progress/wall';
import { asSquare } from '@/domain/tiles/arrange';
import { drawTiles, tilesMarkup } from '@/domain/tiles/drawTiles';
import { packPicture, unpackPicture } from '@/domain/tiles/pictureLink';

const sheet = (pattern, color = '#C0583A') =>
  drawTiles({ colors: Array(100).fill(color), columns: 10, pattern });

test('sixteen hundreds in one colour all differ, and plain tapping takes 112 to repeat', () => {
  const different = (count, color) =>
    new Set(Array.from({ length: count }, (_, pattern) => JSON.stringify(sheet(pattern, color))))
      .size;
  expect(different(16, '#C0583A')).toBe(16);
  expect(different(113, null)).toBe(112);
});

test('a sheet of one colour is four paths', () => {
  expect(sheet(3).paths).toHaveLength(4);
});

test('a colour that is not one cannot reach the markup', () => {
  const markup = tilesMarkup({ colors: ['"/><script>'], columns: 1, pattern: 0 });
  expect(markup).toMatch(/^<svg [^<>]+>(<path fill="#[0-9a-f]{6}" d="[\w .-]+"\/>)+<\/svg>$/);
});

test('a picture of any count holds every tile, and they fill over half of its square', () => {
  const counts = fc.oneof(fc.integer({ min: 3, max: 700 }), fc.integer({ min: 3, max: 2e6 }));
  fc.assert(
    fc.property(counts, fc.boolean(), (quantity, isWall) => {
      const colors = tilesOf([{ quantity, categoryId: null }], unitFor(quantity));
      const { width, height, panels } = asSquare({ colors, pattern: 0 }, isWall);
      expect(width).toBe(height);
      expect(colors.length).toBeLessThanOrEqual(4200);
      expect(panels.flatMap((panel) => panel.colors)).toHaveLength(colors.length);
      expect(panels.reduce((sum, { count }) => sum + count, 0)).toBeLessThan(2 * colors.length);
    }),
  );
});

test('a tile of ten things shows the first of them that is in the span', () => {
  const stretches = [14, 3, 20].map((quantity, at) => ({ quantity, categoryId: 'abc'[at] }));
  expect(tilesOf(within(stretches, { from: 15, to: 36 }), 10)).toEqual(['b', 'c', 'c']);
});

test('a picture survives its link, and a link that holds anything else is refused', () => {
  const picture = {
    count: 4,
    caption: 'things',
    footer: '6 Jan',
    pattern: 2,
    colors: [null, null, '#4877BC', null],
  };
  expect(unpackPicture(packPicture(picture))).toEqual(picture);
  const huge = JSON.stringify({ ...picture, runs: [[null, 1e9]] });
  expect(['', 'undefined', '{}', huge].map(unpackPicture)).toEqual([null, null, null, null]);
});
