import type { Session } from '@tryon/contract';
import { dismissDialog } from './dialog';
import { applyLanguage } from './i18n';
import { useChosenQuality } from './orders';
import { clearPictures } from './pictureCache';
import { persistOptions, queryClient } from './queryClient';
import { useSession } from './session';
import { useSettings } from './settings';
import { tokenStore } from './tokenStore';

async function wipeDevice(): Promise<void> {
  dismissDialog();
  queryClient.clear();
  useChosenQuality.setState({ quality: null });
  await Promise.allSettled([tokenStore.clear(), persistOptions.persister.removeClient(), clearPictures()]);
}

useSession.subscribe(({ token }, before) => {
  if (before.token && !token) void wipeDevice();
  // A session can come without the introduction: from a link to Sign-in, or a keychain that outlived a reinstall.
  if (token) useSettings.setState({ onboarded: true });
});

/** Reads back what the last run left: settings, language and session. */
export async function restoreDevice(): Promise<void> {
  // A keychain that cannot be read, as after a restore onto another phone, means signing in again.
  const [token] = await Promise.all([tokenStore.read().catch(() => null), useSettings.persist.rehydrate()]);
  useSession.setState({ token });
  await applyLanguage();
}

export async function beginSession({ token, user }: Session): Promise<void> {
  await wipeDevice();
  await tokenStore.write(token);
  queryClient.setQueryData(['me'], user);
  useSession.setState({ token });
}
