import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Status, Task, Working } from '@/application/transfer/task';
import { announce } from '@/components/announce';
import { Action } from '@/components/common/Action';
import { Copy } from '@/components/common/Copy';
import { Meter } from '@/components/common/Meter';
import { Sheet } from '@/components/common/Sheet';
import { useInView } from '@/components/layout/inView';
import { space } from '@/theme';
import { useApp } from '../hooks/useApp';
import { useLive } from '../hooks/useBoard';
import { failureText } from './failureText';

interface Props<Result> {
  task: Omit<Task<Result>, 'run'>;
  /** The words for work that ended well. */
  describe(status: Status<Result>): string | undefined;
  testID: string;
}

function Progress({ step, percent, onStop }: Working & { onStop(): void }) {
  const { t } = useTranslation();
  const label = t(`transfer.working.${step}`);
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
        <Copy kind="captionStrong">
          {t('common.labelled', { label, value: t('transfer.percent', { percent }) })}
        </Copy>
        <Meter fraction={percent / 100} />
      </View>
      <Action look="plain" label={t('transfer.stop')} onPress={onStop} />
    </View>
  );
}

/**
 * How an export, a backup or a restore is going, and how it ended. It goes under the buttons:
 * above them, it would move Stop under the second half of a double tap.
 */
export function TaskReport<Result extends { phase: string }>(props: Props<Result>) {
  const { task, describe, testID } = props;
  const { t } = useTranslation();
  const { notices } = useApp();
  const navigation = useNavigation();
  const inView = useInView();
  const status = useLive(task.status, (current) => current);
  const common = status as Status<never>;

  // The user may be on another screen by the time the work ends.
  useEffect(
    () =>
      task.status.subscribe((next) => {
        const ended = next as Status<never>;
        const text =
          ended.phase === 'failed' ? t(`transfer.failedTitle.${ended.step}`) : describe(next);
        if (!text) return;
        if (navigation.isFocused()) announce(text);
        else notices.show({ kind: 'info', text });
      }),
    [task, describe, navigation, notices, t],
  );

  if (common.phase === 'working') return <Progress {...common} onStop={task.stop} />;
  if (common.phase === 'failed') {
    return (
      inView && (
        <Sheet title={t(`transfer.failedTitle.${common.step}`)} onClose={task.clear}>
          <Copy>{failureText(common.error)}</Copy>
          <Copy tone="muted">{t(`transfer.failedAfter.${common.step}`)}</Copy>
        </Sheet>
      )
    );
  }
  const text = common.phase === 'stopped' ? t(`transfer.stopped.${common.step}`) : describe(status);
  return text ? (
    <Copy kind="captionStrong" testID={testID}>
      {text}
    </Copy>
  ) : null;
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  meter: { flex: 1, gap: space.xs },
});
