import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import type { RunStatus } from '@/domain/challenges/rules';
import { formatDay } from '@/i18n/format';
import { SharePictureButton } from '../../shared/progress/SharePictureButton';
import { Screen } from '../../shared/Screen';
import { useBest } from '../hooks/useRecords';
import { useRemoveRun } from '../hooks/useRunActions';
import { useWonTiles } from '../hooks/useWonTiles';
import { runName } from '../logic/runText';
import { describeRun, viewOf } from '../views';
import { JournalRow } from './JournalRow';
import { RunHistory } from './RunHistory';
import { SummaryFooter } from './SummaryFooter';
import { SummaryHero } from './SummaryHero';

interface Props {
  status: RunStatus;
  /** Stands under the result. */
  children: ReactNode;
  onDone(): void;
}

/** What was won, how it compares, and what can follow. */
export function RunSummary({ status, children, onDone }: Props) {
  const { run, type, count } = status;
  const view = viewOf(status);
  const tiles = useWonTiles(status);
  const remove = useRemoveRun();
  const best = useBest(type) ?? 0;
  const earlierBest = useBest(type, run);
  const { colors, pattern, tones } = tiles;
  const picture = {
    colors,
    pattern,
    tones,
    count,
    caption: view.pictureCaption(status),
    footer: formatDay(run.startDay),
  };
  return (
    <Screen
      title={runName(run)}
      actions={count > 0 && <SharePictureButton picture={picture} />}
      footer={<SummaryFooter run={run} onDone={onDone} />}
    >
      <SummaryHero
        status={status}
        tiles={tiles}
        cheer={earlierBest === undefined ? '' : view.cheer(status, earlierBest)}
      />
      {children}
      <RunHistory type={type} current={status} />
      <view.Summary
        status={status}
        best={best}
        journalRow={
          <JournalRow
            entryId={`about-${run.id}`}
            title={t('challenges.summary.write')}
            detail={t('challenges.summary.writeHint')}
            entry={t('challenges.summary.entry', { name: runName(run), ...describeRun(status) })}
          />
        }
      />
      <Button
        variant="plain"
        testID="summary-remove"
        label={t('challenges.remove.action')}
        onPress={() => remove(run, onDone)}
      />
    </Screen>
  );
}
