export const texts = { settings: { language: 'Idioma' } };
