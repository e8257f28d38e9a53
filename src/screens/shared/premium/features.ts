import type { IconName } from '@/components/common/Icon';

/** Every premium feature, in the order that Upgrade lists them. */
export const FEATURE_ICONS = {
  journal: 'book-outline',
  photos: 'images-outline',
  decide: 'help-circle-outline',
  charts: 'stats-chart-outline',
  tags: 'pricetags-outline',
  export: 'download-outline',
} satisfies Record<string, IconName>;

export type PremiumFeature = keyof typeof FEATURE_ICONS;
