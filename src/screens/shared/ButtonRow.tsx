import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { MIN_TOUCH_SIZE, space } from '@/theme';

type ButtonProps = ComponentProps<typeof Button>;

/** A card's choices side by side, the main one first. They stack when their words need the room. */
export function ButtonRow({ buttons }: { buttons: readonly (ButtonProps | false | null)[] }) {
  return (
    <View style={styles.row}>
      {buttons
        .filter((button) => !!button)
        .map((button, index) => (
          <Button
            key={button.testID}
            look={index ? 'outline' : 'primary'}
            style={styles.button}
            {...button}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: space.sm },
});
