import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useLayoutEffect } from 'react';
import { dismissSummary } from '@/application/challenges/commands';
import { Button } from '@/components/common/Button';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { LoadingView } from '@/components/common/LoadingView';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { useInView } from '@/components/layout/inView';
import { asClosed, isSummaryDue } from '@/domain/challenges/status';
import { useStackNavigation } from '../routes';
import { useApp } from '../shared/hooks/useApp';
import { useAttempt } from '../shared/hooks/useAttempt';
import { useRead } from '../shared/hooks/useRead';
import { Screen } from '../shared/Screen';
import { RunSummary } from './components/RunSummary';
import { useRunStatuses } from './hooks/useRunStatuses';

/** How a run ended. Leaving this screen, by any way, is what dismisses the summary. */
export function RunSummaryScreen({ route }: StaticScreenProps<{ id: string }>) {
  const navigation = useStackNavigation();
  const app = useApp();
  const attempt = useAttempt({ overlap: true });
  const inView = useInView();
  const id = String(route.params?.id);
  const status = useRunStatuses().find(({ run }) => run.id === id);
  const stored = useRead(['runs', 'one', id], ({ runs }) => runs.closed(id));
  const fresh = !!status && isSummaryDue(status);

  const guard = useDoubleTapGuard();
  // Before the navigator's own, shorter guard: taps meant for the +1 may still be coming.
  useLayoutEffect(() => (fresh ? guard('tapping') : undefined), [fresh, guard]);

  const reopened = !!status?.live;
  const unclosed = !!status && !reopened;
  useEffect(() => {
    if (reopened && inView) navigation.goBack();
  }, [reopened, inView, navigation]);
  useEffect(() => {
    if (!unclosed) return;
    return navigation.addListener('beforeRemove', () => attempt(() => dismissSummary(app, id)));
  }, [unclosed, navigation, attempt, app, id]);

  const toList = () => navigation.popTo('Tabs', { screen: 'Challenges' });
  const closed = stored.data?.id === id ? stored.data : undefined;
  const run = status ? asClosed(status) : closed;
  if (!run || reopened) {
    const missing = !run && stored.isSuccess && !stored.isFetching;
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
    // The run's own screen would have Start where Done was, under a double tap.
    if (navigation.getState().routes.at(-2)?.name === 'Challenge') toList();
    else navigation.goBack();
  };
  return <RunSummary key={id} run={run} status={status} onDone={done} />;
}
