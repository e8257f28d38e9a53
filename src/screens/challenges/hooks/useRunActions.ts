import { t } from 'i18next';
import { useCallback } from 'react';
import type { App } from '@/application/app';
import { abandonRun } from '@/application/challenges/commands';
import { runInPlay } from '@/application/challenges/currentRuns';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import type { RunType } from '@/domain/challenges/counts';
import type { Run } from '@/domain/records';
import { useConfirm } from '../../shared/ConfirmDialog';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { runName } from '../logic/runWords';

export type StartCommand = (app: App, replacing?: string) => Promise<unknown>;

/** Starts a run, asking first when that would abandon another of its type. */
export function useStartRun(type: RunType) {
  const app = useApp();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const guard = useDoubleTapGuard();
  return useCallback(
    (start: StartCommand, then?: () => void) =>
      attempt(async () => {
        const holder = runInPlay(app, type);
        const agreed =
          !holder ||
          (await confirm({
            title: t('challenges.giveUp.replaceTitle', { name: runName(holder) }),
            body: t('challenges.giveUp.replaceBody'),
            confirm: t('challenges.giveUp.replace'),
            cancel: t('challenges.giveUp.cancel'),
            danger: true,
          }));
        if (!agreed) return;
        guard();
        await start(app, holder?.id);
        app.haptics.play('tap');
        then?.();
      }),
    [app, confirm, attempt, guard, type],
  );
}

export function useGiveUp() {
  const app = useApp();
  const confirm = useConfirm();
  const attempt = useAttempt();
  return async (run: Run) => {
    const agreed = await confirm({
      title: t('challenges.giveUp.title', { name: runName(run) }),
      body: t('challenges.giveUp.body'),
      confirm: t('challenges.giveUp.action'),
      cancel: t('challenges.giveUp.cancel'),
      danger: true,
    });
    if (agreed) await attempt(() => abandonRun(app, run.id));
  };
}
