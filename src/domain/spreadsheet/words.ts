import type { Outcome } from '../outcomes';
import { foldForSearch } from '../text';
import { OTHER_LANGUAGES as ALSO } from './otherLanguages';

// The words that an import knows in a file. Patterns are matched against a cell's `wordKey`.

/** Lower case letters and digits only, without a remark in brackets: "Qty. (pcs)" is "qty". */
export const wordKey = (text: string) =>
  foldForSearch(text.replace(/(\S)\s*[([].*?[)\]]/g, '$1')).replace(
    /[\s\u200b-\u200f\ufeff!"$%&'()*+,./:;<=>?@[\\\]^_`|~–—-]/g,
    '',
  );

const anyOf = (words: string) => `(?:${words.trim().split(/\s+/).join('|')})`;
const oneOf = (words: string) => new RegExp(`^${anyOf(words)}$`);
const holding = (words: string) => new RegExp(anyOf(words));

const THINGS = anyOf(`items? things? objects? articles? pieces? ${ALSO.things}`);
const GONE = anyOf('removed decluttered cleared gone out letgo purged discarded donated');
const COUNTED = anyOf(`${GONE} today perday logged`);

/** What a heading says about its column. `columns.ts` turns that, and the cells, into a role. */
export const HEADINGS = {
  id: oneOf('id'),
  dateGone: oneOf(`removedat date(?:${GONE}|sold) (?:${GONE}|sold|removal|donation)(?:date|on)`),
  date: oneOf(`date datum fecha data when timestamp datetime created createdat dateadded dateof.+
    datelogged (?:entry|log|logged)(?:date|on) ${ALSO.date}`),
  name: oneOf(`name ${THINGS}name nameof${THINGS} what what(?:i|was|is|went|left|did).* product
    naam ${ALSO.name}`),
  quantity: oneOf(`quantity quantities qty qnty count tally pcs units howmany.* aantal quantita
    ${ALSO.quantity} ${anyOf(ALSO.numberOf)}${THINGS}
    (?:number|no|num|#|count|qty|quantity)(?:of)?${THINGS}${COUNTED}?
    (?:number|no|#|count|qty|quantity)${COUNTED} (?:${THINGS}|daily)(?:count|qty|quantity) dailytotal`),
  category: oneOf(`${THINGS}?(?:category|categories|type|kind) cat group ${ALSO.category}`),
  outcome: oneOf(`outcome whereto where(?:it|they|did).* wentto goingto destination disposal.* fate
    disposition method action result status decision how whathappened.* ${ALSO.outcome}`),
  tags: oneOf(`tags? labels? keywords? ${ALSO.tags}`),
  note: oneOf(`notes? comments? remarks? memo why reason story ${ALSO.note}`),
  soldFor: oneOf(
    `soldfor (?:sale|sold|selling)(?:price|amount) pricesold proceeds ${ALSO.soldFor}`,
  ),
  currency: oneOf(`currency ${ALSO.currency}`),
  givenTo: oneOf(`(?:given|gave|gifted|donated)to recipient ${ALSO.givenTo}`),
  waiting: oneOf(`waiting waitingtogo stillinthehouse ${ALSO.waiting}`),
  done: oneOf(`done completed? finished ticked tick checked check [✓✔] ${ALSO.done}`),
  kept: oneOf(`keep kept keeping ${ALSO.kept}`),
  day: oneOf(`day month ${ALSO.day}`),
  /** How many things had this outcome. */
  tallied: oneOf(`${THINGS}?(?:donated|sold|recycled|trashed|thrown(?:away|out))
    ${ALSO.donated} ${ALSO.sold} ${ALSO.recycled} ${ALSO.trashed}`),
  things: oneOf(`(?:${THINGS}|stuff)${COUNTED}? ${COUNTED}${THINGS}?`),
  number: oneOf('number num no nr # n'),
  /** A name in Spanish, and a number in French. */
  nombre: oneOf('nombre'),
  amount: oneOf(`amount total total${THINGS}`),
  value: oneOf('value'),
  description: oneOf(`${THINGS}?(?:description|details?|desc) title ${ALSO.description}`),
  place: oneOf(`rooms? area location zone space place where from ${ALSO.place}`),
  /** Figures that are never a quantity. */
  other: oneOf(`.*(?:price|value|cost|weight|running|cumulative|sofar|todate|remaining).* goal
    target year week weekday time minutes size row index ${ALSO.other}`),
};

export type OutcomeMeaning = Outcome | 'leaveOut';

/** For each meaning: the words that plainly are it, and those that only point to it. */
const OUTCOME_WORDS: [OutcomeMeaning, certain: RegExp, likely: RegExp][] = [
  ['undecided', oneOf(`(?:) undecided ${ALSO.undecided}`), holding('^maybe ^unsure ^unknown ^tbd')],
  [
    'leaveOut',
    HEADINGS.kept,
    holding(`^keep ^kept ^todo$ ^not ^no$ ^false ^pending ^planned ${ALSO.likely.kept}`),
  ],
  [
    'recycled',
    oneOf(`recycled? recycling ${ALSO.recycled}`),
    holding(`recycl compost scrap shred ewaste bottlebank textilebank ${ALSO.likely.recycled}`),
  ],
  [
    'sold',
    oneOf(`sold sell sale ${ALSO.sold}`),
    holding(`sold sell sale ebay vinted marketplace auction carboot consign ${ALSO.likely.sold}`),
  ],
  [
    'donated',
    oneOf(`donated? donation ${ALSO.donated}`),
    holding(`donat charit thrift goodwill oxfam opshop give gave gift free friend family neighbo
      shelter library ${ALSO.likely.donated}`),
  ],
  [
    'trashed',
    oneOf(`trash trashed thrownaway thrownout threwaway throwaway ${ALSO.trashed}`),
    holding(`trash ^bin bin$ rubbish garbage thr[oe]w toss dump landfill skip tip$ discard waste
      junk ${ALSO.likely.trashed}`),
  ],
];

/** The outcome that a cell names, or the best guess at it. */
export function readOutcome(cell: string): { outcome: OutcomeMeaning; certain: boolean } {
  const key = wordKey(cell).replace(/^(items?|things?)/, '');
  const [named] = OUTCOME_WORDS.find(([, certain]) => certain.test(key)) ?? [];
  const [likely = 'undecided'] = OUTCOME_WORDS.find(([, , hint]) => hint.test(key)) ?? [];
  return { outcome: named ?? likely, certain: !!named };
}

export const TICKED = oneOf(`true yes y x done [✓✔✅☑]\ufe0f? ${ALSO.ticked} ${ALSO.done}`);
export const UNTICKED = oneOf(
  `(?:) false no n 0 not.* todo pending planned keep kept [☐✗❌] ${ALSO.unticked}`,
);

const PERIOD = `${anyOf(`grand sub running overall daily week month year jan feb mar apr may jun jul
  aug sep oct nov dec`)}[a-z]{0,6}`;
const OF_WHAT = `${anyOf(`${THINGS} ${COUNTED} count qty number of for sofar todate ${ALSO.ofTotal}`)}*`;
const TOTAL = anyOf(`totals? subtotals? sum altogether totaal totale ${ALSO.total}`);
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
  'january januari janvier janeiro enero gennaio styczen stycznia',
  'february februari fevrier fevereiro febrero febbraio luty lutego',
  'march marzo mars marco maart mrt mrz marzec marca',
  'aprile avril abril kwiecien kwietnia',
  'mayo maio maggio mei maja',
  'june junio junho juin giugno czerwiec czerwca',
  'july julio julho juillet luglio lipiec lipca',
  'augustus aout agosto sierpien sierpnia',
  'september septembre septiembre settembre setembro wrzesien wrzesnia',
  'october oktober octobre octubre ottobre outubro pazdziernika',
  'november novembre noviembre novembro listopada',
  'december dezember decembre diciembre dicembre dezembro grudzien grudnia',
].map((names) => names.split(' '));
