export const ring = {
  open: {
    sprint_one: '{{count, number}} rzecz w tym sprincie',
    sprint_few: '{{count, number}} rzeczy w tym sprincie',
    sprint_many: '{{count, number}} rzeczy w tym sprincie',
    sprint_other: '{{count, number}} rzeczy w tym sprincie',
    minimalist30: 'Dzień {{day, number}}: jeszcze {{count, number}}',
    categoryAttack: '{{category}}: jeszcze {{count, number}}',
    seasonal: 'Zadanie na dziś czeka',
    share: 'Plan na dziś: jeszcze {{count, number}}',
    milestone: 'Jeszcze {{count, number}} do {{target, number}}',
    sheet: 'Jeszcze {{count, number}} do pełnej setki',
  },
  met: {
    minimalist30: 'Dzień {{day, number}} zaliczony',
    categoryAttack: '{{category}}: cel osiągnięty',
    seasonal: 'Zadanie na dziś zrobione',
    share: 'Plan na dziś wykonany',
    milestone: 'Masz już {{target, number}}',
    sheet: 'Ta setka jest gotowa',
  },
  carryOn: 'Kontynuuj: dzień {{day, number}}',
} as const;
