import type { StringContext } from '../stringContext';

export function createRuleStrings({ formatCount }: StringContext) {
  return {
    setupTitle: 'Set your walking rule',
    setupBody: 'Choose what your steps are worth. You can change it any time.',
    editorTitle: 'Walking rule',
    presets: { gentle: 'Gentle', balanced: 'Balanced', focused: 'Focused', custom: 'Custom' },
    customHint: 'Set your own steps and minutes',
    stepsEarn: (steps: number, duration: string) =>
      `${formatCount(steps, 'step earns', 'steps earn')} ${duration}`,
    stepsPerUnit: { label: 'Steps to walk', decrease: 'Fewer steps', increase: 'More steps' },
    minutesPerUnit: {
      label: 'Minutes they earn',
      decrease: 'Fewer minutes',
      increase: 'More minutes',
    },
    preview: (steps: number, duration: string) =>
      `${formatCount(steps, 'step', 'steps')} would earn ${duration}.`,
    usualDay: (steps: number, duration: string) =>
      `Your usual day of ${formatCount(steps, 'step', 'steps')} would earn ${duration}.`,
    pastCreditsNote: 'A new rule counts from now on. Minutes you have already earned stay yours.',
    save: 'Save',
    saved: 'Walking rule saved',
  };
}
