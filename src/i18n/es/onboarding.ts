import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createOnboardingStrings({
  formatCount,
  isAndroid,
}: StringContext): Strings['onboarding'] {
  return {
    welcome: {
      walk: { title: 'Camina y llena tu tarro', body: 'Tus pasos se convierten en minutos.' },
      spend: { title: 'Úsalos con intención', body: 'Desbloquea una app cada vez.' },
      privacy: { title: 'Solo para ti', body: 'Sin cuenta. Todo se queda en este teléfono.' },
      getStarted: 'Empezar',
      restoreBackup: 'Restaurar una copia',
      restoreFailedTitle: 'No se restauró nada',
      restoredTitle: 'Copia restaurada',
      restoredBody: (minutes) =>
        `Tienes ${formatCount(minutes, 'minuto', 'minutos')} en tu tarro. Termina la configuración y vuelve a elegir tus apps.`,
      continueSetup: 'Seguir configurando',
    },
    permissionSteps: {
      health: {
        title: 'Cada paso cuenta',
        body: isAndroid
          ? 'Stridejar lee tus pasos de Salud conectada, también los de tu reloj.'
          : 'Stridejar lee tus pasos de la app Salud, también los de tu reloj.',
        privacyNote: 'Stridejar solo lee el recuento. Nunca cambia tus datos de salud.',
      },
      motion: {
        title: 'Mira cómo se llena tu tarro',
        body: isAndroid
          ? 'Con acceso a tu actividad física, verás tus pasos al instante mientras usas Stridejar.'
          : 'Con acceso a Movimiento y forma física, verás tus pasos al instante mientras usas Stridejar.',
        privacyNote: 'Stridejar cuenta tus pasos. Nunca sabe por dónde caminas.',
      },
      screenTime: {
        title: 'Tus apps pueden esperar',
        body: isAndroid
          ? 'Con el permiso de accesibilidad, Stridejar bloquea las apps que elijas hasta que uses minutos en ellas.'
          : 'Con acceso a Tiempo de uso, Stridejar bloquea las apps que elijas hasta que uses minutos en ellas.',
        privacyNote: isAndroid
          ? 'Stridejar solo comprueba qué app está abierta. Nunca lee lo que ves o escribes.'
          : 'Tu selección se queda en este teléfono. Stridejar nunca ve lo que haces en tus apps.',
      },
    },
    grant: 'Permitir',
    skip: 'Omitir',
    continue: 'Continuar',
    granted: 'Este paso ya está listo.',
    permanentlyDenied:
      'El acceso está desactivado. Puedes activarlo en los ajustes del teléfono, ahora o más tarde.',
  };
}
