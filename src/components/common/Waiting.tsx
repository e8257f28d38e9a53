import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { causeText } from '@/i18n/phrases';
import { space, useColors } from '@/theme';
import { Action } from './Action';
import { Blank } from './Blank';

/** Most reads are done by then, and a spinner that flashes is worse than none. */
const SPINNER_DELAY_MS = 300;

/** Stands where data is not there yet: a spinner, or the failure and a way to try again. */
export function Waiting({ error, onRetry }: { error?: unknown; onRetry?(): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (error) {
    return (
      <Blank icon="alert-circle-outline" title={t('common.readFailed')} body={causeText(error)}>
        {onRetry && <Action label={t('common.retry')} onPress={onRetry} />}
      </Blank>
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
