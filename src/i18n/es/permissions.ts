import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createPermissionStrings({ isAndroid }: StringContext): Strings['permissions'] {
  return {
    installHealthConnect: 'Obtener Salud conectada',
    names: {
      health: isAndroid ? 'Salud conectada' : 'Salud',
      motion: isAndroid ? 'Actividad física' : 'Movimiento y forma física',
      screenTime: isAndroid ? 'Accesibilidad' : 'Tiempo de uso',
      notifications: 'Notificaciones',
    },
  };
}
