export const NOTIFICATION_KINDS = ['lessonReminder', 'notePrompt', 'summary', 'renewal'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export interface PlannedNotification {
  /** Deterministic, so that planning again replaces the notification and never duplicates it. */
  id: string;
  kind: NotificationKind;
  triggerTimeMs: number;
  /** iOS stores a trigger as a wall-clock time, so a change of offset must schedule it again. */
  timeZoneOffsetMinutes: number;
  title: string;
  body: string;
  /** The deep link that a press opens. */
  url: string;
  hasMarkHeldAction: boolean;
}

interface DiffInput {
  pendingNotifications: PlannedNotification[];
  displayedNotifications: PlannedNotification[];
  plannedNotifications: PlannedNotification[];
  /** The notifications whose time has passed and that still apply. */
  elapsedIds: string[];
  nowMs: number;
}

interface NotificationDiff {
  idsToCancel: string[];
  idsToDismiss: string[];
  /** Includes changed notifications, because scheduling replaces the pending one with the same id. */
  notificationsToSchedule: PlannedNotification[];
}

function isUnchanged(planned: PlannedNotification, pending: PlannedNotification | undefined): boolean {
  const fields = Object.keys(planned) as (keyof PlannedNotification)[];
  return fields.every((field) => planned[field] === pending?.[field]);
}

export function diffNotifications(input: DiffInput): NotificationDiff {
  const { pendingNotifications, displayedNotifications, plannedNotifications, elapsedIds, nowMs } = input;
  const pendingById = new Map(pendingNotifications.map((pending) => [pending.id, pending]));
  const plannedIds = new Set(plannedNotifications.map(({ id }) => id));
  // An inexact Android alarm stays pending after its time, and must still be delivered.
  const isOverdue = ({ id, triggerTimeMs }: PlannedNotification): boolean =>
    triggerTimeMs <= nowMs && elapsedIds.includes(id);

  return {
    idsToCancel: pendingNotifications
      .filter((pending) => !plannedIds.has(pending.id) && !isOverdue(pending))
      .map(({ id }) => id),
    idsToDismiss: displayedNotifications.map(({ id }) => id).filter((id) => !elapsedIds.includes(id)),
    notificationsToSchedule: plannedNotifications.filter(
      (planned) => !isUnchanged(planned, pendingById.get(planned.id)),
    ),
  };
}
