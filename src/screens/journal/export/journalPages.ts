import { toBase64 } from '@exodus/bytes/base64.js';
import i18next, { t } from 'i18next';
import type { Cover, JournalPages, Things } from '@/application/journalExport/pages.types';
import { type Day, daysBetween } from '@/domain/days';
import { type Mood, wholeText } from '@/domain/journal/content';
import { tilesMarkup } from '@/domain/tiles/drawTiles';
import { formatDay } from '@/i18n/format';
import { dayPhotos } from '../logic/day';
import { MOOD_FACES } from '../logic/moodFaces';
import { PAGE_STYLES } from './pageStyles';

const TILES_ACROSS = 20;
const DAY_TILE_POINTS = 16;
const COVER_TILE_POINTS = 32;
/** Shorter entries are printed whole. A longer one would leave most of a page blank before it. */
const LONG_TEXT = 1200;
/** Nothing in the file can run or reach the network, whatever the entries hold. */
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const escaped = (text: string) => text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** Markup in which every value is text. */
const markup = (parts: TemplateStringsArray, ...values: (string | number)[]) =>
  parts.reduce((whole, part, index) => whole + escaped(String(values[index - 1])) + part);

const anchorOf = (day: Day) => `month-${day.slice(0, 7)}`;

function tileStrip({ colors }: Things, pattern: number, tilePoints: number) {
  const columns = Math.min(colors.length, TILES_ACROSS);
  return `<div class="tiles" style="width:${columns * tilePoints}px">${tilesMarkup({ colors, columns, pattern })}</div>`;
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
  markup`<span class="mood"><svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10.5"/><path d="${MOOD_FACES[mood]}"/></svg>${t(`journal.moods.level${mood}`)}</span>`;

function dayMarkup(day: Day, things: Things) {
  const strip = tileStrip(things, Math.abs(daysBetween('2000-01-01', day)), DAY_TILE_POINTS);
  return `<div class="things">${strip}${escaped(thingsText(things))}</div>`;
}

const photoMarkup = (jpeg: Uint8Array | null, description: string) =>
  jpeg
    ? markup`<img decoding="async" alt="${description}"` +
      ` src="data:image/jpeg;base64,${toBase64(jpeg)}">`
    : markup`<p class="missing">${t('journalExport.page.missingPhoto')}</p>`;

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
