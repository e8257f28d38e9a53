import { createStore } from 'zustand/vanilla';
import {
  blankOn,
  contentOf,
  hasText,
  isBlank,
  sameContent,
  storable,
} from '@/domain/journal/content';
import { editsOnlyPhotos, followEntry } from '@/domain/journal/draft';
import { splitText } from '@/domain/journal/split';
import { addsText, withVersion } from '@/domain/journal/versions';
import { writtenAt } from '@/domain/merge/journal';
import { createQueue } from '@/domain/queue';
import type { JournalEntry } from '@/domain/records';
import { lengthOf } from '@/domain/text';
import { createAlarm } from '../alarm';
import type { App } from '../app';
import { photoEditing } from './editorPhotos';
import { authorOf, storeDraft } from './storeDraft';
import { startVisit } from './versions';
import { offerBack, undoDeletion } from './waysBack';
import type { EditorHome, EditorStart, EditorState, SaveStatus, EntryEditor } from './editor.types';

/** Counted from the first unsaved key, so that typing without a pause is saved too. */
const SAVE_MS = 300;
/** Longer than the gap between two keys. An entry shows as saved only this long after the last. */
const SETTLE_MS = 500;
/** A longer text is split without asking, because iCloud limits the size of a record. */
const LONGEST_UNSPLIT = 100_000;

