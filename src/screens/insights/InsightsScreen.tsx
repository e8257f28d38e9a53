import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Heading } from '@/components/common/Heading';
import { IconButton } from '@/components/common/IconButton';
import { LinkRow } from '@/components/common/LinkRow';
import { useIsPremium } from '../shared/hooks/useLiveState';
import { PremiumOffer } from '../shared/premium/PremiumOffer';
import { Screen } from '../shared/Screen';
import { CategoryPie } from './components/CategoryPie';
import { HeatCalendar } from './components/HeatCalendar';
import { OutcomeTotals } from './components/OutcomeTotals';
import { TotalCard } from './components/TotalCard';
import { WeeklyBars } from './components/WeeklyBars';
import { CsvExport } from './export/CsvExport';

export function InsightsScreen() {
  const navigation = useNavigation();
  const premium = useIsPremium();
  return (
    <Screen
      title={t('tabs.Insights')}
      actions={
        <IconButton
          testID="insights-journal"
          icon="book-outline"
          label={t('insights.journal')}
          onPress={() => navigation.navigate('Journal')}
        />
      }
    >
      <TotalCard />
      <LinkRow
        testID="insights-wall"
        icon="grid-outline"
        title={t('progress.wall.title')}
        detail={t('progress.wall.linkDetail')}
        onPress={() => navigation.navigate('Progress')}
      />
      <Heading title={t('insights.byOutcome')} />
      <OutcomeTotals />
      {premium ? (
        <>
          <Heading title={t('insights.byWeek')} />
          <WeeklyBars />
          <Heading title={t('insights.byCategory')} />
          <CategoryPie />
          <Heading title={t('insights.calendar')} />
          <HeatCalendar />
        </>
      ) : (
        <PremiumOffer feature="charts" />
      )}
      <CsvExport />
    </Screen>
  );
}
