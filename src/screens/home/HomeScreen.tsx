import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import { isBackAfterBreak } from '@/application/nudges/welcome';
import { useInView } from '@/components/layout/inView';
import { useApp } from '../shared/hooks/useApp';
import { useDeferredLiveState } from '../shared/hooks/useLiveState';
import { CountForYesterday } from '../shared/logging/CountForYesterday';
import { Screen } from '../shared/Screen';
import { BackupCard } from './components/BackupCard';
import { CountForAttack } from './components/CountForAttack';
import { HeaderLinks } from './components/HeaderLinks';
import { Hero } from './components/Hero';
import { LatestItems } from './components/LatestItems';
import { GoalOffer, StartOffer } from './components/Offers';
import { SheetCard } from './components/SheetCard';
import { Totals } from './components/Totals';
import { useHomeLayout } from './hooks/useHomeLayout';
import { SmallStepCard } from './nudges/SmallStepCard';
import { useWelcomeBack } from './nudges/useWelcomeBack';
import { WaitingGameCard } from './nudges/WaitingGameCard';
import { WelcomeBackCard } from './nudges/WelcomeBackCard';

/** Each part listens for its own figures, so that a tap renders no more than it changes. */
export function HomeScreen() {
  const { order, ringSize, chipsBeside, sheetColumns, slotHeight } = useHomeLayout();
  const welcomes = useWelcomeBack();
  const { idle } = useApp();
  const inView = useInView();
  // Elsewhere the user may be typing or scrolling, which the queue would not hear of.
  useEffect(() => (inView ? idle.allow() : undefined), [inView, idle]);
  // The first day back asks for one thing, so other offers wait.
  const isBack = useDeferredLiveState(isBackAfterBreak);
  const scroll = useRef<ScrollView>(null);
  const showRing = () => scroll.current?.scrollTo({ y: 0 });

  const totals = <Totals key="totals" />;
  const hero = <Hero key="hero" ringSize={ringSize} chipsBeside={chipsBeside} />;
  const sheet = (
    <View key="sheet" style={{ height: slotHeight }}>
      {welcomes ? <WelcomeBackCard /> : <SheetCard columns={sheetColumns} />}
    </View>
  );
  const parts = {
    heroLast: [totals, sheet, hero],
    heroSecond: [totals, hero, sheet],
    heroFirst: welcomes ? [hero, sheet, totals] : [hero, totals, sheet],
  };
  return (
    <Screen
      title={t('tabs.Home')}
      actions={<HeaderLinks />}
      scrollRef={scroll}
      showsSheet={order !== 'heroFirst' && !welcomes}
    >
      {parts[order]}
      {/* In a low hero these would push the sheet under the toast. */}
      {chipsBeside && <CountForAttack onPage />}
      {chipsBeside && <CountForYesterday onPage />}
      <WaitingGameCard />
      {!isBack && <StartOffer />}
      {!isBack && <GoalOffer />}
      <SmallStepCard onStart={showRing} />
      {!welcomes && <BackupCard />}
      <LatestItems />
    </Screen>
  );
}
