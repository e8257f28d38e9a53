import { t } from 'i18next';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { Typography } from '@/components/common/Typography';
import { fittedSize } from '@/components/fittedSize';
import { useColumn } from '@/components/layout/useColumn';
import { formatNumber } from '@/i18n/format';
import { space } from '@/theme';
import { useLiveState } from '../../shared/hooks/useLiveState';
import { useWaiting } from '../../shared/items/useWaiting';

const LARGEST = 56;

export function TotalCard() {
  const total = useLiveState((liveState) => liveState.tally.total);
  const startingCount = useLiveState((liveState) => liveState.tally.startingCount);
  const waiting = useWaiting();
  const room = useColumn().innerWidth - 2 * space.lg;
  const text = formatNumber(total);
  return (
    <Card hero accessible>
      <Typography kind="overline" tone="onHeroMuted">
        {t('insights.allTime')}
      </Typography>
      <Figure testID="insights-total" tone="accent" size={fittedSize(text, room, LARGEST)}>
        {text}
      </Figure>
      <Typography tone="onHero">
        {total ? t('insights.gone', { count: total }) : t('insights.goneNone')}
      </Typography>
      {waiting && (
        <Typography kind="caption" tone="onHeroMuted">
          {t('insights.goneSoon', { count: waiting.things })}
        </Typography>
      )}
      {startingCount > 0 && (
        <Typography kind="caption" tone="onHeroMuted">
          {t('progress.start.counted', { count: startingCount })}
        </Typography>
      )}
    </Card>
  );
}
