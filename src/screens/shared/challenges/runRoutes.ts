/** Each type's own screen. */
export const RUN_ROUTES = {
  sprint: 'Sprint',
  minimalist30: 'Game',
  categoryAttack: 'Attack',
  seasonal: 'Season',
} as const;
