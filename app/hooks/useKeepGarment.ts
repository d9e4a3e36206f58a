import { StackActions, useNavigation } from '@react-navigation/native';
import type { Garment } from '@tryon/contract';
import { useTranslation } from 'react-i18next';
import type { NewGarment } from '../services/garments';
import { haptics } from '../services/haptics';
import { toast } from '../services/toast';
import { useAddToWardrobe } from './queries/garments';

/** Adds a garment to the wardrobe and opens it there, where its name and category can be corrected. */
export function useKeepGarment(): { keep(from: NewGarment): void; busy: boolean; error: Error | null } {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { mutate, isPending, error } = useAddToWardrobe();

  function onSuccess({ id }: Garment): void {
    haptics.success();
    toast(t('wardrobe.added'));
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Wardrobe' }));
    navigation.navigate('Garment', { garmentId: id });
  }

  return { keep: (from) => mutate(from, { onSuccess, onError: haptics.error }), busy: isPending, error };
}
