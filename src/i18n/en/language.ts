import type { Language } from '../types';

export const en: Language = {
  name: 'English',
  categories: {
    clothes: 'Clothes',
    kitchen: 'Kitchen',
    books: 'Books',
    kids: 'Kids',
    paperwork: 'Paperwork',
    storage: 'Storage',
  },
  uncategorised: 'Uncategorised',
};
