import * as z from 'zod';
import { type Checked, checkForm, dayField, rule } from './forms';
import type { DayRange } from './itemFilter';

const rangeForm = z
  .object({ from: dayField.optional(), to: dayField.optional() })
  .superRefine(
    rule(({ from, to }) => !!from && !!to && to < from && { code: 'endsBeforeStart' }, 'to'),
  );

/** An end that is given stays given, so a range with both keeps its type. */
export const checkDayRange = <Range extends DayRange>(range: Range) =>
  checkForm(rangeForm, range) as Checked<Range & DayRange>;
