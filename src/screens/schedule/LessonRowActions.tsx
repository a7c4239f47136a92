import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LessonSummary } from '../../database/lessonSummaries';
import { isConfirmationNeeded, isNoteNeeded } from '../../domain/agenda';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { spacing } from '../../ui/theme/tokens';
import { useConfirmLessons } from '../lessonActions/useConfirmLessons';

export interface LessonRowActionsProps {
  lesson: LessonSummary;
  nowMs: number;
  onOpenMenu: (lesson: LessonSummary) => void;
  /** Shows Write as an icon, where a label would leave too little width for the name. */
  isCompact?: boolean;
}

/** Held and Write while an ended lesson needs them, and the menu. */
export function LessonRowActions({
  lesson,
  nowMs,
  onOpenMenu,
  isCompact,
}: LessonRowActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmLesson } = useConfirmLessons();
  const { id: lessonId, studentName: name } = lesson;
  const writeLabel = t('schedule.writeFor', { name });
  const openNoteEditor = (): void => navigation.navigate('NoteEditor', { lessonId });
  const writeButton = isCompact ? (
    <IconButton icon={PenLine} label={writeLabel} variant="secondary" isSmall onPress={openNoteEditor} />
  ) : (
    <Button
      label={t('schedule.write')}
      accessibilityLabel={writeLabel}
      variant="secondary"
      size="small"
      onPress={openNoteEditor}
    />
  );

  return (
    <>
      {isConfirmationNeeded(lesson, nowMs) && (
        <IconButton
          icon={Check}
          label={t('schedule.markHeld', { name })}
          variant="secondary"
          isSmall
          onPress={() => confirmLesson(lessonId, 'held')}
        />
      )}
      {isNoteNeeded(lesson, nowMs) && writeButton}
      <View style={styles.menu}>
        <IconButton
          icon={EllipsisVertical}
          label={t('schedule.moreFor', { name })}
          variant="plain"
          isSmall
          onPress={() => onOpenMenu(lesson)}
        />
      </View>
    </>
  );
}

// The narrow icon leaves most of its button empty, so the button extends into the card's padding.
const styles = StyleSheet.create({ menu: { marginLeft: -spacing.sm, marginRight: -14 } });
