import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import type { NoteTextField } from '../../domain/noteContent';

export const NOTE_FIELD_ICONS: Record<NoteTextField, LucideIcon> = {
  coveredText: BookOpen,
  errorsText: Eye,
  homeworkText: ListChecks,
  planText: Flag,
  otherNotesText: Lock,
};
