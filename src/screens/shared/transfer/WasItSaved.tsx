import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Typography } from '@/components/common/Typography';
import { space } from '@/theme';
import { useFeatures } from '../hooks/useApp';
import { useStoreValue } from '../hooks/useLiveState';

/** Asks after a share sheet. It is no dialog, because iOS shows none while a sheet is closing. */
export function WasItSaved({ onSaved }: { onSaved(): void }) {
  const { transfer } = useFeatures();
  const fileName = useStoreValue(transfer.backup.status, (status) =>
    status.phase === 'shared' ? status.saved.fileName : null,
  );
  if (fileName === null) return null;
  return (
    <>
      <Typography kind="captionStrong" aria-live="polite">
        {t('transfer.backup.wasItSaved', { fileName })}
      </Typography>
      <View style={styles.answers}>
        <Button
          testID="backup-not-saved"
          variant="plain"
          label={t('transfer.backup.itWasNot')}
          onPress={transfer.decline}
        />
        <Button testID="backup-was-saved" label={t('transfer.backup.itWas')} onPress={onSaved} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
