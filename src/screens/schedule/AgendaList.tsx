import type { ComponentProps, ReactElement } from 'react';
import type { AgendaItem } from '../../database/schedule';
import { ListCard } from '../../ui/Card';
import { LessonRow } from './LessonRow';
import { UnmatchedEventRow } from './UnmatchedEventRow';

type AgendaListProps = Omit<ComponentProps<typeof LessonRow>, 'lesson'> & { items: AgendaItem[] };

export function AgendaList({ items, ...lessonRowProps }: AgendaListProps): ReactElement {
  return (
    <ListCard hasTransitions>
      {items.map((item) =>
        'studentId' in item ? (
          <LessonRow key={item.id} lesson={item} {...lessonRowProps} />
        ) : (
          <UnmatchedEventRow key={item.id} event={item} />
        ),
      )}
    </ListCard>
  );
}
