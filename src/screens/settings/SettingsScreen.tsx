import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Heading } from '@/components/common/Heading';
import { LinkRow } from '@/components/common/LinkRow';
import { DELETED_KEPT_DAYS } from '@/domain/recentlyDeleted';
import { useIsPremium } from '../shared/hooks/useLiveState';
import { StartingCountRow } from '../shared/progress/StartingCountRow';
import { Screen } from '../shared/Screen';
import { BackupSection } from './backup/BackupSection';
import { LanguageRow } from './components/LanguageRow';
import { LoggingChoices } from './components/LoggingChoices';
import { ImportSection } from './ImportSection';
import { RemindersSection } from './reminders/RemindersSection';
import { SyncSection } from './sync/SyncSection';

export function SettingsScreen() {
  const navigation = useNavigation();
  const premium = useIsPremium();
  return (
    <Screen title={t('tabs.Settings')}>
      <Heading title={t('settings.logging')} />
      <LoggingChoices />
      <StartingCountRow />
      <LinkRow
        testID="settings-catalog"
        icon="pricetags-outline"
        title={t('settings.catalog')}
        onPress={() => navigation.navigate('Catalog')}
      />
      <LinkRow
        testID="settings-kept"
        icon="heart-outline"
        title={t('decide.kept')}
        detail={t('settings.keptDetail')}
        onPress={() => navigation.navigate('Kept')}
      />
      <LinkRow
        testID="settings-deleted"
        icon="trash-bin-outline"
        title={t('items.deleted.title')}
        detail={t('items.deleted.detail', { count: DELETED_KEPT_DAYS })}
        onPress={() => navigation.navigate('Deleted')}
      />
      <RemindersSection />
      <SyncSection />
      <BackupSection />
      <ImportSection />
      <Heading title={t('settings.app')} />
      <LanguageRow />
      <LinkRow
        testID="settings-upgrade"
        icon={premium ? 'sparkles' : 'sparkles-outline'}
        title={t(premium ? 'common.premium' : 'settings.upgrade')}
        detail={t(premium ? 'settings.premiumDetail' : 'settings.upgradeDetail')}
        onPress={() => navigation.navigate('Upgrade')}
      />
      <LinkRow
        testID="settings-about"
        icon="information-circle-outline"
        title={t('settings.about')}
        onPress={() => navigation.navigate('About')}
      />
    </Screen>
  );
}
