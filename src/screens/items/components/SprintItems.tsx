import { t } from 'i18next';
import { useState } from 'react';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { ItemsLink } from '../../shared/catalog/ItemsLink';
import { UNCACHED, useRead } from '../../shared/hooks/useRead';
import { useSelection } from '../hooks/useSelection';
import { ListScreen } from './ListScreen';

/** Opens with every item of the sprint selected, so that one step sorts them all. */
export function SprintItems({ runId }: { runId: string }) {
  const selection = useSelection({ runId });
  const all = useRead(['sprintItems', runId], ({ items }) => items.refs({ runId }), UNCACHED).data;
  const [opened, setOpened] = useState(false);
  if (all && !opened) {
    setOpened(true);
    if (all.length) selection.start(all);
  }
  return (
    <ListScreen
      title={t('items.group.sprintTitle')}
      hasItems={!!all?.length}
      criteria={{ runId }}
      selection={selection}
      empty={
        <EmptyMessage icon="timer-outline" title={t('items.group.emptySprint')}>
          <ItemsLink />
        </EmptyMessage>
      }
    />
  );
}
