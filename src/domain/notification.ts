export const NOTIFICATION_KINDS = ['lessonReminder', 'notePrompt', 'summary', 'renewal'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export interface PlannedNotification {
  /** Deterministic, so that planning again replaces the notification and never duplicates it. */
  id: string;
  kind: NotificationKind;
  triggerTimeMs: number;
  title: string;
  body: string;
  /** The deep link that a press opens. */
  url: string;
  hasMarkHeldAction: boolean;
}

export interface NotificationDiff {
  idsToCancel: string[];
  notificationsToSchedule: PlannedNotification[];
}

const COMPARED_FIELDS = ['id', 'triggerTimeMs', 'title', 'body', 'url', 'hasMarkHeldAction'] as const;

function isSameNotification(first: PlannedNotification, second: PlannedNotification): boolean {
  return COMPARED_FIELDS.every((field) => first[field] === second[field]);
}

/** A changed notification is only scheduled again, because that replaces the pending one with its id. */
export function diffNotifications(
  pendingNotifications: PlannedNotification[],
  plannedNotifications: PlannedNotification[],
): NotificationDiff {
  const plannedIds = new Set(plannedNotifications.map(({ id }) => id));
  return {
    idsToCancel: pendingNotifications.map(({ id }) => id).filter((id) => !plannedIds.has(id)),
    notificationsToSchedule: plannedNotifications.filter(
      (planned) => !pendingNotifications.some((pending) => isSameNotification(pending, planned)),
    ),
  };
}
