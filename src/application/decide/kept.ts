import { z } from 'zod';
import { checkForm, textField } from '@/domain/forms';
import { LIMITS } from '@/domain/limits';
import type { Tables } from '@/services/types/store';

const decisionForm = z.object({ name: textField(LIMITS.itemName) });

export const checkDecision = (name: string) => checkForm(decisionForm, { name });

/** Newest first. */
export const readKept = async ({ records }: Tables) =>
  (await records.live('keep')).sort((a, b) => b.decidedAt - a.decidedAt);
