import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  blankOn,
  contentOf,
  type EntryContent,
  hasWords,
  storable,
} from '@/domain/journal/content';
import type { Draft } from '@/domain/journal/draft';
import type { App } from '../app';
import { readStashed, writeStashed } from '../stashed';
import { expireVersions } from './versions';
import { createWriter } from './writer';
import type { Writer } from './writer.types';

const STASH_KEY = 'journal-drafts';
/** Lets the first taps and the first sync go ahead. */
const EXPIRE_DELAY_MS = 10_000;

/** Words that the database would not take. */
export interface HeldDraft extends EntryContent {
  id: string;
}

/** How a new entry starts. Text given here is only offered: nothing is written yet. */
export type Opening = Partial<Pick<EntryContent, 'day' | 'text'>>;

export interface Journal {
  held: StoreApi<{ drafts: HeldDraft[] }>;
  begin(opening?: Opening): Writer;
  /** When there is no such entry, this begins one with that id if given an opening, or is null. */
  open(id: string, opening?: Opening): Promise<Writer | null>;
}

/** Release 1.0.0 set drafts aside with no step and no photos. */
function upgraded({ id, step = 1, words, base, sent }: Draft): Draft {
  const whole = (content: EntryContent) => ({ ...blankOn(content.day), ...content });
  return { id, step, words: whole(words), base: whole(base), sent: sent && whole(sent) };
}

/** Holds one writer for each entry that is open or unsaved, and resumes those of the last run. */
export function openJournal(app: App): Journal {
  const writers = new Map<string, Writer>();
  const held: Journal['held'] = createStore(() => ({ drafts: [] }));
  let unresumed = readStashed<Draft>(app.stash, STASH_KEY).map(upgraded);
  let stashed = unresumed;

  function listHeld() {
    const drafts = [...writers.values()].flatMap(({ id, state }) => {
      const { status, words } = state.getState();
      return status === 'failed' ? { id, ...words } : [];
    });
    if (drafts.length || held.getState().drafts.length) held.setState({ drafts });
  }

  function stashDrafts() {
    const drafts = [...unresumed, ...[...writers.values()].flatMap((one) => one.unsaved() ?? [])];
    const same = drafts.length === stashed.length && drafts.every((one, at) => one === stashed[at]);
    if (!same && writeStashed(app.stash, STASH_KEY, drafts)) stashed = drafts;
  }

  function track(writer: Writer) {
    if (writer.isAttached() || writer.unsaved()) writers.set(writer.id, writer);
    else if (writers.get(writer.id) === writer) writers.delete(writer.id);
    listHeld();
    stashDrafts();
  }

  /** A browser writes its stash to disk late, so after a kill a draft can be older than its entry. */
  async function resume() {
    if (unresumed.length === 0) return;
    const ids = unresumed.map(({ id }) => id);
    const steps = await app.store.read(({ journal }) => journal.steps(ids));
    const drafts = unresumed.filter(({ id, step }) => step > (steps[id] ?? 0));
    unresumed = [];
    for (const draft of drafts) writers.set(draft.id, createWriter(app, { draft }, track));
    stashDrafts();
  }

  const flushAll = () => [...writers.values()].forEach((writer) => void writer.flush());
  // What fails here loses nothing, and is tried again when the app is next resumed.
  const catchUp = () => void resume().then(flushAll, () => {});
  const expire = () => void expireVersions(app).catch(() => {});
  catchUp();
  app.clock.after(EXPIRE_DELAY_MS, expire);
  app.lifecycle.on('left', flushAll);
  app.lifecycle.on('resumed', catchUp);
  app.lifecycle.on('resumed', expire);

  function begin({ day = app.today(), text = '' }: Opening = {}, id = app.newId(), step = 0) {
    const base = blankOn(day);
    const offered = hasWords({ text });
    const words = offered ? { ...base, text: storable(text) } : base;
    return createWriter(app, { draft: { id, step, words, base }, offered }, track);
  }

  return {
    held,
    begin,
    async open(id, opening) {
      await resume();
      const [[entry], { [id]: step = 0 }] = await app.store.read(({ records, journal }) =>
        Promise.all([records.get('journal', [id]), journal.steps([id])]),
      );
      const writer = writers.get(id);
      if (writer) return writer;
      if (!entry || entry.deleted) return opening ? begin(opening, id, step) : null;
      const draft = { id, step, words: contentOf(entry), base: contentOf(entry) };
      return createWriter(app, { draft, otherVersionOf: entry.otherVersionOf }, track);
    },
  };
}
