import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { useTwoColumns } from './useColumn';

/** For a `wide` screen. On a tablet `beside` is a second column, and on a phone it follows. */
export function Columns({ beside, children }: { beside: ReactNode; children: ReactNode }) {
  if (!useTwoColumns()) {
    return (
      <>
        {children}
        {beside}
      </>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.main}>{children}</View>
      <View style={styles.side}>{beside}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xl },
  main: { flex: 6, gap: space.md },
  side: { flex: 5, gap: space.md },
});
