import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { type ReactNode, useEffect } from 'react';
import { undoLog } from '@/application/logging/commands';
import type { Notice } from '@/application/notices';
import { announce } from '@/components/announce';
import { Toast, ToastButton } from '@/components/layout/Toast';
import { causeText } from '@/i18n/phrases';
import { useApp } from '../hooks/useApp';
import { useAttempt } from '../hooks/useAttempt';
import { useDeferredStoreValue } from '../hooks/useLiveState';

type NoticeOf<Kind> = Extract<Notice, { kind: Kind }>;

/** iOS has no live regions, so a toast that matters is announced. */
export function SpokenToast(props: { text: string; children?: ReactNode }) {
  useEffect(() => announce(props.text), [props.text]);
  return <Toast {...props} />;
}

function LoggedText() {
  const { state } = useApp().notices;
  const count = useDeferredStoreValue(state, ({ bout }) => bout?.count ?? 0);
  const quantity = useDeferredStoreValue(
    state,
    ({ notices }) => notices.find((one) => one.kind === 'logged')?.quantity ?? 1,
  );
  return count > 1 ? t('home.inARow', { count }) : t('notices.logged', { count: quantity });
}

/** Looks up the newest item only when pressed, so that further taps change only its words. */
export function LoggedToast() {
  const app = useApp();
  const navigation = useNavigation();
  const attempt = useAttempt({ overlap: true });

  const withNewest = (act: (itemId: string) => void) => () => {
    const notice = app.notices.state.getState().notices.find((one) => one.kind === 'logged');
    if (!notice) return;
    app.notices.dismiss((one) => one === notice);
    act(notice.itemId);
  };

  function addDetails(id: string) {
    const shown = app.liveState.getState().tally.latest.find((item) => item.id === id);
    navigation.navigate('ItemEdit', { id, shown });
  }
  return (
    <Toast text={<LoggedText />}>
      <ToastButton
        testID="toast-undo"
        label={t('common.undo')}
        onPress={withNewest((id) => attempt(() => undoLog(app, id)))}
      />
      <ToastButton
        testID="toast-details"
        label={t('notices.addDetails')}
        onPress={withNewest(addDetails)}
      />
    </Toast>
  );
}

export function UndoToast({ notice, testID }: { notice: NoticeOf<'undo'>; testID: string }) {
  const { notices } = useApp();
  const attempt = useAttempt({ overlap: true });
  function undo() {
    notices.dismiss((one) => one === notice);
    void attempt(notice.undo);
  }
  return (
    <SpokenToast text={notice.text}>
      <ToastButton testID={testID} label={t('common.undo')} onPress={undo} />
    </SpokenToast>
  );
}

export function FailedToast({ notice }: { notice: NoticeOf<'failed'> }) {
  const { notices } = useApp();
  return (
    <SpokenToast text={t('notices.notSaved', { cause: causeText(notice.error) })}>
      <ToastButton
        label={t('common.dismiss')}
        onPress={() => notices.dismiss((one) => one === notice)}
      />
      {notice.retry && (
        <ToastButton testID="toast-retry" label={t('common.retry')} onPress={notice.retry} />
      )}
    </SpokenToast>
  );
}

export function UnsavedTapsToast({ count, error }: { count: number; error: unknown }) {
  const { taps } = useApp();
  return (
    <SpokenToast text={t('notices.tapsNotSaved', { count, cause: causeText(error) })}>
      <ToastButton testID="toast-retry" label={t('common.retry')} onPress={taps.retry} />
    </SpokenToast>
  );
}
