import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Chips } from '@/components/common/Chip';
import { TextField } from '@/components/common/TextField';
import type { ItemDraft } from '@/domain/itemForm';
import { currencyOf, parseMoney } from '@/domain/money';
import { foldForSearch } from '@/domain/text';
import { space } from '@/theme';
import { useApp } from '../hooks/useApp';
import { useRead } from '../hooks/useRead';

interface Props<Value> {
  testID: string;
  value: Value;
  error?: string;
  onChange(value: Value): void;
}

/** An amount keeps its currency. A new one is in the device's, unless it is typed with another. */
export function SoldForField({ value, onChange, ...field }: Props<ItemDraft['soldFor']>) {
  const { region } = useApp();
  const currency = value.currency || currencyOf(region.country());
  return (
    <TextField
      label={t('items.edit.soldFor')}
      hint={t('items.edit.soldForHint', {
        currency: parseMoney(value.text, currency)?.currency ?? currency,
      })}
      inputMode="decimal"
      enterKeyHint="done"
      value={value.text}
      onChangeText={(text) => onChange({ text, currency })}
      {...field}
    />
  );
}

const NAMES_OFFERED = 6;

/** Offers the earlier names that hold what has been typed. */
export function GivenToField({ value, onChange, ...field }: Props<string>) {
  const { data = [] } = useRead(['recipients'], ({ items }) => items.recipients());
  const typed = foldForSearch(value.trim());
  const offered = data.filter((name) => name !== value && foldForSearch(name).includes(typed));
  return (
    <View style={styles.field}>
      <TextField
        label={t('items.edit.givenTo')}
        placeholder={t('items.edit.givenToExample')}
        autoCapitalize="words"
        enterKeyHint="done"
        value={value}
        onChangeText={onChange}
        {...field}
      />
      {offered.length > 0 && (
        <Chips role="group" aria-label={t('items.edit.earlierNames')}>
          {offered.slice(0, NAMES_OFFERED).map((name) => (
            <Chip key={name} label={name} onPress={() => onChange(name)} />
          ))}
        </Chips>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
