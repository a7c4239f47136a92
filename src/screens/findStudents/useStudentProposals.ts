import { useEffect, useState } from 'react';
import { countActiveStudents, listStudentNames } from '../../database/students';
import { addLocalDays } from '../../domain/localDate';
import { proposeStudents, type StudentProposal } from '../../domain/proposeStudents';
import type { RootStore } from '../../stores/RootStore';
import type { LiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import type { QueryState } from '../../stores/watchQuery';

const PAST_DAY_COUNT = 30;
const COMING_DAY_COUNT = 30;

export interface StudentProposals {
  proposals: StudentProposal[];
  activeStudentCount: number;
}

/** Requires the calendar permission. */
export async function readEventTitles({ calendar, clock }: RootStore): Promise<string[]> {
  const events = await calendar.readEvents({
    startDate: addLocalDays(clock.todayDate, -PAST_DAY_COUNT),
    endDate: addLocalDays(clock.todayDate, COMING_DAY_COUNT),
  });
  return events.map((event) => event.title);
}

async function loadProposals(stores: RootStore): Promise<StudentProposals> {
  const { database, settings } = stores;
  return {
    proposals: proposeStudents({
      eventTitles: await readEventTitles(stores),
      existingStudents: await database.read(listStudentNames),
      tutorName: settings.values.tutorName,
    }),
    activeStudentCount: await database.read(countActiveStudents),
  };
}

/** Reads the calendar once, so that the list does not change while the tutor ticks names. */
export function useStudentProposals(): LiveQuery<StudentProposals> {
  const stores = useStores();
  const [state, setState] = useState<QueryState<StudentProposals>>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    loadProposals(stores).then(
      (data) => setState({ status: 'ready', data }),
      (error: unknown) => {
        console.warn(error);
        setState({ status: 'failed' });
      },
    );
  }, [stores, retryCount]);

  return { ...state, retry: () => setRetryCount(retryCount + 1) };
}
