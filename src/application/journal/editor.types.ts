import type { StoreApi } from 'zustand/vanilla';
import type { EntryContent } from '@/domain/journal/content';
import type { Draft } from '@/domain/journal/draft';
import type { Undo } from '../undo';
import type { DraftStash } from './draftStash';

export type SaveStatus =
  /** There is nothing to keep. */
  | 'blank'
  /** Prefilled text, which is stored only once the user edits or keeps it. */
  | 'offered'
  /** Also between the keys of a burst of typing. */
  | 'saving'
  | 'saved'
  | 'failed';

/** What happened to the entry while it was open. */
export type Interruption =
  'changedElsewhere' | 'deletedElsewhere' | 'keptOtherVersion' | 'wasSplit';

export interface EditorStart {
  draft: Draft;
  offered?: boolean;
  otherVersionOf?: string | null;
}

export interface EditorState {
  content: EntryContent;
  status: SaveStatus;
  /** In characters. It follows each save, so that a key costs no more near the limit. */
  length: number;
  /** Why the last save failed. */
  error: unknown;
  /** This visit has cleared the entry or its text, so leaving offers Undo. */
  emptied: boolean;
  interruption: Interruption | null;
  otherVersionOf: string | null;
}

/** What the editors of all entries share. */
export interface EditorHome {
  stash: DraftStash;
  owners: ReadonlyMap<string, EntryEditor>;
  /** Hears after each save whether the editor is still needed, by a screen or by unsaved edits. */
  report(editor: EntryEditor, isNeeded: boolean): void;
}

/** The one owner of an open entry. It saves as the entry changes, and outlives its screen if it must. */
export interface EntryEditor {
  id: string;
  state: StoreApi<EditorState>;
  edit(changes: Partial<EntryContent>): void;
  /** Makes offered text the user's own, with any changes, and saves at once. */
  keep(changes?: Partial<EntryContent>): Promise<void>;
  addPhotos(names: readonly string[]): Promise<void>;
  /** Offers Undo, which puts the photo back in its place. */
  removePhoto(name: string): void;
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
}
