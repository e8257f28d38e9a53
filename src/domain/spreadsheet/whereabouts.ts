import { LIMITS } from '../limits';
import { isCurrency, parseMoney } from '../money';
import type { Outcome } from '../outcomes';
import { lengthOf } from '../text';
import type { DecimalMark } from './quantities';
import { cellOf, columnsOf, type Line, textOf } from './table';
import { TICKED, UNTICKED, wordKey } from './words';

/**
 * Whether a row's thing is still in the house, what it sold for and who has it. A price or a name
 * settles a missing outcome. A cell that cannot be used is a line in `forNote`.
 */
export function readWhereabouts(line: Line, said: Outcome, decimal: DecimalMark, currency: string) {
  const [name, tick] = [cellOf(line, 'givenTo'), wordKey(cellOf(line, 'waiting'))];
  const [amount, sign] = [cellOf(line, 'soldFor'), cellOf(line, 'currency').toUpperCase()];
  const locale = decimal === ',' ? 'de' : 'en';
  const price = isCurrency(sign)
    ? parseMoney(amount, sign, locale)
    : parseMoney(amount + sign, currency, locale);

  const implied = price?.amount ? 'sold' : name ? 'donated' : said;
  const outcome = said === 'undecided' ? implied : said;
  const soldFor = outcome === 'sold' && price;
  const givenTo = outcome === 'donated' && lengthOf(name) <= LIMITS.givenTo && name;
  const waiting = TICKED.test(tick);

  const forNote = [
    ...(soldFor || !amount ? [] : (['soldFor', 'currency'] as const)),
    ...(givenTo ? [] : (['givenTo'] as const)),
    ...(waiting || UNTICKED.test(tick) ? [] : (['waiting'] as const)),
  ]
    .flatMap((role) => columnsOf(line.table, role))
    .filter((column) => textOf(line, column))
    .map((column) => `${column.key}: ${textOf(line, column)}`);
  return {
    outcome,
    forNote,
    ...(soldFor && { soldFor }),
    ...(givenTo && { givenTo }),
    ...(waiting && { waiting }),
  };
}