export function createEditor(
  app: App,
  { draft, offered = false, otherVersionOf = null }: EditorStart,
  { stash, owners, report }: EditorHome,
): EntryEditor {
  const { id } = draft;
  // One job at a time, so that each starts from what the last one stored.
  const enqueue = createQueue();
  let visit = startVisit(draft, draft.written);
  let failure: { error: unknown } | null = null;
  let removed = false;
  let everStored = !isBlank(draft.base);
  let screens = 0;
  const saveSoon = createAlarm(app.clock, saveNow);
  const typing = createAlarm(app.clock, () => show());

  const hasEdits = () =>
    !offered &&
    (!removed || editsOnlyPhotos(draft)) &&
    (!sameContent(draft.content, draft.base) || draft.sent !== undefined);

  function status(): SaveStatus {
    if (offered) return 'offered';
    if (hasEdits()) return failure ? 'failed' : 'saving';
    if (isBlank(draft.content)) return 'blank';
    return typing.isSet() ? 'saving' : 'saved';
  }

  const state = createStore<EditorState>(() => ({
    content: draft.content,
    status: status(),
    length: lengthOf(draft.content.text),
    error: null,
    emptied: false,
    interruption: null,
    otherVersionOf,
  }));

  const showKey = (more?: Partial<EditorState>) =>
    state.setState({ content: draft.content, status: status(), ...more });
  const show = (more?: Partial<EditorState>) =>
    showKey({ length: lengthOf(draft.content.text), error: failure?.error, ...more });

  function setAside() {
    stash.set(id, hasEdits() ? { ...draft, written: visit.written } : undefined);
    report(editor, screens > 0 || hasEdits());
  }

  function follow(entry: JournalEntry | undefined) {
    if (entry && !entry.deleted) {
      [removed, everStored] = [false, true];
      const hadText = hasText(draft.base);
      if (offered) {
        [offered, draft] = [false, { ...draft, base: draft.content }];
        show({ interruption: null });
      }
      const { text } = draft.content;
      draft = followEntry(draft, contentOf(entry));
      const replaced = draft.content.text !== text;
      if (replaced) visit = startVisit(draft);
      const elsewhere = replaced && hadText && entry.textSeen[app.authorId] !== writtenAt(entry);
      show({
        otherVersionOf: entry.otherVersionOf,
        ...(hasText(entry) && { emptied: false }),
        ...(elsewhere && { interruption: 'changedElsewhere' }),
      });
    } else if (screens > 0 && !removed && !isBlank(draft.base) && !hasEdits()) {
      offered = true;
      draft = { ...draft, base: blankOn(draft.base.day) };
      show({ interruption: 'deletedElsewhere' });
    }
  }

  async function save(splitting = false) {
    if (!hasEdits() && !splitting) return void setAside();
    const before = draft;
    const unasked = !splitting && before.content.text.length > LONGEST_UNSPLIT;
    const [text, ...rest] =
      splitting || unasked ? splitText(before.content.text) : [before.content.text];
    const content = { ...before.content, text };
    // An earlier `sent` is from a run of the app that closed before hearing how its save ended.
    draft = { ...draft, sent: before.sent ?? content };
    try {
      const result = await app.writeInBackground((tables) =>
        storeDraft(tables, authorOf(app), { ...before, content }, visit, rest),
      );
      // Keys pressed in the meantime stay in the editor, without the text that has moved on.
      const typed = draft.content.text;
      const left = typed === before.content.text ? text : typed.replace(rest.join(''), '');
      draft = {
        id,
        editCount: draft.editCount,
        content: { ...draft.content, text: left },
        base: content,
      };
      failure = null;
      if (rest.length > 0) visit.written = left;
      if (result.wrote) visit = { ...visit, untouched: false, paused: false };
      if (result.emptied) show({ emptied: true });
      if (unasked) show({ interruption: 'wasSplit' });
      if (result.keptOtherVersion) show({ interruption: 'keptOtherVersion' });
      follow(result.entry);
      return result.lastPartId;
    } catch (error) {
      draft = { ...draft, sent: before.sent };
      failure = { error };
      throw error;
    } finally {
      show();
      // While saves succeed, the database is the only copy that is needed.
      if (failure || stash.get(id)) setAside();
      else report(editor, screens > 0 || hasEdits());
    }
  }

  /** Never rejects: the editor shows a failure, and the next key or flush tries again. */
  function saveNow() {
    saveSoon.clear();
    return enqueue(() => save()).catch(() => {});
  }

  const reread = () =>
    enqueue(async () => {
      const [entry] = await app.store.read(({ records }) => records.get('journal', [id]));
      follow(entry);
    }).catch(() => {});

  /** Saves, and says in a toast what the screen is no longer there to show. */
  async function close() {
    await editor.flush();
    const { emptied, error } = state.getState();
    if (status() === 'failed') app.notices.show({ kind: 'failed', error, retry: closeAgain });
    else if (emptied && screens === 0) offerBack(app, id, draft.content, visit.written);
  }

  function closeAgain() {
    app.notices.dismiss(({ kind }) => kind === 'failed');
    void close();
  }

  const editor: EntryEditor = {
    id,
    state,
    async flush() {
      typing.clear();
      show();
      setAside();
      await saveNow();
      await app.showWrites();
    },

    edit(changes) {
      if (offered) show({ interruption: null });
      offered = false;
      visit.paused ||= !hasEdits() && !typing.isSet();
      const text = storable(changes.text ?? draft.content.text);
      if (addsText(draft.content.text, text)) visit.written = text;
      const content = { ...draft.content, ...changes, text };
      draft = { ...draft, editCount: draft.editCount + 1, content };
      typing.clear();
      typing.set(SETTLE_MS);
      saveSoon.set(SAVE_MS);
      showKey();
    },

    keep(changes = {}) {
      editor.edit(changes);
      return editor.flush();
    },

    ...photoEditing(app.notices, () => owners.get(id) ?? editor),

    async restore(version) {
      // Words that cannot be saved must not be replaced, so a failure here is the caller's.
      await enqueue(() => save());
      visit = startVisit(draft, hasText(version) ? version.text : visit.written);
      await editor.keep(withVersion(draft.content, version));
    },

    async split() {
      offered = false;
      const lastId = await enqueue(() => save(true));
      await app.showWrites();
      return lastId;
    },

    remove: () =>
      enqueue(async () => {
        // Words that were cleared on the way to Delete are deleted with the entry, and return with it.
        if (!hasText(draft.content) && visit.written) editor.edit({ text: visit.written });
        await save();
        const blank = { ...draft, content: blankOn(draft.base.day) };
        const { entry, wrote } = await app.write((tables) =>
          storeDraft(tables, authorOf(app), blank),
        );
        removed = true;
        return entry && wrote ? () => undoDeletion(app, entry) : null;
      }),

    attach() {
      if (screens++ === 0) {
        visit = startVisit(draft, hasEdits() ? visit.written : undefined);
        show({ interruption: null, emptied: false });
      }
      report(editor, true);
      const stopFollowing = app.onChange((changed) => changed.has('journal') && void reread());
      const stopDating = app.liveState.subscribe(({ today }, before) => {
        // An editor that nothing has been written in yet stays today's.
        if (today === before.today || draft.content.day !== before.today) return;
        if (everStored || hasEdits()) return;
        draft = { ...draft, content: { ...draft.content, day: today }, base: blankOn(today) };
        show();
      });
      void reread();
      return () => {
        stopDating();
        screens--;
        stopFollowing();
        void close();
      };
    },
  };
  return editor;
}
