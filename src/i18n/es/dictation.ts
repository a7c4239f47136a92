import type { dictation as english } from '../en/dictation';

export const dictation: typeof english = {
  dictate: 'Dictar',
  title: 'Dicta la nota',
  privacy: 'Tu voz nunca sale de este teléfono.',
  language: 'Idioma del dictado',
  listening: 'Escuchando…',
  paused: 'Micrófono apagado',
  example: '«Vimos el pretérito. Errores: preposiciones. Deberes: página 12. La próxima vez, el futuro».',
  exampleLabel: 'Prueba a decir',
  pause: 'Pausar',
  keepTalking: 'Seguir dictando',
  reviewTitle: 'Revisa antes de añadir',
  reviewSubtitle: 'Se añadirá después de lo que ya has escrito.',
  insert: 'Añadir a la nota',
  dismissed: 'No se ha añadido el dictado',
  deniedTitle: 'El micrófono está desactivado',
  deniedMessage:
    'Permite el micrófono y el reconocimiento de voz para dictar. También puedes escribir la nota.',
  allowMicrophone: 'Permitir el micrófono',
  failures: {
    noSpeech: 'No se ha oído nada. Acércate e inténtalo de nuevo.',
    languageUnavailable:
      'Este teléfono no reconoce ese idioma sin conexión. Descárgalo en los ajustes de dictado del teléfono.',
    permissionDenied:
      'El micrófono o el reconocimiento de voz están desactivados en los ajustes del teléfono.',
    interrupted: 'El dictado se ha interrumpido. Se conserva todo lo que has dicho.',
  },
};
