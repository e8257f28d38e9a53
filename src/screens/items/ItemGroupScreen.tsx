import { t } from 'i18next';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { isDay } from '@/domain/days';
import type { ScreenProps } from '../routes';
import { ItemsLink } from '../shared/catalog/ItemsLink';
import { Screen } from '../shared/Screen';
import { DayItems } from './components/DayItems';
import { SprintItems } from './components/SprintItems';

export function ItemGroupScreen({ route }: ScreenProps<'ItemGroup'>) {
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
