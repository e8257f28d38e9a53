import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Dot } from '@/components/common/Dot';
import { Typography } from '@/components/common/Typography';
import { categoryOf } from '@/domain/catalog';
import { space, useColors } from '@/theme';
import { useCatalog } from '../../shared/hooks/useLiveState';

/** Names the colours that some tiles use. */
export function ColorKey({ categoryIds }: { categoryIds: readonly (string | null)[] }) {
  const catalog = useCatalog();
  const { uncategorised } = useColors();
  const used = new Set([...new Set(categoryIds)].map((id) => categoryOf(catalog, id)));
  const entries = [
    ...catalog.categories.filter((category) => used.has(category)),
    ...(used.has(undefined) ? [{ name: t('common.uncategorised'), color: uncategorised }] : []),
  ];
  if (entries.length === 0) return null;
  return (
    <View testID="color-key" style={styles.key}>
      {entries.map(({ name, color }) => (
        <View key={name} style={styles.entry}>
          <Dot color={color} />
          <Typography kind="caption" tone="muted" style={styles.name}>
            {name}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: 2 },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1 },
});
