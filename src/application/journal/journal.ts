import { createStore, type StoreApi } from 'zustand/vanilla';
import { contentOf, type EntryContent, storable } from '@/domain/journal/content';
import type { Draft } from '@/domain/journal/draft';
import type { App } from '../app';
import { readStashed } from '../stashed';
import { createWriter } from './writer';
import type { Writer } from './writer.types';

const STASH_KEY = 'journal-drafts';

/** Words that the database would not take, kept on this device. */
export interface HeldDraft extends EntryContent {
  id: string;
  reason: 'tooLong' | 'failed';
}

export interface Journal {
  held: StoreApi<{ drafts: HeldDraft[] }>;
  /** A new page for today. Text given here is only offered: nothing is written yet. */
  begin(text?: string): Writer;
  /** Null when there is no such entry. */
  open(id: string): Promise<Writer | null>;
}

/** Holds one writer for each entry that is open or unsaved, and resumes those of the last run. */
export function openJournal(app: App): Journal {
  const writers = new Map<string, Writer>();
  const held: Journal['held'] = createStore(() => ({ drafts: [] }));
  let stashed = app.stash.get(STASH_KEY);

  function listHeld() {
    const drafts = [...writers.values()].flatMap(({ id, state }) => {
      const { status, words } = state.getState();
      return status === 'tooLong' || status === 'failed' ? { id, ...words, reason: status } : [];
    });
    if (drafts.length || held.getState().drafts.length) held.setState({ drafts });
  }

  function stashDraft(writer: Writer): boolean {
    if (writer.isAttached() || writer.unsaved()) writers.set(writer.id, writer);
    else if (writers.get(writer.id) === writer) writers.delete(writer.id);
    listHeld();
    const drafts = [...writers.values()].flatMap((one) => one.unsaved() ?? []);
    const value = drafts.length ? JSON.stringify(drafts) : null;
    try {
      if (value !== stashed) app.stash.set(STASH_KEY, value);
      stashed = value;
      return true;
    } catch {
      return !writer.unsaved();
    }
  }

  const flushAll = () => [...writers.values()].forEach((writer) => void writer.flush());
  for (const draft of readStashed<Draft>(app.stash, STASH_KEY)) {
    writers.set(draft.id, createWriter(app, { draft }, stashDraft));
  }
  flushAll();
  app.lifecycle.on('left', flushAll);
  app.lifecycle.on('resumed', flushAll);

  return {
    held,
    begin(text = '') {
      const base = { day: app.today(), mood: null, text: '' };
      const offered = text.trim() !== '';
      const words = offered ? { ...base, text: storable(text) } : base;
      return createWriter(app, { draft: { id: app.newId(), words, base }, offered }, stashDraft);
    },
    async open(id) {
      const [entry] = await app.store.read(({ records }) => records.get('journal', [id]));
      const writer = writers.get(id);
      if (writer || !entry || entry.deleted) return writer ?? null;
      const draft = { id, words: contentOf(entry), base: contentOf(entry) };
      return createWriter(app, { draft, otherVersionOf: entry.otherVersionOf }, stashDraft);
    },
  };
}
