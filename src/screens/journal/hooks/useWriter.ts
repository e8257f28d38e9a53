import { useEffect, useRef, useState } from 'react';
import type { Writer } from '@/application/journal/writer.types';
import { useFeatures } from '../../shared/hooks/useApp';

/** With `id` the screen opens that entry; without, `text` prefills a new one. */
export type EntryParams = { id?: string; text?: string };

/** A link can repeat a param, which makes it a list. */
const single = (param: unknown) => (typeof param === 'string' ? param : undefined);

/** The writer for the screen's params: undefined while it is read, and null if the entry is gone. */
export function useWriter(params: EntryParams | undefined) {
  const { journal } = useFeatures();
  const [id, text] = [single(params?.id), single(params?.text)];
  const [found, setFound] = useState<{ writer?: Writer | null; error?: unknown }>({});
  const [tries, setTries] = useState(0);
  const shownId = useRef<string>(undefined);

  useEffect(() => {
    // A new entry puts its id in the params once it has something to come back to.
    if (id && id === shownId.current) return;
    let wanted = true;
    (id ? journal.open(id) : Promise.resolve(journal.begin(text))).then(
      (writer) => {
        if (!wanted) return;
        shownId.current = writer?.id;
        setFound({ writer });
      },
      (error: unknown) => wanted && setFound({ error }),
    );
    return () => void (wanted = false);
  }, [journal, id, text, tries]);

  return { ...found, retry: () => setTries(tries + 1) };
}
