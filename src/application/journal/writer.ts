import { createStore } from 'zustand/vanilla';
import {
  type EntryContent,
  isBlank,
  isTooLong,
  sameContent,
  storable,
} from '@/domain/journal/content';
import { type Draft, followEntry } from '@/domain/journal/draft';
import { splitText } from '@/domain/journal/split';
import type { JournalEntry } from '@/domain/records';
import type { App } from '../app';
import { editRecords } from '../records';
import { storeDraft } from './storeDraft';
import type { EditorState, SaveStatus, Writer } from './writer.types';

/** Counted from the first unsaved key, so that typing without a pause is saved too. */
const SAVE_MS = 300;
/** The rest of the app hears of the saves only when typing has paused for this long. */
const PAUSE_MS = 2000;

interface Start {
  draft: Draft;
  offered?: boolean;
  otherVersionOf?: string | null;
}

/** `stashDraft` puts the writer's unsaved words where they survive a closed app, if it can. */
export function createWriter(
  app: App,
  { draft, offered = false, otherVersionOf = null }: Start,
  stashDraft: (writer: Writer) => boolean,
): Writer {
  const { id } = draft;
  let failure: { error: unknown } | null = null;
  let removed = false;
  let hasUnnotifiedSave = false;
  let screens = 0;
  let line: Promise<unknown> = Promise.resolve();
  let cancelSave: (() => void) | undefined;
  let cancelNotify: (() => void) | undefined;

  const hasEdits = () =>
    !offered && !removed && (!sameContent(draft.words, draft.base) || draft.sent !== undefined);

  function status(): SaveStatus {
    if (offered) return 'offered';
    if (!hasEdits()) return isBlank(draft.words) ? 'blank' : 'saved';
    if (failure) return 'failed';
    return isTooLong(draft.words.text) ? 'tooLong' : 'saving';
  }

  const state = createStore<EditorState>(() => ({
    words: draft.words,
    opened: draft.words,
    status: status(),
    error: null,
    safe: true,
    interruption: null,
    otherVersionOf,
  }));

  const show = (more?: Partial<EditorState>) =>
    state.setState({ words: draft.words, status: status(), error: failure?.error, ...more });

  function showAndStash() {
    show();
    state.setState({ safe: stashDraft(writer) });
  }

  /** One step at a time, so that each starts from what the last one stored. */
  function enqueue<T>(step: () => Promise<T>): Promise<T> {
    const result = line.then(step);
    line = result.catch(() => {});
    return result;
  }

  async function notifyApp() {
    cancelNotify?.();
    if (!hasUnnotifiedSave) return;
    hasUnnotifiedSave = false;
    await app.changed();
  }

  function follow(entry: JournalEntry | undefined) {
    if (removed) return;
    if (entry && !entry.deleted) {
      if (offered) [offered, draft] = [false, { ...draft, base: draft.words }];
      const { text } = draft.words;
      draft = followEntry(draft, entry);
      // Revert must not undo what was written elsewhere.
      const replaced = draft.words.text !== text;
      show({
        otherVersionOf: entry.otherVersionOf,
        ...(replaced && { opened: draft.words, interruption: 'changedElsewhere' }),
      });
    } else if (!isBlank(draft.base) && !hasEdits()) {
      offered = true;
      draft = { ...draft, base: { ...draft.base, mood: null, text: '' } };
      show({ interruption: 'deletedElsewhere' });
    }
  }

  async function save({ splitting = false } = {}) {
    if (!hasEdits()) return;
    const before = draft;
    const [text, ...continuations] = splitting ? splitText(before.words.text) : [before.words.text];
    const words: EntryContent = { ...before.words, text };
    // An earlier `sent` is from a run of the app that closed before hearing how its save ended.
    draft = { ...draft, sent: before.sent ?? words };
    showAndStash();
    try {
      const result = await storeDraft(app, { ...before, words }, continuations);
      const typedSince = draft.words.text !== before.words.text;
      draft = {
        id,
        words: typedSince ? draft.words : { ...draft.words, text },
        base: isTooLong(text) ? { ...words, text: before.base.text } : words,
      };
      failure = null;
      hasUnnotifiedSave ||= result.wrote;
      if (splitting) show({ opened: draft.words });
      if (result.keptOtherVersion) show({ interruption: 'keptOtherVersion' });
      follow(result.entry);
      cancelNotify?.();
      cancelNotify = app.clock.after(PAUSE_MS, () => void notifyApp());
      return result.lastSequelId;
    } catch (error) {
      draft = { ...draft, sent: before.sent };
      failure = { error };
      throw error;
    } finally {
      showAndStash();
    }
  }

  /** Never rejects: the page shows a failure, and the next key or flush tries again. */
  function saveNow() {
    cancelSave?.();
    cancelSave = undefined;
    return enqueue(save).catch(() => {});
  }

  const reread = () =>
    enqueue(async () => {
      const [entry] = await app.store.read(({ records }) => records.get('journal', [id]));
      follow(entry);
    }).catch(() => {});

  const writer: Writer = {
    id,
    state,
    unsaved: () => (hasEdits() ? draft : null),
    isAttached: () => screens > 0,
    flush() {
      showAndStash();
      return saveNow().then(notifyApp);
    },

    edit(changes) {
      if (offered) show({ interruption: null });
      offered = false;
      const words = { ...draft.words, ...changes };
      draft = { ...draft, words: { ...words, text: storable(words.text) } };
      show();
      cancelSave ??= app.clock.after(SAVE_MS, () => void saveNow());
    },

    async split() {
      offered = false;
      const lastId = await enqueue(() => save({ splitting: true }));
      await notifyApp();
      return lastId;
    },

    remove: () =>
      enqueue(async () => {
        await save();
        const words = draft.base;
        const blank = { ...words, mood: null, text: '' };
        const rewrite = (change: Draft) => storeDraft(app, change, []).then(app.changed);
        const [before] = await app.store.read(({ records }) => records.get('journal', [id]));
        await rewrite({ id, words: blank, base: words });
        removed = true;
        showAndStash();
        return async () => {
          // Put back as it was, so that other devices do not take an Undo for new writing.
          const back = await editRecords(app, 'journal', [id], (stored) =>
            before && stored.deleted ? before : {},
          );
          if (back.length === 0) await rewrite({ id, words, base: blank });
          removed = false;
          await writer.flush();
        };
      }),

    attach() {
      if (screens++ === 0) show({ opened: draft.words, interruption: null });
      showAndStash();
      const stopFollowing = app.onChange(() => void reread());
      const stopDating = app.liveState.subscribe(({ today }, before) => {
        // A page that nothing has been written on yet stays today's.
        if (today === before.today || draft.words.day !== before.today) return;
        if (!isBlank(draft.base) || hasEdits()) return;
        draft = { id, words: { ...draft.words, day: today }, base: { ...draft.base, day: today } };
        show();
      });
      void reread();
      return () => {
        stopDating();
        screens--;
        stopFollowing();
        void writer.flush();
      };
    },
  };
  return writer;
}
