import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useApp } from '../hooks/useApp';
import type { PremiumFeature } from './features';

/**
 * The one gate: runs `proceed` now for a premium user, or else on the return from Upgrade if
 * premium was unlocked there. Backing out of Upgrade drops it.
 */
export function usePremiumGate() {
  const { liveState } = useApp();
  const navigation = useNavigation();
  const stopWaiting = useRef<() => void>(null);
  return (feature: PremiumFeature, proceed?: () => void) => {
    const unlocked = () => liveState.getState().settings.entitlement.premium;
    stopWaiting.current?.();
    if (unlocked()) return proceed?.();
    stopWaiting.current = navigation.addListener('focus', () => {
      stopWaiting.current?.();
      if (unlocked()) proceed?.();
    });
    navigation.navigate('Upgrade', { feature });
  };
}
