import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createProgressStrings({
  formatCount,
  formatNumber,
  selectPlural,
}: StringContext): Strings['progress'] {
  return {
    title: 'Progreso',
    share: 'Compartir tu progreso',
    rangeLabel: 'Periodo',
    milestoneMet: 'Meta cumplida',
    stepsToday: 'Pasos de hoy',
    balance: 'Min disponibles',
    averageSteps: 'Media de pasos',
    bestStreak: 'Mejor racha',
    minutesEarned: 'Minutos ganados',
    minutesSpent: 'Minutos usados',
    chart: {
      title: 'Pasos diarios',
      milestoneLine: (steps) => `Meta: ${formatCount(steps, 'paso', 'pasos')}`,
      description: (dayCount, highestSteps, metDayCount) =>
        `Pasos diarios durante ${formatCount(dayCount, 'día', 'días')}. En tu mejor día diste ${formatCount(highestSteps, 'paso', 'pasos')}. Cumpliste la meta ${formatCount(metDayCount, 'día', 'días')}.`,
      emptyTitle: 'Aún no hay pasos',
      emptyBody: 'Da un paseo y mira cómo crece tu primera barra.',
    },
    dayList: {
      title: 'Día a día',
      today: 'Hoy',
      yesterday: 'Ayer',
      minutes: (minutesEarned, minutesSpent) =>
        `${formatCount(minutesEarned, 'min ganado', 'min ganados')} · ${formatCount(minutesSpent, 'usado', 'usados')}`,
      firstDayHint: 'Es tu primer día. Cada día nuevo añade una barra al gráfico.',
    },
    loadError: {
      title: 'No se pudo cargar tu progreso',
      body: 'No ha cambiado nada. Inténtalo de nuevo.',
    },
    dayDetail: {
      stepsLabel: (steps) => selectPlural(steps, 'paso', 'pasos'),
      milestoneProgress: (steps, milestoneSteps) =>
        `Meta: ${formatNumber(steps)} de ${formatCount(milestoneSteps, 'paso', 'pasos')}`,
      credits: 'Minutos por caminar',
      noCredits: 'Sin minutos ganados este día.',
      noCreditsToday: 'Hoy aún no hay minutos. Basta con un paseo.',
      lateCredit: 'Añadido después',
      sessions: 'Sesiones',
      noSessions: 'Sin sesiones este día.',
      noSessionsToday: 'Hoy aún no hay sesiones.',
      restoredApp: 'App de tu copia',
      sessionRunning: 'En curso',
      sessionRefund: (minutesBooked, minutesRefunded) =>
        `Recuperaste ${formatNumber(minutesRefunded)} de ${formatNumber(minutesBooked)} min`,
      untrackedTitle: 'No hay datos de este día',
      untrackedBody: 'Vuelve y elige otro día.',
    },
  };
}
