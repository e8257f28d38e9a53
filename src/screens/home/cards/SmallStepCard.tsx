import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useShallow } from 'zustand/react/shallow';
import { tickTask } from '@/application/challenges/commands';
import { isSprinting } from '@/application/challenges/currentRuns';
import type { LiveState } from '@/application/liveState/liveState';
import { taskTitleAndText } from '@/application/nudges/notifications';
import { announce } from '@/components/announce';
import { IconButton } from '@/components/common/IconButton';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { type EventTask, taskOn } from '@/domain/nudges/asks';
import { isTimeToTakeOut } from '@/domain/nudges/steps';
import { useApp, useFeatures } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import {
  useDeferredLiveState,
  useDeferredStoreValue,
  useStoreValue,
  useToday,
} from '../../shared/hooks/useLiveState';
import { useMarkGone, useWaiting } from '../../shared/items/useWaiting';
import { useTwoMinutes } from '../hooks/useTwoMinutes';
import { HomeCard, type Ranked } from './HomeCard';

function useTimerAction() {
  const app = useApp();
  const { twoMinutes } = useFeatures().nudges;
  const running = useTwoMinutes() !== null;
  function start() {
    twoMinutes.start();
    announce(t('nudges.timerStarted'));
  }
  return {
    testID: 'small-step-timer',
    icon: running ? 'stop-outline' : 'timer-outline',
    label: t(running ? 'nudges.stopTimer' : 'nudges.twoMinutes'),
    disabled: useDeferredStoreValue(app.ticker, () => isSprinting(app)),
    onPress: running ? twoMinutes.stop : start,
  } as const;
}

function Step() {
  const { steps } = useFeatures().nudges;
  const { text, category } = useStoreValue(steps.state, (all) => all);
  const timer = useTimerAction();
  function shuffle() {
    steps.shuffle();
    announce(steps.state.getState().text);
  }
  return (
    <HomeCard
      testID="small-step"
      icon="footsteps-outline"
      title={text}
      detail={category ? t('nudges.stepIn', { category }) : t('nudges.step')}
      actions={[
        {
          testID: 'small-step-shuffle',
          icon: 'shuffle-outline',
          label: t('nudges.shuffle'),
          onPress: shuffle,
        },
        timer,
      ]}
    />
  );
}

function Task({ task }: { task: EventTask }) {
  const app = useApp();
  const attempt = useAttempt();
  const guard = useDoubleTapGuard();
  const timer = useTimerAction();
  const wording = taskTitleAndText(task);
  if (!wording) return <Step />;
  const { run, day, done } = task;

  const toggle = () =>
    attempt(async () => {
      guard();
      await tickTask(app, run.id, day, !done);
      app.haptics.play(done ? 'tap' : 'success');
    });

  return (
    <HomeCard
      testID="small-step"
      icon={
        <IconButton
          testID="small-step-tick"
          role="checkbox"
          aria-checked={done}
          variant={done ? 'primary' : 'card'}
          icon={done ? 'checkmark' : 'ellipse-outline'}
          label={t('nudges.taskDone')}
          onPress={toggle}
        />
      }
      title={wording.text}
      detail={done ? t('nudges.taskDone') : wording.title}
      actions={done ? [] : [timer, { label: t('nudges.tick'), onPress: toggle }]}
    />
  );
}

function TakeOut({ count }: { count: number }) {
  const navigation = useNavigation();
  const markGone = useMarkGone();
  return (
    <HomeCard
      testID="small-step"
      icon="bag-handle-outline"
      title={t('items.waiting.step', { count })}
      detail={t('nudges.step')}
      actions={[
        {
          label: t('items.waiting.see'),
          onPress: () => navigation.navigate('ItemGroup', { waiting: true }),
        },
        { testID: 'small-step-gone', label: t('items.waiting.mark'), onPress: () => markGone({}) },
      ]}
    />
  );
}

/** One thing to do now: an event's task, taking out what has waited long, or a two-minute step. */
export function SmallStepCard({ next }: Ranked) {
  const shown = useDeferredLiveState(({ settings }) => settings.smallSteps);
  const task = useDeferredLiveState(
    useShallow(({ tally, today }: LiveState) => taskOn(tally.runs, today)),
  );
  const today = useToday();
  const waiting = useWaiting();
  if (!shown) return next;
  if (waiting && isTimeToTakeOut(waiting.since, today) && (!task || task.done))
    return <TakeOut count={waiting.things} />;
  return task ? <Task task={task} /> : <Step />;
}
