import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import type { GoogleClients, Proof } from './types';

export const googleWorksHere = ({ iosClientId }: GoogleClients): boolean =>
  !isRunningInExpoGo() && (Platform.OS !== 'ios' || iosClientId !== null);

export async function proveWithGoogle(hashedNonce: string, clients: GoogleClients): Promise<Proof> {
  // Expo Go lacks its native part, and loading it there throws.
  const { GoogleOneTapSignIn } =
    require('react-native-nitro-google-signin') as typeof import('react-native-nitro-google-signin');
  GoogleOneTapSignIn.configure({ ...clients, nonce: hashedNonce });
  await GoogleOneTapSignIn.checkPlayServices();
  const { data } = await GoogleOneTapSignIn.presentExplicitSignIn();
  return data ? { identityToken: data.idToken } : undefined;
}
