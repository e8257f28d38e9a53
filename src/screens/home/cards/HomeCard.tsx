import { t } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Chip, Chips } from '@/components/common/Chip';
import { Icon, type IconName } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { space } from '@/theme';

export interface Ranked {
  /** What a card renders when it has nothing to say. */
  next: ReactNode;
}

type Action = ComponentProps<typeof Chip>;

interface Props {
  testID: string;
  icon: IconName;
  title: string;
  detail?: string;
  actions?: readonly (Action | false)[];
  dismiss?: { testID?: string; label?: string; onPress(): void };
  children?: ReactNode;
}

/** The shape of every card on Home. Give it one number at most: the counts and the hero have six. */
export function HomeCard({ testID, icon, title, detail, actions = [], dismiss, children }: Props) {
  const guard = useDoubleTapGuard();
  function close() {
    guard();
    dismiss?.onPress();
  }
  return (
    <Card testID="home-card" style={styles.card}>
      <View testID={testID} style={styles.content}>
        <View style={styles.words}>
          <Icon name={icon} />
          <View style={styles.texts}>
            <Typography kind="label" testID={`${testID}-text`}>
              {title}
            </Typography>
            {!!detail && (
              <Typography kind="caption" tone="muted">
                {detail}
              </Typography>
            )}
          </View>
        </View>
        <Chips>
          {actions.map(
            (action, index) => action && <Chip key={index} style={styles.action} {...action} />,
          )}
          {dismiss && (
            <Chip label={t('nudges.notNow')} {...dismiss} onPress={close} style={styles.dismiss} />
          )}
        </Chips>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  content: { gap: 10 },
  words: { flexDirection: 'row', gap: space.md },
  texts: { flex: 1, gap: 2 },
  action: { flexGrow: 1 },
  dismiss: { borderColor: 'transparent' },
});
