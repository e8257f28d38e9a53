import { t } from 'i18next';
import { useRef } from 'react';
import { View } from 'react-native';
import { tickTask } from '@/application/challenges/commands';
import { TappableCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { KeyframeView } from '@/components/motion/KeyframeView';
import type { KeyframeHandle } from '@/components/motion/types';
import { LATE_DAYS } from '@/domain/challenges/season';
import type { Run } from '@/domain/records';
import { motionMs, radius, space, themed } from '@/theme';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { pair, taskText } from '../logic/runText';

const POP = { scale: [0.6, 1.35, 1] };

interface Props {
  run: Run;
  day: number;
  /** Days since the task's own. */
  late: number;
}

/** A task whose day is open. One tap ticks it, and another takes that back. */
export function TaskCard({ run, day, late }: Props) {
  const app = useApp();
  const styles = useStyles();
  const attempt = useAttempt();
  const box = useRef<KeyframeHandle>(null);
  const done = run.completedDays.includes(day);
  const task = taskText(run.eventId, day);
  const waiting = late === 0 ? 'tapToTick' : late < LATE_DAYS ? 'closesTomorrow' : 'closesTonight';
  const dayText = t('challenges.day', { day });

  const toggle = () =>
    attempt(async () => {
      await tickTask(app, run.id, day, !done);
      app.haptics.play(done ? 'tap' : 'success');
      box.current?.play();
    });

  return (
    <TappableCard
      role="checkbox"
      aria-checked={done}
      testID={late === 0 ? 'season-task' : `season-late-${day}`}
      label={t('common.labelled', { label: dayText, value: task })}
      onPress={toggle}
      style={[styles.card, late === 0 && styles.today]}
    >
      <KeyframeView
        ref={box}
        frames={POP}
        durationMs={motionMs.pop}
        style={[styles.box, done && styles.ticked]}
      >
        {done && <Icon name="checkmark" size={20} tone="onPrimary" />}
      </KeyframeView>
      <View style={styles.texts}>
        <Typography>{task}</Typography>
        <Typography kind="caption" tone="muted">
          {pair(dayText, t(`challenges.season.${done ? 'isDone' : waiting}`))}
        </Typography>
      </View>
    </TappableCard>
  );
}

const useStyles = themed((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  today: { borderWidth: 2, borderColor: colors.primary, padding: space.lg - 1 },
  box: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  ticked: { backgroundColor: colors.primary, borderColor: colors.primary },
  texts: { flex: 1, gap: 2 },
}));
