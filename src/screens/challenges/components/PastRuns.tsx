import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Button } from '@/components/common/Button';
import { Heading } from '@/components/common/Heading';
import { LoadingView } from '@/components/common/LoadingView';
import { RUN_TYPES } from '@/domain/challenges/rules';
import type { Run } from '@/domain/records';
import { formatDay, formatNumber } from '@/i18n/format';
import { useBests, usePastRuns } from '../hooks/useRecords';
import { pair, runName } from '../logic/runWords';
import { describeRun } from '../views';
import { FigureTiles } from './FigureTiles';
import { RunRow } from './RunRow';

interface Props {
  /** Runs that have ended and are not yet final. */
  unclosed: readonly Run[];
  /** These include any run that is stored as closed by a wrong clock. */
  openIds: readonly string[];
}

/** Personal bests and history. */
export function PastRuns({ unclosed, openIds }: Props) {
  const navigation = useNavigation();
  const bests = useBests();
  const past = usePastRuns();
  const closed = (past.data ?? []).filter(({ id }) => !openIds.includes(id));
  const runs = [...unclosed, ...closed].sort((a, b) => b.startedAt - a.startedAt);
  const tiles = RUN_TYPES.filter((type) => type !== 'seasonal').flatMap((type) =>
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
      {runs.map((run) => {
        const { icon, result, verdict, finished } = describeRun(run);
        const began = t('challenges.list.began', { date: formatDay(run.startDay) });
        return (
          <RunRow
            key={run.id}
            testID="past-run"
            icon={finished ? 'trophy-outline' : icon}
            title={runName(run)}
            detail={`${pair(result, verdict)}\n${began}`}
            onPress={() => navigation.navigate('RunSummary', { id: run.id })}
          />
        );
      })}
      {past.error && <LoadingView error={past.error} onRetry={past.refetch} />}
      {past.hasNextPage && (
        <Button look="plain" label={t('challenges.list.earlier')} onPress={past.fetchNextPage} />
      )}
    </>
  );
}
