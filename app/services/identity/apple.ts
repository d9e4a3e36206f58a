import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import type { Proof } from './types';

export async function proveWithApple(hashedNonce: string): Promise<Proof> {
  try {
    const credential = await signInAsync({ nonce: hashedNonce, requestedScopes: [AppleAuthenticationScope.EMAIL] });
    if (!credential.identityToken) throw new Error('Apple gave no identity token');
    // The server trades the code for the token that it revokes when the account is deleted.
    return { identityToken: credential.identityToken, authorizationCode: credential.authorizationCode ?? undefined };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return undefined;
    throw error;
  }
}
