import { t } from 'i18next';
import type { Writer } from '@/application/journal/writer.types';
import { useApp } from '../../shared/hooks/useApp';

/** Returns to the text as it was opened. Undo brings the rest back, even after leaving the page. */
export function useRevert(writer: Writer) {
  const { notices } = useApp();

  return function revert() {
    const { words, opened } = writer.state.getState();
    writer.edit({ text: opened.text });
    function undo() {
      const { text } = writer.state.getState().words;
      const typedSince = text.startsWith(opened.text)
        ? text.slice(opened.text.length)
        : `\n\n${text}`;
      writer.edit({ text: words.text + typedSince });
      return writer.flush();
    }
    notices.show({ kind: 'undo', text: t('journal.reverted'), undo });
  };
}
