import { t } from 'i18next';
import { TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE, space, themed, useColors } from '@/theme';
import { useInputStyles } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
  testID?: string;
}

export function SearchField({ label, value, onChange, testID }: Props) {
  const box = useInputStyles();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.frame}>
      <TextInput
        testID={testID}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={onChange}
        style={[box.box, box.text, styles.input]}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} tone="muted" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="bare"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: { justifyContent: 'center' },
  input: { paddingHorizontal: MIN_TOUCH_SIZE, borderColor: colors.cardBorder },
  icon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
