import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '@/components/common/Action';
import { Blank } from '@/components/common/Blank';
import { criteriaOf, type ItemFilter, narrows } from '@/domain/itemFilter';
import { useBoard, useCatalog } from '../shared/hooks/useBoard';
import { FilterBar } from './components/FilterBar';
import { ListScreen } from './components/ListScreen';
import { useSelection } from './hooks/useSelection';

export function ItemsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasItems = useBoard(({ tally }) => tally.total > 0);
  const selection = useSelection();
  const [filter, setFilter] = useState<ItemFilter>({});
  const criteria = criteriaOf(filter, useCatalog());
  const narrowed = narrows(criteria);

  function changeFilter(next: ItemFilter) {
    setFilter(next);
    // Nothing that a filter hides may stay selected, where it could be deleted unseen.
    if (selection.selected) selection.start([]);
  }

  const noMatch = narrowed && (
    <Blank icon="search-outline" title={t('items.noMatchTitle')} body={t('items.noMatchBody')}>
      <Action look="outline" label={t('items.filters.clearAll')} onPress={() => changeFilter({})} />
    </Blank>
  );
  const nothingYet = (
    <Blank icon="cube-outline" title={t('items.emptyTitle')} body={t('items.emptyBody')}>
      <Action
        label={t('items.emptyAction')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
      />
    </Blank>
  );

  return (
    <ListScreen
      title={t('tabs.Items')}
      hasItems={hasItems}
      criteria={criteria}
      selection={selection}
      header={<FilterBar filter={filter} onChange={changeFilter} />}
      empty={hasItems ? noMatch : nothingYet}
    />
  );
}
