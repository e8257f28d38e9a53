import { Card } from '@/components/common/Card';
import { useFeatures } from '../hooks/useApp';
import { ReminderProblem } from './ReminderProblem';
import { ReminderSwitch } from './ReminderSwitch';

/** For the sprint's start screen, so that the question of permission costs none of the ten minutes. */
export function SprintReminderOffer() {
  const { reminders } = useFeatures().nudges;
  if (!reminders) return null;
  return (
    <Card>
      <ReminderSwitch kind="sprintReminder" reminders={reminders} />
      <ReminderProblem reminders={reminders} />
    </Card>
  );
}
