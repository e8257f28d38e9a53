import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { t } from 'i18next';
import { useContext, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { type App, saveSettings } from '@/application/app';
import { watchEndings } from '@/application/challenges/endings';
import { liveRun } from '@/application/challenges/openRuns';
import { announce } from '@/components/announce';
import { awaitsChoice, failedOn, type RunStatus } from '@/domain/challenges/status';
import type { Routes, TabRoutes } from '../routes';
import { useApp, useFeatures } from '../shared/hooks/useApp';

/** Where a summary may open by itself. Elsewhere the user is in the middle of something. */
const RESTING_PLACES: readonly string[] = [
  'Home',
  'Items',
  'Challenges',
  'Insights',
  'Settings',
  'Progress',
  'Journal',
  'Kept',
  'About',
  'Sprint',
  'Game',
  'Attack',
  'Season',
] satisfies (keyof Routes | keyof TabRoutes)[];

/** Each miss is mentioned once. From then on the game waits quietly in its tab. */
function mentionMiss(app: App, status: RunStatus, alreadyInView: boolean) {
  const missMentioned = `${status.run.id} ${failedOn(status)}`;
  if (app.liveState.getState().settings.missMentioned === missMentioned) return;
  if (!alreadyInView) app.notices.show({ kind: 'info', text: t('challenges.game.slippedNotice') });
  // If this cannot be saved, the miss is only mentioned again.
  saveSettings(app, { missMentioned }).catch(() => {});
}

/** Opens each summary when it is due, and accompanies a sprint on whatever screen is showing. */
export function ChallengeWatcher() {
  const app = useApp();
  const { challenges, sync } = useFeatures();
  const navigation = useContext(NavigationContainerRefContext);

  useEffect(() => {
    if (!navigation) return;
    const endings = watchEndings(app, (status, tapping) => {
      const route = navigation.isReady() ? navigation.getCurrentRoute() : undefined;
      if (!route) return false;
      const { id } = status.run;
      if (route.name === 'RunSummary') return (route.params as { id?: string })?.id === id;
      if (!RESTING_PLACES.includes(route.name)) return false;
      if (challenges.summariesHeld() || Keyboard.isVisible()) return false;

      // Nothing interrupts a sprint but its own end, and nothing else interrupts a run of taps.
      const timeUp = status.type === 'sprint' && route.name === 'Sprint';
      if (!timeUp && (tapping || liveRun(app, 'sprint'))) return false;
      if (!timeUp && sync.isCatchingUp()) return false;

      if (!awaitsChoice(status)) {
        // Its Undo would lie under a thumb that is still tapping.
        if (timeUp) app.notices.dismiss(({ kind }) => kind === 'logged');
        navigation.dispatch(StackActions.push('RunSummary', { id }));
      } else {
        mentionMiss(app, status, route.name === 'Game' || route.name === 'Challenges');
      }
      return true;
    });
    const stops = [
      endings.stop,
      navigation.addListener('state', endings.look),
      challenges.followSprint((cue) => {
        announce(t(`challenges.sprint.${cue}`));
        endings.look();
      }),
    ];
    endings.look();
    return () => stops.forEach((stop) => stop());
  }, [app, challenges, navigation, sync]);

  return null;
}
