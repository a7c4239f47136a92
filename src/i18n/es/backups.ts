import type { backups as english } from '../en/backups';

export const backups: typeof english = {
  title: 'Copias de seguridad',
  backUpNow: 'Hacer copia ahora',
  backedUp: 'Copia guardada',
  backedUpLocally: 'Copia guardada en este teléfono',
  backupFailed: 'No se ha podido hacer la copia. Tus notas siguen intactas; inténtalo de nuevo.',
  megabytes: '{{size}}\u00a0MB',
  dateTime: '{{date}}, {{time}}',
  status: {
    today: 'Última copia: hoy, {{time}}',
    yesterday: 'Última copia: ayer, {{time}}',
    earlier: 'Última copia: {{date}}',
    none: 'Aún no hay copias',
    noneDetail: 'Se hace una al día',
    cloud: 'En tu propio iCloud',
    uploading: 'Pendiente de subir a iCloud',
    directory: 'En tu carpeta de copias',
    local: 'Solo en este teléfono',
  },
  schedule: 'Se hace una copia cada día que usas la app. Se conservan las últimas {{count}}.',
  locations: {
    cloud: 'iCloud',
    uploading: 'Pendiente de subir',
    directory: 'Carpeta de copias',
    local: 'Este teléfono',
  },
  kinds: { automatic: 'Diaria', manual: 'Manual', safety: 'Preventiva' },
  otherInstallation: 'De otro teléfono o de una instalación anterior',
  listHeading: 'Tus copias',
  emptyTitle: 'Aún no hay copias',
  emptyMessage: 'Las copias diarias empiezan cuando añades estudiantes.',
  exportFile: 'Exportar una copia',
  exportHint: 'Todo en un solo archivo',
  exportFailed: 'No se ha podido exportar la copia. Inténtalo de nuevo.',
  importFile: 'Importar una copia',
  importHint: 'Desde un archivo de hasta {{size}}',
  chooseDirectory: 'Elegir una carpeta',
  changeDirectory: 'Cambiar de carpeta',
  directoryHint:
    'Android solo conserva la última copia, de hasta 25\u00a0MB. En una carpeta se guardan todas.',
  directoryChosenHint: 'Elige una que otra app sincronice para conservar tus copias si pierdes el teléfono.',
  restore: 'Restaurar',
  restoreHint: 'Antes verás qué contiene',
  restoreTitle: '¿Restaurar esta copia?',
  restoreMessage: 'Contiene {{students}} y {{notes}}. Sustituye todo lo que hay ahora en la app.',
  safetyNotice: 'Antes se hace una copia preventiva para que puedas volver atrás.',
  unreadableNotice: 'El cuaderno que no se ha abierto se conserva en este teléfono.',
  restored: 'Copia restaurada',
  restoreUndone: 'Restauración deshecha',
  restoreFailed: 'No se ha podido completar la restauración. No se ha perdido nada; inténtalo de nuevo.',
  recover: 'Restaurar una copia',
  noneFound: 'No se han encontrado copias',
  noneFoundHints: {
    cloud: 'Si exportaste una copia, importa su archivo.',
    directory: 'Elige la carpeta donde guardabas tus copias o importa un archivo.',
  },
  deleteTitle: '¿Eliminar esta copia?',
  deleteMessage: 'Esta copia ({{date}}) se eliminará para siempre. Tus estudiantes y tus notas no cambian.',
  deleted: 'Copia eliminada',
  steps: {
    copying: 'Copiando tu cuaderno…',
    reading: 'Abriendo la copia…',
    checking: 'Comprobando la copia…',
    saving: 'Guardando la copia…',
    safetyBackup: 'Haciendo una copia preventiva…',
    replacing: 'Restaurando tu cuaderno…',
  },
  invalid: {
    empty: 'Este archivo está vacío. Elige otra copia.',
    tooLarge: 'Este archivo supera el límite de {{size}} por copia.',
    foreign: 'Este archivo no es una copia de seguridad de esta app.',
    damaged: 'Esta copia está dañada o incompleta. Elige otra.',
    newer: 'Esta copia es de una versión más reciente. Actualiza la app para restaurarla.',
    schemaMismatch: 'Esta copia se ha modificado fuera de la app y no se puede restaurar.',
  },
  downloadFailed: 'No se ha podido descargar la copia de iCloud. Comprueba tu conexión e inténtalo de nuevo.',
  warnings: {
    signedOut: {
      title: 'iCloud está desactivado',
      message:
        'Por ahora, las copias se quedan en este teléfono. En los Ajustes del teléfono, inicia sesión en iCloud y activa iCloud Drive para esta app.',
    },
    cloudFull: {
      title: 'Tu iCloud está lleno',
      message:
        'Por ahora, las copias se quedan en este teléfono. Libera espacio de iCloud en los Ajustes del teléfono.',
    },
    cloudUnreachable: {
      title: 'iCloud no responde',
      message:
        'Por ahora, las copias se quedan en este teléfono. Comprueba que iCloud Drive esté activado y haz otra copia.',
    },
    directoryUnreachable: {
      title: 'La carpeta de copias no está disponible',
      message:
        'Puede que esté llena o que se haya movido o eliminado. Las copias se quedan en este teléfono hasta que elijas otra vez una carpeta.',
    },
    autoBackupLimit: {
      title: 'Tu cuaderno se acerca al límite de Android',
      message:
        'Android deja de copiar una app a partir de 25\u00a0MB. Elige una carpeta para proteger tus notas.',
    },
    storageFull: {
      title: 'No hay espacio para la copia de hoy',
      message: 'El almacenamiento del teléfono está lleno. Libera espacio y haz otra copia.',
    },
    failed: {
      title: 'La copia de hoy no se ha completado',
      message: 'Tus notas y las copias anteriores siguen intactas. Prueba a hacer otra copia.',
    },
  },
};
