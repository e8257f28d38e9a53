import { t } from 'i18next';
import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { announce } from '@/components/announce';
import { Typography } from '@/components/common/Typography';
import { space, useColors } from '@/theme';

/** Holds a photo's place while it is shrunk and stored. */
export function Preparing() {
  const text = t('photos.preparing');
  useEffect(() => announce(text), [text]);
  return (
    <View style={styles.preparing}>
      <ActivityIndicator aria-hidden color={useColors().primary} />
      <Typography kind="caption" tone="muted" centered>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  preparing: { margin: 'auto', gap: space.xs, padding: space.md },
});
