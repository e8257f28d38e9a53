export const ring = {
  open: {
    sprint_one: '{{count, number}} cosa en este sprint',
    sprint: '{{count, number}} cosas en este sprint',
    minimalist30: '{{count, number}} más para el día {{day, number}}',
    categoryAttack_one: '{{category}}: falta {{count, number}}',
    categoryAttack: '{{category}}: faltan {{count, number}}',
    seasonal: 'Te espera la tarea de hoy',
    share: '{{count, number}} más para la parte de hoy',
    milestone: '{{count, number}} más para llegar a {{target, number}}',
    sheet: '{{count, number}} más para cerrar esta centena',
  },
  met: {
    minimalist30: 'Día {{day, number}} cumplido',
    categoryAttack: '{{category}}: objetivo logrado',
    seasonal: 'Tarea de hoy hecha',
    share: 'La parte de hoy está hecha',
    milestone: 'Llegaste a {{target, number}}',
    sheet: 'Centena completa',
  },
  carryOn: 'Seguir con el día {{day, number}}',
} as const;
