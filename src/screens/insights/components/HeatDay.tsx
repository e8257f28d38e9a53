import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Figure } from '@/components/common/Figure';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import { fittedSize } from '@/components/fittedSize';
import type { Day } from '@/domain/days';
import { heatLevel } from '@/domain/insights/periods';
import { formatDay, formatNumber } from '@/i18n/format';
import { space, themed, useColors, useTextScale } from '@/theme';
import { useToday } from '../../shared/hooks/useLiveState';

interface Props {
  day: Day;
  total: number;
  busiest: number;
  width: number;
}

const EDGE = 2;

export function HeatDay({ day, total, busiest, width }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation();
  const today = useToday();
  const scale = useTextScale();
  const level = heatLevel(total, busiest);
  const ink = level ? (`onHeat${level}` as const) : 'muted';
  const name = formatDay(day, 'weekdayFull');
  const figure = t('logging.quantity', { count: total });
  return (
    <Tappable
      testID={`heat-day-${day}`}
      label={t('common.labelled', {
        label: day === today ? t('insights.todayIs', { day: name }) : name,
        value: t('common.items', { count: total }),
      })}
      disabled={day > today && total === 0}
      onPress={() => navigation.navigate('ItemGroup', { day })}
      style={[
        styles.day,
        { minHeight: 16 + 34 * scale },
        level && { backgroundColor: colors[`heat${level}`] },
        day === today && styles.today,
      ]}
    >
      <Typography kind="caption" tone={ink}>
        {formatNumber(Number(day.slice(8)))}
      </Typography>
      {level && (
        <Figure tone={ink} size={fittedSize(figure, width - 2 * EDGE, 13 * scale)}>
          {figure}
        </Figure>
      )}
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  // The edge in the card's colour parts the days without shrinking what can be tapped.
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: space.xs,
    borderRadius: 10,
    borderWidth: EDGE,
    borderColor: colors.card,
  },
  today: { borderColor: colors.text },
}));
