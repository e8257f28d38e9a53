import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import type { Run } from '@/domain/records';
import { space } from '@/theme';
import { pair, taskText } from '../logic/runWords';
import { taskSquares } from '../logic/squares';
import { Squares } from './Squares';

/** An event's tasks as squares, then those that are done and no longer open, latest first. */
export function TaskRecord({ run, openDays = [] }: { run: Run; openDays?: readonly number[] }) {
  const done = run.completedDays.filter((day) => !openDays.includes(day)).sort((a, b) => b - a);
  return (
    <Card style={styles.card}>
      <Heading inCard title={t('challenges.season.progress')} />
      <Squares squares={taskSquares(run, openDays)} />
      {done.map((day) => (
        <View key={day} style={styles.task}>
          <Icon name="checkmark" size={18} />
          <Typography kind="caption" tone="muted" style={styles.text}>
            {pair(t('challenges.day', { day }), taskText(run.eventId, day))}
          </Typography>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  task: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
