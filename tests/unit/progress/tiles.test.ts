import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planWall, stretchOfEachTile } from '@/domain/progress/wall';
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

test('a sheet of one colour is four paths, and two without its motifs', () => {
  expect(sheet(3).paths).toHaveLength(4);
  expect(
    drawTiles({ colors: Array(100).fill(null), columns: 10, pattern: 3, plain: true }).paths,
  ).toHaveLength(2);
});

test('a colour that is not one cannot reach the markup', () => {
  const markup = tilesMarkup({ colors: ['"/><script>'], columns: 1, pattern: 0 });
  expect(markup).toMatch(/^<svg [^<>]+>(<path fill="#[0-9a-f]{6}" d="[\w .-]+"\/>)+<\/svg>$/);
});

test('a wall of any span has 42 panels at most, and a tile for all of it', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000), fc.oneof(fc.nat(5000), fc.nat(1_000_000)), (from, more) => {
      const to = from + more + 1;
      const { unit, panels } = planWall({ from, to });
      const tiles = panels.reduce(
        (sum, { firstTile, tileCount }) => sum + tileCount - firstTile,
        0,
      );
      expect(panels.length).toBeLessThanOrEqual(42);
      expect(tiles).toBe(Math.ceil(to / unit) - Math.floor(from / unit));
    }),
  );
  expect(planWall({ from: 0, to: 2027 })).toMatchObject({ unit: 1, panels: { length: 21 } });
  expect(planWall({ from: 0, to: 1_000_000 })).toMatchObject({
    unit: 1000,
    panels: { length: 10 },
  });
});

test('a tile of ten things shows the first of them that is in the span', () => {
  const [a, b, c] = [{ quantity: 14 }, { quantity: 3 }, { quantity: 20 }];
  expect(stretchOfEachTile([a, b, c], { from: 15, to: 31 }, 10)).toEqual([b, c, c]);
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
