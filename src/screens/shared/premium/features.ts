import type { IconName } from '@/components/common/Icon';
import type { PremiumFeature } from '../../routes';

/** Every premium feature, in the order that Upgrade lists them. */
export const FEATURE_ICONS: Record<PremiumFeature, IconName> = {
  journal: 'book-outline',
  photos: 'images-outline',
  decide: 'help-circle-outline',
  charts: 'stats-chart-outline',
  tags: 'pricetags-outline',
  export: 'download-outline',
};
