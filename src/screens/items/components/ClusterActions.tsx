import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { space } from '@/theme';

interface Props {
  count: number;
  disabled?: boolean;
  onSort(): void;
  onDelete(): void;
}

/** Sorts or deletes a cluster as one. */
export function ClusterActions({ count, disabled, onSort, onDelete }: Props) {
  return (
    <View style={styles.line}>
      <Button
        testID="run-sort"
        label={t('items.cluster.sort', { count })}
        disabled={disabled}
        onPress={onSort}
        style={styles.sort}
      />
      <IconButton
        testID="run-delete"
        icon="trash-outline"
        label={t('items.cluster.delete', { count })}
        disabled={disabled}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  sort: { flex: 1 },
});
