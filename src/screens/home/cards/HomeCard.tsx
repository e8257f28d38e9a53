import { t } from 'i18next';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { space } from '@/theme';

export interface Ranked {
  /** What a card renders when it has nothing to say. */
  next: ReactNode;
}

interface Props {
  testID: string;
  /** Or a control in its place. */
  icon: IconName | ReactElement;
  title: string;
  detail: string;
  /** The main one last. They are plain, so that nothing competes with the +1. */
  actions: readonly (ComponentProps<typeof Button> | false)[];
  dismiss?: { testID?: string; label?: string; onPress(): void };
  children?: ReactNode;
}

/** The shape of every card on Home. Give it one number at most: the counts and the hero have six. */
export function HomeCard({ testID, icon, title, detail, actions, dismiss, children }: Props) {
  const guard = useDoubleTapGuard();
  function close() {
    guard();
    dismiss?.onPress();
  }
  const buttons = [
    dismiss && { label: t('nudges.notNow'), ...dismiss, onPress: close },
    ...actions,
  ];
  return (
    <Card testID="home-card" style={styles.card}>
      <View testID={testID}>
        <View style={styles.words}>
          {typeof icon === 'string' ? <Icon name={icon} /> : icon}
          <View style={styles.texts}>
            <Typography kind="label" testID={`${testID}-text`}>
              {title}
            </Typography>
            <Typography kind="caption" tone="muted">
              {detail}
            </Typography>
          </View>
        </View>
        {children}
        <View style={styles.actions}>
          {buttons.map((button, at) => button && <Button key={at} variant="plain" {...button} />)}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.md, paddingBottom: 0 },
  words: { flexDirection: 'row', gap: space.md },
  texts: { flex: 1, gap: 2 },
  actions: {
    minHeight: space.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginHorizontal: -space.md,
  },
});
