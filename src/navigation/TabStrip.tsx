import { t } from 'i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Figure } from '@/components/common/Figure';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import type { TabName } from '@/screens/routes';
import { COLUMN, radius, space, tabsHeight, themed, type, useTextScale } from '@/theme';

const ICONS = {
  Home: 'home',
  Items: 'cube',
  Challenges: 'flag',
  Insights: 'stats-chart',
  Settings: 'settings',
} as const;

const NAMES = Object.keys(ICONS) as TabName[];

interface TabProps {
  name: TabName;
  selected: boolean;
  onPress(name: TabName): void;
}

function TabButton({ name, selected, onPress }: TabProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  // Labels grow with the user's text size only as far as five of them fit side by side.
  const letters = Math.max(11, ...NAMES.map((one) => t(`tabs.${one}`).length));
  const fontSize = Math.min(11.5 * useTextScale(), Math.min(width, COLUMN) / (2.73 * letters));
  return (
    <Tappable
      role="tab"
      testID={`tab-${name.toLowerCase()}`}
      label={t(`tabs.${name}`)}
      aria-selected={selected}
      onPress={() => onPress(name)}
      style={styles.tab}
    >
      <View style={[styles.pill, selected && styles.pillOn]}>
        <Icon
          name={selected ? ICONS[name] : `${ICONS[name]}-outline`}
          tone={selected ? 'primary' : 'muted'}
        />
      </View>
      <Figure size={fontSize} tone={selected ? 'primary' : 'muted'} style={styles.label}>
        {t(`tabs.${name}`)}
      </Figure>
    </Tappable>
  );
}

/** The look of the tab bar, which a browser shows before it has the navigator. */
export function TabStrip({
  selected,
  onPress,
}: { selected?: TabName } & Pick<TabProps, 'onPress'>) {
  const styles = useStyles();
  const height = tabsHeight(useSafeAreaInsets().bottom);
  return (
    <View role="navigation" style={[styles.strip, { height }]}>
      <View role="tablist" style={styles.tabs}>
        {NAMES.map((name) => (
          <TabButton key={name} name={name} selected={name === selected} onPress={onPress} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  strip: {
    alignItems: 'center',
    paddingTop: space.sm,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    backgroundColor: colors.card,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN },
  tab: { flex: 1, height: 50, alignItems: 'center', gap: 2 },
  pill: { paddingVertical: space.xs, paddingHorizontal: space.lg, borderRadius: radius.tile },
  pillOn: { backgroundColor: colors.page },
  label: { fontFamily: type.label.fontFamily, letterSpacing: 0 },
}));
