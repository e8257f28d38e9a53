import { t } from 'i18next';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { ItemsLink } from '../../shared/catalog/ItemsLink';
import { UNCACHED, useRead } from '../../shared/hooks/useRead';
import { ListScreen } from './ListScreen';

/** Opens with every item of the sprint selected, so that one step sorts them all. */
export function SprintItems({ runId }: { runId: string }) {
  const all = useRead(['sprintItems', runId], ({ items }) => items.refs({ runId }), UNCACHED).data;
  return (
    <ListScreen
      title={t('items.group.sprintTitle')}
      hasItems={!!all?.length}
      criteria={{ runId }}
      preselected={all}
      empty={
        <EmptyMessage icon="timer-outline" title={t('items.group.emptySprint')}>
          <ItemsLink />
        </EmptyMessage>
      }
    />
  );
}
