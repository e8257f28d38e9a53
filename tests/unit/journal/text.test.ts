import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isTooLong, storable } from '@/domain/journal/content';
import { excerptOf, searchTerms } from '@/domain/journal/search';
import { splitText } from '@/domain/journal/split';
import { lengthOf } from '@/domain/text';

test('the limit counts an emoji as one character', () => {
  expect(isTooLong('😀'.repeat(5000))).toBe(false);
  expect(isTooLong('a'.repeat(5001))).toBe(true);
});

test('only what cannot be stored is replaced', () => {
  expect(storable('a\0b\ud83dc😀\r\n')).toBe('a\ufffdb\ufffdc😀\r\n');
});

describe('splitting', () => {
  test('the parts fit the limit and join up to the text', () => {
    const piece = fc.tuple(fc.string({ unit: 'grapheme', minLength: 1 }), fc.nat(900));
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 8 }), (pieces) => {
        const text = pieces.map(([unit, times]) => unit.repeat(times)).join('');
        const parts = splitText(text);
        expect(parts.join('')).toBe(text);
        expect(parts.filter((part) => lengthOf(part) > 5000 || storable(part) !== part)).toEqual(
          parts.filter((part) => part.includes('\0')),
        );
      }),
    );
  });

  const filler = (length) => 'x'.repeat(length);
  test.each([
    ['a paragraph', `${filler(4500)}\n\n`, `one\ntwo. three ${filler(600)}`],
    ['a line', `${filler(4500)}\n`, `two. three ${filler(600)}`],
    ['a sentence', `${filler(4500)}. `, `three four ${filler(600)}`],
    ['a word', `${filler(4500)} three `, filler(600)],
    ['the limit, when no break is near', `a ${filler(4998)}`, 'x'],
    ['what comes before a joined emoji', filler(4998), '👨‍👩‍👧'],
    ['what comes before an accented letter', filler(4999), 'e\u0301'],
    ['a whole flag', `${filler(4997)}🇳🇿`, '🇬🇧'],
  ])('breaks after %s', (_name, first, second) => {
    expect(splitText(first + second)).toEqual([first, second]);
  });
});

describe('excerpts', () => {
  test('without a search, it is the opening, with a line for each paragraph', () => {
    expect(excerptOf('\n One\n\ntwo ', [])).toEqual({ before: '', match: '', after: 'One\ntwo' });
  });

  test('a match is shown from its own paragraph, so that it stays in view', () => {
    expect(excerptOf('a\nb\nc\nthe old teapot', ['teapot']).before).toBe('…the old ');
  });

  test.each([
    ['Die Straße zum CAFÉ hin', 'cafe', 'CAFÉ'],
    ['cafe\u0301 noir', 'CAFÉ', 'cafe\u0301'],
    ['😀😀 große Tasse', 'GROSSE', 'große'],
    ['a 😀 b', '😀', '😀'],
  ])('in "%s", "%s" marks "%s"', (text, typed, match) => {
    const excerpt = excerptOf(text, searchTerms(typed));
    expect(excerpt.match).toBe(match);
    expect(excerpt.before + excerpt.match + excerpt.after).toBe(text);
  });

  test('a match deep in the text is shown with the words before it', () => {
    expect(excerptOf(`${'cupboard '.repeat(100)}teapot.`, ['teapot'])).toEqual({
      before: `…${'cupboard '.repeat(4)}`,
      match: 'teapot',
      after: '.',
    });
  });
});
