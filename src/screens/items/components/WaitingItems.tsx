import { t } from 'i18next';
import { useState } from 'react';
import { Button } from '@/components/common/Button';
import { Choices } from '@/components/common/ChoiceField';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import type { ItemCriteria } from '@/domain/itemFilter';
import type { Outcome } from '@/domain/outcomes';
import { formatNumber } from '@/i18n/format';
import { ItemsLink } from '../../shared/catalog/ItemsLink';
import { useMarkGone, useWaiting } from '../../shared/items/useWaiting';
import { ListScreen } from './ListScreen';

/** What is still in the house, all together or one outcome at a time. */
export function WaitingItems() {
  const waiting = useWaiting();
  const markGone = useMarkGone();
  const [chosen, setChosen] = useState<Outcome>();
  const groups = waiting
    ? [{ outcome: undefined, things: waiting.things }, ...waiting.outcomes]
    : [];
  const group = groups.find(({ outcome }) => outcome === chosen) ?? groups[0];
  const criteria: ItemCriteria = { waiting: true, outcome: group?.outcome };
  return (
    <ListScreen
      title={t('common.waiting')}
      hasItems={!!waiting}
      criteria={criteria}
      header={
        group && (
          <Choices
            label={t('common.outcome')}
            choices={groups.map(({ outcome, things }) => ({
              value: outcome,
              label: `${t(outcome ? `outcomes.${outcome}` : 'items.waiting.all')} · ${formatNumber(things)}`,
            }))}
            value={group.outcome}
            onChange={setChosen}
          />
        )
      }
      empty={
        <EmptyMessage icon="checkmark-circle-outline" title={t('items.waiting.empty')}>
          <ItemsLink />
        </EmptyMessage>
      }
      footer={
        group && (
          <Button
            testID="group-gone"
            label={t('items.waiting.markCount', { count: group.things })}
            onPress={() => markGone(criteria)}
          />
        )
      }
    />
  );
}
