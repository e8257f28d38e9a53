import { t } from 'i18next';
import { readPastGoals } from '@/application/progress/goals';
import { Button } from '@/components/common/Button';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { Heading } from '@/components/common/Heading';
import { LoadingView } from '@/components/common/LoadingView';
import { LABEL_COLORS } from '@/domain/catalog';
import { formatDay, formatNumber } from '@/i18n/format';
import { useStackNavigation } from '../routes';
import { useToday } from '../shared/hooks/useLiveState';
import { useRead } from '../shared/hooks/useRead';
import { goalName } from '../shared/progress/goalText';
import { Screen } from '../shared/Screen';
import { FaceRow } from './components/FaceRow';
import { FigureTiles } from '@/components/common/FigureTiles';
import { useBest, usePastRuns } from './hooks/useRecords';
import { pair, runName } from './logic/runText';
import { describeRun, viewOf } from './views';

const GOAL_FACE = { pattern: 12, color: LABEL_COLORS.olive };

function Bests() {
  const bests = [
    ['sprint', useBest('sprint')],
    ['minimalist30', useBest('minimalist30')],
    ['categoryAttack', useBest('categoryAttack')],
  ] as const;
  const tiles = bests.flatMap(([type, best]) =>
    best ? { label: t(`challenges.list.bestOf.${type}`), value: formatNumber(best) } : [],
  );
  if (tiles.length === 0) return null;
  return (
    <>
      <Heading title={t('challenges.list.bests')} />
      <FigureTiles tiles={tiles} />
    </>
  );
}

export function PastScreen() {
  const navigation = useStackNavigation();
  const today = useToday();
  const { runs, ...past } = usePastRuns();
  const { data: goals, ...read } = useRead(['pastGoals', today], (tables) =>
    readPastGoals(tables, today),
  );
  const title = t('challenges.past.title');
  if (!goals || !runs) {
    const { error, refetch } = goals ? past : read;
    return (
      <Screen title={title}>
        <LoadingView error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      {goals.length + runs.length === 0 && (
        <EmptyMessage
          icon="trophy-outline"
          title={t('challenges.past.emptyTitle')}
          body={t('challenges.past.emptyBody')}
        >
          <Button
            label={t('challenges.summary.toList')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Challenges' })}
          />
        </EmptyMessage>
      )}
      <Bests />
      {goals.length > 0 && <Heading title={t('challenges.past.goals')} />}
      {goals.map(({ record, count, verdict }) => (
        <FaceRow
          key={record.id}
          testID="past-goal"
          face={GOAL_FACE}
          won={verdict === 'reached'}
          title={goalName(record)}
          detail={pair(t('progress.things', { count }), t(`goals.verdicts.${verdict}`))}
          onPress={() => navigation.navigate('GoalEnding', { id: record.id })}
        />
      ))}
      {runs.length > 0 && <Heading title={t('challenges.past.runs')} />}
      {runs.map((status) => {
        const { run } = status;
        const { result, verdict, finished } = describeRun(status);
        const began = t('challenges.list.began', { date: formatDay(run.startDay) });
        return (
          <FaceRow
            key={run.id}
            testID="past-run"
            face={viewOf(status).face}
            won={finished}
            title={runName(run)}
            detail={`${status.count ? pair(result, verdict) : verdict}\n${began}`}
            onPress={() => navigation.navigate('RunSummary', { id: run.id })}
          />
        );
      })}
      {past.error && <LoadingView error={past.error} onRetry={past.refetch} />}
      {past.readMore && (
        <Button variant="plain" label={t('challenges.list.earlier')} onPress={past.readMore} />
      )}
    </Screen>
  );
}
