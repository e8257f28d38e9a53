import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Sheet } from '@/components/common/Sheet';
import type { Day } from '@/domain/days';
import { checkForm, dayUpTo, type Problem } from '@/domain/forms';
import { problemText } from '@/i18n/phrases';
import { DayField } from '../../shared/fields/DayField';
import { useToday } from '../../shared/hooks/useBoard';

interface Props {
  day: Day;
  onChoose(day: Day): void;
  onClose(): void;
}

export function DaySheet({ day, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const [typed, setTyped] = useState(day);
  const [problem, setProblem] = useState<Problem>();

  function confirm() {
    if (typed === day) return onClose();
    const checked = checkForm(z.object({ day: dayUpTo(today) }), { day: typed });
    if (!checked.ok) return setProblem(checked.problems.day);
    onChoose(checked.value.day);
    onClose();
  }

  return (
    <Sheet
      title={t('journal.changeDate')}
      onClose={onClose}
      confirm={{ label: t('common.done'), onPress: confirm }}
    >
      <DayField
        testID="journal-day-field"
        label={t('common.date')}
        value={typed}
        max={today}
        error={problemText(problem)}
        onChange={(value) => {
          setTyped(value);
          setProblem(undefined);
        }}
      />
    </Sheet>
  );
}
