import { reaction } from 'mobx';
import type { Database, DatabaseOperation } from '../database/Database';
import type { Unsubscribe } from '../services/Unsubscribe';

export type QueryState<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'ready'; data: Data }
  | { status: 'failed'; data?: undefined };

/** Runs `query` now and after each database revision. Only the result of the latest run is reported. */
export function watchQuery<Data>(
  database: Database,
  query: DatabaseOperation<Data>,
  onResult: (state: QueryState<Data>) => void,
): Unsubscribe {
  let latestRunId = 0;

  async function runQuery(): Promise<void> {
    const runId = ++latestRunId;
    let state: QueryState<Data>;
    try {
      state = { status: 'ready', data: await database.read(query) };
    } catch (error) {
      if (runId === latestRunId) console.warn(error);
      state = { status: 'failed' };
    }
    if (runId === latestRunId) onResult(state);
  }

  const disposeReaction = reaction(() => database.databaseRevision, runQuery, { fireImmediately: true });
  return () => {
    latestRunId += 1;
    disposeReaction();
  };
}
