import * as z from 'zod';
import type { Day } from '../days';
import { dayFrom, dayUpTo, wholeNumberField } from '../forms';
import { LIMITS } from '../limits';

export const goalForm = (today: Day) =>
  z.object({
    target: wholeNumberField(1, LIMITS.goalTarget),
    startDay: dayUpTo(today),
    endDay: dayFrom(today),
  });

/** Such as 2,027 items in 2027. */
export function suggestedGoal(today: Day) {
  const year = today.slice(0, 4);
  return { target: Number(year), startDay: `${year}-01-01`, endDay: `${year}-12-31` };
}
