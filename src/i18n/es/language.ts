import type { Language } from '../types';

export const es: Language = {
  name: 'Español',
  categories: {
    clothes: 'Ropa',
    kitchen: 'Cocina',
    books: 'Libros',
    kids: 'Niños',
    paperwork: 'Papeles',
    storage: 'Almacenaje',
  },
  uncategorised: 'Sin categoría',
  load: () => import('./texts'),
};
