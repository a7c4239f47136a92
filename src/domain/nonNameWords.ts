import { createWordSet } from './lessonWords';

// Every word is in English, Spanish or French, in the form that normalizeText returns.

/** Words that mark an event as personal or administrative, even beside a lesson word, as in "Yoga class". */
export const PERSONAL_EVENT_WORDS = createWordSet(
  'yoga pilates zumba gym crossfit spin spinning fitness workout boxing karate judo tennis padel golf ski surf',
  'swim swimming dance dancing ballet salsa tango piano guitar violin singing choir pottery cooking art driving',
  'therapy therapist physio massage dentist doctor dr vet haircut photo blood netflix spotify',
  'breakfast brunch lunch dinner coffee drinks birthday wedding anniversary party mum mom dad',
  'prep prepare planning payout invoice invoices standup webinar',
  'gimnasio boxeo tenis natacion baile danza guitarra canto coro ceramica cocina pintura conducir manejo autoescuela',
  'terapia psicologo psicologa fisio fisioterapia masaje dentista medico dra peluqueria fotos sangre',
  'desayuno almuerzo comida cena cafe cumple cumpleanos boda aniversario fiesta mama papa',
  'preparar planificar factura facturas',
  'sport muscu boxe natation piscine danse guitare violon chant chorale poterie cuisine dessin conduite',
  'therapie psy kine osteo dentiste medecin coiffeur cine cinema',
  'dejeuner diner apero anniversaire mariage fete maman preparer facture factures',
);

/** Words of event names that the matcher's vocabulary lacks. They are never proposed as a name. */
export const EVENT_NAME_WORDS = createWordSet(
  'meeting call appointment booking group free first new intro introductory individual general regular kids',
  'beginner beginners intermediate advanced practice preparation makeup rescheduled paid unpaid ends no my google',
  'reunion llamada cita reserva grupo grupal gratis gratuita primera nueva practica preparacion recuperacion',
  'principiante principiantes intermedio avanzado linea mi mis sin',
  'rendez vous rdv appel reservation groupe collectif gratuit premier nouveau individuel pratique rattrapage',
  'debutant debutants intermediaire avance ligne visio fle des mes pas',
);
