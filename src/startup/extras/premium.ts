import type { App } from '@/application/app';
import type { Premium } from '@/application/premium/premium';

export const startPremium = (_app: App): Premium => ({});
