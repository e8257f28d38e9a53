import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { radius, space } from '@/theme';
import { Copy } from '../common/Copy';
import { PaperScope } from './PaperScope';

const stay = () => {};

/** Shown for as long as it is rendered. Its children are its buttons. */
export function Toast({ text, children }: { text: string; children?: ReactNode }) {
  return (
    <PaperScope>
      <Snackbar
        visible
        testID="toast"
        duration={Infinity}
        onDismiss={stay}
        wrapperStyle={styles.wrapper}
        style={styles.bar}
        contentStyle={styles.content}
      >
        <View style={styles.row}>
          <Copy tone="onToast" style={styles.text}>
            {text}
          </Copy>
          <View style={styles.actions}>{children}</View>
        </View>
      </Snackbar>
    </PaperScope>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  bar: { margin: 0, borderRadius: radius.row },
  content: { marginVertical: 2, marginLeft: space.lg, marginRight: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, justifyContent: 'flex-end' },
});
