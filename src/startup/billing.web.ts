import { createLocalBilling } from '@/services/memory/localBilling';
import type { Billing } from '@/services/types/billing';
import type { Device } from '@/services/types/device';

export const chooseBilling = ({ stash }: Device): Billing => createLocalBilling(stash);
