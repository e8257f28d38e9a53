import { t } from 'i18next';
import type { Reminders } from '@/application/nudges/reminders';
import { Button } from '@/components/common/Button';
import { Typography } from '@/components/common/Typography';
import { useStoreValue } from '../hooks/useLiveState';

/** Why no reminder will come, and the way to put that right. Nothing while all is well. */
export function ReminderProblem({ reminders }: { reminders: Reminders }) {
  const problem = useStoreValue(reminders.state, (state) => state.problem);
  if (!problem) return null;
  return (
    <>
      <Typography kind="caption" tone="danger" role="alert" testID="reminder-problem">
        {t(`reminders.${problem}`)}
      </Typography>
      {problem === 'refused' && (
        <Button
          variant="outline"
          testID="reminder-open-settings"
          label={t('reminders.openSettings')}
          onPress={reminders.openSettings}
        />
      )}
    </>
  );
}
