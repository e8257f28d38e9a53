import { t } from 'i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { causeText } from '@/i18n/phrases';
import { space, useColors } from '@/theme';
import { useAfter } from '../useAfter';
import { Button } from './Button';
import { EmptyMessage } from './EmptyMessage';

/** Most reads are done by then, and a spinner that flashes is worse than none. */
const SPINNER_DELAY_MS = 300;

/** Stands where data is not there yet: a spinner, or the failure and a way to try again. */
export function LoadingView({ error, onRetry }: { error?: unknown; onRetry?(): void }) {
  const colors = useColors();
  const slow = useAfter(SPINNER_DELAY_MS);

  if (error) {
    return (
      <EmptyMessage
        icon="alert-circle-outline"
        title={t('common.readFailed')}
        body={causeText(error)}
      >
        {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
      </EmptyMessage>
    );
  }
  return slow ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      style={styles.spinner}
    />
  ) : null;
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });
