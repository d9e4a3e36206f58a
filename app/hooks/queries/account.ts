import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { BodyPhoto, User, type UserChanges } from '@tryon/contract';
import { fetchFromServer, request } from '../../services/api';
import { i18n } from '../../services/i18n';
import { queryClient } from '../../services/queryClient';
import { useSession } from '../../services/session';
import { toast, toastError } from '../../services/toast';
import { upload } from '../../services/upload';
import type { PickedPicture } from '../../types/pictures';

const KEY = ['me'];

export function useMe(): UseQueryResult<User> {
  return useQuery({ queryKey: KEY, queryFn: ({ signal }) => request(User, '/me', { signal }) });
}

export function useChangeMe(): UseMutationResult<User, Error, UserChanges> {
  return useMutation({
    mutationFn: (body) => request(User, '/me', { method: 'PATCH', body }),
    onSuccess: (user) => queryClient.setQueryData(KEY, user),
    onError: (error) => toastError(error),
  });
}

export function useUploadBodyPhoto(): UseMutationResult<BodyPhoto, Error, PickedPicture> {
  return useMutation({
    mutationFn: (picture) => upload(BodyPhoto, '/photos', picture),
    onSuccess: (bodyPhoto) => {
      if (bodyPhoto.status === 'ready') queryClient.setQueryData<User>(KEY, (user) => user && { ...user, bodyPhoto });
    },
  });
}

/** Leaves at once, also offline; the server is told if it can be reached. */
export function signOut(): void {
  fetchFromServer('/auth/sign-out', { method: 'POST' }).catch(() => undefined);
  useSession.setState({ token: null });
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => fetchFromServer('/me', { method: 'DELETE' }),
    onSuccess: () => {
      useSession.setState({ token: null });
      toast(i18n.t('deleteData.done'));
    },
  });
}
