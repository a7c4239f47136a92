import type { NoteTextField } from './noteContent';

/** Spoken phrases that start a field. The longest match wins, so a lead-in such as "for" goes with its cue. */
export const DICTATION_CUES: Record<Exclude<NoteTextField, 'coveredText'>, string[]> = {
  errorsText: [
    ...['errors', 'mistakes'],
    ...['errores', 'los errores', 'fallos'],
    ...['erreurs', 'les erreurs', 'fautes', 'les fautes'],
  ],
  homeworkText: [
    ...['homework', 'for homework', 'as homework'],
    ...['deberes', 'de deberes', 'como deberes', 'los deberes'],
    ...['tarea', 'tareas', 'de tarea', 'como tarea', 'la tarea'],
    ...['devoirs', 'les devoirs', 'comme devoirs', 'en devoirs', 'pour les devoirs'],
  ],
  planText: [
    ...['next time', 'for next time', 'next lesson', 'for next lesson', 'for the next lesson'],
    ...['in the next lesson', 'next class'],
    ...['próxima vez', 'la próxima vez', 'para la próxima vez'],
    ...['próxima clase', 'la próxima clase', 'para la próxima clase', 'en la próxima clase'],
    ...['prochaine fois', 'la prochaine fois', 'pour la prochaine fois'],
    ...['prochain cours', 'le prochain cours', 'au prochain cours', 'pour le prochain cours'],
  ],
  otherNotesText: ['other notes', 'otras notas', 'autres notes'],
};

/** A cue word after one of these is the object of a review verb or of a negation, and is not a cue. */
export const CUE_GOVERNING_WORDS = `
  check checked checking review reviewed reviewing correct corrected correcting mark marked discuss discussed
  go going went gone look looked looking did done finish finished forgot no without
  revisar revisamos revisé revisado corregir corregimos corregí corregido repasar repasamos repasé repasado
  comprobamos comentamos miramos vimos hizo hicimos hecho terminó olvidó sin hay
  corriger corrigé corrige corrigeons vérifier vérifié vérifie revoir revu revoit réviser révisé regardé
  vu fait fini oublié pas sans
`;

/** These can stand between a governing word and its object: "went over last week's homework". */
export const CUE_MODIFIER_WORDS = `
  the her his their my our your some all any a few last week s yesterday previous common over through at
  el la los las su sus mi mis nuestros unos algunos todos juntos juntas
  le les l ses son mes nos leurs des de d quelques tous toutes ensemble
`;
