import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LessonCharge } from '../../database/lessonCharges';
import type { LessonSummary } from '../../database/lessonSummaries';
import { isChargedByDefault } from '../../domain/lessonCharge';
import type { ConfirmedLessonStatus } from '../../domain/lessonStatus';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Column, Row } from '../../ui/Stack';
import { spacing } from '../../ui/theme/tokens';
import { useIsCompactLayout } from '../schedule/useIsCompactLayout';
import { formatChargeSubtitle } from './useChargeSubtitle';

const STATUS_TILES = {
  held: { icon: Check, tone: 'accent' },
  noShow: { icon: UserX, tone: 'warning' },
  cancelled: { icon: CalendarX, tone: 'warning' },
} as const;

interface LessonStatusCardProps {
  lesson: LessonSummary;
  charge: LessonCharge;
  hasStarted: boolean;
  onConfirm: (status: ConfirmedLessonStatus, isCharged: boolean) => void;
}

/** A row applies a status with its default charge, and its button applies the opposite charge. */
export function LessonStatusCard({
  lesson,
  charge,
  hasStarted,
  onConfirm,
}: LessonStatusCardProps): ReactElement | null {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const availableStatuses: ConfirmedLessonStatus[] = hasStarted
    ? ['held', 'noShow', 'cancelled']
    : ['cancelled'];
  const statuses = availableStatuses.filter((status) => status !== lesson.status);
  if (statuses.length === 0) return null;

  return (
    <ListCard>
      {statuses.map((status) => {
        const isCharged = isChargedByDefault(status);
        const oppositeChargeButton = (
          <Button
            label={t(isCharged ? 'lessonActions.free' : 'lessonActions.charge')}
            accessibilityLabel={t(`lessonActions.oppositeCharge.${status}`)}
            variant="secondary"
            size="small"
            onPress={() => onConfirm(status, !isCharged)}
          />
        );
        return (
          <Column key={status}>
            <ListRow
              title={hasStarted ? t(`common.lessonStatus.${status}`) : t('lessonActions.cancelLesson')}
              subtitle={isCharged ? formatChargeSubtitle(t, charge, true) : t('common.notCharged')}
              leading={<IconTile {...STATUS_TILES[status]} />}
              onPress={() => onConfirm(status, isCharged)}
              actions={!isCompact && oppositeChargeButton}
            />
            {isCompact && <Row style={styles.stackedButton}>{oppositeChargeButton}</Row>}
          </Column>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({ stackedButton: { paddingLeft: 48, paddingBottom: spacing.md } });
