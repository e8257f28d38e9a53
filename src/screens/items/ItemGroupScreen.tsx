import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { type Day, isDay } from '@/domain/days';
import { ItemsLink } from '../shared/catalog/ItemsLink';
import { Screen } from '../shared/Screen';
import { DayItems } from './components/DayItems';
import { SprintItems } from './components/SprintItems';

/** The items of one day, or those of one sprint, all selected and ready to sort. */
export function ItemGroupScreen({ route }: StaticScreenProps<{ day: Day } | { runId: string }>) {
  const { day, runId }: { day?: unknown; runId?: unknown } = route.params ?? {};
  if (isDay(day)) return <DayItems key={day} day={day} />;
  if (typeof runId === 'string' && runId) return <SprintItems key={runId} runId={runId} />;
  return (
    <Screen title={t('tabs.Items')}>
      <EmptyMessage
        icon="cube-outline"
        title={t('items.group.badLinkTitle')}
        body={t('items.group.badLinkBody')}
      >
        <ItemsLink />
      </EmptyMessage>
    </Screen>
  );
}
