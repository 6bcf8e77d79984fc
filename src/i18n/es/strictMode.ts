import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createStrictModeStrings({ formatCount }: StringContext): Strings['strictMode'] {
  return {
    availableIn: (seconds) => `Espera ${formatCount(seconds, 'segundo', 'segundos')}`,
    changes: {
      removeApps: {
        title: '¿Dejar de proteger estas apps?',
        message:
          'Las apps que quites se abrirán sin límite. El modo estricto te da un momento para pensarlo.',
        confirm: 'Quitar apps',
      },
      loosenRule: {
        title: '¿Cambiar a una regla más fácil?',
        message: 'Cada paso dará más minutos. El modo estricto te da un momento para pensarlo.',
        confirm: 'Suavizar la regla',
      },
      reset: {
        title: '¿Restablecer todos los datos?',
        message:
          'Tus pasos, minutos y ajustes se borrarán para siempre y se desbloquearán todas las apps. El modo estricto te da un momento para pensarlo.',
        confirm: 'Borrar todo',
      },
      disableStrictMode: {
        title: '¿Desactivar el modo estricto?',
        message: 'Ya no habrá espera para quitar apps, suavizar tu regla o restablecer los datos.',
        confirm: 'Desactivar',
      },
    },
  };
}
