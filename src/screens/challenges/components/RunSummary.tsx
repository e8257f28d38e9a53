import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Menu } from '@/components/common/Menu';
import type { RunStatus } from '@/domain/challenges/rules';
import { formatDay, formatNumber } from '@/i18n/format';
import { useStackNavigation } from '../../routes';
import { ButtonRow } from '../../shared/ButtonRow';
import { useCatalog } from '../../shared/hooks/useLiveState';
import { SharePictureButton } from '../../shared/progress/SharePictureButton';
import { Screen } from '../../shared/Screen';
import { useBest, useEdition } from '../hooks/useRecords';
import { useRemoveRun, useStartRun } from '../hooks/useRunActions';
import { useWonTiles } from '../hooks/useWonTiles';
import { runName } from '../logic/runText';
import { describeRun, viewOf } from '../views';
import { JournalRow } from '../../shared/challenges/JournalRow';
import { FigureTiles } from '@/components/common/FigureTiles';
import { RunHistory } from './RunHistory';
import { SummaryHero } from './SummaryHero';

interface Props {
  status: RunStatus;
  /** Stands under the result. */
  children: ReactNode;
  onDone(): void;
}

function Footer({ status, onDone }: Omit<Props, 'children'>) {
  const { run, type } = status;
  const navigation = useStackNavigation();
  const start = useStartRun(type);
  const { edition, phase } = useEdition();
  const openEventId = phase === 'open' ? edition.id : null;
  const again = viewOf(status).again(run, { catalog: useCatalog(), openEventId });
  return (
    <ButtonRow
      buttons={[
        !!again && {
          variant: 'outline',
          testID: 'summary-again',
          label: t('challenges.summary.again'),
          onPress: () => start(again, () => navigation.popTo('Challenge', { type })),
        },
        { variant: 'primary', testID: 'summary-done', label: t('common.done'), onPress: onDone },
      ]}
    />
  );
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
      actions={
        <>
          {count > 0 && <SharePictureButton picture={picture} />}
          <Menu
            testID="summary-menu"
            actions={[
              {
                testID: 'summary-remove',
                icon: 'trash-outline',
                label: t('challenges.remove.action'),
                danger: true,
                onPress: () => remove(run, onDone),
              },
            ]}
          />
        </>
      }
      footer={<Footer status={status} onDone={onDone} />}
    >
      <SummaryHero
        status={status}
        tiles={tiles}
        cheer={earlierBest === undefined ? '' : view.cheer(status, earlierBest)}
      />
      {children}
      <JournalRow
        entryId={`about-${run.id}`}
        title={t('challenges.summary.write')}
        detail={t('challenges.summary.writeHint')}
        entry={t('challenges.summary.entry', { name: runName(run), ...describeRun(status) })}
      />
      <view.Summary status={status} />
      <RunHistory type={type} current={status} />
      <FigureTiles
        tiles={[
          view.figure?.(status),
          best > 0 && { label: t('challenges.summary.best'), value: formatNumber(best) },
        ]}
      />
    </Screen>
  );
}
