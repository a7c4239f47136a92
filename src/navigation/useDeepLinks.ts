import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveDeepLink } from '../database/resolveDeepLink';
import { parseDeepLink, type DeepLink } from '../domain/deepLinks';
import { useConfirmLessons } from '../screens/lessonActions/useConfirmLessons';
import type { NotificationPress } from '../services/Notifications';
import type { RootStore } from '../stores/RootStore';
import { useStores } from '../stores/useStores';
import { useLatestCallback } from '../ui/useLatestCallback';
import { navigateToDeepLink } from './navigateToDeepLink';

/** The initial URL does not change, and a navigator that remounts after a crash must not open it again. */
const storesWithHandledInitialUrl = new WeakSet<RootStore>();

const MISSING_TARGET_MESSAGES: Partial<
  Record<DeepLink['target'], `notifications.missing.${'lesson' | 'student' | 'nextLesson' | 'note'}`>
> = {
  briefing: 'notifications.missing.lesson',
  note: 'notifications.missing.lesson',
  timer: 'notifications.missing.lesson',
  package: 'notifications.missing.student',
  'next-lesson': 'notifications.missing.nextLesson',
  'new-note': 'notifications.missing.note',
};

/** Opens the screens of deep links, voice shortcuts and notification presses, including the one that launched the app. */
export function useDeepLinks(isNavigationReady: boolean): void {
  const { t } = useTranslation();
  const stores = useStores();
  const { confirmAll } = useConfirmLessons();

  async function openLink(link: DeepLink, action: NotificationPress['action']): Promise<void> {
    const { database, services, toasts } = stores;
    const nowMs = services.clock.getNowMs();
    const resolvedLink = await database.read((handle) => resolveDeepLink(handle, { link, nowMs }));

    if (!resolvedLink) {
      navigateToDeepLink({ target: 'today' });
      const messageKey = MISSING_TARGET_MESSAGES[link.target];
      if (messageKey) toasts.showToast({ kind: 'error', message: t(messageKey) });
    } else if (action === 'markHeld' && 'lessonId' in resolvedLink) {
      // This leaves a lesson unchanged if the tutor confirmed it after the notification was scheduled.
      await confirmAll([resolvedLink.lessonId]);
    } else {
      navigateToDeepLink(resolvedLink);
    }
  }

  const handlePress = useLatestCallback(({ url, action }: NotificationPress) => {
    const link = parseDeepLink(url);
    if (!link || !stores.settings.values.isOnboardingComplete) return;
    openLink(link, action).catch((error: unknown) =>
      stores.toasts.showFailure(error, t('common.actionFailed')),
    );
  });

  useEffect(() => {
    if (!isNavigationReady) return undefined;
    const { links, notifications, widgetBridge } = stores.services;
    const openUrl = (url: string): void => handlePress({ url, action: 'open' });

    if (!storesWithHandledInitialUrl.has(stores)) {
      storesWithHandledInitialUrl.add(stores);
      links.getInitialUrl().then((url) => url && openUrl(url), console.warn);
    }
    const unsubscribes = [
      links.subscribeToUrls(openUrl),
      widgetBridge.subscribeToShortcutUrls(openUrl),
      notifications.subscribeToPresses(handlePress),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [handlePress, isNavigationReady, stores]);
}
