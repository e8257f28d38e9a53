import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { readGoalCount } from '@/application/liveState/snapshot';
import { startGoal } from '@/application/progress';
import { Chip, Chips } from '@/components/common/Chip';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { calendarYear, type GoalPreset, goalPresets } from '@/domain/progress/goalPresets';
import { useApp } from '../hooks/useApp';
import { useAttempt } from '../hooks/useAttempt';
import { useToday } from '../hooks/useLiveState';
import { useRead } from '../hooks/useRead';

/** Goals that start with one tap. */
export function GoalPresets({ onStarted }: { onStarted?(): void }) {
  const app = useApp();
  const attempt = useAttempt();
  const guard = useDoubleTapGuard();
  const today = useToday();
  const { data: thisYear = 0 } = useRead(['thisYear', today], async (tables) =>
    readGoalCount(tables, calendarYear(today), await tables.records.live('startingCount')),
  );

  function start(preset: GoalPreset) {
    guard();
    void attempt(() => startGoal(app, preset).then(onStarted));
  }

  return (
    <Chips style={styles.chips}>
      {goalPresets(today, thisYear).map((preset) => (
        <Chip
          key={preset.name}
          testID={`goal-preset-${preset.name}`}
          label={t(`progress.goal.presets.${preset.name}`, {
            target: preset.target,
            year: today.slice(0, 4),
          })}
          onPress={() => start(preset)}
          style={styles.chip}
        />
      ))}
    </Chips>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: 6 },
});
