import * as z from 'zod';
import type { Day } from '../days';
import { dayField, dayUpTo, rule, wholeNumberField } from '../forms';
import { LIMITS } from '../limits';

/** A goal that has ended may keep its `storedEnd`, so that its other fields can be corrected. */
export const goalForm = (today: Day, storedEnd?: Day) =>
  z
    .object({
      target: wholeNumberField(1, LIMITS.goalTarget),
      startDay: dayField,
      endDay: dayField.superRefine(
        rule((day) => day < today && day !== storedEnd && { code: 'pastDay' }),
      ),
    })
    .superRefine(
      rule(({ startDay, endDay }) => endDay < startDay && { code: 'endsBeforeStart' }, 'endDay'),
    );

export const startingCountForm = (today: Day) =>
  z.object({ count: wholeNumberField(1, LIMITS.startingCount), day: dayUpTo(today) });
