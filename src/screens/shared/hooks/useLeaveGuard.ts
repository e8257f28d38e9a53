import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsk } from '../Ask';
import { useUnloadWarning } from './useUnloadWarning';

/** Asks before a form with changes is left. Returns a function that leaves without asking. */
export function useLeaveGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ask = useAsk();
  const released = useRef(false);

  useUnloadWarning(hasChanges);
  usePreventRemove(hasChanges, async ({ data }) => {
    const leave =
      released.current ||
      (await ask({
        title: t('common.discardTitle'),
        body: t('common.discardBody'),
        confirm: t('common.discard'),
        cancel: t('common.keepEditing'),
        danger: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    released.current = true;
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
