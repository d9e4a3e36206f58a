import { WebUrl, type ProductHit } from '@tryon/contract';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';
import { i18n } from './i18n';
import { toast } from './toast';

/** Store links come from feeds and pages, so anything but a web address stays closed. */
export async function openStore(url: string): Promise<void> {
  try {
    const address = WebUrl.parse(url);
    // On web the in-app browser is a small pop-up; a shop needs a tab.
    await (Platform.OS === 'web' ? Linking.openURL(address) : openBrowserAsync(address));
  } catch {
    toast(i18n.t('errors.link_unreachable'));
  }
}

export async function openProduct({ sample, productUrl }: ProductHit): Promise<void> {
  return sample ? toast(i18n.t('finder.sampleHint')) : openStore(productUrl);
}

export async function shareLink(url: string): Promise<void> {
  if (Platform.OS === 'web' && !navigator.share) {
    await setStringAsync(url);
    return toast(i18n.t('garment.linkCopied'));
  }
  // Android ignores `url`. A browser rejects when the sheet is dismissed, which is no failure.
  await Share.share(Platform.OS === 'android' ? { message: url } : { url }).catch(() => undefined);
}
