import { t } from 'i18next';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceField } from '@/components/common/ChoiceField';
import { CountField } from '@/components/common/CountField';
import { TextField } from '@/components/common/TextField';
import type { Day } from '@/domain/days';
import type { Problem } from '@/domain/forms';
import {
  ITEM_FIELD_NAMES,
  ITEM_FIELDS,
  type FieldOfType,
  type FieldType,
} from '@/domain/itemFields';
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
  function textControl(field: FieldOfType<'text'>) {
    const { multiline } = ITEM_FIELDS[field];
    return (
      <TextField
        testID={`item-${field}`}
        label={t(`items.edit.${field}`)}
        placeholder={field === 'name' ? t('items.edit.nameExample') : undefined}
        multiline={multiline}
        enterKeyHint={multiline ? undefined : 'done'}
        value={draft[field]}
        error={problemText(problems[field])}
        onChangeText={(text) => onChange({ [field]: text })}
      />
    );
  }

  const controls: Record<Exclude<FieldType, 'text'>, ReactNode> = {
    count: (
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
    category: (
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
    tags: <TagsField value={draft.tagIds} onChange={(tagIds) => onChange({ tagIds })} />,
    photo: (
      <PhotoSlots
        value={draft}
        form={{ itemId, edits }}
        onChange={onChange}
        onPreparing={onPreparingPhoto}
      />
    ),
  };

  // Fields of one type share a control, as the two photos do, except that each text has its own.
  const rows = new Map(
    ITEM_FIELD_NAMES.filter((field) => shown.includes(field)).map((field): [string, ReactNode] => {
      const { type } = ITEM_FIELDS[field];
      return type === 'text'
        ? [field, textControl(field as FieldOfType<'text'>)]
        : [type, controls[type]];
    }),
  );
  return (
    <View style={styles.fields}>
      {[...rows].map(([key, control]) => (
        <Fragment key={key}>{control}</Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg, marginBottom: space.xs } });
