import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnmatchedEvent } from '../../database/schema/calendar';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { RowLeading } from './RowLeading';
import { WrappingRow } from './WrappingRow';

const MIN_CONTENT_WIDTH = 200;

export function UnmatchedEventRow({ event }: { event: UnmatchedEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = event.title || t('schedule.untitledEvent');

  return (
    <WrappingRow
      minContentWidth={MIN_CONTENT_WIDTH}
      actions={
        <Button
          label={t('schedule.link')}
          accessibilityLabel={t('schedule.linkEvent', { title })}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('LinkEvent', { unmatchedEventId: event.id })}
        />
      }
    >
      <ListRow
        title={title}
        subtitle={t('schedule.noStudent')}
        leading={<RowLeading item={event} student={null} />}
      />
    </WrappingRow>
  );
}
