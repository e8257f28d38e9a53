export const decide = {
  title: 'Aide au choix',
  intro: 'Quatre questions rapides. Suivez votre première idée.',
  name: 'Quel objet ? (facultatif)',
  yes: 'Oui',
  no: 'Non',
  suggestion: 'Suggestion',
  signals_zero: 'Aucune de vos réponses n’invite à le laisser partir.',
  signals_one: 'Une seule de vos 4 réponses invite à le laisser partir.',
  signals: '{{count, number}} de vos 4 réponses invitent à le laisser partir.',
  yours: 'Dans tous les cas, c’est vous qui décidez.',
  uncounted_one: 'Retiré de votre total',
  uncounted: '{{count, number}} objets retirés de votre total',
  kept: 'Objets gardés',
  keptOn: 'Gardé le {{day}}',
  unnamed: 'Un objet gardé',
  keptDeleted: 'Décision supprimée',
  emptyTitle: 'Rien pour l’instant',
  emptyBody:
    'Quand vous choisissez Garder dans l’Aide au choix, l’objet arrive ici avec vos raisons.',
  start: 'Faire un choix',
  questions: {
    used: 'A-t-il servi ces 12 derniers mois ?',
    buyAgain: 'Le rachèteriez-vous ?',
    duplicate: 'L’avez-vous en double ?',
    fits: 'A-t-il sa place chez vous ?',
  },
  reasons: {
    used: {
      keep: 'Il a servi dans l’année.',
      letGo: 'Il n’a pas servi depuis un an.',
    },
    buyAgain: {
      keep: 'Vous le rachèteriez.',
      letGo: 'Vous ne le rachèteriez pas.',
    },
    duplicate: {
      keep: 'C’est le seul que vous ayez.',
      letGo: 'Vous en avez un autre.',
    },
    fits: {
      keep: 'Il a sa place chez vous.',
      letGo: 'Il n’a pas sa place chez vous.',
    },
  },
  leanings: {
    keep: 'Une raison de le garder',
    letGo: 'Une raison de le laisser partir',
  },
  choices: {
    keep: 'Garder',
    letGo: 'Laisser partir',
  },
  uncount: {
    title_one: 'Le retirer de votre total ?',
    title: 'Retirer {{count, number}} objets de votre total ?',
    body_one: 'Vous avez déjà noté ce départ.',
    body: 'Vous avez déjà noté ce départ. Votre total baissera de {{count, number}}.',
    confirm: 'Retirer du total',
    cancel: 'Laisser dans le total',
  },
} as const;
