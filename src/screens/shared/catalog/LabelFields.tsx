import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { Chip, Chips } from '@/components/common/Chip';
import { ChoiceField } from '@/components/common/ChoiceField';
import { FieldFrame } from '@/components/common/FieldFrame';
import { categoryOf } from '@/domain/catalog';
import type { LabelKind } from '@/domain/labelForm';
import { useNewLabel } from './useNewLabel';
import { useCatalog } from '../hooks/useLiveState';
import { categoryChoices } from '../logging/choices';

interface FieldProps<T> {
  value: T;
  onChange(value: T): void;
}

export function NewLabelChip({ kind, onSaved }: { kind: LabelKind; onSaved(id: string): void }) {
  const { locked, start, dialog } = useNewLabel(kind, onSaved);
  return (
    <>
      <Chip
        testID={`item-new-${kind}`}
        icon={locked ? 'lock-closed-outline' : 'add'}
        label={t(`catalog.${kind}.new`)}
        onPress={start}
        style={styles.add}
      />
      {dialog}
    </>
  );
}

export function CategoryField({ value, onChange }: FieldProps<string | null>) {
  const catalog = useCatalog();
  const shown = categoryOf(catalog, value)?.id ?? null;
  return (
    <ChoiceField
      label={t('common.category')}
      choices={categoryChoices(catalog)}
      value={shown}
      // A merged or deleted category is shown under another id, and choosing that is no change.
      onChange={(id) => id !== shown && onChange(id)}
    >
      <NewLabelChip kind="category" onSaved={onChange} />
    </ChoiceField>
  );
}

export function TagsField({ value, onChange }: FieldProps<string[]>) {
  const { tags } = useCatalog();
  return (
    <FieldFrame label={t('items.edit.tags')}>
      <Chips role="group" aria-label={t('items.edit.tags')}>
        {tags.map(({ id, ids, name, color }) => {
          const others = value.filter((one) => !ids.includes(one));
          const selected = others.length < value.length;
          return (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              color={color}
              selected={selected}
              onPress={() => onChange(selected ? others : [...value, id])}
            />
          );
        })}
        <NewLabelChip kind="tag" onSaved={(id) => onChange([...value, id])} />
      </Chips>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  add: { borderStyle: 'dashed', backgroundColor: 'transparent' },
});
