export const premium = {
  title: 'Upgrade',
  headline: 'Einmal kaufen, immer Premium',
  pitch: 'Ein Kauf, kein Abo. Erfassen und Challenges bleiben gratis.',
  owned: 'Premium gehört dir',
  ownedBody: 'Alles hier ist freigeschaltet. Danke!',
  included: 'Das bekommst du',
  price: 'Einmalig {{price}}',
  askingPrice: 'Preis wird im Store abgefragt …',
  buy: 'Premium kaufen',
  restore: 'Käufe wiederherstellen',
  giveBack: 'Zurück zur Gratisversion',
  unlocked: 'Premium freigeschaltet',
  freeHere: 'Hier gibt es keinen Store, also kostet es nichts.',
  see: 'Premium ansehen',
  offer: '{{title}}, mit Premium. {{body}}',
  features: {
    journal: {
      title: 'Tagebuch',
      body: 'Schreib übers Loslassen, mit deiner Stimmung und den Dingen des Tages daneben.',
    },
    photos: {
      title: 'Vorher-nachher-Fotos',
      body: 'Halte fest, wie das Regal aussah und wie es jetzt aussieht.',
    },
    decide: {
      title: 'Entscheidungshilfe',
      body: 'Vier kurze Fragen für Dinge, bei denen du schwankst.',
    },
    tags: {
      title: 'Unbegrenzte Labels',
      body: 'Nutze mehr als fünf Labels und ordne alles auf deine Art.',
    },
    charts: {
      title: 'Diagramme und Kalender',
      body: 'Sieh deine Dinge nach Woche, nach Kategorie und Tag für Tag.',
    },
    export: { title: 'CSV-Export', body: 'Hol alle Dinge in eine Tabelle.' },
  },
  answers: {
    awaitingApproval:
      'Freigabe oder Zahlung steht noch aus. Danach wird Premium sofort freigeschaltet.',
    missingProduct: 'Der Store bietet Premium gerade nicht an. Versuche es bitte später erneut.',
    restricted:
      'Käufe sind für dieses Gerät oder Store-Konto ausgeschaltet. Prüfe die Einstellungen.',
    unreachable: 'Der Store ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
    refused: 'Der Kauf hat nicht geklappt. Nichts wurde geändert.',
    notOwned: 'Für dieses Store-Konto wurde kein Kauf gefunden.',
    notOwnedHere:
      'Hier wurde kein früherer Kauf gefunden. Falls der App-Speicher geleert wurde, kaufe einfach erneut: Es kostet nichts.',
  },
} as const;
