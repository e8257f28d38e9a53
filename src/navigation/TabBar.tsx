import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { t } from 'i18next';
import { startTransition, use, useEffect } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import type { TabName } from '@/screens/routes';
import { AppContext, FeaturesContext } from '@/screens/shared/hooks/useApp';
import { COLUMN, radius, space, themed, type, useTextScale } from '@/theme';
import { OTHER_TABS } from './paths';

const ICONS = {
  Home: 'home',
  Items: 'cube',
  Challenges: 'flag',
  Insights: 'stats-chart',
  Settings: 'settings',
} as const;

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: TabName;
  routeKey: string;
  selected: boolean;
}

function TabButton({ name, routeKey, selected, navigation }: TabProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  // Labels grow with the user's text size only as far as five of them fit side by side.
  const fontSize = Math.min(11.5 * useTextScale(), Math.min(width, COLUMN) / 30);
  function press() {
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }
  return (
    <Tappable
      role="tab"
      testID={`tab-${name.toLowerCase()}`}
      label={t(`tabs.${name}`)}
      aria-selected={selected}
      onPress={press}
      style={styles.tab}
    >
      <View style={[styles.pill, selected && styles.pillOn]}>
        <Icon
          name={selected ? ICONS[name] : `${ICONS[name]}-outline`}
          tone={selected ? 'primary' : 'muted'}
        />
      </View>
      <Text
        allowFontScaling={false}
        style={[styles.label, selected && styles.labelOn, { fontSize }]}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Tappable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const idle = use(FeaturesContext) && use(AppContext)?.idle;
  // A transition builds each tab in slices, between which a tap gets in.
  useEffect(() => {
    const preload = (name: TabName) => startTransition(() => navigation.preload(name));
    const jobs = OTHER_TABS.map((name) => idle?.add(() => preload(name)));
    return () => jobs.forEach((withdraw) => withdraw?.());
  }, [idle, navigation]);
  return (
    <View role="navigation" style={[styles.strip, { paddingBottom: Math.max(insets.bottom, 6) }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            routeKey={key}
            name={name as TabName}
            selected={index === state.index}
            navigation={navigation}
          />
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
  label: { fontFamily: type.label.fontFamily, color: colors.muted },
  labelOn: { color: colors.primary },
}));
