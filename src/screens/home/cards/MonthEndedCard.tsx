import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { saveSettings } from '@/application/app';
import type { LiveState } from '@/application/liveState/liveState';
import type { Day } from '@/domain/days';
import { monthEnd, monthStart } from '@/domain/insights/periods';
import { weekTotal } from '@/domain/progress/tally';
import { formatDay } from '@/i18n/format';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { HomeCard, type Ranked } from './HomeCard';

/** Last month, during this one's first week, unless it was answered or history began this month. */
function monthToOffer({ today, settings, tally }: LiveState) {
  const month = monthStart(today, -1);
  if (today.slice(8) > '07' || settings.monthOffered === month) return null;
  return tally.total - tally.startingCount > weekTotal(tally.days, monthStart(today))
    ? month
    : null;
}

function Offer({ month, next }: Ranked & { month: Day }) {
  const app = useApp();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const { data: count, isPending } = useRead(['monthTotal', month], ({ totals }) =>
    totals.between(month, monthEnd(month)),
  );
  if (!count) return isPending ? null : next;
  const answer = () => attempt(() => saveSettings(app, { monthOffered: month }));
  function open() {
    navigation.navigate('Progress', { period: 'month', day: month });
    void answer();
  }
  return (
    <HomeCard
      testID="month-ended"
      icon="grid-outline"
      title={t('progress.monthEnded.title', { month: formatDay(month, 'monthName'), count })}
      detail={t('progress.monthEnded.detail')}
      actions={[
        { testID: 'month-ended-open', label: t('progress.monthEnded.open'), onPress: open },
      ]}
      dismiss={{ label: t('progress.monthEnded.dismiss'), onPress: answer }}
    />
  );
}

/** Offers the month that has just ended, once. */
export function MonthEndedCard({ next }: Ranked) {
  const month = useDeferredLiveState(monthToOffer);
  return month ? <Offer key={month} month={month} next={next} /> : next;
}
