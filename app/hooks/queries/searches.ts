import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { ProductHit, Search, type Area } from '@tryon/contract';
import { request } from '../../services/api';
import { cropPicture } from '../../services/pictureEditing';
import { fromLists, queryClient } from '../../services/queryClient';
import { upload } from '../../services/upload';
import type { PickedPicture } from '../../types/pictures';

export function useFindProducts(): UseMutationResult<Search, Error, { picture: PickedPicture; area: Area }> {
  return useMutation({
    mutationFn: async ({ picture, area }) =>
      // What this device cannot decode, such as HEIC in a browser, the server can.
      upload(Search, '/search', await cropPicture(picture, area).catch(() => picture)),
    onSuccess: (search) => queryClient.setQueryData(['search', search.id], search),
  });
}

export function useSearch(id: string): UseQueryResult<Search> {
  return useQuery({
    queryKey: ['search', id],
    queryFn: ({ signal }) => request(Search, `/searches/${encodeURIComponent(id)}`, { signal }),
    // Only favourite searches can be opened again, and their list holds them.
    meta: { transient: true },
    ...fromLists<Search>(id),
  });
}

export function useProduct(id: string): UseQueryResult<ProductHit> {
  return useQuery({
    queryKey: ['product', id],
    queryFn: ({ signal }) => request(ProductHit, `/hits/${encodeURIComponent(id)}`, { signal }),
    meta: { transient: true },
    ...fromLists<ProductHit>(id),
  });
}
