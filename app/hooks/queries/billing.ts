import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Plan, Subscription } from '@tryon/contract';
import { useTranslation } from 'react-i18next';
import { billing, type Offers, type PurchaseOutcome } from '../../services/billing';
import { haptics } from '../../services/haptics';
import { refresh } from '../../services/queryClient';
import { toast, toastError } from '../../services/toast';

const onSettled = (): void => refresh('subscription', 'credits');

export function useOffers(): UseQueryResult<Offers> {
  const { language } = useTranslation().i18n;
  return useQuery({ queryKey: ['offers', language], queryFn: () => billing.getPlans() });
}

export function useSubscription(): UseQueryResult<Subscription | null> {
  return useQuery({ queryKey: ['subscription'], queryFn: () => billing.getSubscription(), staleTime: 0 });
}

export function usePurchase(): UseMutationResult<PurchaseOutcome, Error, Plan | 'pack'> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (product) => (product === 'pack' ? billing.purchasePack() : billing.purchasePlan(product)),
    onSuccess: (outcome) => {
      if (outcome.status === 'failed') toastError(outcome.error);
      if (outcome.status !== 'success') return;
      haptics.success();
      toast(t('credits.purchased'));
    },
    onSettled,
  });
}

export function useRestorePurchases(): UseMutationResult<Subscription | null, Error, void> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: () => billing.restore(),
    onSuccess: (subscription) => toast(t(subscription ? 'credits.restored' : 'credits.noPlan')),
    onError: (error) => toastError(error),
    onSettled,
  });
}

export function useManageSubscription(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => billing.manage(), onError: (error) => toastError(error), onSettled });
}
