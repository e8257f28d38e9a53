import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { BottomSheet } from './BottomSheet';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Typography } from './Typography';

export interface MenuAction {
  label: string;
  icon: IconName;
  testID?: string;
  onPress(): void;
  danger?: boolean;
}

interface Props {
  testID?: string;
  /** One that is `false` is left out. */
  actions: readonly (MenuAction | false)[];
}

/** The "…" button for a screen's rare actions. The menu closes as one is chosen. */
export function Menu({ testID, actions }: Props) {
  const [open, setOpen] = useState(false);
  const title = t('common.menu');
  return (
    <>
      <IconButton
        testID={testID}
        icon="ellipsis-horizontal"
        label={title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <BottomSheet title={title} onClose={() => setOpen(false)}>
          <View>
            {actions
              .filter((action) => action !== false)
              .map(({ icon, danger, onPress, ...row }) => (
                <Tappable
                  key={row.label}
                  {...row}
                  style={styles.row}
                  onPress={() => {
                    setOpen(false);
                    onPress();
                  }}
                >
                  <Icon name={icon} tone={danger ? 'danger' : 'primary'} />
                  <Typography kind="label" tone={danger ? 'danger' : 'text'} style={styles.label}>
                    {row.label}
                  </Typography>
                </Tappable>
              ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: space.lg },
  label: { flex: 1 },
});
