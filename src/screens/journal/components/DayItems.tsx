import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { LinkRow } from '@/components/common/LinkRow';
import type { Day } from '@/domain/days';
import { useCatalog } from '../../shared/hooks/useBoard';
import { useRead } from '../../shared/hooks/useRead';
import { categoryNames } from '../logic/phrases';

const NAMES_SHOWN = 3;

/** What left the house on an entry's day, and the way to those items. */
export function DayItems({ day, asChip }: { day: Day; asChip?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const { data } = useRead(['journal', 'day', day], async ({ journal }) => {
    const [hauls, names] = await Promise.all([
      journal.hauls([day]),
      journal.itemNames(day, NAMES_SHOWN),
    ]);
    return { haul: hauls[day], names };
  });
  if (!data?.haul) return null;

  const { haul, names } = data;
  const title = t('journal.itemsLeft', { count: haul.total });
  const link = { testID: 'journal-items', icon: 'cube-outline' } as const;
  const open = () => navigation.navigate('ItemGroup', { day });
  if (asChip) {
    const text = t('common.items', { count: haul.total });
    return <Chip {...link} label={title} text={text} onPress={open} />;
  }
  const named = names.join(', ') + (haul.total > names.length ? '…' : '');
  const detail = names.length ? named : categoryNames(haul, catalog);
  return <LinkRow {...link} title={title} detail={detail} onPress={open} />;
}
