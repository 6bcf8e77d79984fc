import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createAppsStrings({
  formatCount,
  formatNumber,
  isAndroid,
  selectPlural,
}: StringContext): Strings['apps'] {
  return {
    title: 'Apps',
    edit: 'Modifier',
    chooseApps: 'Choisir des apps',
    selectedCountLabel: (count) => selectPlural(count, 'app choisie', 'apps choisies'),
    protectedCountLabel: (count) => selectPlural(count, 'app protégée', 'apps protégées'),
    categoryCountLabel: (count) => selectPlural(count, 'catégorie', 'catégories'),
    listTitle: 'Vos apps',
    status: { blocked: 'Bloquée', inSession: 'En session', notBlocked: 'Non bloquée' },
    note: 'Les nouvelles apps d’une catégorie choisie ne s’ajoutent pas toutes seules. Les sites web ne sont pas pris en charge.',
    empty: {
      title: 'Aucune app protégée',
      message:
        'Choisissez les apps qui vous prennent trop de temps à votre goût. Vos pas les ouvriront.',
      permissionHint: isAndroid
        ? 'Il faudra d’abord activer le service d’accessibilité.'
        : 'Il faudra d’abord autoriser l’accès à Temps d’écran.',
    },
    voided: {
      title: 'Choisissez à nouveau vos apps',
      message:
        'Le téléphone a oublié votre choix quand l’accès était désactivé. Vous gardez vos minutes.',
    },
    accessOff: {
      title: isAndroid ? 'Service d’accessibilité désactivé' : 'Accès à Temps d’écran désactivé',
      message: 'Stridejar en a besoin pour bloquer les apps de votre choix.',
      readOnlyMessage:
        'Sans lui, vos apps ne sont pas bloquées et votre sélection n’est pas modifiable.',
      turnOn: 'Réactiver',
    },
    picker: {
      title: 'Vos apps',
      search: 'Rechercher une app',
      clearSearch: 'Effacer la recherche',
      save: (count) => `Protéger ${formatCount(count, 'app', 'apps')}`,
      saveEmpty: 'Ne plus rien protéger',
      nothingSelected: 'Choisissez une app',
      selectedCount: (selectedCount, totalCount) =>
        `${formatNumber(selectedCount)} sur ${formatNumber(totalCount)}`,
      loading: 'Recherche de vos apps…',
      errorTitle: 'Impossible de charger vos apps',
      errorMessage: 'Rien n’a changé. Veuillez réessayer.',
      noMatchTitle: 'Aucune app trouvée',
      noMatchMessage:
        'Essayez un autre nom. Les apps essentielles comme Téléphone et Paramètres restent toujours accessibles et n’apparaissent pas ici.',
      categories: {
        social: 'Réseaux sociaux',
        video: 'Vidéo',
        games: 'Jeux',
        audio: 'Musique et audio',
        photos: 'Photos',
        news: 'Actualités',
        maps: 'Cartes et voyages',
        productivity: 'Productivité',
        other: 'Autres',
      },
    },
    disclosure: {
      title: 'Service d’accessibilité',
      introduction:
        'Stridejar utilise le service d’accessibilité d’Android pour bloquer les apps de votre choix, même quand Stridejar est fermé.',
      readsTitle: 'Ce qu’il voit',
      readsMessage:
        'Le nom de chaque app à l’écran. Quand une app protégée s’ouvre, Stridejar la quitte et affiche son écran de blocage.',
      ignoresTitle: 'Ce qu’il ne lit jamais',
      ignoresMessage:
        'Vos messages, vos mots de passe, vos saisies et tout autre contenu d’une app.',
      privacyTitle: 'Où vont ces données',
      privacyMessage:
        'Nulle part. Elles ne sont ni enregistrées ni partagées, et ne quittent jamais ce téléphone.',
      nextStep:
        'Sur l’écran suivant, choisissez Stridejar et activez-le. S’il est déjà activé, désactivez-le puis réactivez-le.',
      restrictedHint:
        'L’option est grisée\u00A0? Ouvrez «\u00A0Infos sur l’appli\u00A0» pour Stridejar, puis choisissez «\u00A0Autoriser les paramètres restreints\u00A0» dans le menu.',
      accept: 'Accepter',
      decline: 'Refuser',
    },
  };
}
