import { diffNotifications } from './notification';

const NOTIFICATION = { id: 'a', triggerTimeMs: 100, timeZoneOffsetMinutes: -60, title: 'Title' };

function createDiff(overrides) {
  const defaults = {
    pendingNotifications: [],
    displayedNotifications: [],
    plannedNotifications: [],
    elapsedIds: [],
    nowMs: 0,
  };
  return diffNotifications({ ...defaults, ...overrides });
}

test('changes nothing when the pending notifications equal the plan', () => {
  const diff = createDiff({
    pendingNotifications: [{ ...NOTIFICATION }],
    plannedNotifications: [NOTIFICATION],
  });

  expect(diff).toEqual({ idsToCancel: [], idsToDismiss: [], notificationsToSchedule: [] });
});

test('keeps an overdue inexact alarm that still applies', () => {
  const diff = createDiff({ pendingNotifications: [NOTIFICATION], elapsedIds: ['a'], nowMs: 101 });

  expect(diff.idsToCancel).toEqual([]);
});

test('cancels a future trigger whose planned time has moved into the past', () => {
  const diff = createDiff({ pendingNotifications: [NOTIFICATION], elapsedIds: ['a'], nowMs: 50 });

  expect(diff.idsToCancel).toEqual(['a']);
});
