import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import type { Run } from '@/domain/records';
import { space } from '@/theme';
import { pair, taskText } from '../logic/runText';

interface Props {
  run: Run;
  openDays?: readonly number[];
  children?: ReactNode;
}

/** The tasks that are done and no longer open, latest first. */
export function TaskRecord({ run, openDays = [], children }: Props) {
  const done = run.completedDays.filter((day) => !openDays.includes(day)).sort((a, b) => b - a);
  return (
    <Card style={styles.card}>
      <Heading inCard title={t('challenges.season.progress')} />
      {children}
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
