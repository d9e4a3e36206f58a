import { AuthRequest, ResponseType } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { GoogleClients, Proof } from './types';

// Google sends its pop-up back to this app, which hands the answer to the window that opened it.
maybeCompleteAuthSession();

export const googleWorksHere = (): boolean => true;

export async function proveWithGoogle(hashedNonce: string, { webClientId }: GoogleClients): Promise<Proof> {
  const result = await new AuthRequest({
    clientId: webClientId,
    redirectUri: location.origin,
    responseType: ResponseType.IdToken,
    scopes: ['openid', 'email'],
    usePKCE: false,
    extraParams: { nonce: hashedNonce },
  }).promptAsync({ authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth' });
  if (result.type === 'error') throw new Error('Google refused the sign-in', { cause: result.error });
  return result.type === 'success' ? { identityToken: result.params.id_token } : undefined;
}
