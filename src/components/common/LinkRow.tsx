import type { ReactNode } from 'react';
import { List } from 'react-native-paper';
import { radius, space, themed } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Takes the icon's place. */
  leading?: ReactNode;
  /** Takes the chevron's place. */
  trailingIcon?: IconName | null;
  onPress(): void;
  disabled?: boolean;
  testID?: string;
}

/** A card-shaped row that opens or does something. */
export function LinkRow(props: Props) {
  const { title, detail, icon, leading, trailingIcon = 'chevron-forward', disabled } = props;
  const styles = useStyles();
  const start = leading ?? (icon && <Icon name={icon} />);
  return (
    <List.Item
      role="button"
      aria-label={detail ? `${title.replace(/[^.?!]$/, '$&.')} ${detail}` : title}
      testID={props.testID}
      borderless
      disabled={disabled}
      onPress={() => props.onPress()}
      style={[styles.row, !!start && styles.inset, disabled && styles.disabled]}
      containerStyle={styles.content}
      title={() => <Typography kind="label">{title}</Typography>}
      description={() =>
        !!detail && (
          <Typography kind="caption" tone="muted">
            {detail}
          </Typography>
        )
      }
      left={() => start}
      right={() => trailingIcon && <Icon name={trailingIcon} size={18} tone="muted" />}
    />
  );
}

const useStyles = themed((colors) => ({
  row: {
    minHeight: 56,
    justifyContent: 'center',
    paddingVertical: space.xs,
    paddingRight: space.md,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  content: { alignItems: 'center' },
  inset: { paddingLeft: space.lg },
  disabled: { opacity: 0.6 },
}));
