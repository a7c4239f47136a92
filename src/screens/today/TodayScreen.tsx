import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { getTodayData, type TodayData } from '../../database/today';
import { useLiveQuery, type LiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { QueryView } from '../../ui/QueryView';
import { TodayContent } from './TodayContent';
import { CoverSpacer, TodayFrame } from './TodayFrame';
import { TodayHeader } from './TodayHeader';

const INITIAL_NEEDING_NOTE_LIMIT = 3;
const NEEDING_NOTE_PAGE_SIZE = 10;

export const TodayScreen = observer(function TodayScreen(): ReactElement {
  const { clock } = useStores();
  const [needingNoteLimit, setNeedingNoteLimit] = useState(INITIAL_NEEDING_NOTE_LIMIT);
  const liveQuery = useLiveQuery(getTodayData, { nowMs: clock.minuteStartMs, needingNoteLimit });
  // The previous result stays until the next one arrives, and must not appear under a new date.
  const isStale = liveQuery.status === 'ready' && liveQuery.data.todayDate !== clock.todayDate;
  const query: LiveQuery<TodayData> = isStale ? { status: 'loading', retry: liveQuery.retry } : liveQuery;

  return (
    <TodayFrame header={<TodayHeader todayDate={clock.todayDate} data={query.data} />}>
      {query.status !== 'ready' && <CoverSpacer />}
      <QueryView query={query}>
        {(data) => (
          <TodayContent
            data={data}
            onShowMoreNeedingNote={() => setNeedingNoteLimit(needingNoteLimit + NEEDING_NOTE_PAGE_SIZE)}
          />
        )}
      </QueryView>
    </TodayFrame>
  );
});
