import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createTodayStrings({
  formatCount,
  formatNumber,
  isAndroid,
  selectPlural,
}: StringContext): Strings['today'] {
  const formatSteps = (steps: number): string => formatCount(steps, 'paso', 'pasos');

  return {
    shareProgress: 'Compartir tu progreso',
    balance: {
      label: 'En tu tarro',
      unit: 'min',
      inHours: (duration) => `${duration} para tus apps`,
      summary: (minutes) => `${formatCount(minutes, 'minuto', 'minutos')} en tu tarro`,
    },
    nextCredit: {
      stepsLeft: (steps, minutes) =>
        `A ${formatSteps(steps)} de ganar ${formatNumber(minutes)} min`,
      noStepSource: 'Da acceso a tus pasos para ganar minutos',
      rule: (presetName, steps, minutes) =>
        `${presetName}: ${formatNumber(minutes)} min por ${formatSteps(steps)}`,
      editRuleHint: 'Abre tu regla de pasos',
    },
    steps: {
      unit: (steps) => selectPlural(steps, 'paso', 'pasos'),
      summary: (steps) => `${formatSteps(steps)} hoy`,
    },
    milestone: {
      target: (steps) => `Meta diaria: ${formatNumber(steps)}`,
      stepsLeft: (steps) => `${selectPlural(steps, 'Falta', 'Faltan')} ${formatSteps(steps)}`,
      met: 'Meta cumplida',
      share: 'Compartir',
    },
    refresh: {
      updatedAt: (time) => `Actualizado: ${time}`,
      never: 'Aún sin actualizar',
      running: 'Actualizando…',
      hint: 'Busca pasos nuevos',
      failed: 'No se pudieron leer algunos pasos. Inténtalo en un momento.',
    },
    streak: {
      current: (days) => `Racha de ${formatCount(days, 'día', 'días')}`,
      none: 'Empieza hoy una racha',
      best: (days) => `Récord: ${formatCount(days, 'día', 'días')}`,
      days: {
        met: (date) => `${date}: meta cumplida`,
        inProgress: (date) => `${date}: en curso`,
        unmet: (date) => `${date}: meta sin cumplir`,
        untracked: (date) => `${date}: antes de empezar`,
      },
    },
    session: {
      start: 'Empezar una sesión',
      view: 'Ver sesión',
      runningUntil: (time) => `Sesión en curso. Fin: ${time}`,
      openApps: 'Primero, elige qué apps proteger.',
      disabledNoBalance: 'Tu tarro está vacío. Llénalo con un paseo.',
      disabledNotAuthorized: 'Reactiva el bloqueo para empezar una sesión.',
    },
    banners: {
      authorizationLost: {
        title: 'Bloqueo desactivado',
        message: isAndroid
          ? 'Stridejar se desactivó en los ajustes de accesibilidad y tus apps no están protegidas. Tus minutos están a salvo.'
          : 'Se desactivó el acceso a Tiempo de uso y tus apps no están protegidas. Tus minutos están a salvo.',
      },
      selectionVoided: {
        title: 'Vuelve a elegir tus apps',
        message: 'El teléfono borró la lista al desactivarse el bloqueo.',
      },
      openApps: 'Ir a Apps',
      protectionError: {
        title: 'Puede que tus apps no estén bloqueadas',
        message: 'El teléfono no aceptó el último cambio.',
      },
      clockBeforeFirstDay: {
        title: 'Revisa la fecha del teléfono',
        message:
          'Es anterior al día en que empezaste. Los pasos volverán a contar cuando sea correcta.',
      },
    },
    neededFor: {
      health: {
        title: 'Para contar todo el día',
        message: isAndroid
          ? 'Da acceso a Salud conectada para contar los pasos de tu reloj y los que das sin abrir Stridejar.'
          : 'Da acceso a Salud para contar todos tus pasos, también los de tu reloj.',
      },
      motion: {
        title: 'Para ver tus pasos al instante',
        message: isAndroid
          ? 'Da acceso a tu actividad física y mira cómo se llena tu tarro al caminar.'
          : 'Da acceso a Movimiento y forma física y mira cómo se llena tu tarro al caminar.',
      },
      screenTime: {
        title: 'Para bloquear apps',
        message: isAndroid
          ? 'Activa Stridejar en los ajustes de accesibilidad para proteger las apps que elijas.'
          : 'Da acceso a Tiempo de uso para proteger las apps que elijas.',
      },
    },
    healthNotice: {
      denied: {
        title: isAndroid ? 'Sin acceso a Salud conectada' : 'Sin acceso a Salud',
        message: 'Deja que Stridejar lea tus pasos para contar el día entero.',
      },
      empty: {
        title: isAndroid ? 'No hay pasos de Salud conectada' : 'No hay pasos de Salud',
        message: isAndroid
          ? 'Comprueba que tu app de actividad comparte los pasos con Salud conectada.'
          : 'Comprueba que Stridejar puede leer tus pasos.',
      },
      motionStillCounts: 'Los pasos en directo siguen contando.',
    },
  };
}
