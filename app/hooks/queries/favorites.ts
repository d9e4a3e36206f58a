import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { ProductHit, Search, TryOn, type FavoriteTarget } from '@tryon/contract';
import { fetchFromServer } from '../../services/api';
import { changeEverywhere, queryClient } from '../../services/queryClient';
import { toastError } from '../../services/toast';
import { pagedOptions } from './paged';

export const favoritesQueries = {
  tryon: pagedOptions(['favorites', 'tryon'], TryOn, '/favorites/tryon'),
  search: pagedOptions(['favorites', 'search'], Search, '/favorites/search'),
  product: pagedOptions(['favorites', 'product'], ProductHit, '/favorites/product'),
};

/** `favorite` is the state wanted. The heart turns at once, and turns back if the server does not follow. */
export function useToggleFavorite(): UseMutationResult<unknown, Error, FavoriteTarget & { favorite: boolean }> {
  return useMutation({
    // One at a time, so that quick taps reach the server in order.
    scope: { id: 'favorites' },
    mutationFn: ({ kind, targetId, favorite }) =>
      fetchFromServer(`/favorites/${kind}/${targetId}`, { method: favorite ? 'PUT' : 'DELETE' }),
    onMutate: ({ targetId, favorite }) => changeEverywhere(targetId, { favorite }),
    onError: (error, { targetId, favorite }) => {
      changeEverywhere(targetId, { favorite: !favorite });
      toastError(error);
    },
    onSuccess: (_, { kind, targetId, favorite }) => {
      changeEverywhere(targetId, { favorite });
      void queryClient.invalidateQueries({ queryKey: ['favorites', kind], refetchType: 'all' });
    },
  });
}
