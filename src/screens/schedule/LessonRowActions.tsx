import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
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
}

/** Held and Write while an ended lesson needs them, and the menu. */
export function LessonRowActions({ lesson, nowMs, onOpenMenu }: LessonRowActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmLesson } = useConfirmLessons();
  const { id: lessonId, studentName: name } = lesson;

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
      {isNoteNeeded(lesson, nowMs) && (
        <Button
          label={t('schedule.write')}
          accessibilityLabel={t('schedule.writeFor', { name })}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('NoteEditor', { lessonId })}
        />
      )}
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
