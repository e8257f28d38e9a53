import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { WallData } from '@/application/progress/wall';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Typography } from '@/components/common/Typography';
import { space } from '@/theme';
import type { WallOf } from '../hooks/useCounts';
import { ColorKey } from './ColorKey';
import { Wall } from './Wall';

interface Props {
  title: string;
  aside?: string;
  wall: WallData;
  mark?: number;
  of?: WallOf;
  /** A line under the tiles. */
  children?: ReactNode;
}

function hintFor({ categoryIds, unit }: WallData) {
  if (unit > 1) return t('progress.wall.unit', { count: unit });
  return t(categoryIds.length ? 'progress.wall.open' : 'progress.wall.empty');
}

export function WallCard({ title, aside, wall, mark, of, children }: Props) {
  return (
    <Card testID="wall" style={styles.card}>
      <Heading inCard title={title} aside={aside} />
      <Wall wall={wall} mark={mark} of={of} />
      {children}
      <ColorKey categoryIds={wall.categoryIds} />
      <Typography kind="caption" tone="muted">
        {hintFor(wall)}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md } });
