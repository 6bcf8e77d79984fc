import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createErrorStrings({
  formatCount,
  formatNumber,
  isAndroid,
}: StringContext): Strings['errors'] {
  return {
    byCode: {
      invalid_rule: 'No se puede guardar esa regla. Revisa los pasos y los minutos.',
      invalid_settings: 'No se pudo guardar el ajuste.',
      invalid_duration: 'Elige una sesión de entre 1 minuto y 2 horas.',
      insufficient_balance: 'Tu tarro aún no tiene tantos minutos.',
      session_already_active: 'Ya hay una sesión en curso.',
      app_not_selected: 'Esa app ya no está protegida.',
      not_authorized: isAndroid
        ? 'Primero activa Stridejar en los ajustes de accesibilidad.'
        : 'Primero da acceso a Tiempo de uso.',
      too_many_apps: (count, limit) =>
        `Elegiste ${formatCount(count, 'app', 'apps')} y este teléfono puede bloquear hasta ${formatNumber(limit)}. Tu lista no ha cambiado.`,
      session_start_failed: 'No se pudo empezar la sesión. Tus minutos han vuelto al tarro.',
      session_end_failed: 'No se pudo terminar la sesión y sigue en curso. Inténtalo de nuevo.',
      protection_failed: 'No se pudieron bloquear tus apps. Inténtalo de nuevo.',
      reset_failed: 'No se pudo restablecer y tus datos siguen aquí. Inténtalo de nuevo.',
      confirmation_too_early: 'Solo unos segundos más.',
      notifications_denied:
        'Permite las notificaciones en los ajustes del teléfono para recibir el recordatorio.',
      wheelchair_permission_denied: isAndroid
        ? 'Permite los impulsos en silla de ruedas en Salud conectada para contarlos.'
        : 'Permite los impulsos en la app Salud para contarlos.',
      backup_too_large: (sizeMb, limitMb) =>
        `El archivo es demasiado grande: ocupa ${formatNumber(sizeMb)} MB y el máximo es ${formatNumber(limitMb)} MB.`,
      backup_truncated: 'La copia está incompleta. Vuelve a copiarla o exportarla.',
      backup_foreign: 'Ese archivo no es una copia de Stridejar.',
      backup_newer:
        'La copia es de una versión más reciente. Actualiza Stridejar e inténtalo de nuevo.',
      backup_inconsistent: 'La copia está dañada: sus cifras no cuadran.',
      database_not_empty: 'Solo puedes restaurar una copia antes de configurar Stridejar.',
      database_newer:
        'Tus datos son de una versión más reciente. Actualiza Stridejar para abrirlos.',
      storage_failed:
        'No se pudo guardar. Revisa el espacio libre del teléfono e inténtalo de nuevo.',
      share_failed: 'No se pudo compartir. Inténtalo de nuevo.',
      unexpected: 'Algo salió mal. Inténtalo de nuevo.',
    },
    crash: {
      title: 'Algo salió mal',
      message: 'No se pudo mostrar esta pantalla. Tus pasos y tus minutos están a salvo.',
    },
    database: {
      unreadable: {
        title: 'No se pueden abrir tus datos',
        message:
          'No se ha borrado nada. Revisa el espacio libre del teléfono e inténtalo de nuevo. Si no funciona, restablece los datos para empezar de cero y desbloquear tus apps.',
      },
      newer: {
        title: 'Stridejar necesita actualizarse',
        message:
          'Tus datos son de una versión más reciente. Actualiza Stridejar para conservarlos, o restablécelos para empezar de cero y desbloquear tus apps.',
      },
      retryFailed: 'Tus datos siguen sin poder abrirse.',
    },
  };
}
