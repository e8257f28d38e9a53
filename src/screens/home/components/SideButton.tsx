import { View } from 'react-native';
import { Figure } from '@/components/common/Figure';
import { Icon, type IconName } from '@/components/common/Icon';
import { Tappable, type TappableProps } from '@/components/common/Tappable';
import { radius, space, themed, type, useTextScale } from '@/theme';
import type { HomeLayout } from '../hooks/useHomeLayout';

const DISC = 48;
const WIDEST = 120;
const TEXT = { usual: 13, least: 11, largest: 17 };
/** An average letter's width, as a part of the font size. */
const LETTER = 0.6;

interface Props extends TappableProps {
  icon: IconName;
  /** Up to three, under the icon. */
  lines: readonly string[];
  filled?: boolean;
  color?: string;
  layout: HomeLayout;
}

/** A round button that stands level with the +1. Its lines are fitted to the room under it. */
export function SideButton({ icon, lines, filled, color, layout, ...button }: Props) {
  const styles = useStyles();
  const { ringSize, heroWidth } = layout;
  const below = (ringSize - DISC) / 2;
  const width = Math.min(WIDEST, (heroWidth - ringSize) / 2 - space.sm);
  const wanted = Math.min(TEXT.usual * useTextScale(), TEXT.largest, below / lines.length / 1.3);
  const wrapping = lines.length < 3 && lines.length - 1;
  const sizeOf = (line: string) =>
    Math.max(
      TEXT.least,
      Math.min(wanted, (width - space.sm) / (Math.max(line.length, 7) * LETTER)),
    );
  return (
    <Tappable
      style={[styles.button, { marginTop: below, width, height: DISC + below }]}
      {...button}
    >
      <View style={[styles.disc, filled && styles.filled, !!color && { backgroundColor: color }]}>
        <Icon name={icon} tone={filled && !color ? 'onAccent' : 'onHero'} />
      </View>
      {lines.map((line, index) => (
        <Figure
          key={index}
          size={sizeOf(line)}
          tone={index ? 'onHeroMuted' : 'onHero'}
          numberOfLines={index === wrapping && line.includes(' ') ? 2 : 1}
          style={[styles.line, index === 0 && styles.first]}
        >
          {line}
        </Figure>
      ))}
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  button: { alignItems: 'center' },
  disc: {
    width: DISC,
    height: DISC,
    marginBottom: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.heroTrack,
  },
  filled: { backgroundColor: colors.onHero },
  line: {
    flexShrink: 0,
    maxWidth: '96%',
    textAlign: 'center',
    fontFamily: type.caption.fontFamily,
    letterSpacing: 0,
  },
  first: { fontFamily: type.label.fontFamily },
}));
