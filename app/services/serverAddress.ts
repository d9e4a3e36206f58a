import { Platform } from 'react-native';
import { AppError } from '../utils/errors';
import { checkServerAddress, type AddressVerdict } from '../utils/serverAddress';
import { useSettings } from './settings';

export const judgeAddress = (text: string): AddressVerdict =>
  checkServerAddress(text, { release: !__DEV__, web: Platform.OS === 'web' });

/** The shopper's setting, else the build's, else the server that served the page. Empty when there is none. */
export function configuredAddress(): string {
  const servedFrom = Platform.OS === 'web' ? location.origin : '';
  return useSettings.getState().serverAddress ?? process.env.EXPO_PUBLIC_SERVER_URL ?? servedFrom;
}

export function serverAddress(): string {
  const verdict = judgeAddress(configuredAddress());
  if ('address' in verdict) return verdict.address;
  throw new AppError(verdict.problem === 'insecure' ? 'insecure_server' : 'offline');
}

/** A web page belongs to the server that sent it; a phone can be pointed at any. */
export const canChooseServer = Platform.OS !== 'web';
