import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Heading } from '@/components/common/Heading';
import { Screen } from '../shared/Screen';

/** The cards take focus, so that a keyboard can scroll a page that has no controls. */
export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.about')}>
      <Card hero>
        <Copy kind="title" tone="onHero">
          {t('common.appName')}
        </Copy>
        <Copy tone="onHero">{t('settings.tagline')}</Copy>
        <Copy kind="caption" tone="onHeroMuted" selectable>
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Copy>
      </Card>
      <Heading title={t('settings.privacy')} />
      <Card tabIndex={0}>
        <Copy>{t('settings.privacyBody')}</Copy>
        <Copy>{t('settings.privacyStorage')}</Copy>
        <Copy>{t('settings.privacyPhoneBackup')}</Copy>
        <Copy>{t('settings.privacyFiles')}</Copy>
      </Card>
      <Heading title={t('settings.disclaimer')} />
      <Card tabIndex={0}>
        <Copy>{t('settings.disclaimerBody')}</Copy>
        <Copy>{t('settings.disclaimerAdvice')}</Copy>
      </Card>
    </Screen>
  );
}
