import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { PlannedNotification } from '../../src/domain/notification';
import { runDailyTask } from '../../src/stores/runDailyTask';
import { PanelSection, type SectionProps } from './PanelSection';

const timeFormat = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
});

function NotificationItem({
  notification,
  services,
}: SectionProps & { notification: PlannedNotification }): ReactElement {
  const { notifications, clock } = services;
  const { title, body, triggerTimeMs, hasMarkHeldAction } = notification;
  return (
    <div role="group" aria-label={title}>
      <strong>{title}</strong> · {timeFormat.format(triggerTimeMs)}
      <div style={{ whiteSpace: 'pre-line' }}>{body}</div>
      <div className="row">
        <button onClick={() => notifications.pressNotification(notification)}>Tap</button>
        {hasMarkHeldAction && (
          <button onClick={() => notifications.pressNotification(notification, 'markHeld')}>
            {notifications.labels?.markHeldAction}
          </button>
        )}
        {triggerTimeMs > clock.getNowMs() && (
          <button onClick={() => clock.setTime(triggerTimeMs)}>Move the clock here</button>
        )}
      </div>
    </div>
  );
}

export const NotificationsSection = observer(function NotificationsSection({
  services,
}: SectionProps): ReactElement {
  const { notifications, appLifecycle } = services;
  const { pendingNotifications, displayedNotifications, canScheduleExactAlarms } = notifications.state;
  const renderItem = (notification: PlannedNotification): ReactElement => (
    <NotificationItem key={notification.id} notification={notification} services={services} />
  );

  return (
    <PanelSection title="Notifications">
      <label>
        Android exact alarms allowed
        <input
          type="checkbox"
          checked={canScheduleExactAlarms}
          onChange={(event) => {
            notifications.setCanScheduleExactAlarms(event.target.checked);
            appLifecycle.reopenApp();
          }}
        />
      </label>
      <button onClick={() => void runDailyTask(services)}>Run the background task</button>
      <output>Delivered: {displayedNotifications.length}</output>
      {displayedNotifications.map(renderItem)}
      <output>
        Planned: {pendingNotifications.length} of at most {notifications.pendingLimit}
      </output>
      {pendingNotifications.map(renderItem)}
    </PanelSection>
  );
});
