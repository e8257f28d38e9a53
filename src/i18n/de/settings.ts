export const settings = {
  logging: 'Erfassen',
  detailLevel: 'Detailgrad',
  levels: { simple: 'Einfach', standard: 'Standard', full: 'Alles' },
  levelHints: {
    simple: 'Zu jedem Ding gibst du Anzahl und Datum an.',
    standard: 'Zu jedem Ding gibst du Name, Anzahl, Kategorie, Verbleib und Datum an.',
    full: 'Dazu kommen Labels und eine Notiz, mit Premium auch Fotos.',
  },
  weekStart: 'Wochenbeginn',
  deviceWeek: 'Wie das Gerät ({{day}})',
  catalog: 'Kategorien & Labels',
  keptDetail: 'Aus der Entscheidungshilfe',
  app: 'Die App',
  language: 'Sprache',
  deviceLanguage: 'Wie das Gerät ({{name}})',
  languageFailed: 'Die Sprache wurde nicht geladen. Prüfe deine Verbindung und lade die App neu.',
  upgrade: 'Upgrade',
  upgradeDetail: 'Premium kaufst du einmal, ohne Abo',
  premiumDetail: 'Freigeschaltet. Danke!',
  about: 'Über die App',
  version: 'Version {{version}}',
  tagline: 'Einmal tippen für jedes Ding, das dein Zuhause verlässt.',
  privacy: 'Datenschutz',
  privacyBody:
    'Diese App sammelt keine Daten über dich. Es gibt kein Konto, keine Analyse, keine Absturzberichte und keine Werbung.',
  privacyStorage:
    'Was du erfasst, bleibt auf diesem Gerät und, solange du synchronisierst, in deiner eigenen iCloud. Die App verbindet sich nur mit iCloud und dem Store. Fotos werden ohne Standort gespeichert.',
  privacyPhoneBackup:
    'Das Backup deines Handys kann enthalten, was du erfasst. Bei Android gilt das nur, wenn es mit deiner Displaysperre verschlüsselt ist, und Fotos kommen nur bei einer direkten Übertragung auf ein neues Handy mit.',
  privacyFiles: 'Ein Backup oder eine CSV-Datei landet nur dort, wo du es bestimmst.',
  disclaimer: 'Hinweis',
  disclaimerBody:
    'Diese App folgt allgemeinen Ordnungsprinzipien. Sie ist mit keiner geschützten Methode oder deren Urhebern verbunden und wird nicht von ihnen unterstützt.',
  disclaimerAdvice:
    'Ihre Vorschläge sind nur ein Anstoß: Was bleibt und was geht, entscheidest immer du. Prüfe bei Unterlagen vorher, ob du sie aufbewahren musst.',
} as const;
