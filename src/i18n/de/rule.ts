import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createRuleStrings({ formatCount, isAndroid }: StringContext): Strings['rule'] {
  return {
    setupTitle: 'Wähle deine Schrittregel',
    setupBody: 'Lege fest, was deine Schritte wert sind. Du kannst das jederzeit ändern.',
    editorTitle: 'Schrittregel',
    presets: {
      gentle: 'Sanft',
      balanced: 'Ausgewogen',
      focused: 'Fokussiert',
      custom: 'Individuell',
    },
    customHint: 'Lege Schritte und Minuten selbst fest',
    stepsEarn: (steps, duration) =>
      `${formatCount(steps, 'Schritt bringt', 'Schritte bringen')} ${duration}`,
    stepsPerUnit: {
      label: 'Nötige Schritte',
      decrease: 'Weniger Schritte',
      increase: 'Mehr Schritte',
    },
    minutesPerUnit: {
      label: 'Minuten dafür',
      decrease: 'Weniger Minuten',
      increase: 'Mehr Minuten',
    },
    preview: (steps, duration) =>
      `Mit ${formatCount(steps, 'Schritt', 'Schritten')} würdest du ${duration} verdienen.`,
    usualDay: (steps, duration) =>
      `An deinem üblichen Tag mit ${formatCount(steps, 'Schritt', 'Schritten')} würdest du ${duration} verdienen.`,
    pastCreditsNote: 'Eine neue Regel gilt ab sofort. Schon verdiente Minuten bleiben dir.',
    save: isAndroid ? 'Speichern' : 'Sichern',
    saved: 'Schrittregel gespeichert',
  };
}
