import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Button } from '@/components/common/Button';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import type { Day } from '@/domain/days';
import { formatDay } from '@/i18n/format';
import { useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { ListScreen } from './ListScreen';

export function DayItems({ day }: { day: Day }) {
  const navigation = useNavigation();
  const today = useToday();
  const criteria = { from: day, to: day };
  const total = useRead(['dayTotal', day], ({ totals }) => totals.between(day, day)).data;
  return (
    <ListScreen
      title={formatDay(day)}
      hasItems={!!total}
      criteria={criteria}
      empty={<EmptyMessage icon="calendar-outline" title={t('items.group.emptyDay')} />}
      footer={
        day <= today && (
          <Button
            testID="group-add"
            icon="add"
            label={t('items.group.add')}
            onPress={() => navigation.navigate('Pile', { day })}
          />
        )
      }
    />
  );
}
