import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Figure } from '@/components/common/Figure';
import { useColumn } from '@/components/layout/useColumn';
import { formatNumber } from '@/i18n/format';
import { space } from '@/theme';
import { useBoard } from '../../shared/hooks/useBoard';

const LARGEST = 56;
/** A numeral's width, as a part of its size. */
const NUMERAL_WIDTH = 0.66;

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
      <Figure
        testID="insights-total"
        tone="accent"
        size={Math.min(LARGEST, room / (text.length * NUMERAL_WIDTH))}
      >
        {text}
      </Figure>
      <Copy tone="onHero">
        {total ? t('insights.gone', { count: total }) : t('insights.goneNone')}
      </Copy>
    </Card>
  );
}
