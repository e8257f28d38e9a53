import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissSummary } from '@/application/challenges/commands';
import { Action } from '@/components/common/Action';
import { Blank } from '@/components/common/Blank';
import { Waiting } from '@/components/common/Waiting';
import { useInView } from '@/components/layout/inView';
import { isSummaryDue, outcomeOf } from '@/domain/challenges/standing';
import type { ScreenProps } from '../routes';
import { RUN_ROUTES } from '../shared/challenges/runRoutes';
import { useApp } from '../shared/hooks/useApp';
import { useAttempt } from '../shared/hooks/useAttempt';
import { useRead } from '../shared/hooks/useRead';
import { Screen } from '../shared/Screen';
import { Summary } from './components/Summary';
import { TapShield } from './components/TapShield';
import { useStandings } from './hooks/useStandings';
import { runName } from './logic/runWords';

/** Longer than the gap between taps that were meant for the +1. */
const STRAY_TAP_MS = 1000;

/** How a run ended. Leaving this screen, by any way, is what dismisses the summary. */
export function RunSummaryScreen({ route, navigation }: ScreenProps<'RunSummary'>) {
  const { t } = useTranslation();
  const app = useApp();
  const attempt = useAttempt({ overlap: true });
  const inView = useInView();
  const id = String(route.params?.id);
  const standing = useStandings().find(({ run }) => run.id === id);
  const stored = useRead(['runs', 'one', id], ({ records }) => records.get('run', [id]));
  const fresh = !!standing && isSummaryDue(standing);

  const reopened = !!standing?.live;
  const unclosed = !!standing && !reopened;
  useEffect(() => {
    if (reopened && inView) navigation.goBack();
  }, [reopened, inView, navigation]);
  useEffect(() => {
    if (!unclosed) return;
    return navigation.addListener('beforeRemove', () => attempt(() => dismissSummary(app, id)));
  }, [unclosed, navigation, attempt, app, id]);

  const toList = () => navigation.popTo('Tabs', { screen: 'Challenges' });
  const closed = stored.data?.find((one) => one.id === id && one.result !== null && !one.deleted);
  const run = standing ? { ...standing.run, ...outcomeOf(standing) } : closed;
  if (!run || reopened) {
    const missing = !run && stored.isSuccess && !stored.isFetching;
    return (
      <Screen title={t('tabs.Challenges')}>
        {missing ? (
          <Blank
            icon="flag-outline"
            title={t('challenges.summary.missing')}
            body={t('challenges.summary.missingBody')}
          >
            <Action label={t('challenges.summary.toList')} onPress={toList} />
          </Blank>
        ) : (
          <Waiting error={stored.error} onRetry={stored.refetch} />
        )}
      </Screen>
    );
  }

  const done = () => {
    if (!navigation.isFocused()) return;
    // The run's own screen would have Start where Done was, under a double tap.
    if (navigation.getState().routes.at(-2)?.name === RUN_ROUTES[run.type]) toList();
    else navigation.goBack();
  };
  return (
    <Screen
      title={runName(run)}
      footer={<Action testID="summary-done" label={t('common.done')} onPress={done} />}
    >
      <TapShield quietMs={fresh ? STRAY_TAP_MS : 0}>
        <Summary run={run} standing={standing} fresh={fresh} />
      </TapShield>
    </Screen>
  );
}
