// Every word is in English, Spanish or French, in the form that normalizeText returns.

export function createWordSet(...lines: string[]): ReadonlySet<string> {
  return new Set(lines.join(' ').split(' '));
}

/** Words and platform names that mark a title as a lesson. */
export const LESSON_WORDS = createWordSet(
  'lesson lessons class classes tutoring tutorial tuition session trial',
  'clase clases leccion lecciones tutoria sesion prueba',
  'cours lecon lecons classe seance tutorat essai',
  'preply italki verbling cambly lingoda superprof amazingtalker classgap wyzant',
);

export const CONNECTOR_WORDS = createWordSet(
  'with and between at on in for from to via by the',
  'con y e o entre a al en para por el las los',
  'avec et au pour par chez sur les',
);

/** Words that describe a lesson, and are therefore not a surname. */
export const DESCRIPTION_WORDS = createWordSet(
  'english spanish french german italian portuguese chinese japanese russian arabic',
  'ingles espanol frances aleman italiano portugues chino japones ruso arabe',
  'anglais espagnol francais allemand italien portugais chinois japonais russe',
  'conversation conversacion grammar gramatica grammaire speaking business exam examen ielts toefl dele delf',
  'online zoom skype meet teams private privada particular particulier weekly semanal hebdomadaire',
  'min mins minute minutes minutos hour hora heure today tomorrow hoy manana demain',
  'monday tuesday wednesday thursday friday saturday sunday',
  'lunes martes miercoles jueves viernes sabado domingo',
  'lundi mardi mercredi jeudi vendredi samedi dimanche',
);

/** Words that can begin a surname, as in "de la Cruz". */
export const SURNAME_PARTICLES = createWordSet('de del la le du da di dos van von der');

/** Whether `word` is title vocabulary and not part of a name. */
export function isTitleWord(word: string): boolean {
  return LESSON_WORDS.has(word) || CONNECTOR_WORDS.has(word) || DESCRIPTION_WORDS.has(word);
}
