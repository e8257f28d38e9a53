import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Action } from '@/components/common/Action';
import { Blank } from '@/components/common/Blank';
import type { Day } from '@/domain/days';
import { formatDay } from '@/i18n/format';
import { useToday } from '../../shared/hooks/useBoard';
import { useRead } from '../../shared/hooks/useRead';
import { useSelection } from '../hooks/useSelection';
import { ListScreen } from './ListScreen';

export function DayItems({ day }: { day: Day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const selection = useSelection();
  const total = useRead(['dayTotal', day], ({ totals }) => totals.between(day, day)).data;
  return (
    <ListScreen
      title={formatDay(day)}
      hasItems={!!total}
      criteria={{ from: day, to: day }}
      selection={selection}
      empty={<Blank icon="calendar-outline" title={t('items.group.emptyDay')} />}
      footer={
        day <= today && (
          <Action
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
