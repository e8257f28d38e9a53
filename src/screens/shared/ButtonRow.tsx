import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { MIN_TOUCH_SIZE, space } from '@/theme';

type ButtonProps = ComponentProps<typeof Button>;

interface Props {
  buttons: readonly (ButtonProps | false)[];
}

/** A card's choices side by side, the main one first. They stack when their words need the room. */
export function ButtonRow({ buttons }: Props) {
  return (
    <View style={styles.row}>
      {buttons
        .filter((button) => !!button)
        .map((button, index) => (
          <Button
            key={button.testID}
            variant={index ? 'outline' : 'primary'}
            style={styles.button}
            {...button}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: space.sm },
});
