import { useTranslation } from 'react-i18next';
import { Blank } from '@/components/common/Blank';
import { isDay } from '@/domain/days';
import type { ScreenProps } from '../routes';
import { ItemsLink } from '../shared/catalog/ItemsLink';
import { Screen } from '../shared/Screen';
import { DayItems } from './components/DayItems';
import { SprintItems } from './components/SprintItems';

export function ItemGroupScreen({ route }: ScreenProps<'ItemGroup'>) {
  const { t } = useTranslation();
  const { day, runId }: { day?: unknown; runId?: unknown } = route.params ?? {};
  if (isDay(day)) return <DayItems key={day} day={day} />;
  if (typeof runId === 'string' && runId) return <SprintItems key={runId} runId={runId} />;
  return (
    <Screen title={t('tabs.Items')}>
      <Blank
        icon="cube-outline"
        title={t('items.group.badLinkTitle')}
        body={t('items.group.badLinkBody')}
      >
        <ItemsLink />
      </Blank>
    </Screen>
  );
}
