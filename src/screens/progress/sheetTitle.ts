import { t } from 'i18next';
import { sheetName } from '@/i18n/phrases';
import type { WallOf } from './hooks/useCounts';

export const sheetTitle = (nth: number, of: WallOf) =>
  of === 'goal' ? t('progress.goalSheet', { nth }) : sheetName(nth);
