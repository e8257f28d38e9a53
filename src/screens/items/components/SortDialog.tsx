import { t } from 'i18next';
import { useState } from 'react';
import type { Sorting } from '@/application/items/commands';
import { ChoiceField } from '@/components/common/ChoiceField';
import { ModalDialog } from '@/components/common/ModalDialog';
import { Typography } from '@/components/common/Typography';
import { useCatalog } from '../../shared/hooks/useLiveState';
import { categoryChoices, outcomeChoices } from '../../shared/logging/choices';

interface Props {
  count: number;
  onSort(sorting: Sorting): void;
  onClose(): void;
}

export function SortDialog({ count, onSort, onClose }: Props) {
  const catalog = useCatalog();
  const [sorting, setSorting] = useState<Sorting>({});

  /** Choosing the same again takes the choice back. */
  function choose<Field extends keyof Sorting>(field: Field, value: Sorting[Field]) {
    const next = { ...sorting, [field]: value };
    if (sorting[field] === value) delete next[field];
    setSorting(next);
  }

  return (
    <ModalDialog
      title={t('items.select.sortTitle', { count })}
      onClose={onClose}
      confirm={{
        label: t('common.save'),
        disabled: Object.keys(sorting).length === 0,
        onPress: () => onSort(sorting),
      }}
    >
      <Typography tone="muted">{t('items.select.sortHint')}</Typography>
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
    </ModalDialog>
  );
}
