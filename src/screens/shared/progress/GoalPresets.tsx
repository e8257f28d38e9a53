import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { startGoal } from '@/application/progress';
import { Chip, Chips } from '@/components/common/Chip';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { type GoalPreset, goalPresets } from '@/domain/progress/goalPresets';
import { useApp } from '../hooks/useApp';
import { useAttempt } from '../hooks/useAttempt';
import { useToday } from '../hooks/useLiveState';

/** Goals that start with one tap. */
export function GoalPresets({ onStarted }: { onStarted?(): void }) {
  const app = useApp();
  const attempt = useAttempt();
  const guard = useDoubleTapGuard();
  const today = useToday();

  function start(preset: GoalPreset) {
    guard();
    void attempt(() => startGoal(app, preset).then(onStarted));
  }

  return (
    <Chips style={styles.chips}>
      {goalPresets(today).map((preset) => (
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
