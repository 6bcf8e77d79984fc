import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createAppsStrings({
  formatCount,
  formatNumber,
  isAndroid,
  selectPlural,
}: StringContext): Strings['apps'] {
  return {
    title: 'Apps',
    edit: 'Editar',
    chooseApps: 'Elegir apps',
    selectedCountLabel: (count) => selectPlural(count, 'app elegida', 'apps elegidas'),
    protectedCountLabel: (count) => selectPlural(count, 'app protegida', 'apps protegidas'),
    categoryCountLabel: (count) => selectPlural(count, 'categoría', 'categorías'),
    listTitle: 'Tus apps',
    status: { blocked: 'Bloqueada', inSession: 'En sesión', notBlocked: 'Sin bloquear' },
    note: 'Las apps nuevas de una categoría elegida no se añaden solas. No se admiten sitios web.',
    empty: {
      title: 'Aún no hay apps protegidas',
      message: 'Elige las apps que te quitan más tiempo del que quieres. Tus pasos las abrirán.',
      permissionHint: isAndroid
        ? 'Antes te pediremos el permiso de accesibilidad.'
        : 'Antes te pediremos acceso a Tiempo de uso.',
    },
    voided: {
      title: 'Vuelve a elegir tus apps',
      message: 'El teléfono olvidó tu selección al perder el acceso. Tus minutos están a salvo.',
    },
    accessOff: {
      title: isAndroid ? 'Sin permiso de accesibilidad' : 'Sin acceso a Tiempo de uso',
      message: 'Stridejar lo necesita para bloquear las apps que elijas.',
      readOnlyMessage: 'Tus apps no están bloqueadas y no podrás cambiarlas hasta que lo actives.',
      turnOn: 'Volver a activar',
    },
    picker: {
      title: 'Elegir apps',
      search: 'Buscar apps',
      clearSearch: 'Borrar búsqueda',
      save: (count) => `Proteger ${formatCount(count, 'app', 'apps')}`,
      saveEmpty: 'No proteger ninguna app',
      nothingSelected: 'Elige al menos una app',
      selectedCount: (selectedCount, totalCount) =>
        `${formatNumber(selectedCount)} de ${formatNumber(totalCount)}`,
      loading: 'Buscando tus apps…',
      errorTitle: 'No pudimos cargar tus apps',
      errorMessage: 'No ha cambiado nada. Inténtalo de nuevo.',
      noMatchTitle: 'No se encontraron apps',
      noMatchMessage:
        'Prueba con otro nombre. Las apps esenciales, como Teléfono y Ajustes, nunca se bloquean y por eso no aparecen.',
      categories: {
        social: 'Redes sociales',
        video: 'Vídeo',
        games: 'Juegos',
        audio: 'Música y audio',
        photos: 'Fotos',
        news: 'Noticias',
        maps: 'Mapas y viajes',
        productivity: 'Productividad',
        other: 'Otras',
      },
    },
    disclosure: {
      title: 'Permiso de accesibilidad',
      introduction:
        'Stridejar usa el servicio de accesibilidad de Android para bloquear las apps que elijas, aunque cierres Stridejar.',
      readsTitle: 'Qué ve',
      readsMessage:
        'El nombre de cada app en pantalla. Si se abre una app protegida, Stridejar sale de ella y muestra su aviso de bloqueo.',
      ignoresTitle: 'Qué no lee nunca',
      ignoresMessage:
        'Tus mensajes, tus contraseñas, lo que escribes ni ningún otro contenido de una app.',
      privacyTitle: 'Adónde van los datos',
      privacyMessage:
        'A ninguna parte. No se guardan ni se comparten, y nunca salen de este teléfono.',
      nextStep:
        'En la siguiente pantalla, elige Stridejar y activa el servicio. Si ya está activo, desactívalo y vuelve a activarlo.',
      restrictedHint:
        '¿No puedes activarlo? Abre Información de la aplicación de Stridejar y elige «Permitir ajustes restringidos» en el menú.',
      accept: 'Aceptar',
      decline: 'Rechazar',
    },
  };
}
