import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sorting } from '@/application/items/commands';
import { ChoiceField } from '@/components/common/ChoiceField';
import { Copy } from '@/components/common/Copy';
import { Sheet } from '@/components/common/Sheet';
import { useCatalog } from '../../shared/hooks/useBoard';
import { categoryChoices, outcomeChoices } from '../../shared/logging/choices';

interface Props {
  count: number;
  onSort(sorting: Sorting): void;
  onClose(): void;
}

export function SortSheet({ count, onSort, onClose }: Props) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const [sorting, setSorting] = useState<Sorting>({});

  /** Choosing the same again takes the choice back. */
  function choose<Field extends keyof Sorting>(field: Field, value: Sorting[Field]) {
    const next = { ...sorting, [field]: value };
    if (sorting[field] === value) delete next[field];
    setSorting(next);
  }

  return (
    <Sheet
      title={t('items.select.sortTitle', { count })}
      onClose={onClose}
      confirm={{
        label: t('common.save'),
        disabled: Object.keys(sorting).length === 0,
        onPress: () => onSort(sorting),
      }}
    >
      <Copy tone="muted">{t('items.select.sortHint')}</Copy>
      <ChoiceField
        label={t('common.outcome')}
        choices={outcomeChoices()}
        value={sorting.outcome}
        onChange={(outcome) => choose('outcome', outcome)}
      />
      <ChoiceField
        label={t('common.category')}
        choices={categoryChoices(catalog)}
        value={sorting.categoryId}
        onChange={(id) => choose('categoryId', id)}
      />
    </Sheet>
  );
}
