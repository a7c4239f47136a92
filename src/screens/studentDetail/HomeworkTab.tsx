import { observer } from 'mobx-react-lite';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listHomeworkSections, type HomeworkSection } from '../../database/homeworkSections';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { SectionHeading } from '../../ui/SectionHeading';
import { HomeworkRow } from '../briefing/HomeworkRow';

const PAGE_SIZE = 10;

export const HomeworkTab = observer(function HomeworkTab({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { minuteStartMs: nowMs, todayDate } = useStores().clock;
  const [limits, setLimits] = useState({ open: PAGE_SIZE, toReview: PAGE_SIZE, done: PAGE_SIZE });
  const query = useLiveQuery(listHomeworkSections, { studentId, nowMs, limits });

  function renderSection({ state, items, hasMoreItems }: HomeworkSection): ReactElement {
    return (
      <Fragment key={state}>
        <SectionHeading title={t(`studentDetail.homeworkStates.${state}`)} />
        <ListCard hasTransitions>
          {items.map((item) => (
            <HomeworkRow
              key={item.lessonId}
              item={item}
              subtitle={formatRelativeDate(item.localDate, todayDate)}
              isBadgeHidden
            />
          ))}
          {hasMoreItems && (
            <Button
              label={t('students.showMore')}
              variant="plain"
              onPress={() => setLimits({ ...limits, [state]: items.length + PAGE_SIZE })}
            />
          )}
        </ListCard>
      </Fragment>
    );
  }

  return (
    <QueryView query={query}>
      {(sections) =>
        sections.length > 0 ? (
          sections.map(renderSection)
        ) : (
          <EmptyState
            illustration="checklist"
            title={t('studentDetail.homeworkEmptyTitle')}
            message={t('studentDetail.homeworkEmptyMessage')}
          />
        )
      }
    </QueryView>
  );
});
