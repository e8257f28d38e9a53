import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Chips } from '@/components/common/Chip';
import { SearchField } from '@/components/common/SearchField';
import { categoryOf, tagsOf } from '@/domain/catalog';
import { criteriaOf, type ItemFilter, narrows } from '@/domain/itemFilter';
import { space } from '@/theme';
import { useCatalog } from '../../shared/hooks/useLiveState';
import { categoryChoices, outcomeChoices } from '../../shared/logging/choices';
import { ChoiceFilter } from './ChoiceFilter';
import { DateFilter } from './DateFilter';

interface Props {
  filter: ItemFilter;
  onChange(filter: ItemFilter): void;
}

export function FilterBar({ filter, onChange }: Props) {
  const catalog = useCatalog();
  const { search = '', ...chips } = filter;
  const change = (changes: ItemFilter) => onChange({ ...filter, ...changes });
  return (
    <View style={styles.bar}>
      <SearchField
        testID="item-search"
        label={t('items.search')}
        value={search}
        onChange={(text) => change({ search: text })}
      />
      <Chips>
        <ChoiceFilter
          testID="filter-category"
          label={t('common.category')}
          choices={categoryChoices(catalog)}
          value={filter.categoryId && categoryOf(catalog, filter.categoryId)?.id}
          onChange={(categoryId) => change({ categoryId })}
        />
        <ChoiceFilter
          testID="filter-outcome"
          label={t('common.outcome')}
          choices={outcomeChoices()}
          value={filter.outcome}
          onChange={(outcome) => change({ outcome })}
        />
        <ChoiceFilter
          testID="filter-tag"
          label={t('items.filters.tag')}
          choices={catalog.tags.map(({ id, name, color }) => ({ value: id, label: name, color }))}
          emptyText={t('items.filters.noTags')}
          value={filter.tagId && tagsOf(catalog, [filter.tagId])[0]?.id}
          onChange={(tagId) => change({ tagId })}
        />
        <DateFilter value={{ from: filter.from, to: filter.to }} onChange={change} />
        {narrows(criteriaOf(chips, catalog)) && (
          <Button
            variant="plain"
            icon="close"
            testID="filter-clear"
            label={t('items.filters.clear')}
            onPress={() => onChange({ search })}
          />
        )}
      </Chips>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: space.sm, marginBottom: space.xs } });
