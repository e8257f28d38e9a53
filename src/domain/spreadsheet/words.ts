import type { Outcome } from '../outcomes';
import { foldForSearch } from '../text';

// Every word that an import knows in a file. Patterns are matched against a cell's `wordKey`.

/** Lower case letters and digits only, without a remark in brackets: "Qty. (pcs)" is "qty". */
export const wordKey = (text: string) =>
  foldForSearch(text.replace(/(\S)\s*[([].*?[)\]]/g, '$1')).replace(
    /[\s\u200b-\u200f\ufeff!"$%&'()*+,./:;<=>?@[\\\]^_`|~–—-]/g,
    '',
  );

const anyOf = (words: string) => `(?:${words.trim().split(/\s+/).join('|')})`;
const oneOf = (words: string) => new RegExp(`^${anyOf(words)}$`);
const holding = (words: string) => new RegExp(anyOf(words));

const THINGS = anyOf('items? things? objects? articles? pieces?');
const GONE = anyOf('removed decluttered cleared gone out letgo purged discarded donated');
const COUNTED = anyOf(`${GONE} today perday logged`);

/** What a heading says about its column. `columns.ts` turns that, and the cells, into a role. */
export const HEADINGS = {
  id: oneOf('id'),
  dateGone: oneOf(`removedat date(?:${GONE}|sold) (?:${GONE}|sold|removal|donation)(?:date|on)`),
  date: oneOf(`date datum fecha data when timestamp datetime created createdat dateadded dateof.+
    datelogged (?:entry|log|logged)(?:date|on)`),
  name: oneOf(`name ${THINGS}name nameof${THINGS} what what(?:i|was|is|went|left|did).* product
    gegenstand artikel objet objeto nom nombre naam`),
  quantity: oneOf(`quantity quantities qty qnty count tally pcs units howmany.* anzahl menge aantal
    quantite cantidad quantita (?:number|no|num|#|count|qty|quantity)(?:of)?${THINGS}${COUNTED}?
    (?:number|no|#|count|qty|quantity)${COUNTED} (?:${THINGS}|daily)(?:count|qty|quantity) dailytotal`),
  category: oneOf(
    `${THINGS}?(?:category|categories|type|kind) cat group kategorie categorie categoria`,
  ),
  outcome: oneOf(`outcome whereto where(?:it|they|did).* wentto goingto destination disposal.* fate
    disposition method action result status decision how whathappened.*`),
  tags: oneOf('tags? labels? keywords?'),
  note: oneOf('notes? comments? remarks? memo why reason story notiz(?:en)? notas?'),
  soldFor: oneOf('soldfor (?:sale|sold|selling)(?:price|amount) pricesold proceeds'),
  currency: oneOf('currency'),
  givenTo: oneOf('(?:given|gave|gifted|donated)to recipient'),
  waiting: oneOf('waiting waitingtogo stillinthehouse'),
  done: oneOf('done completed? finished ticked tick checked check [✓✔]'),
  kept: oneOf('keep kept keeping'),
  day: oneOf('day month'),
  /** How many things had this outcome. */
  tallied: oneOf(`${THINGS}?(?:donated|sold|recycled|trashed|thrown(?:away|out))`),
  things: oneOf(`(?:${THINGS}|stuff)${COUNTED}? ${COUNTED}${THINGS}?`),
  number: oneOf('number num no nr # n'),
  amount: oneOf(`amount total total${THINGS}`),
  value: oneOf('value'),
  description: oneOf(`${THINGS}?(?:description|details?|desc) title`),
  place: oneOf('rooms? area location zone space place where from raum zimmer'),
  /** Figures that are never a quantity. */
  other: oneOf(`.*(?:price|value|cost|weight|running|cumulative|sofar|todate|remaining).* goal
    target year week weekday time minutes size row index`),
};

export type OutcomeMeaning = Outcome | 'leaveOut';

/** For each meaning: the words that plainly are it, and those that only point to it. */
const OUTCOME_WORDS: [OutcomeMeaning, certain: RegExp, likely: RegExp][] = [
  ['undecided', /^(undecided|)$/, holding('^maybe ^unsure ^unknown ^tbd')],
  ['leaveOut', HEADINGS.kept, holding('^keep ^kept ^todo$ ^not ^no$ ^false ^pending ^planned')],
  [
    'recycled',
    oneOf('recycled? recycling'),
    holding('recycl compost scrap shred ewaste bottlebank textilebank'),
  ],
  [
    'sold',
    oneOf('sold sell sale'),
    holding('sold sell sale ebay vinted marketplace auction carboot consign'),
  ],
  [
    'donated',
    oneOf('donated? donation'),
    holding(`donat charit thrift goodwill oxfam opshop give gave gift free friend family neighbo
      shelter library`),
  ],
  [
    'trashed',
    oneOf('trash trashed thrownaway thrownout threwaway throwaway'),
    holding(`trash ^bin bin$ rubbish garbage thr[oe]w toss dump landfill skip tip$ discard waste
      junk`),
  ],
];

/** The outcome that a cell names, or the best guess at it. */
export function readOutcome(cell: string): { outcome: OutcomeMeaning; certain: boolean } {
  const key = wordKey(cell).replace(/^(items?|things?)/, '');
  const [named] = OUTCOME_WORDS.find(([, certain]) => certain.test(key)) ?? [];
  const [likely = 'undecided'] = OUTCOME_WORDS.find(([, , hint]) => hint.test(key)) ?? [];
  return { outcome: named ?? likely, certain: !!named };
}

export const TICKED = oneOf('true yes y x done [✓✔✅☑]\ufe0f?');
export const UNTICKED = oneOf('(?:) false no n 0 not.* todo pending planned keep kept [☐✗❌]');

const PERIOD = `${anyOf(`grand sub running overall daily week month year jan feb mar apr may jun jul
  aug sep oct nov dec`)}[a-z]{0,6}`;
const OF_WHAT = `${anyOf(`${THINGS} ${COUNTED} count qty number of for sofar todate`)}*`;
const TOTAL = anyOf('totals? subtotals? sum altogether summe gesamt totaal totale');
/** Says "total", and nothing that could name a thing. */
export const TOTAL_LABEL = oneOf(
  `(?:${PERIOD}|${OF_WHAT})\\d*${TOTAL}${OF_WHAT}(?:${PERIOD})?\\d*`,
);

// These are matched against a cell as it is written.
export const TOTAL_PART = new RegExp(TOTAL, 'i');
export const TOTAL_WORD = new RegExp(`\\b${TOTAL}\\b`, 'i');
export const PLACEHOLDER = /^([-–—?]+|#?n\/?a|none|null|nan)$/i;

/** A month is one of its names, or the first three letters or more of one. */
export const MONTHS = [
  'january januari janvier janeiro enero gennaio',
  'february februari fevrier fevereiro febrero febbraio',
  'march marzo mars marco maart mrt mrz',
  'aprile avril abril',
  'mayo maio maggio mei',
  'june junio junho juin giugno',
  'july julio julho juillet luglio',
  'augustus aout agosto',
  'september septembre septiembre settembre setembro',
  'october oktober octobre octubre ottobre outubro',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dicembre dezembro',
].map((names) => names.split(' '));
