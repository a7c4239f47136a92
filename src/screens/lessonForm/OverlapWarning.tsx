import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listOverlaps } from '../../database/appLessons';
import type { TimeSpan } from '../../domain/calendarEvent';
import { toLocalDate } from '../../domain/localDate';
import { capitalizeText } from '../../i18n/Formatters';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { Banner } from '../../ui/Banner';

const MAX_LISTED_OVERLAP_COUNT = 3;

/** An overlap does not prevent saving, because group lessons overlap by design. */
export function OverlapWarning(props: {
  spans: TimeSpan[];
  excludedLessonIds: string[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const overlaps = useLiveQuery(listOverlaps, props).data ?? [];
  if (overlaps.length === 0) return null;

  const lines = overlaps.slice(0, MAX_LISTED_OVERLAP_COUNT).map(({ name, startTimeMs }) => {
    const dateText = formatDate(toLocalDate(startTimeMs), 'weekdayDayMonth');
    return `${capitalizeText(dateText)}, ${formatTime(startTimeMs)} · ${name || t('calendar.untitledEvent')}`;
  });
  return (
    <Banner
      icon={TriangleAlert}
      title={t('lessonForm.overlapTitle', { count: overlaps.length })}
      message={lines.join('\n')}
    />
  );
}
