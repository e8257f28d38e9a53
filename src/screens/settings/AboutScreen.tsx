import { t } from 'i18next';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Typography } from '@/components/common/Typography';
import { Screen } from '../shared/Screen';
import manifest from '../../../app.json';

/** The cards take focus, so that a keyboard can scroll a page that has no controls. */
export function AboutScreen() {
  return (
    <Screen title={t('settings.about')}>
      <Card hero>
        <Typography kind="title" tone="onHero">
          {t('common.appName')}
        </Typography>
        <Typography tone="onHero">{t('settings.tagline')}</Typography>
        <Typography kind="caption" tone="onHeroMuted" selectable>
          {t('settings.version', { version: manifest.expo.version })}
        </Typography>
      </Card>
      <Heading title={t('settings.privacy')} />
      <Card tabIndex={0}>
        <Typography>{t('settings.privacyBody')}</Typography>
        <Typography>{t('settings.privacyStorage')}</Typography>
        <Typography>{t('settings.privacyPhoneBackup')}</Typography>
        <Typography>{t('settings.privacyFiles')}</Typography>
      </Card>
      <Heading title={t('settings.disclaimer')} />
      <Card tabIndex={0}>
        <Typography>{t('settings.disclaimerBody')}</Typography>
        <Typography>{t('settings.disclaimerAdvice')}</Typography>
      </Card>
    </Screen>
  );
}
