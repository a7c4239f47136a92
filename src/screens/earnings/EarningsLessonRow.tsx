import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EarningsLesson } from '../../domain/calculateEarnings';
import { useFormatters } from '../../stores/useFormatters';
import { Avatar } from '../../ui/Avatar';
import { IconButton } from '../../ui/IconButton';
import { AmountRow } from './AmountRow';

interface EarningsLessonRowProps {
  lesson: EarningsLesson;
  onPress: () => void;
  onMarkHeld: () => unknown;
}

export function EarningsLessonRow({ lesson, onPress, onMarkHeld }: EarningsLessonRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatTime } = useFormatters();
  const navigation = useNavigation();
  const { studentId, studentName, localDate, status, category, amount } = lesson;
  const dateText = `${formatDate(localDate, 'weekdayDayMonth')}, ${formatTime(lesson.startTimeMs)}`;
  const lessonText = `${studentName}, ${dateText}`;
  const details = [
    dateText,
    (status === 'noShow' || status === 'cancelled') && t(`common.lessonStatus.${status}`),
    amount?.source === 'package' && t('earnings.package'),
  ];

  return (
    <AmountRow
      title={studentName}
      subtitle={details.filter(Boolean).join(' · ')}
      amountText={
        amount
          ? formatMoney({ amountMinorUnits: amount.netMinorUnits, currencyCode: amount.currencyCode })
          : t('prices.noPrice')
      }
      isMuted={category !== 'earned' || !amount}
      leading={<Avatar student={{ id: studentId, name: studentName }} />}
      onPress={onPress}
      actions={
        <>
          {!amount && (
            <IconButton
              icon={Tag}
              label={t('earnings.setPriceLabel', { lesson: lessonText })}
              variant="secondary"
              isSmall
              onPress={() => navigation.navigate('PriceForm', { studentId, unpricedDate: localDate })}
            />
          )}
          {category === 'toConfirm' && (
            <IconButton
              icon={Check}
              label={t('earnings.markHeld', { lesson: lessonText })}
              variant="secondary"
              isSmall
              onPress={onMarkHeld}
            />
          )}
        </>
      }
    />
  );
}
