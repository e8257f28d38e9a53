import { createStore } from 'zustand/vanilla';
import {
  blankOn,
  contentOf,
  hasWords,
  isBlank,
  sameContent,
  storable,
} from '@/domain/journal/content';
import { type Draft, followEntry } from '@/domain/journal/draft';
import { splitText } from '@/domain/journal/split';
import { writtenAt } from '@/domain/merge/journal';
import { createQueue } from '@/domain/queue';
import type { JournalEntry } from '@/domain/records';
import type { App } from '../app';
import { restoreEntries } from './deleted';
import { storeDraft } from './storeDraft';
import type { Visit } from './versions';
import { type EditorState, type SaveStatus, SETTLE_MS, type Writer } from './writer.types';

/** Counted from the first unsaved key, so that typing without a pause is saved too. */
const SAVE_MS = 300;
/** The rest of the app hears of the saves only when typing has paused for this long. */
const PAUSE_MS = 2000;
/** A longer text is split without asking, because iCloud limits the size of a record. */
const LONGEST_UNSPLIT = 100_000;

interface Start {
  draft: Draft;
  offered?: boolean;
  otherVersionOf?: string | null;
}

/** `stashDraft` puts the writer's unsaved words where they survive a closed app, if it can. */
export function createWriter(
  app: App,
  { draft, offered = false, otherVersionOf = null }: Start,
  stashDraft: (writer: Writer) => void,
): Writer {
  const { id } = draft;
  const newVisit = (): Visit => ({ startedAt: app.clock.now(), untouched: true, paused: true });
  // One step at a time, so that each starts from what the last one stored.
  const enqueue = createQueue();
  let visit = newVisit();
  let savedAt = -Infinity;
  let failure: { error: unknown } | null = null;
  let removed = false;
  let hasUnnotifiedSave = false;
  let screens = 0;
  let cancelSave: (() => void) | undefined;
  let cancelNotify: (() => void) | undefined;

  const hasEdits = () =>
    !offered && !removed && (!sameContent(draft.words, draft.base) || draft.sent !== undefined);

  function status(): SaveStatus {
    if (offered) return 'offered';
    if (!hasEdits()) return isBlank(draft.words) ? 'blank' : 'saved';
    return failure ? 'failed' : 'saving';
  }

  const state = createStore<EditorState>(() => ({
    words: draft.words,
    status: status(),
    error: null,
    emptied: false,
    interruption: null,
    otherVersionOf,
  }));

  const show = (more?: Partial<EditorState>) =>
    state.setState({ words: draft.words, status: status(), error: failure?.error, ...more });

  function showAndStash() {
    show();
    stashDraft(writer);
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
      const hadWords = hasWords(draft.base);
      if (offered) {
        [offered, draft] = [false, { ...draft, base: draft.words }];
        show({ interruption: null });
      }
      const { text } = draft.words;
      draft = followEntry(draft, contentOf(entry));
      const replaced = draft.words.text !== text;
      visit.untouched ||= replaced;
      const elsewhere = replaced && hadWords && entry.textSeen[app.authorId] !== writtenAt(entry);
      show({
        otherVersionOf: entry.otherVersionOf,
        ...(hasWords(entry) && { emptied: false }),
        ...(elsewhere && { interruption: 'changedElsewhere' }),
      });
    } else if (!isBlank(draft.base) && !hasEdits()) {
      offered = true;
      draft = { ...draft, base: blankOn(draft.base.day) };
      show({ interruption: 'deletedElsewhere' });
    }
  }

  async function save(splitting = false) {
    if (!hasEdits() && !splitting) return;
    const before = draft;
    const unasked = !splitting && before.words.text.length > LONGEST_UNSPLIT;
    const [text, ...rest] =
      splitting || unasked ? splitText(before.words.text) : [before.words.text];
    const words = { ...before.words, text };
    // An earlier `sent` is from a run of the app that closed before hearing how its save ended.
    draft = { ...draft, sent: before.sent ?? words };
    showAndStash();
    try {
      const result = await storeDraft(app, { ...before, words }, visit, rest);
      // Keys pressed in the meantime stay in the editor, without the text that has moved on.
      const typed = draft.words.text;
      const left = typed === before.words.text ? text : typed.replace(rest.join(''), '');
      draft = { id, step: draft.step, words: { ...draft.words, text: left }, base: words };
      [failure, savedAt] = [null, app.clock.now()];
      if (result.wrote) visit = { ...visit, untouched: false, paused: false };
      hasUnnotifiedSave ||= result.wrote;
      if (result.emptied) show({ emptied: true });
      if (unasked) show({ interruption: 'wasSplit' });
      if (result.keptOtherVersion) show({ interruption: 'keptOtherVersion' });
      follow(result.entry);
      cancelNotify?.();
      cancelNotify = app.clock.after(PAUSE_MS, () => void notifyApp());
      return result.lastPartId;
    } catch (error) {
      draft = { ...draft, sent: before.sent };
      failure = { error };
      throw error;
    } finally {
      showAndStash();
    }
  }

  /** Never rejects: the editor shows a failure, and the next key or flush tries again. */
  function saveNow() {
    cancelSave?.();
    cancelSave = undefined;
    return enqueue(() => save()).catch(() => {});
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
    async flush() {
      showAndStash();
      await saveNow();
      visit.paused = true;
      await notifyApp();
    },

    edit(changes) {
      if (offered) show({ interruption: null });
      offered = false;
      visit.paused ||= !hasEdits() && app.clock.now() - savedAt >= SETTLE_MS;
      const words = { ...draft.words, ...changes };
      draft = { ...draft, step: draft.step + 1, words: { ...words, text: storable(words.text) } };
      show();
      cancelSave ??= app.clock.after(SAVE_MS, () => void saveNow());
    },

    async restore({ day, mood, text, photos }) {
      // Words that cannot be saved must not be replaced, so a failure here is the caller's.
      await enqueue(() => save());
      visit.untouched = true;
      writer.edit({ day, mood, text, photos });
      await writer.flush();
    },

    async split() {
      offered = false;
      const lastId = await enqueue(() => save(true));
      await notifyApp();
      return lastId;
    },

    remove: () =>
      enqueue(async () => {
        await save();
        await storeDraft(app, { ...draft, words: blankOn(draft.base.day) });
        removed = true;
        showAndStash();
        await app.changed();
        return async () => {
          await restoreEntries(app, [id]);
          removed = false;
          await reread();
        };
      }),

    attach() {
      if (screens++ === 0) {
        visit = newVisit();
        show({ interruption: null, emptied: false });
      }
      showAndStash();
      const stopFollowing = app.onChange(() => void reread());
      const stopDating = app.liveState.subscribe(({ today }, before) => {
        // An editor that nothing has been written in yet stays today's.
        if (today === before.today || draft.words.day !== before.today) return;
        if (!isBlank(draft.base) || hasEdits()) return;
        draft = { ...draft, words: { ...draft.words, day: today }, base: blankOn(today) };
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
