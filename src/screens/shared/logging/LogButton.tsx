import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { logOne, presetsOn } from '@/application/logging/commands';
import { announce } from '@/components/announce';
import { PlusOne } from '@/components/common/PlusOne';
import { useInView } from '@/components/layout/inView';
import { categoryOf } from '@/domain/catalog';
import { useColors } from '@/theme';
import { useApp } from '../hooks/useApp';
import { useLiveState } from '../hooks/useLiveState';

interface Props {
  /** The ring's diameter. */
  size: number;
  fraction: number;
  /** Logs into this category, whatever the chips say. */
  categoryId?: string;
  /** A long press opens the item form. Without this, a press of any length counts one. */
  holdForDetails?: boolean;
  /** What a screen reader hears after a tap, when not today's count. */
  spokenCount?(): string;
}

/** The +1 inside its progress ring, the same on every screen that has one. */
export function LogButton({ size, fraction, categoryId, holdForDetails, spokenCount }: Props) {
  const app = useApp();
  const navigation = useNavigation();
  const colors = useColors();
  const ringWidth = Math.max(7, Math.round(size / 21));
  const color = useLiveState(
    (state) =>
      categoryOf(state.catalog, categoryId ?? presetsOn(state, state.today).categoryId)?.color,
  );

  const press = () => {
    const { day } = logOne(app, categoryId ? { categoryId } : {});
    function today() {
      const count = app.liveState.getState().tally.days[day] ?? 0;
      const inARow = app.notices.state.getState().bout?.count ?? 0;
      const news = t('logging.announce', { count });
      return inARow > 1 && inARow !== count
        ? `${news}, ${t('home.inARow', { count: inARow })}`
        : news;
    }
    announce(spokenCount ?? today);
  };

  const longPress = () => navigation.navigate('ItemEdit', {});

  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <CircularProgress
          size={size}
          width={ringWidth}
          fill={fraction * 100}
          rotation={0}
          lineCap="round"
          tintColor={colors.onHero}
          backgroundColor={colors.heroTrack}
        />
      </View>
      <PlusOne
        testID={useInView() ? 'log-one' : undefined}
        size={size - 4 * ringWidth}
        onPress={press}
        color={color}
        onLongPress={holdForDetails ? longPress : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
