import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { Garment, type Category, type GarmentChanges } from '@tryon/contract';
import { fetchFromServer, request } from '../../services/api';
import { changeGarment, createGarment, type NewGarment } from '../../services/garments';
import { changeEverywhere, fromLists, queryClient, refresh } from '../../services/queryClient';
import { toastError } from '../../services/toast';
import { keepItems, pagedOptions, usePaged, type PagedList, type PagedOptions, type Pages } from './paged';

export const wardrobeQuery = (category?: Category): PagedOptions<Garment> =>
  pagedOptions(['wardrobe', category ?? 'all'], Garment, '/garments', { category });

export function useWardrobe(category?: Category): PagedList<Garment> {
  const list = usePaged(wardrobeQuery(category));
  const whole = usePaged(wardrobeQuery());
  if (list.data || !whole.data) return list;
  // A category shows at once, and offline, from what is known of the whole wardrobe.
  const items = whole.items.filter((garment) => garment.category === category);
  return items.length > 0 || !whole.hasNextPage ? { ...list, data: items, items } : list;
}

export function useGarment(id: string): UseQueryResult<Garment> {
  return useQuery({
    queryKey: ['garment', id],
    queryFn: ({ signal }) => request(Garment, `/garments/${encodeURIComponent(id)}`, { signal }),
    ...fromLists<Garment>(id),
  });
}

export function useAddToWardrobe(): UseMutationResult<Garment, Error, NewGarment> {
  return useMutation({
    mutationFn: (from) => createGarment(from, true),
    onSuccess: (garment) => {
      queryClient.setQueryData(['garment', garment.id], garment);
      refresh('wardrobe');
    },
  });
}

export function useChangeGarment(): UseMutationResult<Garment, Error, { id: string; changes: GarmentChanges }> {
  return useMutation({
    mutationFn: ({ id, changes }) => changeGarment(id, changes),
    onError: (error) => toastError(error),
  });
}

export function useDeleteGarment(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => fetchFromServer(`/garments/${id}`, { method: 'DELETE' }),
    onSuccess: (_, id) => {
      changeEverywhere(id, { inWardrobe: false });
      queryClient.setQueriesData<Pages<Garment>>({ queryKey: ['wardrobe'] }, (pages) =>
        keepItems(pages, (item) => item.id !== id),
      );
      refresh('history');
    },
    onError: (error) => toastError(error),
  });
}
