import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createRuleStrings({ formatCount, formatNumber }: StringContext): Strings['rule'] {
  return {
    setupTitle: 'Votre règle de marche',
    setupBody: 'Décidez de ce que valent vos pas. Vous pourrez changer d’avis à tout moment.',
    editorTitle: 'Votre règle',
    presets: {
      gentle: 'Douce',
      balanced: 'Équilibrée',
      focused: 'Exigeante',
      custom: 'Sur mesure',
    },
    customHint: 'Choisissez vos pas et vos minutes',
    stepsEarn: (steps, duration) =>
      `${formatCount(steps, 'pas rapporte', 'pas rapportent')} ${duration}`,
    stepsPerUnit: { label: 'Nombre de pas', decrease: 'Moins de pas', increase: 'Plus de pas' },
    minutesPerUnit: {
      label: 'Minutes gagnées',
      decrease: 'Moins de minutes',
      increase: 'Plus de minutes',
    },
    preview: (steps, duration) => `Avec ${formatNumber(steps)} pas, vous gagneriez ${duration}.`,
    usualDay: (steps, duration) =>
      `Votre journée habituelle de ${formatNumber(steps)} pas rapporterait ${duration}.`,
    pastCreditsNote:
      'La nouvelle règle s’applique dès maintenant. Vous gardez les minutes déjà gagnées.',
    save: 'Enregistrer',
    saved: 'Règle enregistrée',
  };
}
