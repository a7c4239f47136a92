import type { unlock as english } from '../en/unlock';

export const unlock: typeof english = {
  title: 'Sitio para cada estudiante',
  message: 'La versión gratuita tiene todas las funciones, con un máximo de {{limit}} estudiantes en activo.',
  unlimitedTitle: 'Estudiantes sin límite',
  unlimitedMessage: 'Añade e importa sin llevar la cuenta.',
  oneTimeTitle: 'Un solo pago',
  oneTimeMessage: 'Sin suscripción, sin cuenta y sin anuncios.',
  safeTitle: 'Nada se bloquea nunca',
  safeMessage: 'Tus notas son tuyas, compres o no. Las fichas archivadas no cuentan.',
  buy: 'Desbloquear',
  buyForPrice: 'Desbloquear por {{price}}',
  restore: 'Restaurar compra',
  notices: {
    pending: {
      title: 'Pendiente de aprobación',
      message: 'La app se desbloqueará sola en cuanto se apruebe el pago.',
    },
    unreachable: {
      title: 'No se puede conectar con la tienda',
      message: 'Comprueba tu conexión e inténtalo de nuevo.',
    },
    failed: {
      title: 'La compra no se ha completado',
      message: 'Inténtalo de nuevo. Si ya has pagado, no se te cobrará dos veces.',
    },
    nothingToRestore: {
      title: 'No hay ninguna compra',
      message: 'Comprueba que el teléfono use la cuenta de la tienda con la que compraste.',
    },
  },
  success: 'App desbloqueada. ¡Gracias!',
};
