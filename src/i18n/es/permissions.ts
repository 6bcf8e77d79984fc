import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createPermissionStrings({ isAndroid }: StringContext): Strings['permissions'] {
  return {
    names: {
      health: isAndroid ? 'Salud conectada' : 'Salud',
      motion: isAndroid ? 'Actividad física' : 'Movimiento y forma física',
      screenTime: isAndroid ? 'Accesibilidad' : 'Tiempo de uso',
      notifications: 'Notificaciones',
    },
    unavailable: {
      health: isAndroid
        ? 'Instala o actualiza Salud conectada para contar pasos sin abrir Stridejar.'
        : 'Este dispositivo no tiene datos de Salud: solo su sensor de movimiento puede contar pasos.',
      motion: 'Este teléfono no tiene sensor de pasos, así que no se actualizan al instante.',
      screenTime: 'Este teléfono no permite bloquear apps.',
    },
    installHealthConnect: 'Obtener Salud conectada',
  };
}
