import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Button } from '@/components/common/Button';
import { Heading } from '@/components/common/Heading';
import { LoadingView } from '@/components/common/LoadingView';
import type { RunType } from '@/domain/challenges/counts';
import { RUN_TYPES } from '@/domain/challenges/rules';
import { formatDay, formatNumber } from '@/i18n/format';
import { usePastRuns } from '../hooks/useRecords';
import { pair, runName } from '../logic/runText';
import { describeRun } from '../views';
import { FigureTiles } from './FigureTiles';
import { RunRow } from './RunRow';

/** Personal bests and history. */
export function PastRuns({ bests }: { bests: Partial<Record<RunType, number>> }) {
  const navigation = useNavigation();
  const { runs, ...past } = usePastRuns();
  const tiles = RUN_TYPES.filter((type) => type !== 'seasonal').flatMap((type) =>
    bests[type]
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
      {runs.map((status) => {
        const { run } = status;
        const { icon, result, verdict, finished } = describeRun(status);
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
      {past.readMore && (
        <Button variant="plain" label={t('challenges.list.earlier')} onPress={past.readMore} />
      )}
    </>
  );
}
