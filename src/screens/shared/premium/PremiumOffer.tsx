import { LinkRow } from '@/components/common/LinkRow';
import type { PremiumFeature } from '../../routes';
import { usePremiumGate } from './usePremiumGate';

/** Stands where a premium feature would be: what it offers, and the way to Upgrade. */
export function PremiumOffer({ feature }: { feature: PremiumFeature }) {
  const gate = usePremiumGate();
  return <LinkRow icon="lock-closed-outline" title={feature} onPress={() => gate(feature)} />;
}
