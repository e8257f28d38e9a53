export const texts = {
  settings: { language: 'Langue' },
  common: { nth_ordinal_one: '{{count, number}}re', nth_ordinal_other: '{{count, number}}e' },
};
