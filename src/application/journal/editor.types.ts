import type { StoreApi } from 'zustand/vanilla';
import type { EntryContent } from '@/domain/journal/content';
import type { Undo } from '../undo';

/** Longer than the gap between two keys. A save with no key after it for this long shows as saved. */
export const SETTLE_MS = 350;

export type SaveStatus =
  /** There is nothing to keep. */
  | 'blank'
  /** Prefilled text, which is stored only once the user edits or keeps it. */
  | 'offered'
  | 'saving'
  | 'saved'
  | 'failed';

/** What happened to the entry while it was open. */
export type Interruption =
  'changedElsewhere' | 'deletedElsewhere' | 'keptOtherVersion' | 'wasSplit';

export interface EditorState {
  content: EntryContent;
  status: SaveStatus;
  /** Why the last save failed. */
  error: unknown;
  /** This visit has cleared the entry or its text, which `undoEmptying` takes back. */
  emptied: boolean;
  interruption: Interruption | null;
  otherVersionOf: string | null;
}

/** The one owner of an open entry. It saves as the entry changes, and outlives its screen if it must. */
export interface EntryEditor {
  id: string;
  state: StoreApi<EditorState>;
  /** Even with no changes, this makes prefilled text the user's own, so that it is saved. */
  edit(changes: Partial<EntryContent>): void;
  /** Saves now. The words are set aside before it returns; a failure shows in the editor. */
  flush(): Promise<void>;
  /** Goes back to an earlier version. What it replaces becomes an earlier version in turn. */
  restore(version: EntryContent): Promise<void>;
  /** Moves text over the limit into further entries, and resolves to the id of the last. */
  split(): Promise<string | undefined>;
  /** Deletes the entry. Null when none was stored. */
  remove(): Promise<Undo | null>;
  /** For as long as a screen shows the editor. Returns a function that saves and detaches. */
  attach(): () => void;
  isAttached(): boolean;
}
