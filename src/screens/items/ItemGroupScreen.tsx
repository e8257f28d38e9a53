import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { type Day, isDay } from '@/domain/days';
import { ItemsLink } from '../shared/catalog/ItemsLink';
import { Screen } from '../shared/Screen';
import { ClusterItems } from './components/ClusterItems';
import { DayItems } from './components/DayItems';
import { SprintItems } from './components/SprintItems';
import { WaitingItems } from './components/WaitingItems';

type Params =
  { day: Day } | { runId: string } | { first: number; last: number } | { waiting: true };

/** The items of a day, a sprint or a cluster of taps, or those that are still in the house. */
export function ItemGroupScreen({ route }: StaticScreenProps<Params>) {
  const { day, runId, waiting, ...cluster }: Record<string, unknown> = route.params ?? {};
  const [first, last] = [Number(cluster.first), Number(cluster.last)];
  if (waiting) return <WaitingItems />;
  if (isDay(day)) return <DayItems key={day} day={day} />;
  if (typeof runId === 'string' && runId) return <SprintItems key={runId} runId={runId} />;
  if (Number.isInteger(first) && Number.isInteger(last))
    return <ClusterItems key={`${first} ${last}`} first={first} last={last} />;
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
