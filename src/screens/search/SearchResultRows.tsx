import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { NoteSearchResult, StudentSearchResult } from '../../database/search';
import { createExcerpt } from '../../domain/createExcerpt';
import { NOTE_TEXT_FIELDS } from '../../domain/noteContent';
import type { SearchTerms } from '../../domain/searchTerms';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { StudentLinkRow } from '../students/StudentLinkRow';
import { HighlightedText } from './HighlightedText';

const MAX_EXCERPT_COUNT = 2;

export function StudentResultRow({
  student,
  terms,
}: {
  student: StudentSearchResult;
  terms: SearchTerms;
}): ReactElement {
  const { t } = useTranslation();
  const excerpt = [student.matchKeys.join(', '), student.goal, student.notes]
    .map((text) => createExcerpt(text, terms))
    .find((text) => text !== null);

  return (
    <StudentLinkRow
      student={student}
      title={<HighlightedText text={student.name} terms={terms} />}
      subtitle={excerpt && <HighlightedText text={excerpt} terms={terms} />}
      badges={student.isArchived && <Badge label={t('students.archivedBadge')} />}
    />
  );
}

export const NoteResultRow = observer(function NoteResultRow({
  note,
  terms,
}: {
  note: NoteSearchResult;
  terms: SearchTerms;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatters();
  const { clock } = useStores();
  const excerpts = NOTE_TEXT_FIELDS.flatMap((field) => {
    const text = createExcerpt(note[field], terms);
    return text === null ? [] : [{ field, text }];
  });

  return (
    <Touchable
      onPress={() => navigation.navigate('NoteEditor', { lessonId: note.lessonId })}
      style={styles.row}
    >
      <Row>
        <Avatar student={{ id: note.studentId, name: note.studentName }} size={28} />
        <Row shouldFill shouldWrap style={styles.heading}>
          <Text variant="secondaryStrong" numberOfLines={1} style={styles.name}>
            {note.studentName}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {formatRelativeDate(note.localDate, clock.todayDate)}
          </Text>
        </Row>
      </Row>
      {excerpts.slice(0, MAX_EXCERPT_COUNT).map(({ field, text }) => (
        <Column key={field}>
          <Text variant="caption" color="textSecondary">
            {t(`common.noteFields.${field}`)}
          </Text>
          <Text numberOfLines={3}>
            <HighlightedText text={text} terms={terms} />
          </Text>
        </Column>
      ))}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  heading: { justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1 },
});
