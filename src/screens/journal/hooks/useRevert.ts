import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Writer } from '@/application/journal/writer.types';
import { useApp } from '../../shared/hooks/useApp';

/** Returns to the text as it was opened. That can be undone, until the text changes again. */
export function useRevert(writer: Writer) {
  const { t } = useTranslation();
  const { notices } = useApp();
  const withdrawUndo = useRef<() => void>(null);
  useEffect(() => () => withdrawUndo.current?.(), []);

  return function revert() {
    const { words, opened } = writer.page.getState();
    writer.edit({ text: opened.text });
    const undo = async () => writer.edit({ text: words.text });
    const withdraw = () => {
      stopWatching();
      notices.dismiss((one) => one.kind === 'undo' && one.undo === undo);
    };
    const stopWatching = writer.page.subscribe((page) => {
      if (page.words.text !== opened.text) withdraw();
    });
    withdrawUndo.current = withdraw;
    notices.show({ kind: 'undo', text: t('journal.reverted'), undo });
  };
}
