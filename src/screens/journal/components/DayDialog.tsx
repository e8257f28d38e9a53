import { t } from 'i18next';
import { useState } from 'react';
import * as z from 'zod';
import { ModalDialog } from '@/components/common/ModalDialog';
import type { Day } from '@/domain/days';
import { checkForm, dayUpTo, type Problem } from '@/domain/forms';
import { problemText } from '@/i18n/phrases';
import { PastDayField } from '../../shared/fields/PastDayField';
import { useToday } from '../../shared/hooks/useLiveState';

interface Props {
  day: Day;
  onChoose(day: Day): void;
  onClose(): void;
}

export function DayDialog({ day, onChoose, onClose }: Props) {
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
    <ModalDialog
      title={t('journal.changeDate')}
      onClose={onClose}
      confirm={{ label: t('common.done'), onPress: confirm }}
    >
      <PastDayField
        testID="journal-day-field"
        label={t('common.date')}
        value={typed}
        error={problemText(problem)}
        onChange={(value) => {
          setTyped(value);
          setProblem(undefined);
        }}
      />
    </ModalDialog>
  );
}
