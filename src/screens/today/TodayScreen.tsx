import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { getTodayData } from '../../database/today';
import { groupDayAgenda } from '../../domain/agenda';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { TimeColumn } from '../schedule/TimeColumn';
import { CurrentLessonCard } from './CurrentLessonCard';
import { NeedsNoteRow } from './NeedsNoteRow';
import { TodayFrame } from './TodayFrame';
import { TodayHeader } from './TodayHeader';

export const TodayScreen = observer(function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const { clock } = useStores();
  const query = useLiveQuery(getTodayData, { nowMs: clock.minuteStartMs, needingNoteLimit: 5 });

  return (
    <TodayFrame
      header={<TodayHeader todayDate={clock.todayDate} data={query.data} />}
      isRefreshing={false}
      onRefresh={query.retry}
    >
      <QueryView query={query}>
        {({ lessons, lessonsNeedingNote, nowMs }) => {
          const { currentLessons, nextLesson, laterItems, earlierItems } = groupDayAgenda(
            lessons,
            lessons.slice(0, 0),
            nowMs,
          );
          return (
            <>
              {currentLessons.map((lesson) => (
                <CurrentLessonCard key={lesson.id} lesson={lesson} nowMs={nowMs} hasActiveTimer={false} />
              ))}
              <ListCard>
                {lessonsNeedingNote.map((lesson) => (
                  <NeedsNoteRow key={lesson.id} lesson={lesson} />
                ))}
                {[...(nextLesson ? [nextLesson] : []), ...laterItems, ...earlierItems].map((lesson) => (
                  <ListRow
                    key={lesson.id}
                    title={lesson.studentName}
                    leading={<TimeColumn {...lesson} />}
                    onPress={() => navigation.navigate('Briefing', { lessonId: lesson.id })}
                  />
                ))}
              </ListCard>
            </>
          );
        }}
      </QueryView>
    </TodayFrame>
  );
});
