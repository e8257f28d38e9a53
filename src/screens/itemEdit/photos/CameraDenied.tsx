import { useTranslation } from 'react-i18next';
import { Copy } from '@/components/common/Copy';
import { Sheet } from '@/components/common/Sheet';
import { useExtras } from '../../shared/hooks/useApp';

export function CameraDenied({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { openSettings } = useExtras().photos.source;
  const confirm = openSettings && {
    label: t('photos.openSettings'),
    onPress() {
      onClose();
      openSettings();
    },
  };
  return (
    <Sheet title={t('photos.deniedTitle')} onClose={onClose} confirm={confirm ?? undefined}>
      <Copy tone="muted">
        {t('photos.deniedWhy')} {t(openSettings ? 'photos.deniedPhone' : 'photos.deniedBrowser')}
      </Copy>
    </Sheet>
  );
}
