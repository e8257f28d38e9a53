import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { PremiumFeature } from '../../routes';
import { useApp } from '../hooks/useApp';

/** The one gate: runs `proceed` now for a premium user, or else once Upgrade has unlocked it. */
export function usePremiumGate() {
  const { board } = useApp();
  const navigation = useNavigation();
  return useCallback(
    (feature: PremiumFeature, proceed?: () => void) => {
      if (board.getState().settings.entitlement.premium) proceed?.();
      else navigation.navigate('Upgrade', { feature });
    },
    [board, navigation],
  );
}
