import * as z from 'zod';
import { type Day, FIRST_DAY, isDay } from './days';
import { LIMITS } from './limits';
import { parseWholeNumber } from './numbers';
import { lengthOf } from './text';

/** Why a field was refused. Screens turn it into a sentence. */
export type Problem =
  | { code: 'wholeNumber'; min: number; max: number }
  | { code: 'tooLong'; limit: number; length: number }
  | {
      code:
        | 'required'
        | 'notMoney'
        | 'notADay'
        | 'futureDay'
        | 'pastDay'
        | 'endsBeforeStart'
        | 'duplicateName'
        | 'reservedName'
        | 'semicolon';
    };

export type Checked<T> =
  { ok: true; value: T } | { ok: false; problems: Partial<Record<keyof T, Problem>> };

/** A zod check that reports the problem that `find` returns, if any. */
export const rule =
  <T>(find: (value: T) => Problem | false, field?: string) =>
  (value: T, context: z.RefinementCtx) => {
    const problem = find(value);
    if (problem) context.addIssue({ code: 'custom', params: problem, path: field ? [field] : [] });
  };

/** Typed digits to a number within bounds, which start at 0 or above. */
export const wholeNumberField = (min: number, max: number) =>
  z
    .string()
    .transform((text) => parseWholeNumber(text) ?? -1)
    .superRefine(
      rule((value) => (value < min || value > max) && { code: 'wholeNumber', min, max }),
    );

export const quantityField = wholeNumberField(1, LIMITS.quantity);

/** Trimmed text within a limit. */
export const textField = (limit: number) =>
  z
    .string()
    .trim()
    .superRefine(
      rule((text) => lengthOf(text) > limit && { code: 'tooLong', limit, length: lengthOf(text) }),
    );

export const dayField = z
  .string()
  .superRefine(rule((day) => !(isDay(day) && day >= FIRST_DAY) && { code: 'notADay' }));

export const dayUpTo = (last: Day) =>
  dayField.superRefine(rule((day) => day > last && { code: 'futureDay' }));

export const dayFrom = (first: Day) =>
  dayField.superRefine(rule((day) => day < first && { code: 'pastDay' }));

/** Checks a whole form and gives the first problem of each field. */
export function checkForm<S extends z.ZodType<object>>(
  form: S,
  input: z.input<S>,
): Checked<z.output<S>> {
  const result = form.safeParse(input);
  if (result.success) return { ok: true, value: result.data };
  const problems: Partial<Record<keyof z.output<S>, Problem>> = {};
  for (const issue of result.error.issues) {
    problems[issue.path[0] as keyof z.output<S>] ??=
      issue.code === 'custom' ? (issue.params as Problem) : { code: 'required' };
  }
  return { ok: false, problems };
}
