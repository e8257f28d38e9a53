import { toBase64 } from '@exodus/bytes/base64.js';
import i18next, { t } from 'i18next';
import type { Cover, JournalPages, Part, Things } from '@/application/journalExport/pages.types';
import type { Day } from '@/domain/days';
import { type Mood, wholeText } from '@/domain/journal/content';
import { SHEET_SIZE } from '@/domain/progress/sheets';
import type { Item, JournalEntry } from '@/domain/records';
import { tilesMarkup } from '@/domain/tiles/drawTiles';
import { formatDay } from '@/i18n/format';
import { describeThing } from '../logic/day';
import { facePath } from '../logic/moodFaces';
import { dayTitle, moodName } from '../logic/phrases';
import { PAGE_STYLES } from './pageStyles';

const DAY_TILES_ACROSS = 25;
/** Nothing in the file can run or reach the network, whatever the entries hold. */
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const escaped = (text: string) => text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** Markup in which every value is text. */
const markup = (parts: TemplateStringsArray, ...values: (string | number)[]) =>
  parts.reduce((whole, part, index) => whole + escaped(String(values[index - 1])) + part);

const anchorOf = (day: Day) => `month-${day.slice(0, 7)}`;

/** The period's things in sheets of a hundred, and their total. */
function wall({ total, colors }: Things) {
  const sheets = Array.from({ length: Math.ceil(colors.length / SHEET_SIZE) }, (_, pattern) => {
    const own = colors.slice(pattern * SHEET_SIZE, (pattern + 1) * SHEET_SIZE);
    return tilesMarkup({ colors: own, columns: Math.sqrt(SHEET_SIZE), pattern });
  });
  const key =
    total > colors.length
      ? t('journalExport.page.firstTiles', { shown: colors.length })
      : t('journalExport.page.tiles');
  return [
    `<div class="wall" style="--across:${Math.ceil(Math.sqrt(sheets.length))}">${sheets.join('')}</div>`,
    markup`<p class="total">${t('journalExport.page.things', { count: total })}</p><p>${key}</p>`,
  ].join('');
}

/** Links to the months, a line for each year. */
function contents(months: readonly Day[]) {
  if (months.length < 2) return '';
  const lines = [...new Set(months.map((day) => day.slice(0, 4)))].map((year) => {
    const links = months
      .filter((day) => day.startsWith(year))
      .map(
        (day) =>
          markup`<a href="#${anchorOf(day)}" aria-label="${formatDay(day, 'month')}">${formatDay(day, 'monthOnly')}</a>`,
      );
    return `<p><b>${year}</b>${links.join('')}</p>`;
  });
  return markup`<nav aria-label="${t('journalExport.page.months')}">` + `${lines.join('')}</nav>`;
}

function cover({ title: ownTitle, first, last, entries, photos, things, months }: Cover) {
  const title = ownTitle || t('journalExport.page.title');
  const dates = { first: formatDay(first), last: formatDay(last) };
  const span = first === last ? dates.first : t('journalExport.page.span', dates);
  const counts = [
    t('journalExport.entries', { count: entries }),
    ...(photos > 0 ? [t('journalExport.photos', { count: photos })] : []),
  ];
  return [
    markup`<!doctype html><html lang="${i18next.language}"><head><meta charset="utf-8">`,
    markup`<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    markup`<title>${title}, ${span}</title>`,
    `<style>${PAGE_STYLES}</style></head><body>`,
    markup`<header class="cover"><h1 dir="auto">${title}</h1><p>${span}</p><p>${counts.join(' · ')}</p>`,
    things.total > 0 ? wall(things) : '',
    '</header>',
    contents(months),
    '<main>',
  ].join('\n');
}

const moodMarkup = (mood: Mood) =>
  markup`<p class="mood"><svg viewBox="0 0 24 24" aria-hidden="true"><path d="${facePath(mood)}"/></svg>${moodName(mood)}</p>`;

const figure = (photo: string, description: string, caption?: string): Part => ({
  photo,
  markup(jpeg) {
    const picture = jpeg
      ? markup`<img decoding="async" alt="${description}"` +
        ` src="data:image/jpeg;base64,${toBase64(jpeg)}">`
      : markup`<p class="missing">${t('journalExport.page.missingPhoto')}</p>`;
    return `<figure>${picture}${caption ? markup`<figcaption>${caption}</figcaption>` : ''}</figure>`;
  },
});

/** Photos run in lines like words, so a page can end between them and never inside one. */
const photoLines = (figures: readonly Part[]) => ['<div class="photos">', ...figures, '</div>'];

function entryParts(entry: JournalEntry): Part[] {
  const { day, mood, otherVersionOf, photos = [] } = entry;
  const words = wholeText(entry).replace(/^\n+/, '').trimEnd();
  const describe = (number: number) =>
    t('journalExport.page.photo', { number, day: formatDay(day) });
  return [
    '<article>',
    mood ? moodMarkup(mood as Mood) : '',
    otherVersionOf ? markup`<p class="mood">${t('journal.otherVersion')}</p>` : '',
    words && markup`<p class="words" dir="auto">${words}</p>`,
    ...photoLines(photos.map((name, index) => figure(name, describe(index + 1)))),
    '</article>',
  ];
}

function dayTiles(day: Day, { total, colors }: Things) {
  const tiles = tilesMarkup({ colors, columns: DAY_TILES_ACROSS, pattern: Number(day.slice(8)) });
  return (
    markup`<div class="things"><p>${t('journal.thingsThatDay', { count: total })}</p>` +
    `${tiles}</div>`
  );
}

function thingParts(item: Item): Part[] {
  const { line, note, photos } = describeThing(item);
  return [
    markup`<div class="thing"><p dir="auto">${line}</p>`,
    note ? markup`<p class="note" dir="auto">${note}</p>` : '',
    ...photoLines(photos.map(({ name, title, caption }) => figure(name, title, caption))),
    '</div>',
  ];
}

/** The journal as a page that needs no script, font or network. */
export const journalPages: JournalPages = {
  cover,
  month: (day) => markup`\n<h2 id="${anchorOf(day)}">${formatDay(day, 'month')}</h2>`,
  day: (day, entries, things, named) => [
    markup`\n<section><h3><time datetime="${day}">${dayTitle(day)}</time></h3>`,
    ...entries.flatMap(entryParts),
    things.total > 0 ? dayTiles(day, things) : '',
    ...named.flatMap(thingParts),
    '</section>',
  ],
  end: (today) =>
    markup`\n</main><footer>${t('journalExport.page.made', { day: formatDay(today), app: t('common.appName') })}</footer></body></html>\n`,
};
