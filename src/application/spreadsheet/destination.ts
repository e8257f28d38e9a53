import { t } from 'i18next';
import type { Destination } from '@/domain/spreadsheet/plan.types';
import type { App } from '../app';

export function destinationPhrases(): Destination['phrases'] {
  const labels = { category: t('common.category'), tag: t('spreadsheet.fields.tags') };
  return {
    uncategorised: t('common.uncategorised'),
    inNote: (kind, names) => `${labels[kind]}: ${names}`,
  };
}

/** This app as it stands now, for planning an import. */
export function destinationOf({ liveState, store, today }: App): Destination {
  const { catalog, settings } = liveState.getState();
  return {
    today: today(),
    catalog,
    premium: settings.entitlement.premium,
    findItems: (ids) => store.read(({ imports }) => imports.findItems(ids)),
    importedOn: (days) => store.read(({ imports }) => imports.importedOn(days)),
    async hasStartingCount(id) {
      const [record] = await store.read(({ records }) => records.get('startingCount', [id]));
      return !!record && !record.deleted;
    },
    phrases: destinationPhrases(),
  };
}
