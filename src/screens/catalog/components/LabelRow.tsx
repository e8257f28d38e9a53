import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Dot } from '@/components/common/Dot';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import type { Label } from '@/domain/catalog';
import { radius, space } from '@/theme';

interface Props {
  label: Label;
  detail?: string;
  onEdit(): void;
  onDelete(): void;
  testID: string;
}

export function LabelRow({ label: { name, color }, detail, onEdit, onDelete, testID }: Props) {
  return (
    <Card style={styles.row}>
      <Tappable
        testID={testID}
        label={[t('catalog.edit', { name }), detail].filter(Boolean).join(', ')}
        onPress={onEdit}
        style={styles.main}
      >
        <Dot color={color} size={18} />
        <View style={styles.texts}>
          <Typography kind="label">{name}</Typography>
          {detail && (
            <Typography kind="caption" tone="muted">
              {detail}
            </Typography>
          )}
        </View>
        <Icon name="create-outline" size={20} tone="muted" />
      </Tappable>
      <IconButton
        variant="bare"
        icon="trash-outline"
        label={t('catalog.remove', { name })}
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: space.xs,
    borderRadius: radius.row,
  },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderRadius: radius.row,
  },
  texts: { flex: 1 },
});
