import { t } from 'i18next';
import { useDeferredValue } from 'react';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Tiles } from '@/components/common/Tiles';
import { Typography } from '@/components/common/Typography';
import { categoryOf } from '@/domain/catalog';
import type { AttackStatus } from '@/domain/challenges/attack';
import type { RunCounts } from '@/domain/challenges/counts';
import { formatDay, formatNumber } from '@/i18n/format';
import { useCatalog } from '../../shared/hooks/useLiveState';
import { useSpokenCount } from '../hooks/useSpokenCount';
import { countTiles, patternOfRun, withColumns } from '../logic/runTiles';
import { FigureTiles } from '@/components/common/FigureTiles';
import { PlayHero } from './PlayHero';

const figures = ({ count, run }: Pick<RunCounts, 'count' | 'run'>) =>
  t('common.xOfY', { x: count, y: run.target ?? 0 });

function stageOf(fraction: number) {
  if (fraction === 0) return 'first';
  return fraction <= 0.5 ? 'early' : fraction < 0.8 ? 'half' : 'last';
}

interface Props {
  status: AttackStatus;
}

function AttackDetails({ status }: Props) {
  const { run, count, target, pace, fraction, live } = status;
  const color = categoryOf(useCatalog(), run.categoryId)?.color;
  return (
    <>
      {pace && (
        <FigureTiles
          tiles={[
            {
              label: t('challenges.attack.daysLeftTile', { count: pace.daysLeft }),
              value: formatNumber(pace.daysLeft),
            },
            { label: t('challenges.attack.perDayTile'), value: formatNumber(pace.perDay) },
          ]}
        />
      )}
      <Card>
        <Heading inCard title={t('challenges.attack.board')} aside={figures(status)} />
        <Tiles {...withColumns(countTiles(count, target, patternOfRun(run), color))} />
        {live && (
          <Typography kind="caption" tone="muted">
            {t(`challenges.attack.stages.${stageOf(fraction)}`)}
          </Typography>
        )}
      </Card>
    </>
  );
}

/** What is under the +1 follows a frame behind, so that a tap's count paints first. */
export function AttackPlay({ status }: Props) {
  const { run, itemsLeft, fraction } = status;
  return (
    <>
      <PlayHero
        fraction={fraction}
        categoryId={run.categoryId ?? undefined}
        spokenCount={useSpokenCount(run.id, figures)}
        above={
          run.endDay
            ? t('challenges.attack.until', { date: formatDay(run.endDay, 'short') })
            : t('challenges.attack.noDeadline')
        }
        headline={
          itemsLeft
            ? t('challenges.attack.toGo', { count: itemsLeft })
            : t('challenges.attack.reached')
        }
        won={itemsLeft === 0}
        below={figures(status)}
      />
      <AttackDetails status={useDeferredValue(status)} />
    </>
  );
}
