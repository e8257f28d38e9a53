import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { type LiveState, loggedToday } from '@/application/liveState/liveState';
import { Figure } from '@/components/common/Figure';
import { startOfWeek } from '@/domain/days';
import { weekTotal } from '@/domain/progress/tally';
import { formatNumber } from '@/i18n/format';
import { SELF_CONTAINED, space, type, useTextScale } from '@/theme';
import { useDeferredLiveState, useLiveState } from '../../shared/hooks/useLiveState';

const week = ({ tally, today, weekStart }: LiveState) =>
  weekTotal(tally.days, startOfWeek(today, weekStart));

const TOTALS = [
  { name: 'today', size: 28, select: loggedToday },
  { name: 'week', size: 19, select: week },
  { name: 'all', size: 19, select: ({ tally }: LiveState) => tally.total },
] as const;

const LABEL_SIZE = 13;
const GAP = 14;
/** The width of a digit and of an average letter, as parts of the font size. */
const [DIGIT, LETTER] = [0.65, 0.5];

const sum = (values: number[]) => values.reduce((all, one) => all + one);

function Count({ select }: { select(state: LiveState): number }) {
  return formatNumber(useLiveState(select));
}

/** The three counts in one line. Their words go under them when they would not fit beside them. */
export function Totals({ width }: { width: number }) {
  const textScale = Math.min(useTextScale(), 1.3);
  const digits = useDeferredLiveState((state) =>
    TOTALS.map(({ select }) => String(select(state)).length).join(),
  ).split(',');
  const widths = TOTALS.map(({ name, size }, index) => ({
    figure: Number(digits[index]) * size * DIGIT + space.xs,
    label: t(`home.totals.${name}`).length * LABEL_SIZE * LETTER,
  }));
  const room = width - 2 * GAP;
  const beside = sum(widths.map(({ figure, label }) => figure + label)) * textScale <= room;
  const under = sum(widths.map(({ figure, label }) => Math.max(figure, label)));
  const scale = Math.min(textScale, room / under);
  return (
    <View style={[styles.line, { width }]}>
      <View style={[styles.totals, !beside && { gap: Math.min(28, (width - under * scale) / 2) }]}>
        {TOTALS.map(({ name, size, select }) => (
          <View key={name} accessible style={beside && styles.beside}>
            <Figure testID={`total-${name}`} size={size * scale}>
              <Count select={select} />
            </Figure>
            <Figure size={LABEL_SIZE * scale} tone="muted" style={styles.label}>
              {t(`home.totals.${name}`)}
            </Figure>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...SELF_CONTAINED, alignSelf: 'stretch', justifyContent: 'center' },
  totals: { flexDirection: 'row', alignItems: 'baseline', gap: GAP },
  beside: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  label: { fontFamily: type.caption.fontFamily, letterSpacing: 0 },
});
