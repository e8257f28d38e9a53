import { useNavigation, useRoute } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode, Ref } from 'react';
import { type ScrollView, View } from 'react-native';
import { AboveKeyboard } from '@/components/layout/AboveKeyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/common/IconButton';
import { Typography } from '@/components/common/Typography';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { useInView } from '@/components/layout/inView';
import { useColumn } from '@/components/layout/useColumn';
import { MIN_TOUCH_SIZE, space, themed } from '@/theme';
import { CheerBanner } from './notices/CheerBanner';
import { NoticeArea } from './notices/NoticeArea';

/** Room that content leaves at its end, so that a toast never hides the last of it. */
export const TOAST_ROOM = 72;

interface Props {
  title: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  /** The content brings its own list or layout, and uses `useColumn` and `TOAST_ROOM` itself. */
  unscrolled?: boolean;
  /** A sheet of paper, whose content brings its own title. */
  paper?: boolean;
  /** Leaves room for `Columns`. */
  wide?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Raises toasts by so many points, to keep them off a line at the foot of the content. */
  toastLift?: number;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, column, keyboard and toasts. */
export function Screen(props: Props) {
  const { title, actions, footer, unscrolled, paper, scrollRef, children } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const column = useColumn(props.wide);
  const insets = useSafeAreaInsets();
  const inView = useInView();
  const { key } = useRoute();
  const state = navigation.getState();
  const pushed = state?.type === 'stack' && state.routes[0]?.key !== key;
  const safe = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: pushed ? insets.bottom : 0,
  };
  return (
    <View role="main" style={[styles.page, paper && styles.paper, safe]}>
      <AboveKeyboard style={styles.fill}>
        <View style={styles.fill}>
          <View style={[column.style, styles.header]}>
            {pushed && (
              <IconButton
                testID="back"
                icon="arrow-back"
                label={t('common.back')}
                onPress={navigation.goBack}
              />
            )}
            {paper ? (
              <View style={styles.fill} />
            ) : (
              <Typography
                kind="title"
                role="heading"
                maxFontSizeMultiplier={1.6}
                style={styles.fill}
              >
                {title}
              </Typography>
            )}
            {actions}
          </View>
          {unscrolled ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <FormScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[column.style, styles.content]}
            >
              {children}
            </FormScrollView>
          )}
          {inView && <NoticeArea lift={props.toastLift} />}
        </View>
        {footer && <View style={[column.style, styles.footer]}>{footer}</View>}
      </AboveKeyboard>
      <CheerBanner top={insets.top} narrow={pushed} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  paper: { backgroundColor: colors.card },
  fill: { flex: 1 },
  header: {
    minHeight: MIN_TOUCH_SIZE + 2 * space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.xs, paddingBottom: TOAST_ROOM },
  footer: { gap: space.sm, paddingVertical: space.md },
}));
