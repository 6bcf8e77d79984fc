import type { StringContext } from '../stringContext';

export function createAppsStrings({
  formatCount,
  formatNumber,
  isAndroid,
  selectPlural,
}: StringContext) {
  return {
    title: 'Apps',
    edit: 'Edit',
    chooseApps: 'Choose Apps',
    selectedCountLabel: (count: number) => selectPlural(count, 'app chosen', 'apps chosen'),
    protectedCountLabel: (count: number) => selectPlural(count, 'app protected', 'apps protected'),
    categoryCountLabel: (count: number) => selectPlural(count, 'category', 'categories'),
    listTitle: 'Your apps',
    status: {
      blocked: 'Blocked',
      inSession: 'In session',
      notBlocked: 'Not blocked',
    },
    note: 'New apps in a chosen category are not added automatically. Websites are not supported.',
    empty: {
      title: 'No apps protected yet',
      message: 'Choose the apps that take more time than you’d like. Your steps will open them.',
      permissionHint: isAndroid
        ? 'We’ll ask for accessibility access first.'
        : 'We’ll ask for Screen Time access first.',
    },
    voided: {
      title: 'Choose your apps again',
      message: 'Your phone forgot your choice while access was off. Your minutes are safe.',
    },
    accessOff: {
      title: isAndroid ? 'Accessibility access is off' : 'Screen Time access is off',
      message: 'Stridejar needs it to block the apps you choose.',
      readOnlyMessage: 'Your apps aren’t blocked, and you can’t change them until it’s back on.',
      turnOn: 'Turn it back on',
    },
    picker: {
      title: 'Choose Apps',
      search: 'Search apps',
      clearSearch: 'Clear search',
      save: (count: number) => `Protect ${formatCount(count, 'app', 'apps')}`,
      saveEmpty: 'Stop protecting all apps',
      nothingSelected: 'Choose at least one app',
      selectedCount: (selectedCount: number, totalCount: number) =>
        `${formatNumber(selectedCount)} of ${formatNumber(totalCount)}`,
      loading: 'Finding your apps…',
      errorTitle: 'We couldn’t load your apps',
      errorMessage: 'Nothing has changed. Please try again.',
      noMatchTitle: 'No apps found',
      noMatchMessage:
        'Try another name. Essential apps such as Phone and Settings always stay open, so they aren’t listed.',
      categories: {
        social: 'Social',
        video: 'Video',
        games: 'Games',
        audio: 'Music & audio',
        photos: 'Photos',
        news: 'News',
        maps: 'Maps & travel',
        productivity: 'Productivity',
        other: 'Other',
      },
    },
    disclosure: {
      title: 'Accessibility access',
      introduction:
        'Stridejar uses Android’s accessibility service to block the apps you choose, even while Stridejar is closed.',
      readsTitle: 'What it sees',
      readsMessage:
        'The name of each app on your screen. When a protected app opens, Stridejar leaves it and shows its block screen.',
      ignoresTitle: 'What it never reads',
      ignoresMessage: 'Your messages, passwords, typing or anything else inside an app.',
      privacyTitle: 'Where it goes',
      privacyMessage: 'Nowhere. What it sees is not stored or shared, and never leaves this phone.',
      nextStep:
        'On the next screen, choose Stridejar and switch it on. If it is already on, switch it off and on again.',
      restrictedHint:
        'Is the switch unavailable? Open Stridejar’s App info, then choose “Allow restricted settings” from its menu.',
      accept: 'Accept',
      decline: 'Decline',
    },
  };
}
