import { t } from 'i18next';
import { ModalDialog } from '@/components/common/ModalDialog';
import { Typography } from '@/components/common/Typography';
import { useFeatures } from '../hooks/useApp';

export function CameraDenied({ onClose }: { onClose(): void }) {
  const { openSettings } = useFeatures().photos.source;
  const confirm = openSettings && {
    label: t('photos.openSettings'),
    onPress() {
      onClose();
      openSettings();
    },
  };
  return (
    <ModalDialog title={t('photos.deniedTitle')} onClose={onClose} confirm={confirm ?? undefined}>
      <Typography tone="muted">
        {t('photos.deniedWhy')} {t(openSettings ? 'photos.deniedPhone' : 'photos.deniedBrowser')}
      </Typography>
    </ModalDialog>
  );
}
