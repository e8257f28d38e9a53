export const photos = {
  title: 'Photos',
  camera: 'Caméra',
  library: 'Galerie',
  shutter: 'Prendre la photo',
  preparing: 'Préparation de la photo',
  missing: 'Pas encore sur cet appareil',
  previous: 'Photo précédente',
  next: 'Photo suivante',
  unshowable: 'Impossible d’afficher cette photo',
  readOnly: 'Vos photos restent ici. Pour les changer, il faut Premium.',
  unreadable:
    'Ce fichier n’est pas une photo lisible. Essayez-en un autre, en JPEG ou PNG par exemple.',
  tooMany: 'Faute de place pour toutes ces photos, seules les premières ont été ajoutées.',
  cameraFailed:
    'La photo n’a pas pu être prise. Réessayez, ou choisissez-en une dans votre galerie.',
  deniedTitle: 'Accès à l’appareil photo désactivé',
  deniedWhy: 'L’appareil photo ne sert qu’à illustrer vos objets et votre journal.',
  deniedPhone: 'Autorisez-le dans les réglages, ou choisissez une photo dans votre galerie.',
  deniedBrowser:
    'Si cet appareil en a un, autorisez-le dans les paramètres du site, près de l’adresse. Ou choisissez une photo dans votre galerie.',
  openSettings: 'Ouvrir les réglages',
  beforePhoto: {
    caption: 'Avant',
    name: 'Photo avant',
    take: 'Prendre une photo « avant »',
    choose: 'Choisir une photo « avant » dans la galerie',
    view: 'Voir la photo « avant »',
    remove: 'Retirer la photo « avant »',
  },
  afterPhoto: {
    caption: 'Après',
    name: 'Photo après',
    take: 'Prendre une photo « après »',
    choose: 'Choisir une photo « après » dans la galerie',
    view: 'Voir la photo « après »',
    remove: 'Retirer la photo « après »',
  },
} as const;
