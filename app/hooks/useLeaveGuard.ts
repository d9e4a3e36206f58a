import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirmLoss } from '../services/dialog';

/** Asks before a page with unsaved changes closes. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  const { t } = useTranslation();
  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: t('garment.discardQuestion'),
      label: t('garment.discard'),
      dismissLabel: t('common.cancel'),
    };
    if (await confirmLoss(question)) navigation.dispatch(data.action);
  });
}
