import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Button } from '@/components/common/Button';
import { Heading } from '@/components/common/Heading';
import { LoadingView } from '@/components/common/LoadingView';
import type { Run } from '@/domain/records';
import { formatDay, formatNumber } from '@/i18n/format';
import { useBests, usePastRuns } from '../hooks/useRecords';
import { isFinish, pair, resultText, RUN_ICONS, runName, verdictText } from '../logic/runWords';
import { FigureTiles } from './FigureTiles';
import { RunRow } from './RunRow';

/** Personal bests and history. `unclosed` are runs that have ended and are not yet final. */
export function PastRuns({ unclosed }: { unclosed: readonly Run[] }) {
  const navigation = useNavigation();
  const bests = useBests();
  const past = usePastRuns();
  const closed = (past.data ?? []).filter(({ id }) => !unclosed.some((run) => run.id === id));
  const runs = [...unclosed, ...closed].sort((a, b) => b.startedAt - a.startedAt);
  const tiles = (['sprint', 'minimalist30', 'categoryAttack'] as const).flatMap((type) =>
    bests?.[type]
      ? { label: t(`challenges.list.bestOf.${type}`), value: formatNumber(bests[type]) }
      : [],
  );
  return (
    <>
      {tiles.length > 0 && (
        <>
          <Heading title={t('challenges.list.bests')} />
          <FigureTiles tiles={tiles} />
        </>
      )}
      {runs.length > 0 && <Heading title={t('challenges.list.past')} />}
      {runs.map((run) => (
        <RunRow
          key={run.id}
          testID="past-run"
          icon={isFinish(run) ? 'trophy-outline' : RUN_ICONS[run.type]}
          title={runName(run)}
          detail={`${pair(resultText(run), verdictText(run))}\n${t('challenges.list.began', { date: formatDay(run.startDay) })}`}
          onPress={() => navigation.navigate('RunSummary', { id: run.id })}
        />
      ))}
      {past.error && <LoadingView error={past.error} onRetry={past.refetch} />}
      {past.hasNextPage && (
        <Button look="plain" label={t('challenges.list.earlier')} onPress={past.fetchNextPage} />
      )}
    </>
  );
}
