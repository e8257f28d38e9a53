import { t } from 'i18next';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceField } from '@/components/common/ChoiceField';
import { CountField } from '@/components/common/CountField';
import { TextField } from '@/components/common/TextField';
import type { Day } from '@/domain/days';
import type { Problem } from '@/domain/forms';
import type { ItemDraft } from '@/domain/itemForm';
import { LIMITS } from '@/domain/limits';
import { problemText } from '@/i18n/phrases';
import { space } from '@/theme';
import { CategoryField, TagsField } from '../../shared/catalog/LabelFields';
import { DayField } from '../../shared/fields/DayField';
import { outcomeChoices } from '../../shared/logging/choices';
import { PhotoSlots } from '../photos/PhotoSlots';

interface Props {
  shown: readonly (keyof ItemDraft)[];
  /** Left out for a new item. */
  itemId?: string;
  draft: ItemDraft;
  /** What Save would write. */
  edits: Partial<ItemDraft>;
  lastDay: Day;
  problems: Partial<Record<keyof ItemDraft, Problem>>;
  onChange(changes: Partial<ItemDraft>): void;
  onPreparingPhoto(preparing: boolean): void;
}

export function ItemFields(props: Props) {
  const { shown, itemId, draft, edits, lastDay, problems, onChange, onPreparingPhoto } = props;
  const fields: Record<keyof ItemDraft, ReactNode> = {
    name: (
      <TextField
        testID="item-name"
        label={t('items.edit.name')}
        placeholder={t('items.edit.nameExample')}
        enterKeyHint="done"
        value={draft.name}
        error={problemText(problems.name)}
        onChangeText={(name) => onChange({ name })}
      />
    ),
    quantity: (
      <CountField
        testID="item-quantity"
        label={t('items.edit.quantity')}
        min={1}
        max={LIMITS.quantity}
        value={draft.quantity}
        error={problemText(problems.quantity)}
        onChange={(quantity) => onChange({ quantity })}
      />
    ),
    day: (
      <DayField
        testID="item-date"
        label={t('common.date')}
        max={lastDay}
        value={draft.day}
        error={problemText(problems.day)}
        onChange={(day) => onChange({ day })}
      />
    ),
    categoryId: (
      <CategoryField value={draft.categoryId} onChange={(categoryId) => onChange({ categoryId })} />
    ),
    outcome: (
      <ChoiceField
        label={t('common.outcome')}
        choices={outcomeChoices()}
        value={draft.outcome}
        onChange={(outcome) => onChange({ outcome })}
      />
    ),
    tagIds: <TagsField value={draft.tagIds} onChange={(tagIds) => onChange({ tagIds })} />,
    beforePhoto: (
      <PhotoSlots
        value={draft}
        form={{ itemId, edits }}
        onChange={onChange}
        onPreparing={onPreparingPhoto}
      />
    ),
    // PhotoSlots shows both.
    afterPhoto: null,
    note: (
      <TextField
        multiline
        testID="item-note"
        label={t('items.edit.note')}
        value={draft.note}
        error={problemText(problems.note)}
        onChangeText={(note) => onChange({ note })}
      />
    ),
  };
  return (
    <View style={styles.fields}>
      {Object.entries(fields).map(([name, field]) => (
        <Fragment key={name}>{shown.some((one) => one === name) && field}</Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg, marginBottom: space.xs } });
