import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HomeworkItem } from '../../database/homework';
import { FieldLabel } from '../../ui/FieldLabel';
import { spacing } from '../../ui/theme/tokens';
import { NOTE_FIELD_ICONS } from '../note/noteFieldIcons';
import { HomeworkRow } from './HomeworkRow';

interface HomeworkChecklistProps {
  label: string;
  items: HomeworkItem[];
  /** Follows the last row. */
  children?: ReactNode;
}

/** The last block of a Card. */
export function HomeworkChecklist({ label, items, children }: HomeworkChecklistProps): ReactElement {
  return (
    <View style={styles.checklist}>
      <FieldLabel label={label} icon={NOTE_FIELD_ICONS.homeworkText} />
      {items.map((item) => (
        <HomeworkRow key={item.lessonId} item={item} />
      ))}
      {children}
    </View>
  );
}

// The last row's touch target overlaps the card's padding.
const styles = StyleSheet.create({ checklist: { marginBottom: -spacing.sm } });
