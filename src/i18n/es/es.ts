import { atRisk } from './atRisk';
import { backups } from './backups';
import { briefing } from './briefing';
import { calendar } from './calendar';
import { common } from './common';
import { dailySummary } from './dailySummary';
import { dictation } from './dictation';
import { earnings } from './earnings';
import { errorTags } from './errorTags';
import { findStudents } from './findStudents';
import { lessonActions } from './lessonActions';
import { lessonForm } from './lessonForm';
import { messages } from './messages';
import { note } from './note';
import { notesExport } from './notesExport';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { packages } from './packages';
import { prices } from './prices';
import { report } from './report';
import { schedule } from './schedule';
import { search } from './search';
import { settings } from './settings';
import { statement } from './statement';
import { studentDetail } from './studentDetail';
import { studentForm } from './studentForm';
import { studentImport } from './studentImport';
import { students } from './students';
import { timer } from './timer';
import { today } from './today';
import { unlock } from './unlock';
import { unpaid } from './unpaid';
import { widgets } from './widgets';

export const es = {
  atRisk,
  backups,
  briefing,
  calendar,
  common,
  dailySummary,
  dictation,
  earnings,
  errorTags,
  findStudents,
  lessonActions,
  lessonForm,
  messages,
  note,
  notesExport,
  notifications,
  onboarding,
  packages,
  prices,
  report,
  schedule,
  search,
  settings,
  statement,
  studentDetail,
  studentForm,
  studentImport,
  students,
  timer,
  today,
  unlock,
  unpaid,
  widgets,
};
