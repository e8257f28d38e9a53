import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Chip } from '@/components/common/Chip';
import { LinkRow } from '@/components/common/LinkRow';
import type { Day } from '@/domain/days';
import { useCatalog } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { categoryNames } from '../logic/phrases';

const NAMES_SHOWN = 3;

/** What left the house on an entry's day, and the way to those items. */
export function DayItemsLink({ day, asChip }: { day: Day; asChip?: boolean }) {
  const navigation = useNavigation();
  const catalog = useCatalog();
  const { data } = useRead(['journal', 'day', day], async ({ journal }) => {
    const [daySummaries, names] = await Promise.all([
      journal.daySummaries([day]),
      journal.itemNames(day, NAMES_SHOWN),
    ]);
    return { summary: daySummaries[day], names };
  });
  if (!data?.summary) return null;

  const { summary, names } = data;
  const title = t('journal.itemsLeft', { count: summary.total });
  const link = { testID: 'journal-items', icon: 'cube-outline' } as const;
  const open = () => navigation.navigate('ItemGroup', { day });
  if (asChip) {
    const text = t('common.items', { count: summary.total });
    return <Chip {...link} label={title} text={text} onPress={open} />;
  }
  const named = names.join(', ') + (summary.total > names.length ? '…' : '');
  const detail = names.length ? named : categoryNames(summary, catalog);
  return <LinkRow {...link} title={title} detail={detail} onPress={open} />;
}
