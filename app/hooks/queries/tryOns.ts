import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { TryOn, type TryOnStatus } from '@tryon/contract';
import { request } from '../../services/api';
import { fromLists } from '../../services/queryClient';
import { isRunning } from '../../services/TryOnRun';
import { pagedOptions, usePaged, type PagedList, type PagedOptions } from './paged';

const RECHECK_MS = 2000;

type HistoryFilter = { bodyPhotoId?: string; status?: TryOnStatus };

export function useTryOn(id: string): UseQueryResult<TryOn> {
  return useQuery({
    queryKey: ['tryOn', id],
    queryFn: ({ signal }) => request(TryOn, `/tryons/${encodeURIComponent(id)}`, { signal }),
    ...fromLists<TryOn>(id),
  });
}

const historyQuery = (filter: HistoryFilter = {}): PagedOptions<TryOn> =>
  pagedOptions(['history', filter], TryOn, '/tryons', filter);

export function useHistory(filter?: HistoryFilter): PagedList<TryOn> {
  return usePaged({
    ...historyQuery(filter),
    // A job begun elsewhere, or before a restart, ends without this app hearing of it.
    refetchInterval: ({ state }) => (state.data?.pages[0]?.items.some(isRunning) ? RECHECK_MS : false),
  });
}
