import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { cappedAt, inkOf, MIN_TOUCH_SIZE, radius, space, themed, type, useColors } from '@/theme';
import { iconElement, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { textElement } from './textElement';

interface Props extends Omit<TappableProps, 'children'> {
  /** The words on the chip, when they differ from `label`. */
  text?: string;
  selected?: boolean;
  color?: string;
  icon?: IconName;
  onHero?: boolean;
}

/** Give it the role `radio` or `checkbox` when it is a choice; it then shows a tick when chosen. */
export function Chip({ text, selected, color, icon, onHero, style, ...rest }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const isChoice = rest.role === 'radio' || rest.role === 'checkbox';
  const [variant, ink] = onHero
    ? ([selected ? styles.heroOn : styles.hero, selected ? 'onAccent' : 'onHero'] as const)
    : ([selected ? styles.pageOn : styles.page, selected ? 'onPrimary' : 'text'] as const);
  return (
    <Tappable
      aria-checked={isChoice ? !!selected : undefined}
      style={[styles.chip, variant, style]}
      {...rest}
    >
      {isChoice && selected
        ? iconElement('checkmark', 14, colors[ink])
        : color && iconElement('ellipse', 12, color)}
      {icon && iconElement(icon, 14, colors[ink])}
      {text !== '' &&
        textElement({
          maxFontSizeMultiplier: 2,
          numberOfLines: onHero ? 1 : 0,
          style: [styles.text, cappedAt('captionStrong', 2), inkOf(colors[ink])],
          children: text ?? rest.label,
        })}
    </Tappable>
  );
}

/** Chips that wrap onto as many lines as they need. */
export function Chips({ style, ...rest }: ViewProps & { children: ReactNode }) {
  return <View style={[useStyles().chips, style]} {...rest} />;
}

const useStyles = themed((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.hero,
    borderWidth: 1,
  },
  text: { ...type.captionStrong, flexShrink: 1, minWidth: 0 },
  page: { backgroundColor: colors.card, borderColor: colors.outline },
  pageOn: { backgroundColor: colors.primary, borderColor: colors.primary },
  hero: { borderColor: colors.heroLine },
  heroOn: { backgroundColor: colors.onHero, borderColor: colors.onHero },
}));
