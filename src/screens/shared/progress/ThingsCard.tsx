import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Things } from '@/application/progress/selection';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { iconElement } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import type { Selection } from '@/domain/progress/selection';
import { formatNumber } from '@/i18n/format';
import { MIN_TOUCH_SIZE, radius, space, themed, useColors } from '@/theme';

const ARROWS = [
  ['previous', 'chevron-back'],
  ['next', 'chevron-forward'],
] as const;

interface Props {
  testID: string;
  totalTestID?: string;
  title: string;
  things: Things;
  /** Where the arrows lead. With neither way open, there are none. */
  arrows?: { previous?: Selection; next?: Selection; onTurn(to: Selection): void };
  /** Stands in the place of arrows. */
  action?: ReactNode;
  /** The tiles, and any lines under them. */
  children: ReactNode;
}

/** A selection's name and total, over its tiles. */
export function ThingsCard({
  testID,
  totalTestID,
  title,
  things,
  arrows,
  action,
  children,
}: Props) {
  const styles = useStyles();
  const { onHero } = useColors();
  const { total, target, unit } = things;
  return (
    <Card hero testID={testID} style={styles.card}>
      <View style={styles.head}>
        <View aria-live="polite" style={styles.words}>
          <Typography kind="overline" tone="onHeroMuted" style={styles.title}>
            {title}
          </Typography>
          <Figure testID={totalTestID} size={40} tone="accent">
            {formatNumber(total)}
          </Figure>
          <Typography kind="label" tone="onHero" maxFontSizeMultiplier={1.5}>
            {target
              ? t('progress.ofTarget', { target })
              : t('progress.afterTotal', { count: total })}
          </Typography>
        </View>
        {action}
        {(arrows?.previous || arrows?.next) &&
          ARROWS.map(([way, icon]) => {
            const to = arrows[way];
            return (
              <Tappable
                key={way}
                testID={`${things.selection.number ? 'sheet' : 'period'}-${way}`}
                label={t(`progress.${way}`)}
                disabled={!to}
                onPress={() => to && arrows.onTurn(to)}
                style={styles.arrow}
              >
                {iconElement(icon, 20, onHero)}
              </Tappable>
            );
          })}
      </View>
      {children}
      {unit > 1 && (
        <Typography kind="caption" tone="onHeroMuted">
          {t('progress.wall.unit', { count: unit })}
        </Typography>
      )}
    </Card>
  );
}

const useStyles = themed((colors) => ({
  card: { gap: 2 },
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  title: { width: '100%' },
  arrow: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.heroLine,
  },
}));
