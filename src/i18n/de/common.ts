export const common = {
  appName: 'Decluttering Tracker',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  menu: 'Weitere Optionen',
  save: 'Speichern',
  done: 'Fertig',
  delete: 'Löschen',
  undo: 'Rückgängig',
  retry: 'Wiederholen',
  dismiss: 'Ausblenden',
  loading: 'Wird geladen',
  clearSearch: 'Suche leeren',
  today: 'Heute',
  yesterday: 'Gestern',
  date: 'Datum',
  chooseDate: 'Datum wählen',
  item: 'Ding',
  category: 'Kategorie',
  outcome: 'Verbleib',
  uncategorised: 'Ohne Kategorie',
  waiting: 'Noch im Haus',
  premium: 'Premium',
  items_one: '{{count, number}} Ding',
  items_other: '{{count, number}} Dinge',
  nth_ordinal_other: '{{count, number}}.',
  xOfY: '{{x, number}} von {{y, number}}',
  labelled: '{{label}}: {{value}}',
  fewer: 'Eins weniger',
  more: 'Eins mehr',
  storageFull: 'Der Gerätespeicher ist voll. Schaffe etwas Platz und versuche es erneut.',
  storageRefused:
    'Auf diesem Gerät ließ sich nichts speichern. Falls es voll ist, schaffe Platz und versuche es erneut.',
  readFailed: 'Das ließ sich nicht laden',
  discardTitle: 'Änderungen verwerfen?',
  discardBody: 'Was du hier geändert hast, ist nicht gespeichert.',
  discard: 'Verwerfen',
  keepEditing: 'Weiter bearbeiten',
} as const;

export const tabs = {
  Home: 'Start',
  Items: 'Dinge',
  Challenges: 'Challenges',
  Insights: 'Statistik',
  Settings: 'Optionen',
} as const;

export const outcomes = {
  donated: 'Gespendet',
  sold: 'Verkauft',
  recycled: 'Recycelt',
  trashed: 'Weggeworfen',
  undecided: 'Unentschieden',
} as const;

export const problems = {
  wholeNumber: 'Gib eine ganze Zahl von {{min, number}} bis {{max, number}} ein.',
  tooLong: 'Das sind {{length, number}} Zeichen. Möglich sind {{limit, number}}.',
  required: 'Fülle dieses Feld aus, um fortzufahren.',
  notMoney: 'Gib einen Betrag ein, etwa 12 oder 3,50.',
  notADay: 'Wähle ein Datum.',
  futureDay: 'Das Datum liegt in der Zukunft. Wähle heute oder einen früheren Tag.',
  pastDay: 'Das Datum ist vorbei. Wähle heute oder einen späteren Tag.',
  endsBeforeStart: 'Das Ende kann nicht vor dem Beginn liegen.',
  duplicateName: 'Diesen Namen gibt es schon.',
  reservedName: 'Dieser Name ist für Dinge ohne Kategorie reserviert.',
  semicolon: 'Ein Label darf kein Semikolon (;) enthalten.',
} as const;

export const notices = {
  logged_one: 'Erfasst',
  logged_other: '{{count, number}} erfasst',
  addDetails: 'Ergänzen',
  deleted_one: 'Gelöscht',
  deleted_other: '{{count, number}} Dinge gelöscht',
  notSaved: 'Nicht gespeichert. {{cause}}',
  tapsNotSaved_one: '{{count, number}} Eingabe ist noch nicht gespeichert oder gezählt. {{cause}}',
  tapsNotSaved_other:
    '{{count, number}} Eingaben sind noch nicht gespeichert oder gezählt. {{cause}}',
  milestone: '{{count, number}} Dinge aus dem Haus',
} as const;

export const startup = {
  elsewhereTitle: 'In einem anderen Tab geöffnet',
  elsewhereBody:
    'Die App ist in einem anderen Tab oder Fenster geöffnet. Schließe sie dort, dann geht es hier weiter.',
  newerTitle: 'Aktualisiere die App, um deine Daten zu öffnen',
  newerBody:
    'Deine Daten stammen aus einer neueren App-Version. Sie sind unverändert. Installiere die neueste Version, um sie zu öffnen.',
  noStorageTitle: 'Dieses Fenster kann deine Daten nicht speichern',
  noStorageBody:
    'Vielleicht ist es ein privates Fenster, oder Websitedaten sind blockiert. Öffne diese Adresse in einem normalen Fenster eines aktuellen Browsers und erlaube das Speichern.',
  needsHttps: 'Der Browserspeicher braucht https oder eine lokale Adresse.',
  upgradingTitle: 'Deine Daten werden aktualisiert',
  upgradingBody:
    'Das geschieht einmal nach einem Update. Bei einem langen Verlauf dauert es ein wenig.',
  notUpgradedTitle: 'Deine Daten ließen sich nicht für diese Version aktualisieren',
  saveBackup: 'Backup speichern',
  savingBackup: 'Backup wird erstellt …',
  errorTitle: 'Etwas ist schiefgegangen',
  errorBody: 'Alles Gespeicherte ist noch auf diesem Gerät.',
  downloadFailed:
    'Ein Teil der App wurde nicht geladen. Prüfe deine Verbindung und versuche es erneut.',
  tryAgain: 'Erneut versuchen',
} as const;

export const logging = {
  plusOne: '+1',
  logOne: 'Ein Ding erfassen',
  logOneHint: 'Gedrückt halten, um erst Details anzugeben',
  withDetails: 'Ein Ding mit Details erfassen',
  announce: '{{count, number}} heute',
  announceBout: '{{count, number}} heute, {{inARow, number}} in Folge',
  details: 'Details',
  detailsSet: 'Details für deine nächsten +1: {{value}}',
  nextTaps: 'Deine nächsten +1',
  nextTapsHint: 'Gilt heute für jedes +1, und danach bis zu deiner nächsten Pause.',
  clear: 'Leeren',
  tag: 'Label',
  none: 'Ohne',
  deleteItem: '„{{name}}“ löschen',
  quantity: '×{{count, number}}',
} as const;
