import { t } from 'i18next';
import { loadTranslations } from '@/i18n';
import { speak } from '@/i18n/spoken';

export async function pluralsAndOrdinals() {
  loadTranslations();
  await speak(['pl-PL']);
  const polish = [1, 2, 5, 12, 22, 1012, 1022].map((count) => t('insights.gone', { count }));
  const ordinals = (counts) => counts.map((count) => t('common.nth', { count, ordinal: true }));
  await speak(['fr']);
  const french = ordinals([1, 2, 21]);
  await speak(['en']);
  return { polish, french, english: ordinals([1, 2, 3, 11, 22, 113]) };
}
