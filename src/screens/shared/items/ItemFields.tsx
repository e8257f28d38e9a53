import { t } from 'i18next';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceField } from '@/components/common/ChoiceField';
import { CountField } from '@/components/common/CountField';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextField } from '@/components/common/TextField';
import type { Day } from '@/domain/days';
import type { Problem } from '@/domain/forms';
import {
  goesWith,
  ITEM_FIELDS,
  type FieldOfType,
  type FieldType,
  type ItemField,
} from '@/domain/itemFields';
import type { ItemDraft } from '@/domain/itemForm';
import { LIMITS } from '@/domain/limits';
import { problemText } from '@/i18n/phrases';
import { space } from '@/theme';
import { CategoryField, TagsField } from '../catalog/LabelFields';
import { DayField } from '../fields/DayField';
import { PastDayField } from '../fields/PastDayField';
import { outcomeChoices } from '../logging/choices';
import { GivenToField, SoldForField } from './OutcomeFields';

const WORDING = {
  item: { count: 'items.edit.quantity', day: 'common.date', example: 'items.edit.nameExample' },
  pile: { count: 'home.howMany', day: 'home.when', example: 'items.pile.nameExample' },
} as const;

interface Props {
  form: keyof typeof WORDING;
  /** In their order on the screen. */
  shown: readonly ItemField[];
  draft: ItemDraft;
  /** Without it, the date is any up to today, with today and yesterday one tap away. */
  lastDay?: Day;
  problems: Partial<Record<ItemField, Problem>>;
  onChange(changes: Partial<ItemDraft>): void;
  photos?: ReactNode;
}

export function ItemFields({ form, shown, draft, lastDay, problems, onChange, photos }: Props) {
  function textControl(field: FieldOfType<'text'>) {
    const { multiline } = ITEM_FIELDS[field];
    const input = {
      testID: `${form}-${field}`,
      value: draft[field],
      error: problemText(problems[field]),
    };
    const change = (text: string) => onChange({ [field]: text });
    if (field === 'givenTo') return <GivenToField {...input} onChange={change} />;
    return (
      <TextField
        {...input}
        label={t(`items.edit.${field}`)}
        placeholder={field === 'name' ? t(WORDING[form].example) : undefined}
        multiline={multiline}
        enterKeyHint={multiline ? undefined : 'done'}
        onChangeText={change}
      />
    );
  }

  const date = {
    testID: `${form}-date`,
    label: t(WORDING[form].day),
    value: draft.day,
    error: problemText(problems.day),
    onChange: (day: Day) => onChange({ day }),
  };
  const controls: Record<Exclude<FieldType, 'text'>, ReactNode> = {
    count: (
      <CountField
        testID={`${form}-quantity`}
        label={t(WORDING[form].count)}
        min={1}
        max={LIMITS.quantity}
        value={draft.quantity}
        error={problemText(problems.quantity)}
        onChange={(quantity) => onChange({ quantity })}
      />
    ),
    day: lastDay ? <DayField {...date} max={lastDay} /> : <PastDayField {...date} />,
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
    money: (
      <SoldForField
        testID={`${form}-soldFor`}
        value={draft.soldFor}
        error={problemText(problems.soldFor)}
        onChange={(soldFor) => onChange({ soldFor })}
      />
    ),
    flag: (
      <SwitchRow
        testID={`${form}-waiting`}
        label={t('common.waiting')}
        value={!!draft.waiting}
        onChange={(waiting) => onChange({ waiting })}
      />
    ),
    tags: <TagsField value={draft.tagIds} onChange={(tagIds) => onChange({ tagIds })} />,
    photo: photos,
  };

  // Fields of one type share a control, as the two photos do, except that each text has its own.
  const rows = new Map(
    shown
      .filter((field) => goesWith(draft.outcome, field))
      .map((field): [string, ReactNode] => {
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
