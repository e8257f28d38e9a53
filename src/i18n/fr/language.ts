import type { Language } from '../types';

export const fr: Language = {
  name: 'Français',
  categories: {
    clothes: 'Vêtements',
    kitchen: 'Cuisine',
    books: 'Livres',
    kids: 'Enfants',
    paperwork: 'Papiers',
    storage: 'Débarras',
  },
  uncategorised: 'Sans catégorie',
  load: () => import('./texts'),
};
