import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createStrictModeStrings({ formatCount }: StringContext): Strings['strictMode'] {
  return {
    availableIn: (seconds) => `Patientez ${formatCount(seconds, 'seconde', 'secondes')}`,
    changes: {
      removeApps: {
        title: 'Ne plus protéger ces apps\u00A0?',
        message:
          'Les apps retirées s’ouvriront librement. Le mode strict vous laisse un instant pour y réfléchir.',
        confirm: 'Retirer les apps',
      },
      loosenRule: {
        title: 'Passer à une règle plus souple\u00A0?',
        message:
          'Chaque pas rapportera plus de minutes. Le mode strict vous laisse un instant pour y réfléchir.',
        confirm: 'Assouplir la règle',
      },
      reset: {
        title: 'Tout réinitialiser\u00A0?',
        message:
          'Vos pas, minutes et réglages seront effacés pour de bon, et toutes les apps débloquées. Le mode strict vous laisse un instant pour y réfléchir.',
        confirm: 'Tout effacer',
      },
      disableStrictMode: {
        title: 'Désactiver le mode strict\u00A0?',
        message:
          'Vous pourrez retirer des apps, assouplir votre règle et réinitialiser sans attendre.',
        confirm: 'Désactiver',
      },
    },
  };
}
