export const settings = {
  logging: 'Saisie',
  detailLevel: 'Niveau de détail',
  weekStart: 'Début de la semaine',
  deviceWeek: 'Selon l’appareil ({{day}})',
  catalog: 'Catégories et étiquettes',
  keptDetail: 'Depuis l’Aide au choix',
  app: 'L’appli',
  language: 'Langue',
  deviceLanguage: 'Selon l’appareil ({{name}})',
  languageFailed:
    'Cette langue n’a pas été téléchargée. Vérifiez votre connexion, puis rechargez l’appli.',
  upgrade: 'Passer à Premium',
  upgradeDetail: 'Un seul achat, sans abonnement',
  premiumDetail: 'Débloqué. Merci !',
  about: 'À propos',
  version: 'Version {{version}}',
  tagline: 'Un appui pour chaque objet qui quitte la maison.',
  privacy: 'Confidentialité',
  privacyBody:
    'Cette appli ne collecte aucune donnée sur vous. Ni compte, ni mesure d’audience, ni rapport de plantage, ni publicité.',
  privacyStorage:
    'Ce que vous notez reste sur cet appareil, et dans votre iCloud si la synchro est activée. L’appli ne communique qu’avec iCloud et la boutique d’applis. Les photos sont enregistrées sans leur localisation.',
  privacyPhoneBackup:
    'La sauvegarde de votre téléphone peut inclure ce que vous notez. Sur Android, seulement si elle est chiffrée par votre verrouillage d’écran, et les photos ne suivent que lors d’un transfert direct vers un nouveau téléphone.',
  privacyFiles: 'Une sauvegarde ou un fichier CSV ne va que là où vous l’envoyez.',
  disclaimer: 'Avertissement',
  disclaimerBody:
    'Cette appli suit des principes généraux de rangement. Elle n’est liée à aucune méthode déposée, ni approuvée par les auteurs d’une telle méthode.',
  disclaimerAdvice:
    'Ses suggestions ne sont qu’un coup de pouce : vous décidez toujours de ce qui reste et de ce qui part. Avant de jeter des papiers, vérifiez s’il faut les conserver.',
  levels: {
    simple: 'Simple',
    standard: 'Standard',
    full: 'Complet',
  },
  levelHints: {
    simple: 'Pour chaque objet : une quantité et une date.',
    standard: 'Pour chaque objet : nom, quantité, catégorie, destination et date.',
    full: 'En plus : des étiquettes, une note et, avec Premium, des photos.',
  },
} as const;
