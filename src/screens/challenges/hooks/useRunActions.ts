import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { App } from '@/application/app';
import { closeRun, removeRun } from '@/application/challenges/commands';
import { runInPlay } from '@/application/challenges/currentRuns';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import type { RunType } from '@/domain/challenges/counts';
import type { RunStatus } from '@/domain/challenges/rules';
import { LATE_DAYS } from '@/domain/challenges/season';
import { addDays } from '@/domain/days';
import type { Run } from '@/domain/records';
import { formatDay } from '@/i18n/format';
import { useConfirmedWrite } from '../../shared/hooks/useConfirmedWrite';
import { useConfirm } from '../../shared/ConfirmDialog';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useUndoable } from '../../shared/hooks/useUndoable';
import { runName } from '../logic/runText';

export type StartCommand = (app: App, replacing?: string) => Promise<unknown>;

/** Starts a run, asking first when that would abandon another of its type. */
export function useStartRun(type: RunType) {
  const app = useApp();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const guard = useDoubleTapGuard();
  return (start: StartCommand, then?: () => void) =>
    attempt(async () => {
      const current = runInPlay(app, type);
      const agreed =
        !current ||
        (await confirm({
          title: t('challenges.giveUp.replaceTitle', { name: runName(current) }),
          body: t('challenges.giveUp.replaceBody'),
          confirm: t('challenges.giveUp.replace'),
          cancel: t('challenges.giveUp.cancel'),
          danger: true,
        }));
      if (!agreed) return;
      guard();
      await start(app, current?.id);
      app.haptics.play('tap');
      then?.();
    });
}

function stopQuestion(run: Run) {
  if (run.type === 'minimalist30') {
    return {
      title: t('challenges.game.stopTitle'),
      body: t('challenges.game.stopBody'),
      confirm: t('challenges.game.stopAction'),
    };
  }
  const lastChance = run.eventId && run.endDay && addDays(run.endDay, LATE_DAYS);
  return {
    title: t('challenges.giveUp.title', { name: runName(run) }),
    body: lastChance
      ? t('challenges.giveUp.eventBody', { date: formatDay(lastChance, 'dayMonth') })
      : t('challenges.giveUp.body'),
    confirm: t('challenges.giveUp.action'),
  };
}

/** The action that closes a run. It asks first, unless the run is already won. */
export function useStopRun({ run, state }: RunStatus) {
  const navigation = useNavigation();
  const confirmed = useConfirmedWrite();
  const won = state === 'completed';
  const question = { ...stopQuestion(run), cancel: t('challenges.giveUp.cancel'), danger: true };
  return {
    label: won ? t('challenges.season.finish') : question.confirm,
    onPress: () =>
      confirmed(won ? null : question, async (app) => {
        const ended = await closeRun(app, run.id);
        const sumsUp = ended && ended.state !== 'active' && ended.count > 0;
        if (sumsUp) navigation.navigate('RunSummary', { id: run.id });
      }),
  };
}

export function useRemoveRun() {
  const undoable = useUndoable();
  const confirmed = useConfirmedWrite();
  return (run: Run, then: () => void) =>
    confirmed(
      {
        title: t('challenges.remove.title', { name: runName(run) }),
        body: t('challenges.remove.body'),
        confirm: t('challenges.remove.confirm'),
        danger: true,
      },
      () => undoable((app) => removeRun(app, run.id), t('challenges.remove.done'), then),
    );
}
