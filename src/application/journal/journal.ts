import { createStore, type StoreApi } from 'zustand/vanilla';
import { blankOn, contentOf, type EntryContent, hasText, storable } from '@/domain/journal/content';
import type { App } from '../app';
import { openDraftStash } from './draftStash';
import { expireVersions } from './versions';
import { createEditor } from './editor';
import type { EditorStart, EntryEditor } from './editor.types';

/** Lets the first taps and the first sync go ahead. */
const EXPIRE_DELAY_MS = 10_000;
const LONGEST_ID = 100;

/** Words that the database would not take. */
export interface HeldDraft extends EntryContent {
  id: string;
}

/** How a new entry starts. Text given here is only offered: nothing is written yet. */
export type Opening = Partial<Pick<EntryContent, 'day' | 'text'>>;

export interface Journal {
  held: StoreApi<{ drafts: HeldDraft[] }>;
  begin(opening?: Opening): EntryEditor;
  /**
   * When there is no such entry, this begins one with that id if given an opening, or is null.
   * Offered text never takes a deleted entry's place: it gets the next id, the same every time.
   */
  open(id: string, opening?: Opening): Promise<EntryEditor | null>;
}

/** Holds one editor for each entry that is open or unsaved, and resumes those of the last run. */
export function openJournal(app: App): Journal {
  const editors = new Map<string, EntryEditor>();
  const held: Journal['held'] = createStore(() => ({ drafts: [] }));
  const stash = openDraftStash(app.stash);
  const start = (from: EditorStart) => createEditor(app, from, { stash, owners: editors, report });

  function report(editor: EntryEditor, isNeeded: boolean) {
    if (isNeeded) editors.set(editor.id, editor);
    else if (editors.get(editor.id) === editor) editors.delete(editor.id);
    const drafts = [...editors.values()].flatMap(({ id, state }) => {
      const { status, content } = state.getState();
      return status === 'failed' ? { id, ...content } : [];
    });
    if (drafts.length || held.getState().drafts.length) held.setState({ drafts });
  }

  /** A browser writes its stash to disk late, so after a kill a draft can be older than its entry. */
  async function resume() {
    const ownerless = () => stash.all().filter(({ id }) => !editors.has(id));
    const ids = ownerless().map(({ id }) => id);
    if (ids.length === 0) return;
    const stored = await app.store.read(({ journal }) => journal.editCounts(ids));
    for (const draft of ownerless()) {
      if (draft.editCount > (stored[draft.id] ?? 0)) report(start({ draft }), true);
      else stash.set(draft.id);
    }
  }

  const flushAll = () => [...editors.values()].forEach((editor) => void editor.flush());
  // What fails here loses nothing, and is tried again when the app is next resumed.
  const catchUp = () => void resume().then(flushAll, () => {});
  const expire = () => void expireVersions(app).catch(() => {});
  catchUp();
  app.clock.after(EXPIRE_DELAY_MS, expire);
  app.lifecycle.on('left', flushAll);
  app.lifecycle.on('resumed', catchUp);
  app.lifecycle.on('resumed', expire);

  function begin({ day = app.today(), text = '' }: Opening = {}, id = app.newId(), editCount = 0) {
    const base = blankOn(day);
    const offered = hasText({ text });
    const content = offered ? { ...base, text: storable(text) } : base;
    return start({ draft: { id, editCount, content, base }, offered });
  }

  async function open(firstId: string, opening?: Opening, turn = 0): Promise<EntryEditor | null> {
    const id = turn === 0 ? firstId : `${firstId}_${turn}`.slice(-LONGEST_ID);
    await resume();
    const [[entry], { [id]: editCount = 0 }] = await app.store.read(({ records, journal }) =>
      Promise.all([records.get('journal', [id]), journal.editCounts([id])]),
    );
    const editor = editors.get(id);
    if (editor) return editor;
    if (entry?.deleted && opening?.text) return open(firstId, opening, turn + 1);
    if (!entry || entry.deleted) return opening ? begin(opening, id, editCount) : null;
    const draft = { id, editCount, content: contentOf(entry), base: contentOf(entry) };
    return start({ draft, otherVersionOf: entry.otherVersionOf });
  }

  return { held, begin, open };
}
