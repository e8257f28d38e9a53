import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { LinkRow } from '@/components/common/LinkRow';
import { GAME_DAY_NUMBERS, GAME_DAYS } from '@/domain/challenges/game';
import { itemsPerMinute } from '@/domain/challenges/sprint';
import { awaitsChoice, isRepairable, type RunStatus } from '@/domain/challenges/status';
import type { Run } from '@/domain/records';
import { formatDay, formatNumber } from '@/i18n/format';
import { useRead } from '../../shared/hooks/useRead';
import { useBests } from '../hooks/useRecords';
import { cheerText, resultText, runName, verdictText } from '../logic/runWords';
import { AttackBoard } from './AttackBoard';
import { FigureTiles } from './FigureTiles';
import { GameDays } from './GameDays';
import { GameGrid } from './GameGrid';
import { JournalRow } from './JournalRow';
import { MissedDay } from './MissedDay';
import { SummaryHero } from './SummaryHero';
import { TaskRecord } from './TaskRecord';

interface Props {
  /** With its state and result, whether or not they are stored yet. */
  run: Run;
  /** Given while the run is not closed. */
  status?: RunStatus;
  fresh: boolean;
}

function Write({ run }: Pick<Props, 'run'>) {
  const words = { name: runName(run), result: resultText(run), verdict: verdictText(run) };
  return (
    <JournalRow
      title={t('challenges.summary.write')}
      detail={t('challenges.summary.writeHint')}
      entry={t('challenges.summary.entry', words)}
    />
  );
}

function SprintSummary({ run, status, fresh }: Props) {
  const navigation = useNavigation();
  const { data } = useRead(['runs', 'sprint', run.id], async ({ runs }) => ({
    best: (await runs.sprintCounts(run.id)).best,
    shares: await runs.sprintShares(run),
  }));
  const otherBest = status?.type === 'sprint' ? status.best : data?.best;
  const count = run.result ?? 0;
  return (
    <>
      <SummaryHero
        run={run}
        fresh={fresh}
        cheer={otherBest === undefined ? '' : cheerText(run, otherBest)}
      />
      {run.state === 'completed' && (
        <FigureTiles
          tiles={[
            { label: t('challenges.summary.pace'), value: formatNumber(itemsPerMinute(count)) },
            {
              label: t('challenges.summary.best'),
              value: formatNumber(Math.max(count, otherBest ?? 0)),
            },
          ]}
        />
      )}
      {data?.shares.map((share) => (
        <LinkRow
          key={share.id}
          testID="summary-sort"
          icon="albums-outline"
          title={t('challenges.summary.sort', { count: share.count })}
          detail={t('challenges.summary.sortHint')}
          onPress={() => navigation.navigate('ItemGroup', { runId: share.id })}
        />
      ))}
      <Write run={run} />
    </>
  );
}

function GameSummary({ run, status }: Props) {
  const best = Math.max(useBests()?.minimalist30 ?? 0, run.result ?? 0);
  const met = run.completedDays;
  const open = status?.type === 'minimalist30' ? status : undefined;
  return (
    <>
      <FigureTiles
        tiles={[
          {
            label: t('challenges.summary.daysMet'),
            value: `${formatNumber(met.length)}/${formatNumber(GAME_DAYS)}`,
          },
          { label: t('challenges.summary.best'), value: formatNumber(best) },
        ]}
      />
      <Write run={run} />
      {open && isRepairable(open) && !awaitsChoice(open) && <MissedDay status={open} />}
      {open ? (
        <GameDays status={open} />
      ) : (
        <GameGrid marks={GAME_DAY_NUMBERS.map((day) => (met.includes(day) ? 'met' : 'unplayed'))} />
      )}
    </>
  );
}

function AttackSummary({ run, status }: Props) {
  const navigation = useNavigation();
  const { endDay: day, categoryId } = run;
  return (
    <>
      <AttackBoard run={run} count={run.result ?? 0} />
      {status && isRepairable(status) && day && categoryId && (
        <LinkRow
          testID="attack-repair"
          icon="add-circle-outline"
          title={t('challenges.summary.repair')}
          detail={t('challenges.summary.repairHint', { date: formatDay(day, 'short') })}
          onPress={() => navigation.navigate('ItemEdit', { day, categoryId })}
        />
      )}
      <Write run={run} />
    </>
  );
}

export function Summary(props: Props) {
  const { run, fresh } = props;
  if (run.type === 'sprint') return <SprintSummary {...props} />;
  return (
    <>
      <SummaryHero run={run} fresh={fresh} cheer={cheerText(run, 0)} />
      {run.type === 'minimalist30' && <GameSummary {...props} />}
      {run.type === 'categoryAttack' && <AttackSummary {...props} />}
      {run.type === 'seasonal' && (
        <>
          <Write run={run} />
          <TaskRecord run={run} />
        </>
      )}
    </>
  );
}
