import * as z from 'zod';
import { checkForm, dayField, rule } from './forms';
import type { DayRange } from './itemFilter';

export const checkDayRange = (range: DayRange) =>
  checkForm(
    z
      .object({ from: dayField.optional(), to: dayField.optional() })
      .superRefine(
        rule(({ from, to }) => !!from && !!to && to < from && { code: 'endsBeforeStart' }, 'to'),
      ),
    range,
  );
