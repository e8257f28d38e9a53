import { StyleSheet } from 'react-native';
import { TappableCard } from '@/components/common/Card';
import { LinkRow } from '@/components/common/LinkRow';
import { Tiles } from '@/components/common/Tiles';
import { Typography } from '@/components/common/Typography';
import { useTwoColumns } from '@/components/layout/useColumn';
import { space } from '@/theme';
import type { Face } from '../views/types';

interface Props {
  face: Face;
  title: string;
  detail: string;
  /** Puts a trophy in the chevron's place. */
  won?: boolean;
  onPress(): void;
  testID: string;
}

/** A challenge or a goal in a list, with four tiles of its own. */
export function FaceRow({ face: { color, pattern }, won, ...row }: Props) {
  const colors = [color, color, color, color];
  return (
    <LinkRow
      {...row}
      leading={<Tiles colors={colors} columns={2} pattern={pattern} style={styles.face} />}
      trailingIcon={won ? 'trophy-outline' : undefined}
    />
  );
}

/** The same, but under a band of its tiles on a tablet. */
export function FaceCard(props: Omit<Props, 'won'>) {
  const { face, title, detail, ...press } = props;
  if (!useTwoColumns()) return <FaceRow {...props} />;
  const colors = Array.from({ length: 24 }, () => face.color);
  return (
    <TappableCard {...press} label={`${title}. ${detail}`} style={styles.card}>
      <Tiles colors={colors} columns={8} pattern={face.pattern} style={styles.band} />
      <Typography kind="label">{title}</Typography>
      <Typography kind="caption" tone="muted">
        {detail}
      </Typography>
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  band: { marginBottom: space.md },
  face: { width: 44, marginVertical: space.xs, borderRadius: 8, overflow: 'hidden' },
});
