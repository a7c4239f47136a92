import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import type { TimeSpan } from '../../domain/calendarEvent';
import { toLocalDate } from '../../domain/localDate';
import { capitalizeText } from '../../i18n/Formatters';
import { useFormatters } from '../../stores/useFormatters';
import { useStores } from '../../stores/useStores';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface EventCardProps {
  title: string;
  span: TimeSpan;
  student: { id: string; name: string } | null;
  children?: ReactNode;
}

/** The event or lesson that a screen acts on. */
export const EventCard = observer(function EventCard({
  title,
  span,
  student,
  children,
}: EventCardProps): ReactElement {
  const { clock } = useStores();
  const { formatRelativeDate, formatTimeRange } = useFormatters();
  const dateText = capitalizeText(formatRelativeDate(toLocalDate(span.startTimeMs), clock.todayDate));

  return (
    <Card>
      <Row gap="md">
        <Avatar student={student} size={48} />
        <Column shouldFill>
          <Text variant="smallTitle" numberOfLines={4}>
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary" isTabular>
            {`${dateText}, ${formatTimeRange(span)}`}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
});
