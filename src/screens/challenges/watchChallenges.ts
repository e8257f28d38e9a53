import { StackActions } from '@react-navigation/native';
import { t } from 'i18next';
import { Keyboard } from 'react-native';
import type { App } from '@/application/app';
import type { Notice } from '@/application/notices';
import { currentRuns, isSprinting } from '@/application/challenges/currentRuns';
import { watchEndings } from '@/application/challenges/endings';
import { followSprint } from '@/application/challenges/followSprint';
import type { Features } from '@/application/features';
import { isBackAfterBreak } from '@/application/nudges/welcome';
import { announce } from '@/components/announce';
import type { RunStatus } from '@/domain/challenges/rules';
import { daysBetween } from '@/domain/days';
import { BREAK_DAYS } from '@/domain/nudges/welcome';
import type { WakeLock } from '@/services/types/wakeLock';
import type { NavigationRef, Routes, TabName } from '../routes';

/** Where a summary may open by itself. Elsewhere the user is in the middle of something. */
const IDLE_SCREENS: readonly string[] = [
  ...(['Home', 'Items', 'Challenges', 'Insights', 'Settings'] satisfies TabName[]),
  ...(['Progress', 'Journal', 'Kept', 'About', 'Challenge'] satisfies (keyof Routes)[]),
];

const isOfTap = ({ kind }: Notice) => kind === 'logged';

/** After a break, Home's greeting speaks of the game, and more kindly. */
function mentionMiss(app: App, alreadyInView: boolean) {
  if (alreadyInView || isBackAfterBreak(app.liveState.getState())) return;
  const text = t('challenges.game.slippedNotice');
  const isMention = (notice: Notice) => notice.kind === 'info' && notice.text === text;
  app.notices.show({ kind: 'info', text });
  const stop = app.liveState.subscribe(() => {
    if (!app.notices.state.getState().notices.some(isMention)) stop();
    else if (!currentRuns(app).some(({ waiting }) => waiting)) app.notices.dismiss(isMention);
  });
}

/** Nobody is greeted with what ran out while they were away. It waits under Past challenges. */
function endedInAbsence(app: App, { state, run }: RunStatus) {
  const longAgo = run.endDay !== null && daysBetween(run.endDay, app.today()) > BREAK_DAYS;
  return state === 'failed' && (longAgo || isBackAfterBreak(app.liveState.getState()));
}

/** Opens each summary or goal's ending when it is due, and accompanies a sprint on whatever screen is showing. */
export function watchChallenges(
  app: App,
  { sync, importer }: Pick<Features, 'sync' | 'importer'>,
  wakeLock: WakeLock,
  navigation: NavigationRef,
) {
  let holds = 0;
  const endings = watchEndings(app, (ending, tapping) => {
    const route = navigation.isReady() && navigation.getCurrentRoute();
    if (!route || importer.task.status.getState().phase === 'working') return false;
    const { id } = ending;
    const status = ending.kind === 'run' ? ending.status : undefined;
    const screen = status ? 'RunSummary' : 'GoalEnding';
    const params: Record<string, unknown> = route.params ?? {};
    if (route.name === screen) return params.id === id;
    if (!IDLE_SCREENS.includes(route.name) || holds > 0 || Keyboard.isVisible()) return false;

    // Nothing interrupts a sprint but its own end, and nothing else interrupts a run of taps.
    const onOwnScreen = params.type === status?.type;
    const timeUp = status?.type === 'sprint' && onOwnScreen;
    if (!timeUp && (tapping || isSprinting(app) || sync.isCatchingUp())) return false;
    // The toast's Undo would lie under a thumb that is still tapping.
    if (timeUp) app.notices.dismiss(isOfTap);
    // A mention would take that Undo's place before its time is over.
    if (status?.waiting && app.notices.state.getState().notices.some(isOfTap)) return false;

    if (status?.waiting) mentionMiss(app, onOwnScreen || route.name === 'Challenges');
    else if (status && endedInAbsence(app, status)) return false;
    else navigation.dispatch(StackActions.push(screen, { id }));
    return true;
  });
  navigation.addListener('state', endings.check);
  followSprint(app, wakeLock, (cue) => {
    announce(t(`challenges.sprint.${cue}`));
    endings.check();
  });
  importer.task.status.subscribe(({ phase }) => phase === 'imported' && endings.skipWins());
  endings.check();

  return function holdSummaries() {
    holds++;
    return () => void holds--;
  };
}
