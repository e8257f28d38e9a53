import { t } from 'i18next';
import * as z from 'zod';
import { ChoiceField } from '@/components/common/ChoiceField';
import { checkForm, dayUpTo } from '@/domain/forms';
import { UNDATED_CHOICES } from '@/domain/spreadsheet/plan.types';
import { problemText } from '@/i18n/phrases';
import { DayField } from '../../shared/fields/DayField';
import { useToday } from '../../shared/hooks/useLiveState';
import type { AnswerProps } from './types';

export function UndatedQuestion({ plan, answers, onAnswer }: AnswerProps) {
  const today = useToday();
  const { things, anyDated } = plan.undated;
  const undated = answers.undated ?? plan.undated.choice;
  const undatedDay = answers.undatedDay ?? plan.undated.day;
  const checked = checkForm(z.object({ day: dayUpTo(today) }), { day: undatedDay });
  const counted = undated === 'startingCount';
  return (
    <>
      <ChoiceField
        label={t('spreadsheet.ask.undated', { count: things })}
        hint={counted ? t('spreadsheet.ask.startingCountHint') : undefined}
        choices={UNDATED_CHOICES.filter((value) => value !== 'rowAbove' || anyDated).map(
          (value) => ({
            value,
            label: t(`spreadsheet.ask.undatedChoices.${value}`),
          }),
        )}
        value={undated}
        onChange={(value) =>
          onAnswer({ undated: value, ...(!checked.ok && { undatedDay: undefined }) })
        }
      />
      {undated && undated !== 'rowAbove' && (
        <DayField
          testID="import-day"
          label={t(counted ? 'spreadsheet.ask.began' : 'common.date')}
          value={undatedDay}
          max={today}
          error={checked.ok ? undefined : problemText(checked.problems.day)}
          onChange={(day) => onAnswer({ undatedDay: day })}
        />
      )}
    </>
  );
}
