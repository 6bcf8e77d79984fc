import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createSettingsStrings({
  formatCount,
  isAndroid,
}: StringContext): Strings['settings'] {
  return {
    walking: {
      title: 'Caminar',
      wheelchairPushes: 'Contar impulsos en silla de ruedas como pasos',
      wheelchairPushesHint: 'Se aplica a partir de hoy.',
      strictMode: 'Modo estricto',
      strictModeHint: (seconds) =>
        `Espera ${formatCount(seconds, 'segundo', 'segundos')} antes de quitar apps, suavizar tu regla, restablecer los datos o desactivar este modo.`,
    },
    reminder: {
      title: 'Recordatorio',
      toggle: 'Recordatorio de tarde',
      hint: (milestoneSteps) =>
        `Se omite si llegas a ${formatCount(milestoneSteps, 'paso', 'pasos')}.`,
      time: 'Hora del aviso',
      deniedTitle: 'Notificaciones desactivadas',
    },
    display: {
      title: 'Pantalla',
      appearance: 'Aspecto',
      appearances: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
      language: 'Idioma',
      systemLanguage: 'El del teléfono',
    },
    permissions: {
      title: 'Permisos',
      statuses: {
        unknown: 'Comprobando…',
        notRequested: 'Pendiente',
        granted: 'Sí',
        denied: 'No',
        permanentlyDenied: 'No',
        unavailable: 'No disponible',
      },
      noStepsFound: 'Sin pasos',
      fixHints: {
        install: 'Toca para instalar o actualizar.',
        request: 'Toca para permitir.',
        openSettings: 'Toca para abrir los ajustes del teléfono.',
      },
    },
    data: {
      title: 'Tus datos',
      exportBackup: 'Exportar copia de seguridad',
      exportBackupHint: 'Para cambiar de teléfono.',
      exportHistory: 'Exportar historial diario',
      exportHistoryHint: 'Un archivo CSV para hojas de cálculo.',
    },
    reset: {
      action: 'Restablecer los datos',
      title: '¿Restablecer todos los datos?',
      message:
        'Se borrarán tus minutos, tu historial y tus ajustes, y se desbloquearán todas tus apps. No se puede deshacer.',
      backupHint: 'Exporta antes una copia si quieres conservar tus datos.',
      confirm: 'Borrar todo',
    },
    version: (version) => `Stridejar ${version}`,
    privacy: {
      title: 'Privacidad',
      headline: 'Tus datos se quedan en este teléfono',
      summary: 'En Stridejar no hay cuentas, anuncios, analíticas ni compras.',
      steps: {
        title: 'Tus pasos',
        body: isAndroid
          ? 'Stridejar lee los pasos de Salud conectada y del sensor de pasos del teléfono, y los impulsos en silla de ruedas si los activas. Nunca escribe datos de salud ni usa tu ubicación.'
          : 'Stridejar lee los pasos de la app Salud y del sensor de movimiento del teléfono, y los impulsos en silla de ruedas si los activas. Nunca escribe datos de salud ni usa tu ubicación.',
      },
      apps: {
        title: 'Tus apps',
        body: isAndroid
          ? 'Stridejar muestra tus apps instaladas para que elijas. Su servicio de accesibilidad solo comprueba qué app está abierta y nunca lee lo que ves o escribes.'
          : 'Tiempo de uso bloquea las apps que elijas. Stridejar nunca ve lo que haces en ellas.',
      },
      storage: {
        title: 'Qué se guarda',
        body: 'Tus pasos diarios, minutos, sesiones, apps elegidas y ajustes se guardan en este teléfono. Tu historial no se incluye en las copias de seguridad del teléfono.',
      },
      sharing: {
        title: 'Qué sale de tu teléfono',
        body: 'Solo lo que tú compartas: una tarjeta, una copia de seguridad o tu historial diario. Los archivos exportados no están cifrados, así que guárdalos en un lugar seguro.',
      },
      deletion: {
        title: 'Borrarlo todo',
        body: '«Restablecer los datos», en Ajustes, borra todo lo que Stridejar ha guardado y desbloquea tus apps. Tus datos de salud no cambian.',
      },
    },
  };
}
