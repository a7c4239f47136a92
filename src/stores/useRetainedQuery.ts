import { useState } from 'react';
import type { LiveQuery } from './useLiveQuery';

/** Keeps the latest result of `query` through a failed refresh, which would unmount a form and lose its text. */
export function useRetainedQuery<Data>(query: LiveQuery<Data>): LiveQuery<Data> {
  const [readyQuery, setReadyQuery] = useState<LiveQuery<Data> | null>(null);
  if (query.status === 'ready' && query.data !== readyQuery?.data) setReadyQuery(query);
  return query.status === 'failed' && readyQuery ? readyQuery : query;
}
