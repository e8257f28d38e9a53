import { t } from 'i18next';
import { useState } from 'react';
import { chooseLanguage, chosenLanguage } from '@/application/language';
import { firstKnown, LANGUAGE_CODES, type LanguageCode, LANGUAGES } from '@/i18n/spoken';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { ChoiceRow } from './ChoiceRow';

export function LanguageRow() {
  const app = useApp();
  const attempt = useAttempt({ overlap: true });
  const [chosen, setChosen] = useState(() => chosenLanguage(app));
  const { name } = LANGUAGES[firstKnown(app.region.languages()) ?? 'en'];

  const choose = (choice: LanguageCode | null) =>
    attempt(async () => {
      if (!(await chooseLanguage(app, choice))) throw new Error(t('settings.languageFailed'));
      setChosen(choice);
    });

  return (
    <ChoiceRow
      testID="settings-language"
      icon="language-outline"
      title={t('settings.language')}
      choices={[null, ...LANGUAGE_CODES].map((value) => ({
        value,
        label: value ? LANGUAGES[value].name : t('settings.deviceLanguage', { name }),
        testID: `language-${value ?? 'device'}`,
      }))}
      value={chosen}
      onChange={choose}
    />
  );
}
