import { t } from 'i18next';
import type { LiveState } from '@/application/liveState/liveState';
import { presetsOn, setPresets } from '@/application/logging/commands';
import { categoryOf } from '@/domain/catalog';
import { statusOf } from '@/domain/challenges/status';
import { useApp } from '../../shared/hooks/useApp';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import { HeroAction } from '../../shared/logging/HeroAction';

/** The category of an attack in play, when the chips say another. */
function missedCategory(state: LiveState, now: number) {
  const { tally, catalog, today } = state;
  const attack = tally.runs.find(
    (counts) => counts.run.type === 'categoryAttack' && statusOf(counts, { now, today }).live,
  );
  const category = attack && categoryOf(catalog, attack.run.categoryId);
  return category && category.id !== presetsOn(state, today).categoryId ? category : undefined;
}

export function CountForAttack({ onPage }: { onPage?: boolean }) {
  const app = useApp();
  const category = useDeferredLiveState((state) => missedCategory(state, app.clock.now()));
  return (
    category && (
      <HeroAction
        testID="count-for-attack"
        onPage={onPage}
        icon="locate-outline"
        label={t('home.countForAttack', { category: category.name })}
        work={() => setPresets(app, { categoryId: category.id })}
      />
    )
  );
}
