import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findMessageData, type MessageData, type MessageRequest } from '../../database/messageData';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useRetainedQuery } from '../../stores/useRetainedQuery';
import { useStores } from '../../stores/useStores';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { DeletedStudentState } from '../students/DeletedStudentState';
import { MessageEditor } from './MessageEditor';

function isReminderWithoutDebt({ content }: MessageData): boolean {
  return content.kind === 'paymentReminder' && content.statement.items.length === 0;
}

export const MessagePreviewScreen = observer(function MessagePreviewScreen({
  route,
}: StaticScreenProps<MessageRequest>): ReactElement {
  const request = route.params;
  const { t } = useTranslation();
  const { services } = useStores();
  // The time is fixed, so that the text does not change while the tutor reads it.
  const [nowMs] = useState(() => services.clock.getNowMs());
  const query = useRetainedQuery(useLiveQuery(findMessageData, { request, nowMs }));
  const header = { navigationButton: 'close', title: t(`messages.titles.${request.kind}`) } as const;

  if (query.status === 'ready' && query.data && !isReminderWithoutDebt(query.data)) {
    return (
      <MessageEditor
        key={`${query.data.student.id} ${query.data.content.kind}`}
        header={header}
        data={query.data}
      />
    );
  }

  function renderEmptyState(data: MessageData | null): ReactElement {
    if (data) {
      return (
        <EmptyState
          illustration="wallet"
          title={t('messages.allPaidTitle')}
          message={t('statement.nothingOwed')}
        />
      );
    }
    return request.kind === 'followUp' ? (
      <EmptyState
        illustration="search"
        title={t('common.lessonMissingTitle')}
        message={t('common.lessonMissingMessage')}
      />
    ) : (
      <DeletedStudentState />
    );
  }

  return (
    <Screen header={header}>
      <ScreenScrollView>
        <QueryView query={query}>{renderEmptyState}</QueryView>
      </ScreenScrollView>
    </Screen>
  );
});
