import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { Nonce, Session, SignInOptions, type EmailVerify, type OAuthSignIn } from '@tryon/contract';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { beginSession } from '../../services/account';
import { fetchFromServer, request } from '../../services/api';
import { chooseLanguage, currentLocale } from '../../services/i18n';
import type { Proof } from '../../services/identity/types';
import { useSettings } from '../../services/settings';

const RECHECK_MS = 3000;

interface Provider {
  provider: OAuthSignIn['provider'];
  prove(hashedNonce: string): Promise<Proof>;
}

/** Doubles as the test of whether the server can be reached. */
export function useSignInOptions(): UseQueryResult<SignInOptions> {
  const address = useSettings((settings) => settings.serverAddress);
  return useQuery({
    queryKey: ['signInOptions', address],
    queryFn: ({ signal }) => request(SignInOptions, '/auth/options', { signal }),
    meta: { transient: true },
    retry: false,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.errorUpdatedAt > state.dataUpdatedAt ? RECHECK_MS : false),
  });
}

async function signIn(path: string, proof: object): Promise<void> {
  const session = await request(Session, path, { method: 'POST', body: { ...proof, locale: currentLocale() } });
  // A new device takes the account's language, unless one was chosen on it.
  const { locale } = session.user;
  if (!useSettings.getState().language && locale !== currentLocale()) await chooseLanguage(locale);
  await beginSession(session);
}

export function useSendCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (email) => fetchFromServer('/auth/email/start', { method: 'POST', body: { email } }),
  });
}

export function useVerifyCode(): UseMutationResult<void, Error, EmailVerify> {
  return useMutation({ mutationFn: (proof) => signIn('/auth/email/verify', proof) });
}

export function useProviderSignIn(): UseMutationResult<void, Error, Provider> {
  return useMutation({
    mutationFn: async ({ provider, prove }) => {
      const { nonce } = await request(Nonce, '/auth/nonce', { method: 'POST' });
      const proof = await prove(await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce));
      if (proof) await signIn('/auth/oauth', { provider, nonce, ...proof });
    },
  });
}
