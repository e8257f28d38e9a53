export const premium = {
  title: 'Passer à Premium',
  headline: 'Premium, une fois pour toutes',
  pitch: 'Un seul achat, sans abonnement. La saisie et les défis restent gratuits.',
  owned: 'Premium est à vous',
  ownedBody: 'Tout ce qui suit est débloqué. Merci.',
  included: 'Ce qui est inclus',
  price: '{{price}}, une seule fois',
  askingPrice: 'Demande du prix à la boutique…',
  buy: 'Acheter Premium',
  restore: 'Restaurer les achats',
  giveBack: 'Revenir à la version gratuite',
  unlocked: 'Premium débloqué',
  freeHere: 'Pas de boutique ici : rien ne vous est facturé.',
  see: 'Voir Premium',
  offer: '{{title}}, avec Premium. {{body}}',
  features: {
    journal: {
      title: 'Journal',
      body: 'Racontez votre tri, avec votre humeur et les objets du jour à côté de vos mots.',
    },
    photos: {
      title: 'Photos avant et après',
      body: 'Gardez l’image de l’étagère d’hier et de celle d’aujourd’hui.',
    },
    decide: {
      title: 'Aide au choix',
      body: 'Quatre questions rapides pour les objets qui vous font hésiter.',
    },
    tags: {
      title: 'Étiquettes illimitées',
      body: 'Dépassez les cinq étiquettes et classez à votre façon.',
    },
    charts: {
      title: 'Graphiques et calendrier',
      body: 'Vos objets par semaine, par catégorie et jour après jour.',
    },
    export: {
      title: 'Export CSV',
      body: 'Retrouvez tous vos objets dans un tableur.',
    },
  },
  answers: {
    awaitingApproval: 'En attente d’accord ou de paiement. Premium sera débloqué aussitôt après.',
    missingProduct: 'La boutique ne propose pas Premium pour le moment. Réessayez plus tard.',
    restricted: 'Les achats sont désactivés sur cet appareil ou ce compte. Vérifiez ses réglages.',
    unreachable: 'La boutique est injoignable. Vérifiez votre connexion et réessayez.',
    refused: 'L’achat n’a pas abouti. Rien n’a changé.',
    notOwned: 'Aucun achat trouvé pour ce compte de la boutique.',
    notOwnedHere:
      'Aucun achat trouvé ici. Si les données de l’appli ont été effacées, refaites l’achat : c’est gratuit.',
  },
} as const;
