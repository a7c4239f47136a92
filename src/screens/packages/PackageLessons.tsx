import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listPackageLessons } from '../../database/packageOverview';
import type { PackageUsage } from '../../domain/packageCredit';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { Badge } from '../../ui/Badge';
import { FieldLabel } from '../../ui/FieldLabel';
import { QueryView } from '../../ui/QueryView';
import { Column, Row } from '../../ui/Stack';

/** The dates on which a package's credits were used. */
export function PackageLessons({ usage }: { usage: PackageUsage }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useLiveQuery(listPackageLessons, { packageId: usage.id });
  if (usage.initialUsedCount + usage.linkedLessonCount === 0) return null;

  return (
    <Column gap="sm">
      <FieldLabel label={t('packages.lessonsUsed')} />
      <QueryView query={query}>
        {(lessons) => (
          <Row shouldWrap gap="xs">
            {usage.initialUsedCount > 0 && (
              <Badge label={t('packages.usedEarlier', { count: usage.initialUsedCount })} />
            )}
            {lessons.map(({ id, localDate, status }) => {
              const dateText = formatDate(localDate, 'dayMonth');
              return status === 'held' ? (
                <Badge key={id} label={dateText} />
              ) : (
                <Badge
                  key={id}
                  label={`${dateText} · ${t(`common.lessonStatus.${status}`)}`}
                  tone="warning"
                />
              );
            })}
          </Row>
        )}
      </QueryView>
    </Column>
  );
}
