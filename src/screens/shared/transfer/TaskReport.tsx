import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Task, TaskStatus, Working } from '@/application/transfer/task';
import { announce } from '@/components/announce';
import { Button } from '@/components/common/Button';
import { ModalDialog } from '@/components/common/ModalDialog';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';
import { space } from '@/theme';
import { useApp } from '../hooks/useApp';
import { useStoreValue } from '../hooks/useLiveState';
import { failureText } from './failureText';

interface Props<Result> {
  task: Omit<Task<Result>, 'run'>;
  /** The words for work that ended well. */
  describe(status: TaskStatus<Result>): string | undefined;
  /** The words for a failure. */
  explain?(error: unknown): string;
  testID: string;
}

function Progress({ kind, percent, onStop }: Working & { onStop(): void }) {
  const label = t(`transfer.working.${kind}`);
  return (
    <View style={styles.progress}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.meter}
      >
        <Typography kind="captionStrong">
          {t('common.labelled', { label, value: t('transfer.percent', { percent }) })}
        </Typography>
        <ProgressBar fraction={percent / 100} />
      </View>
      <Button variant="plain" label={t('transfer.stop')} onPress={onStop} />
    </View>
  );
}

/**
 * How an export, an import, a backup or a restore is going, and how it ended. It goes under the buttons:
 * above them, it would move Stop under the second half of a double tap.
 */
export function TaskReport<Result extends { phase: string }>(props: Props<Result>) {
  const { task, describe, explain = failureText, testID } = props;
  const { notices } = useApp();
  const navigation = useNavigation();
  const inView = useInView();
  const status = useStoreValue(task.status, (current) => current);
  const common = status as TaskStatus<never>;

  // The user may be on another screen by the time the work ends.
  useEffect(
    () =>
      task.status.subscribe((next) => {
        const ended = next as TaskStatus<never>;
        const text =
          ended.phase === 'failed' ? t(`transfer.failedTitle.${ended.kind}`) : describe(next);
        if (!text) return;
        if (navigation.isFocused()) announce(text);
        else notices.show({ kind: 'info', text });
      }),
    [task, describe, navigation, notices],
  );

  if (common.phase === 'working') return <Progress {...common} onStop={task.stop} />;
  if (common.phase === 'failed') {
    return (
      inView && (
        <ModalDialog title={t(`transfer.failedTitle.${common.kind}`)} onClose={task.clear}>
          <Typography>{explain(common.error)}</Typography>
          <Typography tone="muted">{t(`transfer.failedAfter.${common.kind}`)}</Typography>
        </ModalDialog>
      )
    );
  }
  const text = common.phase === 'stopped' ? t(`transfer.stopped.${common.kind}`) : describe(status);
  return text ? (
    <Typography kind="captionStrong" testID={testID}>
      {text}
    </Typography>
  ) : null;
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  meter: { flex: 1, gap: space.xs },
});
