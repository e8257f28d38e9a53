import * as z from 'zod';
import { addDays, type Day } from '../days';
import { dayFrom, dayUpTo, wholeNumberField } from '../forms';
import { LIMITS } from '../limits';

export const goalForm = (today: Day) =>
  z.object({
    target: wholeNumberField(1, LIMITS.goalTarget),
    startDay: dayUpTo(today),
    endDay: dayFrom(today),
  });

/** In January, such as 2,027 items in 2027. Later that would start far behind, so one a day. */
export function suggestedGoal(today: Day) {
  const [year, month] = today.split('-');
  return month === '01'
    ? { target: Number(year), startDay: `${year}-01-01`, endDay: `${year}-12-31` }
    : { target: 365, startDay: today, endDay: addDays(today, 364) };
}
