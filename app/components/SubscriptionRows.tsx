import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useManageSubscription, useRestorePurchases } from '../hooks/queries/billing';
import { useOnline } from '../hooks/useOnline';
import { SettingsGroup, SettingsRow } from './SettingsGroup';

export function SubscriptionRows(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const manage = useManageSubscription();
  const restore = useRestorePurchases();
  return (
    <SettingsGroup>
      <SettingsRow
        icon="credit-card-outline"
        label={t('credits.manage')}
        disabled={!online}
        onPress={() => manage.mutate()}
      />
      <SettingsRow
        icon="restore"
        label={t('credits.restore')}
        trailing={null}
        disabled={!online || restore.isPending}
        onPress={() => restore.mutate()}
      />
    </SettingsGroup>
  );
}
