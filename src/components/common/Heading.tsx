import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Typography } from './Typography';

interface Props {
  title: string;
  /** A short figure at the far end of the line. */
  aside?: string;
  /** Inside a card: no space above, and not a heading to a screen reader. */
  inCard?: boolean;
}

/** Spaced capitals over a section. */
export function Heading({ title, aside, inCard }: Props) {
  const above = !inCard && styles.section;
  const heading = (
    <Typography
      kind="overline"
      tone="muted"
      style={aside ? styles.title : above}
      {...(!inCard && { role: 'heading', 'aria-level': 2 })}
    >
      {title}
    </Typography>
  );
  if (!aside) return heading;
  return (
    <View style={[styles.line, above]}>
      {heading}
      <Typography kind="caption" tone="muted" style={styles.title}>
        {aside}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  section: { marginTop: space.sm },
  title: { flexShrink: 1, minWidth: 0 },
});
