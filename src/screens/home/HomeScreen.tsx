import { t } from 'i18next';
import { useDeferredValue } from 'react';
import { GoalCard } from '../shared/progress/GoalCard';
import { Screen } from '../shared/Screen';
import { HeaderLinks } from './components/HeaderLinks';
import { Hero } from './components/Hero';
import { LatestItems } from './components/LatestItems';
import { SheetCard } from './components/SheetCard';
import { Totals } from './components/Totals';
import { useHomeLayout } from './hooks/useHomeLayout';

/** Each part listens for its own figures, so that a tap renders no more than it changes. */
export function HomeScreen() {
  const { heroFirst, ringSize } = useHomeLayout();
  // What lies below the +1 is built after the first frame.
  const settled = useDeferredValue(true, false);
  const hero = <Hero ringSize={ringSize} />;
  return (
    <Screen title={t('tabs.Home')} actions={<HeaderLinks />}>
      {heroFirst && hero}
      <Totals />
      <SheetCard />
      {!heroFirst && hero}
      {settled && <GoalCard />}
      {settled && <LatestItems />}
    </Screen>
  );
}
