import { StyleSheet } from 'react-native';
import { LinkRow } from '@/components/common/LinkRow';
import { Tiles } from '@/components/common/Tiles';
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

const styles = StyleSheet.create({
  face: { width: 44, marginVertical: space.xs, borderRadius: 8, overflow: 'hidden' },
});
