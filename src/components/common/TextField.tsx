import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useColors } from '@/theme';
import { FieldFrame, type FrameProps, useInputStyles } from './FieldFrame';

export function TextField({ label, error, hint, style, ...input }: FrameProps & TextInputProps) {
  const box = useInputStyles();
  const colors = useColors();
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        style={[box.box, box.text, input.multiline && styles.tall, !!error && box.invalid, style]}
        {...input}
      />
    </FieldFrame>
  );
}

// A long text scrolls inside its field, so that the field fits above a small phone's keyboard.
const styles = StyleSheet.create({
  tall: { minHeight: 112, maxHeight: 168, textAlignVertical: 'top' },
});
