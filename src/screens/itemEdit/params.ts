import type { Day } from '@/domain/days';
import type { ItemDraft } from '@/domain/itemForm';
import type { Item } from '@/domain/records';

/** With `id` the form edits that item; without, the other params prefill a new one. */
export type ItemEditParams = {
  id?: string;
  /** The copy that its row had, for the form to show until the stored one is read. */
  shown?: Item;
  name?: string;
  day?: Day;
  categoryId?: string;
  /** Unsaved changes to open the form with. */
  edits?: Partial<ItemDraft>;
};
