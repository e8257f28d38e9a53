import { View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { Tappable, type TappableProps } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import { radius, space, themed } from '@/theme';

const DISC = 48;

interface Props extends TappableProps {
  icon: IconName;
  /** Up to three, under the icon. */
  lines: readonly string[];
  filled?: boolean;
  color?: string;
  ringSize: number;
}

/** A round button that stands level with the +1, however many lines it has under it. */
export function SideButton({ icon, lines, filled, color, ringSize, ...button }: Props) {
  const styles = useStyles();
  const above = (ringSize - DISC) / 2;
  return (
    <Tappable style={[styles.button, { marginTop: above, height: ringSize - above }]} {...button}>
      <View style={[styles.disc, filled && styles.filled, !!color && { backgroundColor: color }]}>
        <Icon name={icon} tone={filled && !color ? 'onAccent' : 'onHero'} />
      </View>
      {lines.map((line, index) => (
        <Typography
          key={index}
          kind={index ? 'caption' : 'captionStrong'}
          tone={index ? 'onHeroMuted' : 'onHero'}
          numberOfLines={lines.length < 3 && index === lines.length - 1 && /\s/.test(line) ? 2 : 1}
          maxFontSizeMultiplier={lines.length > 1 ? 1.1 : 1.3}
          centered
          style={styles.line}
        >
          {line}
        </Typography>
      ))}
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  button: { flex: 1, maxWidth: 120, alignItems: 'center' },
  disc: {
    width: DISC,
    height: DISC,
    marginBottom: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.heroTrack,
  },
  filled: { backgroundColor: colors.onHero },
  line: { maxWidth: '100%', letterSpacing: -0.2 },
}));
