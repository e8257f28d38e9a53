import * as z from 'zod';
import { checkForm, textField } from '@/domain/forms';
import { LIMITS } from '@/domain/limits';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';

const decisionForm = z.object({ name: textField(LIMITS.itemName) });

export const checkDecision = (name: string) => checkForm(decisionForm, { name });

/** `label` has been checked, and may be empty. */
export function saveKept(app: App, label: string, answers: boolean[]) {
  const now = app.clock.now();
  const decision = { id: app.newId(), label, answers, decidedAt: now, updatedAt: now };
  return app.write(({ records }) => records.put('keep', [{ ...decision, deleted: false }]));
}

/** Newest first. */
export const readKept = async ({ records }: Tables) =>
  (await records.live('keep')).sort((a, b) => b.decidedAt - a.decidedAt);
