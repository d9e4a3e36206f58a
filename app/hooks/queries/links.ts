import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { ResolvedLink } from '@tryon/contract';
import { request } from '../../services/api';

export function useResolveLink(): UseMutationResult<ResolvedLink, Error, string> {
  return useMutation({
    mutationFn: (url) => request(ResolvedLink, '/link/resolve', { method: 'POST', body: { url } }),
  });
}
