/** The sentence over Home's ring, and the one other thing that Home says of a challenge. */
export const ring = {
  open: {
    sprint_one: '{{count, number}} thing this sprint',
    sprint_other: '{{count, number}} things this sprint',
    minimalist30: '{{count, number}} more for day {{day, number}}',
    categoryAttack: '{{category}}: {{count, number}} to go',
    seasonal: 'Today’s task is waiting',
    share: '{{count, number}} more for today’s share',
    milestone: '{{count, number}} more to reach {{target, number}}',
    sheet: '{{count, number}} more to finish this hundred',
  },
  met: {
    minimalist30: 'Day {{day, number}} is done',
    categoryAttack: '{{category}}: target reached',
    seasonal: 'Today’s task is done',
    share: 'Today’s share is done',
    milestone: 'You have reached {{target, number}}',
    sheet: 'This hundred is done',
  },
  carryOn: 'Carry on with day {{day, number}}',
} as const;
