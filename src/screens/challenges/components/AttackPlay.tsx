import { t } from 'i18next';
import { memo, useDeferredValue } from 'react';
import { Action } from '@/components/common/Action';
import { Copy } from '@/components/common/Copy';
import type { AttackStanding } from '@/domain/challenges/attack';
import type { RunFacts } from '@/domain/challenges/facts';
import { formatDay, formatNumber } from '@/i18n/format';
import { useSpokenCount } from '../hooks/useSpokenCount';
import { AttackBoard } from './AttackBoard';
import { FigureTiles } from './FigureTiles';
import { PlayHero } from './PlayHero';
import { RunExit } from './RunExit';
import { StartShield } from './TapShield';

const figures = ({ count, run }: Pick<RunFacts, 'count' | 'run'>) =>
  t('common.xOfY', { x: count, y: run.target ?? 0 });

function stageOf(fraction: number) {
  if (fraction === 0) return 'first';
  return fraction <= 0.5 ? 'early' : fraction < 0.8 ? 'half' : 'last';
}

interface Props {
  standing: AttackStanding;
  /** Must keep its identity. */
  onPlanAnother(): void;
}

const Campaign = memo(function Campaign({ standing, onPlanAnother }: Props) {
  const { run, count, pace, fraction, live } = standing;
  return (
    <StartShield run={run}>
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
      <AttackBoard run={run} count={count}>
        {live && (
          <Copy kind="caption" tone="muted">
            {t(`challenges.attack.stages.${stageOf(fraction)}`)}
          </Copy>
        )}
      </AttackBoard>
      {live && (
        <Action
          look="outline"
          testID="attack-another"
          label={t('challenges.attack.another')}
          onPress={onPlanAnother}
        />
      )}
      <RunExit run={run} live={live} />
    </StartShield>
  );
});

/** What is under the +1 follows a frame behind, so that a tap's count paints first. */
export function AttackPlay({ standing, onPlanAnother }: Props) {
  const { run, itemsLeft, fraction } = standing;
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
        below={figures(standing)}
      />
      <Campaign standing={useDeferredValue(standing)} onPlanAnother={onPlanAnother} />
    </>
  );
}
