import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { readGoalCount } from '@/application/liveState/readGoals';
import { saveGoal } from '@/application/progress/commands';
import { Chip, Chips } from '@/components/common/Chip';
import {
  calendarMonth,
  calendarYear,
  type GoalPreset,
  goalPresets,
} from '@/domain/progress/goalPresets';
import { useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { useUndoable } from '../../shared/hooks/useUndoable';

/** Goals that start with one tap. */
export function GoalPresets({ onStarted }: { onStarted?(): void }) {
  const undoable = useUndoable();
  const today = useToday();
  const { data: soFar = { year: 0, month: 0 } } = useRead(['soFar', today], async (tables) => {
    const starts = await tables.records.live('startingCount');
    const count = (preset: GoalPreset) => readGoalCount(tables, preset, starts);
    return { year: await count(calendarYear(today)), month: await count(calendarMonth(today)) };
  });

  const start = (preset: GoalPreset) =>
    undoable((app) => saveGoal(app, preset), t('goals.set'), onStarted);

  return (
    <Chips style={styles.chips}>
      {goalPresets(today, soFar).map((preset) => (
        <Chip
          key={preset.name}
          testID={`goal-preset-${preset.name}`}
          label={t(`goals.presets.${preset.name === 'nextYear' ? 'year' : preset.name}`, {
            target: preset.target,
            year: preset.startDay.slice(0, 4),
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
