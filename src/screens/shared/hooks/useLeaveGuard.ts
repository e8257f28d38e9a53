import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';
import { useConfirm } from '../ConfirmDialog';
import { useUnloadWarning } from './useUnloadWarning';

/** Marks a move by which another screen closes a form whose job it has ended. */
export const withoutAsking = (action: NavigationAction) => ({ ...action, unasked: true });

/** Asks before a form with changes is left. Returns a function that leaves without asking. */
export function useLeaveGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const released = useRef(false);

  useUnloadWarning(hasChanges);
  usePreventRemove(hasChanges, async ({ data }) => {
    const leave =
      released.current ||
      'unasked' in data.action ||
      (await confirm({
        title: t('common.discardTitle'),
        body: t('common.discardBody'),
        confirm: t('common.discard'),
        cancel: t('common.keepEditing'),
        danger: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    released.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
