import { t } from 'i18next';
import { saveSettings } from '@/application/app';
import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/common/ChoiceField';
import { DETAIL_LEVELS } from '@/domain/settings';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useLiveState } from '../../shared/hooks/useLiveState';

export function DetailLevelCard() {
  const app = useApp();
  const attempt = useAttempt({ overlap: true });
  const level = useLiveState((liveState) => liveState.settings.detailLevel);
  return (
    <Card>
      <ChoiceField
        label={t('settings.detailLevel')}
        hint={t(`settings.levelHints.${level}`)}
        choices={DETAIL_LEVELS.map((value) => ({ value, label: t(`settings.levels.${value}`) }))}
        value={level}
        onChange={(detailLevel) => attempt(() => saveSettings(app, { detailLevel }))}
      />
    </Card>
  );
}
