import { t } from 'i18next';
import type { LiveState } from '@/application/liveState/liveState';
import { presetsOn, setPresets } from '@/application/logging/commands';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { categoryOf } from '@/domain/catalog';
import { statusOf } from '@/domain/challenges/status';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import { HomeCard, type Ranked } from './HomeCard';

/** The category of an attack in play, when the next taps would go to another. */
function missedCategory(state: LiveState, now: number) {
  const { tally, catalog, today } = state;
  const attack = tally.runs.find(
    (counts) => counts.run.type === 'categoryAttack' && statusOf(counts, { now, today }).live,
  );
  const category = attack && categoryOf(catalog, attack.run.categoryId);
  return category && category.id !== presetsOn(state, today).categoryId ? category : undefined;
}

export function AttackCard({ next }: Ranked) {
  const app = useApp();
  const attempt = useAttempt();
  const guard = useDoubleTapGuard();
  const category = useDeferredLiveState((state) => missedCategory(state, app.clock.now()));
  if (!category) return next;
  const choose = () => {
    guard();
    void attempt(() => setPresets(app, { categoryId: category.id }));
  };
  return (
    <HomeCard
      testID="attack-card"
      icon="locate-outline"
      title={t('home.attackTitle', { category: category.name })}
      detail={t('home.attackDetail')}
      actions={[{ testID: 'count-for-attack', label: t('home.countForAttack'), onPress: choose }]}
    />
  );
}
