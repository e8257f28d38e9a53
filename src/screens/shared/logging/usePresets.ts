import { t } from 'i18next';
import { useShallow } from 'zustand/react/shallow';
import type { LiveState } from '@/application/liveState/liveState';
import { presetsOn } from '@/application/logging/commands';
import { categoryOf, tagsOf } from '@/domain/catalog';
import { useCatalog, useDeferredLiveState } from '../hooks/useLiveState';

/** The details that the next taps will get. */
export const usePresets = () =>
  useDeferredLiveState(useShallow((state: LiveState) => presetsOn(state, state.today)));

/** What is set, for the button that opens the choices. */
export function usePresetsSummary(withoutCategory = false) {
  const catalog = useCatalog();
  const { categoryId, outcome, tagId, waiting } = usePresets();
  const category = withoutCategory ? undefined : categoryOf(catalog, categoryId);
  const [tag] = tagsOf(catalog, tagId ? [tagId] : []);
  const names = [
    category?.name,
    outcome && t(`outcomes.${outcome}`),
    tag?.name,
    waiting && t('common.waiting'),
  ].flatMap((name) => name || []);
  const value = names.join(', ') || t('logging.none');
  return { names, color: category?.color, label: t('logging.detailsSet', { value }) };
}
