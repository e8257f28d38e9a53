import { t } from 'i18next';
import { currencyOf } from '@/domain/money';
import type { Destination } from '@/domain/spreadsheet/plan.types';
import { UNCATEGORISED_NAMES } from '@/i18n/categories';
import type { App } from '../app';

/** Chooses the code page for text that is not Unicode. */
export const deviceLocale = () => new Intl.DateTimeFormat().resolvedOptions().locale;

export function destinationPhrases(): Destination['phrases'] {
  const labels = { category: t('common.category'), tag: t('spreadsheet.roles.tags') };
  return {
    uncategorised: UNCATEGORISED_NAMES,
    inNote: (kind, names) => t('common.labelled', { label: labels[kind], value: names }),
  };
}

/** This app as it stands now, for planning an import. */
export function destinationOf({ liveState, store, today, region }: App): Destination {
  const { catalog, settings } = liveState.getState();
  return {
    today: today(),
    catalog,
    premium: settings.entitlement.premium,
    currency: currencyOf(region.country()),
    memory: settings.importMemory,
    items: (ids) => store.read(({ records }) => records.get('item', ids)),
    importedOn: (days) => store.read(({ imports }) => imports.importedOn(days)),
    startingCounts: () => store.read(({ records }) => records.live('startingCount')),
    phrases: destinationPhrases(),
  };
}
