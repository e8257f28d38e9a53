import { t } from 'i18next';
import type { ReactNode, Ref } from 'react';
import { type ScrollView, View } from 'react-native';
import { AboveKeyboard } from '@/components/layout/AboveKeyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumn } from '@/components/layout/useColumn';
import { MIN_TOUCH_SIZE, space, themed } from '@/theme';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '../../shared/Screen';
import { useTwoPanes } from '../hooks/useTwoPanes';

interface Props {
  actions?: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The paper that an entry is on: a screen, or a pane beside the list, which has Back and the toasts. */
export function PageFrame({ scrollRef, ...props }: Props) {
  const styles = useStyles();
  const column = useColumn();
  const { top, right, bottom } = useSafeAreaInsets();
  const title = t('journal.entry');
  if (!useTwoPanes()) return <Screen paper title={title} scrollRef={scrollRef} {...props} />;

  const safe = { paddingTop: top, paddingRight: right, paddingBottom: bottom };
  return (
    <View role="region" aria-label={title} style={[styles.pane, safe]}>
      <AboveKeyboard style={styles.pane}>
        <View style={[column.style, styles.header]}>{props.actions}</View>
        <FormScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column.style, styles.content]}
        >
          {props.children}
        </FormScrollView>
        <View style={[column.style, styles.footer]}>{props.footer}</View>
      </AboveKeyboard>
    </View>
  );
}

const useStyles = themed((colors) => ({
  pane: { flex: 1, backgroundColor: colors.card },
  header: {
    minHeight: MIN_TOUCH_SIZE + 2 * space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  content: { flexGrow: 1, gap: space.md, paddingBottom: space.xl },
  footer: { gap: space.sm, paddingVertical: space.md },
}));
