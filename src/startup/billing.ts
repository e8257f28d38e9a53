import { isRunningInExpoGo } from 'expo';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { createStoreBilling } from '@/services/device/storeBilling';
import type { Billing } from '@/services/types/billing';
import type { Device } from '@/services/types/device';

type LocalModule = typeof import('@/services/memory/localBilling');

export function chooseBilling(device: Device): Billing {
  if (__DEV__ && isRunningInExpoGo()) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- a release bundle drops this branch, and the module with it
    return (require('@/services/memory/localBilling') as LocalModule).createLocalBilling(device);
  }
  return createStoreBilling(iap, Platform.OS === 'ios', device.clock);
}
