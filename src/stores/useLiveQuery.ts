import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import type { DatabaseHandle } from '../database/Database';
import { useStores } from './useStores';
import { watchQuery, type QueryState } from './watchQuery';

export type LiveQuery<Data> = QueryState<Data> & { retry: () => void };

/**
 * Keeps the result of `query` current while the screen is focused. `query` must be a module-level function and
 * `parameters` must be JSON-serializable. The previous result stays until the next one arrives.
 */
export function useLiveQuery<Data>(query: (handle: DatabaseHandle) => Promise<Data>): LiveQuery<Data>;
export function useLiveQuery<Data, Parameters extends object>(
  query: (handle: DatabaseHandle, parameters: Parameters) => Promise<Data>,
  parameters: Parameters,
): LiveQuery<Data>;
export function useLiveQuery<Data>(
  query: (handle: DatabaseHandle, parameters: object) => Promise<Data>,
  parameters: object = {},
): LiveQuery<Data> {
  const { database } = useStores();
  const isFocused = useIsFocused();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);
  const serializedParameters = JSON.stringify(parameters);

  // A layout effect starts the query before the first frame is drawn, so SQLite works during that frame.
  useLayoutEffect(() => {
    if (!isFocused) return undefined;
    return watchQuery(database, (handle) => query(handle, JSON.parse(serializedParameters)), setState);
  }, [database, isFocused, query, serializedParameters, retryCount]);

  return { ...state, retry: () => setRetryCount(retryCount + 1) };
}
