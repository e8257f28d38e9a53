import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useFeatures } from '../../shared/hooks/useApp';

/** Opens the item form again, with its photo, after Android ended the app behind the picker. */
export function useRecoveredPick() {
  const { photos } = useFeatures();
  const navigation = useContext(NavigationContainerRefContext);
  useEffect(() => {
    void photos.recoverPick().then((recovered) => {
      if (!recovered) return;
      const { origin, photo } = recovered;
      const edits = { ...origin.edits, ...(photo && { [origin.slot]: photo }) };
      navigation?.dispatch(StackActions.push('ItemEdit', { id: origin.itemId, edits }));
    });
  }, [photos, navigation]);
}
