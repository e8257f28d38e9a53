import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Figure } from '@/components/common/Figure';
import { useColumn } from '@/components/layout/useColumn';
import { formatNumber } from '@/i18n/format';
import { space } from '@/theme';
import { useBoard } from '../../shared/hooks/useBoard';
import { fittedSize } from '../logic/fittedSize';

const LARGEST = 56;

export function TotalCard() {
  const { t } = useTranslation();
  const total = useBoard((board) => board.tally.total);
  const room = useColumn().innerWidth - 2 * space.lg;
  const text = formatNumber(total);
  return (
    <Card hero accessible>
      <Copy kind="overline" tone="onHeroMuted">
        {t('insights.allTime')}
      </Copy>
      <Figure testID="insights-total" tone="accent" size={fittedSize(text, room, LARGEST)}>
        {text}
      </Figure>
      <Copy tone="onHero">
        {total ? t('insights.gone', { count: total }) : t('insights.goneNone')}
      </Copy>
    </Card>
  );
}
