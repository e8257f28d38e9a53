import { t } from 'i18next';
import { Button } from '@/components/common/Button';
import type { RunType } from '@/domain/challenges/counts';
import type { RunStatus } from '@/domain/challenges/rules';
import { isInPlay, isSummaryDue } from '@/domain/challenges/status';
import type { Run } from '@/domain/records';
import { formatDay } from '@/i18n/format';
import { SharePictureButton } from '../../shared/progress/SharePictureButton';
import { Screen } from '../../shared/Screen';
import { useBests } from '../hooks/useRecords';
import { useRemoveRun } from '../hooks/useRunActions';
import { useWonTiles } from '../hooks/useWonTiles';
import { runName } from '../logic/runWords';
import { describeRun, VIEWS } from '../views';
import type { SummaryProps } from '../views/types';
import { JournalRow } from './JournalRow';
import { RunHistory } from './RunHistory';
import { SummaryFooter } from './SummaryFooter';
import { SummaryHero } from './SummaryHero';

function Details<T extends RunType>({ type, ...props }: SummaryProps<T> & { type: T }) {
  const view = VIEWS[type];
  return <view.Summary {...props} />;
}

interface Props {
  run: Run;
  /** Given while the run is not closed. */
  status?: RunStatus;
  onDone(): void;
}

/** What was won, how it compares, and what can follow. */
export function RunSummary({ run, status, onDone }: Props) {
  const { id, type } = run;
  const view = VIEWS[type];
  const tiles = useWonTiles(run);
  const remove = useRemoveRun();
  const best = useBests()?.[type] ?? 0;
  const otherBest = useBests(id)?.[type];
  const count = run.result ?? 0;
  const { colors, pattern, tones } = tiles;
  const picture = {
    colors,
    pattern,
    tones,
    count,
    caption: view.pictureCaption(run),
    footer: formatDay(run.startDay),
  };
  return (
    <Screen
      title={runName(run)}
      actions={count > 0 && <SharePictureButton picture={picture} />}
      footer={<SummaryFooter run={run} onDone={onDone} />}
    >
      <SummaryHero
        run={run}
        tiles={tiles}
        fresh={!!status && isSummaryDue(status)}
        cheer={otherBest === undefined ? '' : view.cheer(run, otherBest)}
      />
      <RunHistory type={type} current={run} />
      <Details
        type={type}
        run={run}
        status={status}
        best={best}
        journalRow={
          <JournalRow
            entryId={`about-${id}`}
            title={t('challenges.summary.write')}
            detail={t('challenges.summary.writeHint')}
            entry={t('challenges.summary.entry', { name: runName(run), ...describeRun(run) })}
          />
        }
      />
      {!(status && isInPlay(status)) && (
        <Button
          look="plain"
          testID="summary-remove"
          label={t('challenges.remove.action')}
          onPress={() => remove(run, onDone)}
        />
      )}
    </Screen>
  );
}
