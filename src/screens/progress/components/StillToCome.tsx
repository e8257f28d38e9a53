import { t } from 'i18next';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { Screen } from '../../shared/Screen';

/** For a link to a part of the wall that holds nothing. */
export function StillToCome() {
  return (
    <Screen title={t('progress.wall.title')}>
      <EmptyMessage
        icon="grid-outline"
        title={t('progress.wall.missingTitle')}
        body={t('progress.wall.missingBody')}
      />
    </Screen>
  );
}
