export const ring = {
  open: {
    sprint_one: '{{count, number}} objet dans ce sprint',
    sprint: '{{count, number}} objets dans ce sprint',
    minimalist30: 'Encore {{count, number}} pour le jour {{day, number}}',
    categoryAttack: '{{category}} : encore {{count, number}}',
    seasonal: 'La tâche du jour vous attend',
    share: 'Encore {{count, number}} pour la part du jour',
    milestone: 'Encore {{count, number}} pour atteindre {{target, number}}',
    sheet: 'Encore {{count, number}} pour finir la centaine',
  },
  met: {
    minimalist30: 'Jour {{day, number}} réussi',
    categoryAttack: '{{category}} : cible atteinte',
    seasonal: 'La tâche du jour est faite',
    share: 'La part du jour est faite',
    milestone: 'Vous avez atteint {{target, number}}',
    sheet: 'Cette centaine est finie',
  },
  carryOn: 'Reprendre au jour {{day, number}}',
} as const;
