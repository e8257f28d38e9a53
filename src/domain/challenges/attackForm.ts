import * as z from 'zod';
import type { Day } from '../days';
import { dayFrom, wholeNumberField } from '../forms';
import { ATTACK_TARGET } from './attack';

export const attackForm = (today: Day) =>
  z.object({
    categoryId: z.string().min(1),
    target: wholeNumberField(ATTACK_TARGET.min, ATTACK_TARGET.max),
    deadline: dayFrom(today).nullable(),
  });
