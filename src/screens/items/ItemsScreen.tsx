import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { criteriaOf, type ItemFilter, narrows } from '@/domain/itemFilter';
import { useCatalog, useLiveState } from '../shared/hooks/useLiveState';
import { DeletedLink } from './components/DeletedLink';
import { FilterBar } from './components/FilterBar';
import { ListScreen } from './components/ListScreen';
import { ListTotal } from './components/ListTotal';
import { WaitingCard } from './components/WaitingCard';

export function ItemsScreen() {
  const navigation = useNavigation();
  const hasItems = useLiveState(({ tally }) => tally.total > tally.startingCount);
  const [filter, setFilter] = useState<ItemFilter>({});
  const criteria = criteriaOf(filter, useCatalog(), t('common.uncategorised'));
  const narrowed = narrows(criteria);

  const noMatch = narrowed && (
    <EmptyMessage
      icon="search-outline"
      title={t('items.noMatchTitle')}
      body={t('items.noMatchBody')}
    >
      <Button variant="outline" label={t('items.filters.clearAll')} onPress={() => setFilter({})} />
    </EmptyMessage>
  );
  const nothingYet = (
    <EmptyMessage icon="cube-outline" title={t('items.emptyTitle')} body={t('items.emptyBody')}>
      <Button
        label={t('items.emptyAction')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
      />
    </EmptyMessage>
  );

  return (
    <ListScreen
      title={t('tabs.Items')}
      hasItems={hasItems}
      link={<DeletedLink />}
      criteria={criteria}
      header={
        <>
          <FilterBar filter={filter} onChange={setFilter} />
          {narrowed ? (
            <ListTotal key={JSON.stringify(criteria)} criteria={criteria} />
          ) : (
            <WaitingCard />
          )}
        </>
      }
      empty={hasItems ? noMatch : nothingYet}
    />
  );
}
