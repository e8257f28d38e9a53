import { t } from 'i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { parseWholeNumber } from '@/domain/numbers';
import { space } from '@/theme';
import { FieldFrame, type FrameProps, useInputStyles } from './FieldFrame';
import { IconButton } from './IconButton';

interface Props extends FrameProps {
  /** As typed, so that a mistake can be shown and corrected. */
  value: string;
  onChange(value: string): void;
  min: number;
  max: number;
  testID?: string;
}

/** A whole number, typed or stepped. */
export function CountField({ value, onChange, min, max, testID, ...frame }: Props) {
  const box = useInputStyles();
  const adjust = (by: number) =>
    onChange(String(Math.min(max, Math.max(min, (parseWholeNumber(value) ?? 0) + by))));
  return (
    <FieldFrame {...frame}>
      <View style={styles.row}>
        <IconButton icon="remove" label={t('common.fewer')} onPress={() => adjust(-1)} />
        <TextInput
          testID={testID}
          aria-label={frame.label}
          aria-invalid={!!frame.error}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={2}
          value={value}
          onChangeText={onChange}
          style={[box.box, box.text, styles.input, !!frame.error && box.invalid]}
        />
        <IconButton icon="add" label={t('common.more')} onPress={() => adjust(1)} />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  input: { flex: 1, textAlign: 'center' },
});
