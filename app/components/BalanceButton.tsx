import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCredits } from '../hooks/queries/credits';
import { Button } from './Button';

export function BalanceButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const credits = useCredits().data;
  return (
    <Button
      compact
      kind="tinted"
      icon="star-four-points-circle-outline"
      label={credits ? t('common.credits', { count: credits.balance }) : t('credits.title')}
      accessibilityHint={t('credits.title')}
      onPress={() => navigation.navigate('Credits')}
    />
  );
}
