export const settings = {
  logging: 'Logging',
  detailLevel: 'Detail level',
  levels: { simple: 'Simple', standard: 'Standard', full: 'Full' },
  levelHints: {
    simple: 'Each item asks for a quantity and a date.',
    standard: 'Each item asks for a name, quantity, category, outcome and date.',
    full: 'Each item also asks for tags and a note, and for photos with Premium.',
  },
  weekStart: 'Week starts on',
  deviceWeek: 'Device default ({{day}})',
  catalog: 'Categories & Tags',
  keptDetail: 'Saved from the Decision Helper',
  app: 'The app',
  language: 'Language',
  deviceLanguage: 'Device default ({{name}})',
  languageFailed: 'That language did not download. Check your connection, then reload the app.',
  upgrade: 'Upgrade',
  upgradeDetail: 'Premium is one purchase, with no subscription',
  premiumDetail: 'Unlocked. Thank you!',
  about: 'About',
  version: 'Version {{version}}',
  tagline: 'One tap for each thing that leaves your home.',
  privacy: 'Privacy',
  privacyBody:
    'This app collects no data about you. It has no account, no analytics, no crash reports and no adverts.',
  privacyStorage:
    'What you log stays on this device, and in your own iCloud while sync is on. The app talks only to iCloud and to the app store. Photos are saved without their location.',
  privacyPhoneBackup:
    'Your phone’s own backup can include what you log. On Android that happens only when the backup is encrypted with your screen lock, and photos go only in a direct transfer to a new phone.',
  privacyFiles: 'A backup or CSV file goes only where you send it.',
  disclaimer: 'Disclaimer',
  disclaimerBody:
    'This app follows general organising principles. It is not tied to, or endorsed by, any branded method or its authors.',
  disclaimerAdvice:
    'Its suggestions are only a nudge: what stays and what goes is always your choice. Check before you let go of papers that you may need to keep.',
} as const;
