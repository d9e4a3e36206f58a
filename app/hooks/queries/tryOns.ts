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

export function useHistory(): PagedList<TryOn> {
  return usePaged({
    ...historyQuery(),
    // A job begun elsewhere, or before a restart, ends without this app hearing of it.
    refetchInterval: ({ state }) => (state.data?.pages[0]?.items.some(isRunning) ? RECHECK_MS : false),
  });
}

/** A photo's results. They show at once, and offline, from what is known of the whole history. */
export function useResultsOf(bodyPhotoId: string): PagedList<TryOn> {
  const list = usePaged(historyQuery({ bodyPhotoId, status: 'succeeded' }));
  const whole = usePaged(historyQuery());
  if (list.data) return list;
  return {
    ...list,
    items: whole.items.filter((tryOn) => tryOn.bodyPhotoId === bodyPhotoId && tryOn.status === 'succeeded'),
  };
}
