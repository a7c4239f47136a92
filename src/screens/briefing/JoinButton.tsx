import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseMeetingUrl } from '../../domain/meetingUrl';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useServices } from '../../stores/useStores';
import { IconButton } from '../../ui/IconButton';

/** Renders nothing unless `meetingUrl` is an http or https link. */
export function JoinButton({ meetingUrl }: { meetingUrl: string }): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useServices();
  const joinAction = useAsyncAction((url: string) => links.openUrl(url), t('briefing.joinFailed'));
  // A restored backup can hold a link that the student form never validated.
  const joinUrl = parseMeetingUrl(meetingUrl);
  if (!joinUrl) return null;

  return (
    <IconButton
      icon={Video}
      label={t('briefing.join')}
      variant="secondary"
      onPress={() => joinAction.run(joinUrl)}
    />
  );
}
