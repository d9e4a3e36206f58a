import type { Plan, Subscription } from '@tryon/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FinePrint } from '../components/FinePrint';
import type { IconName } from '../components/Icon';
import { Notice, OfflineNotice } from '../components/Notice';
import { OptionRow } from '../components/OptionRow';
import { Page } from '../components/Page';
import { QueryView } from '../components/QueryView';
import { SubscriptionRows } from '../components/SubscriptionRows';
import { Text } from '../components/Text';
import { radius, space } from '../constants/theme';
import { useManageSubscription, useOffers, usePurchase, useSubscription } from '../hooks/queries/billing';
import { useCredits } from '../hooks/queries/credits';
import { useFormat } from '../hooks/useFormat';
import { useOnline } from '../hooks/useOnline';
import { makeStyles } from '../hooks/useTheme';
import type { Offers } from '../services/billing';

const PLAN_ICONS: Record<Plan, IconName> = {
  weekly: 'calendar-week-outline',
  monthly: 'calendar-month-outline',
  quarterly: 'calendar-star-outline',
};

function Balance({ subscription }: { subscription: Subscription | null | undefined }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const credits = useCredits().data;
  const term = ({ plan, status, currentPeriodEnd }: Subscription): string =>
    `${t(`credits.plan.${plan}`)} · ${t(`credits.status.${status}`, { date: format.date(currentPeriodEnd) })}`;
  return (
    <View aria-live="polite" style={styles.balance}>
      <Text variant="pageTitle" color="primaryText" centered>
        {credits ? t('common.credits', { count: credits.balance }) : '…'}
      </Text>
      {subscription !== undefined && (
        <Text variant="secondary" color="text" centered>
          {subscription ? term(subscription) : t('credits.noPlan')}
        </Text>
      )}
    </View>
  );
}

function Shop({ offers, activePlan }: { offers: Offers; activePlan?: Plan }): ReactElement {
  const { t } = useTranslation();
  const purchase = usePurchase();
  const manage = useManageSubscription();
  const disabled = !useOnline() || !offers.purchasesEnabled || purchase.isPending;
  return (
    <>
      {!offers.purchasesEnabled && <Notice icon="information-outline" text={t('errors.purchases_disabled')} />}
      {activePlan && (
        <>
          <Text variant="section">{t('credits.packs')}</Text>
          <OptionRow
            icon="star-four-points-circle-outline"
            title={t('credits.pack')}
            hint={t('common.credits', { count: offers.pack.credits })}
            value={offers.pack.price}
            disabled={disabled}
            onPress={() => purchase.mutate('pack')}
          />
        </>
      )}
      <Text variant="section">{t('credits.plans')}</Text>
      {offers.plans.map(({ plan, credits, price }) => (
        <OptionRow
          key={plan}
          icon={plan === activePlan ? 'check-bold' : PLAN_ICONS[plan]}
          title={t(`credits.plan.${plan}`)}
          hint={t(`credits.perPeriod.${plan}`, { credits: t('common.credits', { count: credits }) })}
          value={price}
          featured={plan === (activePlan ?? 'monthly')}
          disabled={disabled}
          onPress={() => (plan === activePlan ? manage.mutate() : purchase.mutate(plan))}
        />
      ))}
      <FinePrint>{`${t('home.cost')} ${t('credits.keep')}`}</FinePrint>
    </>
  );
}

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  const subscription = useSubscription().data;
  const activePlan = subscription?.status === 'active' ? subscription.plan : undefined;
  return (
    <Page title={t('credits.title')}>
      <OfflineNotice />
      <Balance subscription={subscription} />
      <QueryView query={useOffers()}>{(offers) => <Shop offers={offers} activePlan={activePlan} />}</QueryView>
      <SubscriptionRows />
    </Page>
  );
}

const useStyles = makeStyles((colors) => ({
  balance: { gap: space.xs, padding: space.xl, borderRadius: radius.card, backgroundColor: colors.primaryTint },
}));
