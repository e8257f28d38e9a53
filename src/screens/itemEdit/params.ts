import type { Day } from '@/domain/days';
import type { ItemDraft } from '@/domain/itemForm';

/** With `id` the form edits that item; without, the other params prefill a new one. */
export type ItemEditParams = {
  id?: string;
  name?: string;
  day?: Day;
  categoryId?: string;
  /** Unsaved changes to open the form with. */
  edits?: Partial<ItemDraft>;
};
