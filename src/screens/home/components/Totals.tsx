import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { type LiveState, loggedToday } from '@/application/liveState/liveState';
import { Figure } from '@/components/common/Figure';
import { startOfWeek } from '@/domain/days';
import { weekTotal } from '@/domain/progress/tally';
import { formatNumber } from '@/i18n/format';
import { SELF_CONTAINED, type, useTextScale } from '@/theme';
import { useDeferredLiveState, useLiveState } from '../../shared/hooks/useLiveState';

const week = ({ tally, today, weekStart }: LiveState) =>
  weekTotal(tally.days, startOfWeek(today, weekStart));

const TOTALS = [
  { name: 'today', select: loggedToday },
  { name: 'week', select: week },
  { name: 'all', select: ({ tally }: LiveState) => tally.total },
] as const;

/** Today's count leads while the words stand beside the counts. */
const SIZE = { lead: 30, count: 20, label: 13 };
const MOST_SHRUNK = 0.86;
const GAP = { least: 12, most: 24 };
/** The width of a digit and of a letter, as parts of the font size. */
const [DIGIT, LETTER] = [0.64, 0.62];

const sum = (values: number[]) => values.reduce((all, one) => all + one);
/** In digits. A separator is half of one. */
const lengthOf = (count: number) => (String(count).length + formatNumber(count).length) / 2;
/** In letters. A narrow one, or a space, is half of one. */
const lettersIn = (text: string) => (text.length + text.replace(/[fijlrt ’]/g, '').length) / 2;

function Count({ select }: { select(state: LiveState): number }) {
  return formatNumber(useLiveState(select));
}

/** The three counts in one line. Their words go under them when they would not fit beside them. */
export function Totals({ width, large }: { width: number; large: boolean }) {
  const wanted = Math.min(useTextScale() * (large ? 1.2 : 1), 1.3);
  const lengths = useDeferredLiveState(
    useShallow((state: LiveState) => TOTALS.map(({ select }) => lengthOf(select(state)))),
  );
  const labels = TOTALS.map(
    ({ name }) => lettersIn(t(`home.totals.${name}`)) * SIZE.label * LETTER,
  );
  const inLine =
    sum(labels) + sum(lengths.map((one, at) => one * DIGIT * (at ? SIZE.count : SIZE.lead) + 5));
  const stacked = sum(
    lengths.map((one, at) => Math.max(one * DIGIT * SIZE.count, labels[at] ?? 0)),
  );
  const room = width - 2 * GAP.least;
  const beside = inLine * wanted * MOST_SHRUNK <= room;
  const needed = beside ? inLine : stacked;
  const scale = Math.min(wanted, room / needed);
  const gap = Math.min(GAP.most, (width - needed * scale) / 2);
  return (
    <View style={[styles.line, { width }]}>
      <View style={[styles.beside, { gap }]}>
        {TOTALS.map(({ name, select }, at) => (
          <View key={name} accessible style={beside && styles.beside}>
            <Figure
              testID={`total-${name}`}
              size={(beside && !at ? SIZE.lead : SIZE.count) * scale}
            >
              <Count select={select} />
            </Figure>
            <Figure size={SIZE.label * scale} tone="muted" style={styles.label}>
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
  beside: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
  label: { fontFamily: type.caption.fontFamily, letterSpacing: 0 },
});
