export const premium = {
  title: 'Pasar a Premium',
  headline: 'Premium, una vez y para siempre',
  pitch: 'Un solo pago, sin suscripción. Anotar y hacer retos sigue siendo gratis.',
  owned: 'Premium es tuyo',
  ownedBody: 'Todo lo de abajo está activado. Gracias.',
  included: 'Qué incluye',
  price: '{{price}}, pago único',
  askingPrice: 'Consultando el precio en la tienda…',
  buy: 'Comprar Premium',
  restore: 'Restaurar compras',
  giveBack: 'Volver a la versión gratuita',
  unlocked: 'Premium activado',
  freeHere: 'Aquí no hay tienda, así que no se cobra nada.',
  see: 'Ver Premium',
  offer: '{{title}}, con Premium. {{body}}',
  features: {
    journal: {
      title: 'Diario',
      body: 'Escribe sobre lo que dejas ir, con tu ánimo y las cosas del día junto a tus palabras.',
    },
    photos: {
      title: 'Fotos de antes y después',
      body: 'Guarda una foto de cómo estaba el estante y de cómo está ahora.',
    },
    decide: {
      title: 'Ayuda para decidir',
      body: 'Cuatro preguntas rápidas para las cosas que te hacen dudar.',
    },
    tags: {
      title: 'Etiquetas ilimitadas',
      body: 'Usa más de cinco etiquetas y organiza a tu manera.',
    },
    charts: {
      title: 'Gráficos y calendario',
      body: 'Mira tus cosas por semana, por categoría y día a día.',
    },
    export: { title: 'Exportación a CSV', body: 'Lleva todas tus cosas a una hoja de cálculo.' },
  },
  answers: {
    awaitingApproval: 'Falta la aprobación o el pago. Premium se activará en cuanto llegue.',
    missingProduct: 'La tienda no ofrece Premium en este momento. Inténtalo más tarde.',
    restricted:
      'Las compras están desactivadas en este dispositivo o en la cuenta de la tienda. Revisa sus ajustes.',
    unreachable: 'No se pudo conectar con la tienda. Revisa tu conexión y reinténtalo.',
    refused: 'La compra no se completó. No cambió nada.',
    notOwned: 'No se encontró ninguna compra en esta cuenta de la tienda.',
    notOwnedHere:
      'Aquí no se encontró ninguna compra anterior. Si se borraron los datos de la app, vuelve a comprar: es gratis.',
  },
} as const;
