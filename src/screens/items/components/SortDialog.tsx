import { t } from 'i18next';
import { useState } from 'react';
import type { Sorting } from '@/application/items/commands';
import { ChoiceField } from '@/components/common/ChoiceField';
import { ModalDialog } from '@/components/common/ModalDialog';
import { Typography } from '@/components/common/Typography';
import { tagsOf } from '@/domain/catalog';
import { checkItem } from '@/domain/itemForm';
import { thingsIn } from '@/domain/items';
import { problemText } from '@/i18n/phrases';
import type { ItemRef } from '@/services/types/queries/items';
import { TagsField } from '../../shared/catalog/LabelFields';
import { PastDayField } from '../../shared/fields/PastDayField';
import { useCatalog, useToday } from '../../shared/hooks/useLiveState';
import { categoryChoices, outcomeChoices } from '../../shared/logging/choices';

type Choices = Pick<Sorting, 'outcome' | 'categoryId' | 'day'>;

interface Props {
  items: readonly ItemRef[];
  onSort(sorting: Sorting): void;
  onClose(): void;
}

export function SortDialog({ items, onSort, onClose }: Props) {
  const catalog = useCatalog();
  const today = useToday();
  const [choices, setChoices] = useState<Choices>({});
  const [tried, setTried] = useState(false);
  // The tags that every item has start ticked, so that they can be taken off too.
  const [shared] = useState(() =>
    catalog.tags.filter(({ ids }) =>
      items.every(({ tagIds }) => tagIds.some((id) => ids.includes(id))),
    ),
  );
  const [ticked, setTicked] = useState(shared.map(({ id }) => id));

  const addTags = ticked.filter((id) => !shared.some(({ ids }) => ids.includes(id)));
  const stillTicked = tagsOf(catalog, ticked).flatMap(({ ids }) => ids);
  const removeTags = shared.flatMap(({ ids }) => ids).filter((id) => !stillTicked.includes(id));
  const checked = checkItem(choices, today);

  /** Choosing the same again takes the choice back, as does clearing the date. */
  function choose<Field extends keyof Choices>(field: Field, value: Choices[Field]) {
    const next = { ...choices, [field]: value };
    if (choices[field] === value || value === '') delete next[field];
    setChoices(next);
  }

  return (
    <ModalDialog
      title={t('items.select.sortTitle', { count: thingsIn(items) })}
      onClose={onClose}
      confirm={{
        label: t('common.save'),
        disabled: Object.keys(choices).length + addTags.length + removeTags.length === 0,
        onPress: () => (checked.ok ? onSort({ ...choices, addTags, removeTags }) : setTried(true)),
      }}
    >
      <Typography tone="muted">{t('items.select.sortHint')}</Typography>
      <ChoiceField
        label={t('common.outcome')}
        choices={outcomeChoices()}
        value={choices.outcome}
        onChange={(outcome) => choose('outcome', outcome)}
      />
      <ChoiceField
        label={t('common.category')}
        choices={categoryChoices(catalog)}
        value={choices.categoryId}
        onChange={(id) => choose('categoryId', id)}
      />
      <TagsField value={ticked} onChange={setTicked} />
      <PastDayField
        testID="sort-date"
        label={t('common.date')}
        value={choices.day ?? ''}
        onChange={(day) => choose('day', day)}
        error={tried && !checked.ok ? problemText(checked.problems.day) : undefined}
      />
    </ModalDialog>
  );
}
