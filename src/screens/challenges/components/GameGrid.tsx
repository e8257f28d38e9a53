import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { Figure } from '@/components/common/Figure';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { useInView } from '@/components/layout/inView';
import { KeyframeView } from '@/components/motion/KeyframeView';
import { GAME_DAY_NUMBERS, type GameMark } from '@/domain/challenges/game';
import { motionMs, radius, space, themed, useTextScale } from '@/theme';

const COLUMNS = 5;
const ROWS = GAME_DAY_NUMBERS.filter((day) => day % COLUMNS === 1).map((first) =>
  GAME_DAY_NUMBERS.slice(first - 1, first - 1 + COLUMNS),
);
const STAMP = { scale: [0, 1.8, 1], rotate: [-30, 10, 0] };

interface CellProps {
  day: number;
  mark: GameMark;
  count: number | undefined;
  current: boolean;
  /** Follows another missed day. Only the first of a gap says the word, so that none scolds. */
  quiet: boolean;
  preview?: boolean;
  onOpen?(day: number): void;
}

function Cell(props: CellProps) {
  const { day, mark, count, current, quiet, preview, onOpen } = props;
  const styles = useStyles();
  const scale = Math.min(useTextScale(), 1.4);
  const [firstMark] = useState(mark);
  const testID = useInView() && !preview ? `game-day-${day}` : undefined;
  const played = count !== undefined && mark !== 'ahead';
  const values = { day, count: count ?? 0, mark: t(`challenges.game.marks.${mark}`) };
  const label = t(played ? 'challenges.game.cellWithCount' : 'challenges.game.cell', values);
  const style = [styles.cell, styles[mark], current && styles.current];
  const ink = mark === 'met' ? 'onPrimary' : mark === 'today' ? 'text' : 'muted';

  const face = (
    <>
      <Figure size={17 * scale} tone={ink}>
        {day}
      </Figure>
      {mark === 'met' && (
        <KeyframeView playOnMount={firstMark !== 'met'} frames={STAMP} durationMs={motionMs.arrive}>
          <Icon name="checkmark" size={16} tone={ink} />
        </KeyframeView>
      )}
      {(mark === 'today' || (mark === 'missed' && !quiet)) && (
        <Figure size={Math.min(13, 11 * scale)} tone="muted" style={styles.note}>
          {values.mark}
        </Figure>
      )}
    </>
  );
  return played && onOpen ? (
    <Tappable testID={testID} label={label} style={style} onPress={() => onOpen(day)}>
      {face}
    </Tappable>
  ) : (
    <View testID={testID} accessible role="img" aria-label={label} style={style}>
      {face}
    </View>
  );
}

interface Props {
  marks: readonly GameMark[];
  dayCounts?: readonly number[];
  today?: number;
  /** Shows a game that has not been started. */
  preview?: boolean;
  onOpen?(day: number): void;
}

export function GameGrid({ marks, dayCounts, today, preview, onOpen }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {ROWS.map((days) => (
        <View key={days[0]} style={styles.row}>
          {days.map((day) => (
            <Cell
              key={day}
              day={day}
              mark={marks[day - 1] ?? 'ahead'}
              count={dayCounts?.[day - 1]}
              current={day === today}
              quiet={marks[day - 2] === 'missed'}
              preview={preview}
              onOpen={onOpen}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  grid: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  cell: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  met: { backgroundColor: colors.primary, borderColor: colors.primary },
  missed: { backgroundColor: colors.page, borderColor: colors.outline, borderStyle: 'dashed' },
  today: {},
  ahead: {},
  current: { borderColor: colors.primary, boxShadow: `0 0 0 1.5px ${colors.primary}` },
  note: { letterSpacing: 0 },
}));
