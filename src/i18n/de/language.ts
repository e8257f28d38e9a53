import type { Language } from '../types';

export const de: Language = {
  name: 'Deutsch',
  categories: {
    clothes: 'Kleidung',
    kitchen: 'Küche',
    books: 'Bücher',
    kids: 'Kinder',
    paperwork: 'Papierkram',
    storage: 'Abstellraum',
  },
  uncategorised: 'Ohne Kategorie',
  load: () => import('./texts'),
};
