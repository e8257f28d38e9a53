export const ring = {
  open: {
    sprint_one: '{{count, number}} Ding in diesem Sprint',
    sprint_other: '{{count, number}} Dinge in diesem Sprint',
    minimalist30: 'Noch {{count, number}} für Tag\u00a0{{day, number}}',
    categoryAttack: '{{category}}: noch {{count, number}}',
    seasonal: 'Die Tagesaufgabe wartet',
    share: 'Noch {{count, number}} bis zum Tagesziel',
    milestone: 'Noch {{count, number}} bis {{target, number}}',
    sheet: 'Noch {{count, number}} bis zum vollen Hunderter',
  },
  met: {
    minimalist30: 'Tag {{day, number}} ist geschafft',
    categoryAttack: '{{category}}: Ziel erreicht',
    seasonal: 'Tagesaufgabe erledigt',
    share: 'Tagesziel geschafft',
    milestone: 'Du hast {{target, number}} erreicht',
    sheet: 'Dieser Hunderter ist voll',
  },
  carryOn: 'Weiter mit Tag {{day, number}}',
} as const;
