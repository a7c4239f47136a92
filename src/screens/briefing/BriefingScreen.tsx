import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PenLine from 'lucide-react-native/icons/pen-line';
import Timer from 'lucide-react-native/icons/timer';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findBriefing, type Briefing } from '../../database/lessonViews';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { LessonActionSheet } from '../lessonActions/LessonActionSheet';
import { PackageStatusCard } from '../packages/PackageStatusCard';
import { BriefingHeading } from './BriefingHeading';
import { ErrorsCard, NoNotesState, PlanCard, PreviousLessonCard } from './BriefingCards';
import { LessonQueryScreen } from './LessonQueryScreen';
import { StudentGoalCard } from './StudentGoalCard';

const BriefingButtons = observer(function BriefingButtons({
  briefing,
}: {
  briefing: Briefing;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, lessonTimer } = useStores();
  const { id: lessonId, status, endTimeMs } = briefing.lesson;
  const hasTimer = lessonTimer.activeTimer?.lessonId === lessonId;
  const canStartTimer = (status === 'scheduled' || status === 'held') && clock.minuteStartMs < endTimeMs;

  return (
    <>
      {(hasTimer || canStartTimer) && (
        <Button
          label={hasTimer ? t('briefing.openTimer') : t('briefing.startTimer')}
          icon={Timer}
          variant="secondary"
          shouldFill
          onPress={() => navigation.navigate('LessonTimer', { lessonId })}
        />
      )}
      <Button
        label={briefing.hasSavedNote ? t('briefing.editNote') : t('briefing.writeNote')}
        icon={PenLine}
        shouldFill
        onPress={() => navigation.navigate('NoteEditor', { lessonId })}
      />
    </>
  );
});

function BriefingContent({ briefing }: { briefing: Briefing }): ReactElement {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { lesson, previousLesson, pendingHomework, planText, topErrors } = briefing;
  const hasHistory = previousLesson !== null || pendingHomework.length > 0;

  return (
    <Screen
      header={{
        title: t('briefing.title'),
        actions: <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setIsMenuOpen(true)} />,
      }}
      footer={<BriefingButtons briefing={briefing} />}
    >
      <ScreenScrollView>
        <BriefingHeading briefing={briefing} />
        {planText !== '' && <PlanCard briefing={briefing} />}
        {hasHistory && <PreviousLessonCard briefing={briefing} />}
        <ErrorsCard briefing={briefing} />
        {!hasHistory && topErrors.length === 0 && <NoNotesState briefing={briefing} />}
        <PackageStatusCard studentId={lesson.studentId} />
        <StudentGoalCard briefing={briefing} />
      </ScreenScrollView>
      {isMenuOpen && <LessonActionSheet lesson={lesson} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}

export const BriefingScreen = observer(function BriefingScreen({
  route,
}: StaticScreenProps<{ lessonId: string }>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useStores();
  const query = useLiveQuery(findBriefing, { lessonId: route.params.lessonId, nowMs: clock.minuteStartMs });

  return (
    <LessonQueryScreen query={query} header={{ title: t('briefing.title') }}>
      {(briefing) => <BriefingContent key={briefing.lesson.id} briefing={briefing} />}
    </LessonQueryScreen>
  );
});
