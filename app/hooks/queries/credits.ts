import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Credits } from '@tryon/contract';
import { request } from '../../services/api';

export const creditsQuery = { queryKey: ['credits'], queryFn: (): Promise<Credits> => request(Credits, '/credits') };

export function useCredits(): UseQueryResult<Credits> {
  return useQuery({ ...creditsQuery, staleTime: 0 });
}
