import { t } from 'i18next';
import { usePremiumGate } from '../../shared/premium/usePremiumGate';
import { Note } from './Note';

/** For someone who has entries and no longer has premium. */
export function ReadOnlyNote() {
  const gate = usePremiumGate();
  return (
    <Note
      testID="journal-read-only"
      icon="lock-closed-outline"
      text={t('journal.readOnly')}
      action={{ label: t('premium.see'), onPress: () => gate('journal') }}
    />
  );
}
