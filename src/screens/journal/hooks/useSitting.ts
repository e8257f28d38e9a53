import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect } from 'react';
import type { Writer } from '@/application/journal/writer.types';
import type { Notices } from '@/application/notices';
import { isBlank } from '@/domain/journal/words';
import type { ScreenProps } from '../../routes';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useInView } from '../../shared/hooks/useBoard';
import { useUnloadWarning } from '../../shared/hooks/useUnloadWarning';
import { usePage } from './usePage';

/** Saves, and shows a failure in a toast, for when the page is no longer there to show it. */
async function saveOffScreen(writer: Writer, notices: Notices) {
  await writer.flush();
  const { status, error } = writer.page.getState();
  if (status !== 'failed') return;
  const retry = () => {
    notices.dismiss((one) => one.kind === 'failed');
    void saveOffScreen(writer, notices);
  };
  notices.show({ kind: 'failed', error, retry });
}

function takeLeave(writer: Writer, notices: Notices) {
  void saveOffScreen(writer, notices);
  const { words, opened } = writer.page.getState();
  if (!isBlank(words) || isBlank(opened)) return;
  const undo = () => {
    writer.edit(opened);
    return saveOffScreen(writer, notices);
  };
  notices.show({ kind: 'undo', text: t('journal.emptied'), undo });
}

/** Ties a writer to its screen, from opening the entry to leaving it. */
export function useSitting(writer: Writer) {
  const { notices } = useApp();
  const navigation = useNavigation<ScreenProps<'JournalEntry'>['navigation']>();
  const attempt = useAttempt();
  const inView = useInView();
  const exists = usePage(writer, ({ status, words }) => status !== 'offered' && !isBlank(words));
  useUnloadWarning(usePage(writer, ({ safe }) => !safe));

  useEffect(() => {
    const detach = writer.attach();
    return () => {
      detach();
      takeLeave(writer, notices);
    };
  }, [writer, notices]);

  useEffect(() => {
    if (!inView) void writer.flush();
  }, [writer, inView]);

  // So that a reload comes back to this entry. Its words never go in the address.
  useEffect(() => {
    if (exists) navigation.replaceParams({ id: writer.id });
  }, [exists, navigation, writer]);

  const leave = () => navigation.isFocused() && navigation.goBack();
  return {
    exists,
    leave,
    remove: () =>
      attempt(async () => {
        notices.show({ kind: 'undo', text: t('journal.deleted'), undo: await writer.remove() });
        leave();
      }),
    split: () =>
      attempt(async () => {
        const id = await writer.split();
        if (!id) return;
        notices.show({ kind: 'info', text: t('journal.continued') });
        navigation.replaceParams({ id });
      }),
  };
}
