import { StackActions, useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import type { Credits, Quality } from '@tryon/contract';
import { useTranslation } from 'react-i18next';
import { placeOrder, useChosenQuality, type Wear } from '../services/orders';
import { queryClient } from '../services/queryClient';
import { toast, toastError } from '../services/toast';
import { AppError } from '../utils/errors';
import { useMe } from './queries/account';
import { creditsQuery } from './queries/credits';

interface Choices {
  quality?: Quality;
  bodyPhotoId?: string;
  /** Closes the page that starts it, so that going back does not offer the same order again. */
  replace?: boolean;
}

const hasCredit = (credits?: Credits): boolean => !credits || credits.balance - credits.reserved > 0;

/** Gives a check that a try-on can run. Where it cannot, the shopper is told why or taken to the cure. */
export function useTryOnGate(): (bodyPhotoId?: string) => Promise<boolean> {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const me = useMe().data;

  return async (bodyPhotoId) => {
    if (!onlineManager.isOnline()) {
      toastError(new AppError('offline'));
      return false;
    }
    if (me && !me.bodyPhoto && !bodyPhotoId) {
      navigation.navigate('BodyPhoto');
      return false;
    }
    if (hasCredit(queryClient.getQueryData(creditsQuery.queryKey))) return true;
    // Credits may have arrived since, from a renewal or another device.
    if (hasCredit(await queryClient.fetchQuery({ ...creditsQuery, staleTime: 0 }).catch(() => undefined))) return true;
    toast(t('errors.no_credits'));
    navigation.navigate('Credits');
    return false;
  };
}

export function useQuality(): Quality {
  const me = useMe().data;
  return useChosenQuality().quality ?? me?.defaultQuality ?? 'fast';
}

export function useStartTryOn(): (wear: Wear, choices?: Choices) => Promise<void> {
  const navigation = useNavigation();
  const mayTryOn = useTryOnGate();
  const usualQuality = useQuality();

  return async (wear, { quality = usualQuality, bodyPhotoId, replace } = {}) => {
    // After a double tap this page is no longer in front, and the second must not spend a credit.
    if (!(await mayTryOn(bodyPhotoId)) || !navigation.isFocused()) return;
    const open = replace ? StackActions.replace : StackActions.push;
    navigation.dispatch(open('Generating', { orderId: placeOrder({ wear, quality, bodyPhotoId }) }));
  };
}
