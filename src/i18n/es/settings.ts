export const settings = {
  logging: 'Al anotar',
  detailLevel: 'Nivel de detalle',
  levels: { simple: 'Simple', standard: 'Normal', full: 'Completo' },
  levelHints: {
    simple: 'Cada cosa lleva cantidad y fecha.',
    standard: 'Cada cosa lleva nombre, cantidad, categoría, destino y fecha.',
    full: 'Cada cosa lleva además etiquetas y una nota, y fotos con Premium.',
  },
  weekStart: 'Inicio de la semana',
  deviceWeek: 'Del dispositivo ({{day}})',
  catalog: 'Categorías y etiquetas',
  keptDetail: 'Guardadas desde la Ayuda para decidir',
  app: 'La app',
  language: 'Idioma',
  deviceLanguage: 'Del dispositivo ({{name}})',
  languageFailed: 'Ese idioma no se descargó. Revisa tu conexión y vuelve a cargar la app.',
  upgrade: 'Pasar a Premium',
  upgradeDetail: 'Premium es un solo pago, sin suscripción',
  premiumDetail: 'Activado. ¡Gracias!',
  about: 'Acerca de la app',
  version: 'Versión {{version}}',
  tagline: 'Un toque por cada cosa que sale de tu casa.',
  privacy: 'Privacidad',
  privacyBody:
    'Esta app no recopila datos sobre ti. No tiene cuentas, análisis de uso, informes de errores ni anuncios.',
  privacyStorage:
    'Lo que anotas se queda en este dispositivo y, si activas la sincronización, en tu propio iCloud. La app solo se comunica con iCloud y con la tienda de apps. Las fotos se guardan sin su ubicación.',
  privacyPhoneBackup:
    'La copia de seguridad de tu teléfono puede incluir lo que anotas. En Android solo ocurre si la copia está cifrada con tu bloqueo de pantalla, y las fotos solo pasan en una transferencia directa a un teléfono nuevo.',
  privacyFiles: 'Una copia de seguridad o un archivo CSV solo va adonde tú lo envíes.',
  disclaimer: 'Aviso',
  disclaimerBody:
    'Esta app sigue principios generales de organización. No está vinculada a ningún método comercial ni cuenta con el respaldo de sus autores.',
  disclaimerAdvice:
    'Sus sugerencias son solo un empujoncito: qué se queda y qué se va lo decides siempre tú. Infórmate antes de deshacerte de papeles que quizá debas conservar.',
} as const;
