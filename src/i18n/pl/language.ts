import type { Language } from '../types';

export const pl: Language = {
  name: 'Polski',
  categories: {
    clothes: 'Ubrania',
    kitchen: 'Kuchnia',
    books: 'Książki',
    kids: 'Dzieci',
    paperwork: 'Dokumenty',
    storage: 'Schowek',
  },
  uncategorised: 'Bez kategorii',
  load: () => import('./texts'),
};
