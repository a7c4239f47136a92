import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaLesson } from '../../database/schedule';
import { isConfirmationNeeded } from '../../domain/agenda';
import { isChargedByDefault } from '../../domain/lessonCharge';
import type { Translate } from '../../i18n/translator';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { useIsCompactLayout } from '../../ui/useIsCompactLayout';
import { describeLowCredit } from './describeLowCredit';
import { LessonRowActions, type LessonRowActionsProps } from './LessonRowActions';
import { RowLeading } from './RowLeading';
import { WrappingRow } from './WrappingRow';

const MIN_CONTENT_WIDTH = 190;

interface LessonRowProps {
  lesson: AgendaLesson;
  nowMs: number;
  onPress: (lesson: AgendaLesson) => void;
  /** Without it, the row has no actions. */
  onOpenMenu?: LessonRowActionsProps['onOpenMenu'];
}

function describeLesson(t: Translate, lesson: AgendaLesson, nowMs: number): string | undefined {
  const { status, planText, platform } = lesson;
  if (isConfirmationNeeded(lesson, nowMs)) return t('schedule.toConfirm');
  if (status === 'scheduled') {
    if (lesson.startTimeMs <= nowMs) return t('schedule.inProgress');
    if (planText) return t('schedule.plan', { plan: planText });
    return platform ? t(`common.platforms.${platform}`) : undefined;
  }
  const statusText = t(`common.lessonStatus.${status}`);
  if (lesson.isCharged === isChargedByDefault(status)) return statusText;
  return `${statusText} · ${t(lesson.isCharged ? 'common.charged' : 'common.notCharged')}`;
}

export function LessonRow({ lesson, nowMs, onPress, onOpenMenu }: LessonRowProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const creditText = describeLowCredit(t, lesson);
  // A badge would leave a compact row too little width for the name, so its text joins the subtitle.
  const subtitleParts = [isCompact && creditText, describeLesson(t, lesson, nowMs)];
  const planLineCount = isCompact ? 2 : 1;
  const badge = !isCompact && creditText && <Badge label={creditText} tone="warning" />;
  const row = (
    <ListRow
      title={lesson.studentName}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      subtitleLineCount={lesson.planText ? planLineCount : undefined}
      leading={<RowLeading item={lesson} student={{ id: lesson.studentId, name: lesson.studentName }} />}
      trailing={badge}
      hasChevron={!onOpenMenu && !badge}
      onPress={() => onPress(lesson)}
    />
  );
  if (!onOpenMenu) return row;

  return (
    <WrappingRow
      minContentWidth={MIN_CONTENT_WIDTH}
      actions={<LessonRowActions lesson={lesson} nowMs={nowMs} onOpenMenu={onOpenMenu} isCompact />}
    >
      {row}
    </WrappingRow>
  );
}
