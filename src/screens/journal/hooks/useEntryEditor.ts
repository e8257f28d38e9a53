import { useEffect, useRef, useState } from 'react';
import type { EntryEditor } from '@/application/journal/editor.types';
import { isDay } from '@/domain/days';
import { id as idSchema } from '@/domain/schemas/fields';
import { useFeatures } from '../../shared/hooks/useApp';
import { useToday } from '../../shared/hooks/useLiveState';

/**
 * `id` opens that entry. `text` and `day` start a new one, unless `id` names one that exists, so
 * a link that gives both always leads to the same entry.
 */
export type EntryParams = { id?: string; text?: string; day?: string };

/** A link can repeat a param, which makes it a list. */
const single = (param: unknown) => (typeof param === 'string' ? param : undefined);

/** The editor for the screen's params: undefined while it is read, and null if the entry is gone. */
export function useEntryEditor(params: EntryParams | undefined, writable: boolean) {
  const today = useToday();
  const { journal } = useFeatures();
  const [id, text] = [single(params?.id), single(params?.text)];
  const day = isDay(params?.day) && params.day <= today ? params.day : undefined;
  const [found, setFound] = useState<{ editor?: EntryEditor | null; error?: unknown }>({});
  const [tries, setTries] = useState(0);
  const shownId = useRef<string>(undefined);

  useEffect(() => {
    // A new entry puts its id in the params once it has something to come back to.
    if (id && id === shownId.current) return;
    let wanted = true;
    const mayBegin = writable && (text ?? day) !== undefined && idSchema.safeParse(id).success;
    const opening = { text, day };
    (id
      ? journal.open(id, mayBegin ? opening : undefined)
      : Promise.resolve(journal.begin(opening))
    ).then(
      (editor) => {
        if (!wanted) return;
        shownId.current = editor?.id;
        setFound({ editor });
      },
      (error: unknown) => wanted && setFound({ error }),
    );
    return () => void (wanted = false);
  }, [journal, id, text, day, writable, tries]);

  return { ...found, retry: () => setTries(tries + 1) };
}
