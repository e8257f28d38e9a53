import { t } from 'i18next';
import { View } from 'react-native';
import { TappableCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import type { TappableProps } from '@/components/common/Tappable';
import { Tiles } from '@/components/common/Tiles';
import { Typography } from '@/components/common/Typography';
import { KeyframeView } from '@/components/motion/KeyframeView';
import { daysBetween } from '@/domain/days';
import { SHEET_SIZE } from '@/domain/progress/sheets';
import { motionMs, themed } from '@/theme';
import { useLiveState } from '../../shared/hooks/useLiveState';
import { useSheet } from '../../shared/progress/useSheet';
import { useSheetColors } from '../hooks/useSheetColors';

const LIFT = { scale: [1, 1.07, 1.02], rotate: [0, -3.5, -1.5] };
const FLAT = { scale: [1, 1] };

interface Props {
  number: number;
  columns: number;
  /** It was finished just now. */
  lifted: boolean;
  card: TappableProps;
}

export function FinishedSheet({ number, columns, lifted, card }: Props) {
  const styles = useStyles();
  const recent = useSheetColors(number);
  const startingCount = useLiveState(({ tally }) => tally.startingCount);
  // Things past its end change nothing in it, so later taps do not read it again.
  const { data, colors } = useSheet(number, { total: number * SHEET_SIZE, startingCount });
  const days = data?.days && !data.fromStart && daysBetween(data.days.first, data.days.last) + 1;
  return (
    <KeyframeView
      playOnMount
      frames={lifted ? LIFT : FLAT}
      durationMs={motionMs.arrive}
      style={styles.fill}
    >
      <TappableCard {...card} style={[card.style, styles.card]}>
        <View testID="sheet-done" style={styles.line}>
          <Typography kind="overline" tone="primary" style={styles.texts}>
            {t('progress.sheetDone', { nth: number })}
          </Typography>
          <Icon name="checkmark-circle" size={18} />
        </View>
        <Tiles
          colors={colors?.length === recent.length ? colors : recent}
          columns={columns}
          pattern={number - 1}
        />
        <View style={styles.line}>
          <Typography kind="caption" tone="muted" style={styles.texts}>
            {days ? t('progress.sheetTook', { count: days }) : t('progress.sheetJoins')}
          </Typography>
          <Icon name="chevron-forward" size={14} />
        </View>
      </TappableCard>
    </KeyframeView>
  );
}

const useStyles = themed((colors) => ({
  fill: { flexGrow: 1 },
  card: { borderWidth: 2, borderColor: colors.primary, paddingHorizontal: 11 },
  line: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
}));
