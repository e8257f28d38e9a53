import type { App } from '@/application/app';
import { createPremium, type Premium } from '@/application/premium/premium';
import { chooseBilling } from './premiumBilling';

export function startPremium(app: App): Premium {
  const premium = createPremium(app, chooseBilling(app));
  // If the answer cannot be saved, the stored entitlement stands until the next check.
  const check = () => void premium.check().catch(() => {});
  check();
  // Google Play does not report a payment that cleared while the app was in the background.
  app.lifecycle.on('resumed', check);
  return premium;
}
