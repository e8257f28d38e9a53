import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '@/components/common/Figure';
import { Tappable } from '@/components/common/Tappable';
import { useInView } from '@/components/layout/inView';
import { KeyframeView } from '@/components/motion/KeyframeView';
import { GAME_DAY_NUMBERS, type GameMark, type GameStatus } from '@/domain/challenges/game';
import { motionMs, radius, themed, useTextScale } from '@/theme';
import { gameDayColor } from '../logic/runTiles';

const COLUMNS = 6;
/** Leaves each day 44 points on the narrowest phone. */
const GAP = 6;
const ROWS = GAME_DAY_NUMBERS.filter((day) => day % COLUMNS === 1).map((first) =>
  GAME_DAY_NUMBERS.slice(first - 1, first - 1 + COLUMNS),
);
const STAMP = { scale: [0.3, 1.2, 1], rotate: [-90, 10, 0] };
const INKS = { met: 'onAccent', today: 'text', missed: 'text', ahead: 'muted' } as const;

/** Each four leaves make a flower. */
const leansRight = (day: number) => (day + Math.ceil(day / COLUMNS)) % 2 === 1;

interface CellProps {
  day: number;
  mark: GameMark;
  count: number | undefined;
  current: boolean;
  /** It went by after the day at which the game waits, and so looks like one still to come. */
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
  const look = quiet && mark !== 'met' ? 'ahead' : mark;
  const style = [styles.cell, styles[look], current && styles.current];

  const face = (
    <>
      {mark === 'met' && (
        <KeyframeView
          playOnMount={firstMark !== 'met'}
          frames={STAMP}
          durationMs={motionMs.arrive}
          style={[styles.tile, { backgroundColor: gameDayColor(day) }]}
        >
          <View style={[styles.leaf, leansRight(day) ? styles.right : styles.left]} />
        </KeyframeView>
      )}
      <Figure size={17 * scale} tone={INKS[look]}>
        {day}
      </Figure>
      {(look === 'today' || look === 'missed') && (
        <Figure size={11} tone="muted" style={styles.note}>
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

/** Without a status, it shows a game that would start today. */
export function GameGrid({ status, onOpen }: { status?: GameStatus; onOpen?(day: number): void }) {
  const styles = useStyles();
  const marks: GameMark[] = status?.marks ?? ['today'];
  const today = status ? status.live && status.day : 1;
  const lastPlayed = today || marks.lastIndexOf('met') + 2;
  return (
    <View style={styles.grid}>
      {ROWS.map((days) => (
        <View key={days[0]} style={styles.row}>
          {days.map((day) => (
            <Cell
              key={day}
              day={day}
              mark={marks[day - 1] ?? 'ahead'}
              count={status?.days[day - 1]?.count}
              current={day === today}
              quiet={day > lastPlayed}
              preview={!status}
              onOpen={onOpen}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  grid: { gap: GAP, width: '100%', maxWidth: 480, alignSelf: 'center' },
  row: { flexDirection: 'row', gap: GAP },
  cell: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  tile: { position: 'absolute', inset: -1, borderRadius: 8, overflow: 'hidden' },
  leaf: { ...StyleSheet.absoluteFill, backgroundColor: colors.onHero, opacity: 0.55 },
  right: { borderTopLeftRadius: radius.round, borderBottomRightRadius: radius.round },
  left: { borderTopRightRadius: radius.round, borderBottomLeftRadius: radius.round },
  met: {},
  missed: { borderColor: colors.primary, borderStyle: 'dashed' },
  today: {},
  ahead: {},
  current: { borderColor: colors.primary, boxShadow: `0 0 0 1.5px ${colors.primary}` },
  note: { letterSpacing: 0 },
}));
