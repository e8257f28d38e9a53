import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useLayoutEffect } from 'react';
import { closeRun } from '@/application/challenges/commands';
import { readClosedRun } from '@/application/liveState/readRuns';
import { Button } from '@/components/common/Button';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { LoadingView } from '@/components/common/LoadingView';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { useInView } from '@/components/layout/inView';
import { closedStatus, isInPlay, isSummaryDue } from '@/domain/challenges/status';
import { useStackNavigation } from '../routes';
import { useApp } from '../shared/hooks/useApp';
import { useAttempt } from '../shared/hooks/useAttempt';
import { useRead } from '../shared/hooks/useRead';
import { Screen } from '../shared/Screen';
import { CarryOnRow } from './components/CarryOnRow';
import { RunSummary } from './components/RunSummary';
import { useRunStatuses } from './hooks/useRunStatuses';

/** How a run ended. Done closes the run; any other way out leaves it open, under Past challenges. */
export function RunSummaryScreen({ route }: StaticScreenProps<{ id: string }>) {
  const navigation = useStackNavigation();
  const app = useApp();
  const attempt = useAttempt({ overlap: true });
  const inView = useInView();
  const id = String(route.params?.id);
  const open = useRunStatuses().find(({ run }) => run.id === id);
  const stored = useRead(['runs', 'one', id], (tables) => readClosedRun(tables, id));
  const closed = stored.data?.run.id === id ? stored.data : undefined;
  const status = open ?? (closed && closedStatus(closed));

  const fresh = !!open && isSummaryDue(open);
  const guard = useDoubleTapGuard();
  // Before the navigator's own, shorter guard: taps meant for the +1 may still be coming.
  useLayoutEffect(() => (fresh ? guard('tapping') : undefined), [fresh, guard]);

  const reopened = open && isInPlay(open) && open.type;
  useEffect(() => {
    if (reopened && inView) navigation.popTo('Challenge', { type: reopened });
  }, [reopened, inView, navigation]);

  const toList = () => navigation.popTo('Tabs', { screen: 'Challenges' });
  if (!status || reopened) {
    const missing = !status && stored.isSuccess && !stored.isFetching;
    return (
      <Screen title={t('tabs.Challenges')}>
        {missing ? (
          <EmptyMessage
            icon="flag-outline"
            title={t('challenges.summary.missing')}
            body={t('challenges.summary.missingBody')}
          >
            <Button label={t('challenges.summary.toList')} onPress={toList} />
          </EmptyMessage>
        ) : (
          <LoadingView error={stored.error} onRetry={stored.refetch} />
        )}
      </Screen>
    );
  }

  const done = () => {
    if (!navigation.isFocused()) return;
    void attempt(() => closeRun(app, id));
    // The run's own screen would have Start where Done was, under a double tap.
    if (navigation.getState().routes.at(-2)?.name === 'Challenge') toList();
    else navigation.goBack();
  };
  return (
    <RunSummary key={id} status={status} onDone={done}>
      {closed && <CarryOnRow closed={closed} />}
    </RunSummary>
  );
}
