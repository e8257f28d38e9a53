import { t } from 'i18next';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { isSprinting } from '@/application/challenges/currentRuns';
import { tickTask } from '@/application/challenges/commands';
import type { LiveState } from '@/application/liveState/liveState';
import { taskTitleAndText } from '@/application/nudges/notifications';
import type { SmallSteps } from '@/application/nudges/smallSteps';
import { announce } from '@/components/announce';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import { type EventTask, taskOn } from '@/domain/nudges/asks';
import { MIN_TOUCH_SIZE, space, type } from '@/theme';
import { FeaturesContext, useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import {
  useDeferredLiveState,
  useDeferredStoreValue,
  useStoreValue,
} from '../../shared/hooks/useLiveState';
import { useTwoMinutes } from './useTwoMinutes';

interface Props {
  /** The countdown has begun, so the ring should be brought into view. */
  onStart(): void;
}

function Frame({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card testID="small-step" style={styles.card}>
      <View style={styles.heading}>
        <Heading inCard title={title} />
      </View>
      {children}
    </Card>
  );
}

function TimerButton({ onStart }: Props) {
  const app = useApp();
  const twoMinutes = use(FeaturesContext)?.nudges.twoMinutes;
  const running = useTwoMinutes() !== null;
  const sprinting = useDeferredStoreValue(app.ticker, () => isSprinting(app));

  function press() {
    if (!twoMinutes) return;
    if (running) return twoMinutes.stop();
    twoMinutes.start();
    announce(t('nudges.timerStarted'));
    onStart();
  }

  return (
    <Button
      testID="small-step-timer"
      variant={running ? 'outline' : 'primary'}
      icon={running ? 'stop-outline' : 'timer-outline'}
      label={t(running ? 'nudges.stopTimer' : 'nudges.twoMinutes')}
      disabled={sprinting}
      onPress={press}
    />
  );
}

function ChosenStep({ steps, onStart }: Props & { steps: SmallSteps }) {
  const { text, category } = useStoreValue(steps.state, (all) => all);

  function shuffle() {
    steps.shuffle();
    announce(steps.state.getState().text);
  }

  return (
    <Frame title={category ? t('nudges.stepIn', { category }) : t('nudges.step')}>
      <Typography kind="label" testID="small-step-text" style={styles.twoLines}>
        {text}
      </Typography>
      <IconButton
        variant="bare"
        icon="shuffle-outline"
        testID="small-step-shuffle"
        label={t('nudges.shuffle')}
        onPress={shuffle}
        style={styles.shuffle}
      />
      <TimerButton onStart={onStart} />
    </Frame>
  );
}

/** The steps arrive just after Home. Until then the card holds its place, so that nothing jumps. */
function Step({ onStart }: Props) {
  const steps = use(FeaturesContext)?.nudges.steps;
  if (steps) return <ChosenStep steps={steps} onStart={onStart} />;
  return (
    <Frame title={t('nudges.step')}>
      <View style={styles.twoLines} />
      <TimerButton onStart={onStart} />
    </Frame>
  );
}

function Task({ task, onStart }: Props & { task: EventTask }) {
  const app = useApp();
  const attempt = useAttempt();
  const wording = taskTitleAndText(task);
  if (!wording) return <Step onStart={onStart} />;
  const { run, day, done } = task;

  const toggle = () =>
    attempt(async () => {
      await tickTask(app, run.id, day, !done);
      app.haptics.play(done ? 'tap' : 'success');
    });

  return (
    <Frame title={wording.title}>
      <Tappable
        role="checkbox"
        aria-checked={done}
        testID="small-step-tick"
        label={wording.text}
        onPress={toggle}
        style={styles.task}
      >
        <Icon name={done ? 'checkmark-circle' : 'ellipse-outline'} size={32} />
        <View style={styles.texts}>
          <Typography kind="label" testID="small-step-text">
            {wording.text}
          </Typography>
          <Typography kind="caption" tone="muted">
            {t(done ? 'nudges.taskDone' : 'nudges.tick')}
          </Typography>
        </View>
      </Tappable>
      {!done && <TimerButton onStart={onStart} />}
    </Frame>
  );
}

/** One thing to do now: today's task in a joined event, and otherwise a two-minute step. */
export function SmallStepCard({ onStart }: Props) {
  const shown = useDeferredLiveState(({ settings }) => settings.smallSteps);
  const task = useDeferredLiveState(
    useShallow(({ tally, today }: LiveState) => taskOn(tally.runs, today)),
  );
  if (!shown) return null;
  return task ? <Task task={task} onStart={onStart} /> : <Step onStart={onStart} />;
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  heading: { marginRight: space.xxl - space.sm },
  twoLines: { minHeight: 2 * type.label.lineHeight },
  shuffle: { position: 'absolute', top: 0, right: space.xs },
  task: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: MIN_TOUCH_SIZE },
  texts: { flex: 1, gap: 2 },
});
