export const common = {
  appName: 'Decluttering Tracker',
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  menu: 'Plus d’actions',
  save: 'Enregistrer',
  done: 'Terminé',
  delete: 'Supprimer',
  undo: 'Annuler',
  retry: 'Réessayer',
  dismiss: 'Masquer',
  loading: 'Chargement',
  clearSearch: 'Effacer la recherche',
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  date: 'Date',
  chooseDate: 'Choisir une date',
  item: 'Objet',
  category: 'Catégorie',
  outcome: 'Destination',
  uncategorised: 'Sans catégorie',
  waiting: 'Encore à la maison',
  premium: 'Premium',
  items_one: '{{count, number}} objet',
  items: '{{count, number}} objets',
  nth_ordinal_one: '{{count, number}}re',
  nth_ordinal_other: '{{count, number}}e',
  xOfY: '{{x, number}} sur {{y, number}}',
  labelled: '{{label}} : {{value}}',
  fewer: 'Un de moins',
  more: 'Un de plus',
  storageFull: 'Le stockage de cet appareil est plein. Libérez de la place, puis réessayez.',
  storageRefused:
    'Impossible d’enregistrer sur cet appareil. S’il est plein, libérez de la place, puis réessayez.',
  readFailed: 'Chargement impossible',
  discardTitle: 'Abandonner vos modifications ?',
  discardBody: 'Ce que vous avez changé ici n’est pas enregistré.',
  discard: 'Abandonner',
  keepEditing: 'Continuer à modifier',
} as const;

export const tabs = {
  Home: 'Accueil',
  Items: 'Objets',
  Challenges: 'Défis',
  Insights: 'Bilan',
  Settings: 'Réglages',
} as const;

export const outcomes = {
  donated: 'Donné',
  sold: 'Vendu',
  recycled: 'Recyclé',
  trashed: 'Jeté',
  undecided: 'À décider',
} as const;

export const problems = {
  wholeNumber: 'Saisissez un nombre entier de {{min, number}} à {{max, number}}.',
  tooLong: 'Ce texte fait {{length, number}} caractères. La limite est de {{limit, number}}.',
  required: 'Remplissez ce champ pour continuer.',
  notMoney: 'Saisissez un montant, par exemple 12 ou 3,50.',
  notADay: 'Choisissez une date.',
  futureDay: 'Cette date est à venir. Choisissez aujourd’hui ou un jour passé.',
  pastDay: 'Cette date est passée. Choisissez aujourd’hui ou un jour à venir.',
  endsBeforeStart: 'La fin ne peut pas précéder le début.',
  duplicateName: 'Ce nom est déjà utilisé.',
  reservedName: 'Ce nom est réservé aux objets sans catégorie.',
  semicolon: 'Une étiquette ne peut pas contenir de point-virgule (;).',
} as const;

export const notices = {
  logged_one: 'Noté',
  logged: '{{count, number}} notés',
  addDetails: 'Détailler',
  deleted_one: 'Objet supprimé',
  deleted: '{{count, number}} objets supprimés',
  notSaved: 'Non enregistré. {{cause}}',
  tapsNotSaved_one: '{{count, number}} appui n’est pas encore enregistré ni compté. {{cause}}',
  tapsNotSaved: '{{count, number}} appuis ne sont pas encore enregistrés ni comptés. {{cause}}',
  milestone_one: '{{count, number}} objet en moins',
  milestone: '{{count, number}} objets en moins',
} as const;

export const startup = {
  elsewhereTitle: 'Ouverte dans un autre onglet',
  elsewhereBody:
    'L’appli est ouverte dans un autre onglet ou une autre fenêtre. Fermez-la là-bas et elle reprendra ici.',
  newerTitle: 'Mettez l’appli à jour pour ouvrir vos données',
  newerBody:
    'Vos données viennent d’une version plus récente de l’appli. Elles sont intactes. Installez la dernière version pour les ouvrir.',
  noStorageTitle: 'Cette fenêtre ne peut pas garder vos données',
  noStorageBody:
    'Elle est peut-être privée, ou les données de site sont bloquées. Ouvrez cette adresse dans une fenêtre normale d’un navigateur à jour, et autorisez le stockage.',
  needsHttps: 'Le stockage du navigateur exige https ou une adresse locale.',
  upgradingTitle: 'Mise à jour de vos données',
  upgradingBody:
    'Cela n’arrive qu’une fois après une mise à jour. Un long historique prend un petit moment.',
  notUpgradedTitle: 'Vos données n’ont pas pu être adaptées à cette version',
  saveBackup: 'Créer une sauvegarde',
  savingBackup: 'Création de la sauvegarde…',
  errorTitle: 'Un problème est survenu',
  errorBody: 'Tout ce que vous avez enregistré est toujours sur cet appareil.',
  downloadFailed:
    'Une partie de l’appli n’a pas été téléchargée. Vérifiez votre connexion, puis réessayez.',
  tryAgain: 'Réessayer',
} as const;

export const logging = {
  plusOne: '+1',
  logOne: 'Noter un objet',
  logOneHint: 'Maintenez pour ajouter d’abord des détails',
  withDetails: 'Noter un objet avec des détails',
  announce: '{{count, number}} aujourd’hui',
  announceBout: '{{count, number}} aujourd’hui, {{inARow, number}} d’affilée',
  details: 'Détails',
  detailsSet: 'Détails des prochains appuis : {{value}}',
  nextTaps: 'Pour vos prochains appuis',
  nextTapsHint: 'S’applique à chaque +1 aujourd’hui, et tant que vous continuez.',
  clear: 'Effacer',
  tag: 'Étiquette',
  none: 'Aucune',
  deleteItem: 'Supprimer « {{name}} »',
  quantity: '×{{count, number}}',
} as const;
