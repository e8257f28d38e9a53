import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { MIN_TOUCH_SIZE, space } from '@/theme';
import { Typography } from './Typography';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  testID?: string;
}

/** A setting that is on or off, for use inside a card. */
export function SwitchRow({ label, detail, value, onChange, testID }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Typography kind="label" aria-hidden>
          {label}
        </Typography>
        {detail && (
          <Typography kind="caption" tone="muted">
            {detail}
          </Typography>
        )}
      </View>
      <Switch
        testID={testID}
        aria-label={label}
        hitSlop={space.sm}
        value={value}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: MIN_TOUCH_SIZE },
  texts: { flex: 1 },
});
