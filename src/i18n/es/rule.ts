import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createRuleStrings({ formatCount }: StringContext): Strings['rule'] {
  return {
    setupTitle: 'Elige tu regla de pasos',
    setupBody: 'Decide cuánto valen tus pasos. Puedes cambiarlo cuando quieras.',
    editorTitle: 'Tu regla',
    presets: { gentle: 'Suave', balanced: 'Equilibrada', focused: 'Exigente', custom: 'A medida' },
    customHint: 'Elige tus pasos y tus minutos',
    stepsEarn: (steps, duration) => `${formatCount(steps, 'paso da', 'pasos dan')} ${duration}`,
    stepsPerUnit: { label: 'Pasos que das', decrease: 'Menos pasos', increase: 'Más pasos' },
    minutesPerUnit: {
      label: 'Minutos que ganas',
      decrease: 'Menos minutos',
      increase: 'Más minutos',
    },
    preview: (steps, duration) =>
      `Con ${formatCount(steps, 'paso', 'pasos')} ganarías ${duration}.`,
    usualDay: (steps, duration) =>
      `En tu día habitual de ${formatCount(steps, 'paso', 'pasos')} ganarías ${duration}.`,
    pastCreditsNote:
      'La nueva regla cuenta desde ahora. Los minutos que ya ganaste siguen siendo tuyos.',
    save: 'Guardar',
    saved: 'Regla guardada',
  };
}
