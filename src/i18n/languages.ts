export { de } from './de/language';
export { en } from './en/language';
export { es } from './es/language';
export { fr } from './fr/language';
export { pl } from './pl/language';
