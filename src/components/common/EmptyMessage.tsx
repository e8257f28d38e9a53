import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themed } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a screen or list that has nothing else to show. */
export function EmptyMessage({ icon, title, body, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.blank}>
      <View style={styles.badge}>
        <Icon name={icon} size={30} />
      </View>
      <Typography kind="title" centered style={styles.texts}>
        {title}
      </Typography>
      {body && (
        <Typography tone="muted" centered style={styles.texts}>
          {body}
        </Typography>
      )}
      {children}
    </View>
  );
}

const useStyles = themed((colors) => ({
  blank: { alignItems: 'center', gap: space.md, paddingVertical: space.xxl },
  texts: { maxWidth: '100%' },
  badge: {
    padding: 18,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));
