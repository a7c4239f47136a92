import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../stores/useStores';
import { useCalendarBanner, type BannerContent } from '../schedule/useCalendarBanner';

interface TodayState {
  hasStudents: boolean;
  /** Their cards lead back to the timer themselves. */
  currentLessonIds: string[];
}

/** The calling component must be an observer. */
export function useTodayBanners({ hasStudents, currentLessonIds }: TodayState): BannerContent[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions, lessonTimer } = useStores();
  const calendarBanner = useCalendarBanner();
  const timer = lessonTimer.activeTimer;
  const banners: BannerContent[] = [];

  if (timer && !currentLessonIds.includes(timer.lessonId)) {
    banners.push({
      icon: Timer,
      tone: 'accent',
      title: t(timer.pausedAtMs === null ? 'today.timerRunning' : 'today.timerPaused'),
      message: timer.studentName,
      action: {
        label: t('today.openTimer'),
        onPress: () => navigation.navigate('LessonTimer', { lessonId: timer.lessonId }),
      },
    });
  }
  if (calendarBanner) banners.push(calendarBanner);
  if (!hasStudents) {
    const canReadCalendar = permissions.statuses.calendar === 'granted';
    banners.push({
      icon: UsersRound,
      tone: 'accent',
      title: t('today.noStudentsTitle'),
      message: t(canReadCalendar ? 'today.findStudentsMessage' : 'today.addStudentMessage'),
      action: canReadCalendar
        ? { label: t('today.findStudents'), onPress: () => navigation.navigate('FindStudents') }
        : { label: t('today.addStudent'), onPress: () => navigation.navigate('StudentForm', {}) },
    });
  }
  return banners;
}
