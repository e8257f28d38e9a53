import { t } from 'i18next';
import { useState } from 'react';
import type { Sorting } from '@/application/items/commands';
import { ChoiceField } from '@/components/common/ChoiceField';
import { ModalDialog } from '@/components/common/ModalDialog';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';
import { tagsOf } from '@/domain/catalog';
import { checkItem } from '@/domain/itemForm';
import { thingsIn } from '@/domain/items';
import { problemText } from '@/i18n/phrases';
import type { ItemRef } from '@/services/types/queries/items';
import { NewLabelChip, TagsField } from '../../shared/catalog/LabelFields';
import { PastDayField } from '../../shared/fields/PastDayField';
import { useCatalog, useToday } from '../../shared/hooks/useLiveState';
import { GivenToField } from '../../shared/items/OutcomeFields';
import { categoryChoices, outcomeChoices } from '../../shared/logging/choices';

type Choices = Omit<Sorting, 'addTags' | 'removeTags'>;

interface Props {
  items: readonly ItemRef[];
  onSort(sorting: Sorting): void;
  onClose(): void;
}

export function SortDialog({ items, onSort, onClose }: Props) {
  const catalog = useCatalog();
  const today = useToday();
  const inView = useInView();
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
  const checked = checkItem(choices, today, choices.outcome ?? 'undecided');
  const problems = tried && !checked.ok ? checked.problems : {};
  const allWaiting = items.every(({ waiting }) => waiting);

  /** Choosing the same again takes the choice back, as does clearing a field. */
  function choose<Field extends keyof Choices>(field: Field, value: Choices[Field]) {
    const next = { ...choices, [field]: value };
    if (choices[field] === value || value === '') delete next[field];
    setChoices(next);
  }

  // It stands aside for a detour to Upgrade, and comes back with its choices.
  if (!inView) return null;
  return (
    <ModalDialog
      title={t('items.select.sortTitle', { count: thingsIn(items) })}
      onClose={onClose}
      confirm={{
        label: t('common.save'),
        disabled: Object.keys(choices).length + addTags.length + removeTags.length === 0,
        onPress: () =>
          checked.ok ? onSort({ ...checked.value, addTags, removeTags }) : setTried(true),
      }}
    >
      <Typography tone="muted">{t('items.select.sortHint')}</Typography>
      <ChoiceField
        label={t('common.outcome')}
        choices={outcomeChoices()}
        value={choices.outcome}
        onChange={(outcome) => choose('outcome', outcome)}
      />
      {choices.outcome === 'donated' && (
        <GivenToField
          testID="sort-givenTo"
          value={choices.givenTo ?? ''}
          error={problemText(problems.givenTo)}
          onChange={(name) => choose('givenTo', name.trim() && name)}
        />
      )}
      <SwitchRow
        testID="sort-waiting"
        label={t('common.waiting')}
        value={choices.waiting ?? allWaiting}
        // Switching back takes the choice back, so that a mixed selection stays as it was.
        onChange={() => choose('waiting', !allWaiting)}
      />
      <ChoiceField
        label={t('common.category')}
        choices={categoryChoices(catalog)}
        value={choices.categoryId}
        onChange={(id) => choose('categoryId', id)}
      >
        <NewLabelChip kind="category" onSaved={(id) => choose('categoryId', id)} />
      </ChoiceField>
      <TagsField value={ticked} onChange={setTicked} />
      <PastDayField
        testID="sort-date"
        label={t('common.date')}
        value={choices.day ?? ''}
        onChange={(day) => choose('day', day)}
        error={problemText(problems.day)}
      />
    </ModalDialog>
  );
}
