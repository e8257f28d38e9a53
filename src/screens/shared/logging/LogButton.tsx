import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { logOne } from '@/application/logging';
import { announce } from '@/components/announce';
import { PlusOne } from '@/components/common/PlusOne';
import { Ring, ringWidth } from '@/components/common/Ring';
import { useInView } from '@/components/layout/inView';
import { useApp } from '../hooks/useApp';

interface Props {
  /** The ring's diameter. */
  size: number;
  fraction: number;
  /** Logs into this category, whatever the chips say. */
  categoryId?: string;
  /** For use without looking: a slow press logs too, and opens nothing. */
  tapsOnly?: boolean;
  /** What a screen reader hears after a tap, when not today's count. Must keep its identity. */
  spokenCount?(): string;
}

/** The +1 inside its progress ring, the same on every screen that has one. */
export function LogButton({ size, fraction, categoryId, tapsOnly, spokenCount }: Props) {
  const app = useApp();
  const navigation = useNavigation();

  const press = useCallback(() => {
    const { day } = logOne(app, categoryId ? { categoryId } : {});
    const today = () =>
      t('logging.announce', { count: app.liveState.getState().tally.days[day] ?? 0 });
    announce(spokenCount ?? today);
  }, [app, categoryId, spokenCount]);

  const longPress = useCallback(
    () => navigation.navigate('ItemEdit', categoryId ? { categoryId } : {}),
    [navigation, categoryId],
  );

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View style={StyleSheet.absoluteFill}>
        <Ring size={size} fraction={fraction} />
      </View>
      <PlusOne
        testID={useInView() ? 'log-one' : undefined}
        size={size - 4 * ringWidth(size)}
        onPress={press}
        onLongPress={tapsOnly ? undefined : longPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
