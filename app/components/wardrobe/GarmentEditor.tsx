import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { Category, GarmentName, WebUrl, type Garment } from '@tryon/contract';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { radius, space } from '../../constants/theme';
import { useChangeGarment, useDeleteGarment } from '../../hooks/queries/garments';
import { useFormat } from '../../hooks/useFormat';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStartTryOn } from '../../hooks/useStartTryOn';
import { confirmLoss } from '../../services/dialog';
import { openStore, shareLink } from '../../services/links';
import { toast } from '../../services/toast';
import { garmentName } from '../../utils/garments';
import { Button } from '../Button';
import { CategoryChips } from '../CategoryChips';
import { ADDRESS_INPUT } from '../Field';
import { FormField } from '../FormField';
import { IconButton } from '../IconButton';
import { Notice, OfflineNotice } from '../Notice';
import { Page } from '../Page';
import { Picture } from '../Picture';
import { SettingsGroup, SettingsRow } from '../SettingsGroup';
import { Text } from '../Text';

const GarmentForm = z.object({
  name: GarmentName,
  category: Category,
  productUrl: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(WebUrl.nullable()),
});

const formOf = ({ name, category, productUrl }: Garment): z.input<typeof GarmentForm> => ({
  name,
  category,
  productUrl: productUrl ?? '',
});

export function GarmentEditor({ garment }: { garment: Garment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startTryOn = useStartTryOn();
  const change = useChangeGarment();
  const remove = useDeleteGarment();
  const { id, productUrl, alternatives } = garment;
  const price = useFormat().price(garment);

  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(GarmentForm),
    values: formOf(garment),
    resetOptions: { keepDirtyValues: true },
  });
  useLeaveGuard(formState.isDirty && remove.isIdle);

  const save = handleSubmit(({ category, ...rest }) => {
    // A new category makes the server read the picture again, so an unchanged one is not sent.
    const changes = category === garment.category ? rest : { ...rest, category };
    const onSuccess = (saved: Garment): void => {
      reset(formOf(saved), { keepDirtyValues: false });
      toast(t('garment.saved'));
    };
    change.mutate({ id, changes }, { onSuccess });
  });

  async function confirmDelete(): Promise<void> {
    const question = {
      title: t('garment.deleteQuestion'),
      label: t('common.delete'),
      dismissLabel: t('common.cancel'),
    };
    if (await confirmLoss(question)) remove.mutate(id, { onSuccess: () => navigation.goBack(), onError: remove.reset });
  }

  const keep = (): void =>
    change.mutate({ id, changes: { inWardrobe: true } }, { onSuccess: () => toast(t('wardrobe.added')) });

  return (
    <Page
      title={garmentName(garment, t)}
      actions={
        garment.inWardrobe && (
          <IconButton
            icon="trash-can-outline"
            color="destructive"
            fill="destructiveTint"
            label={t('common.delete')}
            onPress={confirmDelete}
          />
        )
      }
      footer={
        formState.isDirty ? (
          <Button label={t('common.save')} busy={change.isPending} onPress={() => save()} />
        ) : (
          <Button label={t('common.tryOn')} icon="creation" onPress={() => startTryOn({ garments: [garment] })} />
        )
      }
    >
      <OfflineNotice />
      <Picture
        outlined
        source={garment.imageUrl}
        standIn={garment.thumbnailUrl}
        label={garmentName(garment, t)}
        fit="contain"
        style={styles.picture}
      />
      {price && (
        <Text variant="rowTitle" color="success" centered>
          {price}
        </Text>
      )}
      <FormField
        control={control}
        name="name"
        label={t('garment.name')}
        maxLength={GarmentName.maxLength ?? undefined}
      />
      <View style={styles.group}>
        <Text variant="label">{t('garment.category')}</Text>
        <Controller
          control={control}
          name="category"
          render={({ field }) => <CategoryChips value={field.value} onChange={field.onChange} />}
        />
        {alternatives.length > 0 && (
          <Notice
            text={t('garment.alsoShown', {
              categories: alternatives.map((other) => t(`category.${other}`)).join(', '),
            })}
          />
        )}
      </View>
      <FormField
        control={control}
        name="productUrl"
        label={t('link.label')}
        invalidText={t('link.invalid')}
        placeholder="https://"
        inputMode="url"
        {...ADDRESS_INPUT}
      />
      {productUrl && (
        <SettingsGroup>
          <SettingsRow
            icon="share-variant-outline"
            label={t('garment.shareLink')}
            trailing={null}
            onPress={() => shareLink(productUrl)}
          />
          <SettingsRow
            icon="storefront-outline"
            label={t('common.openStore')}
            trailing="open-in-new"
            onPress={() => openStore(productUrl)}
          />
        </SettingsGroup>
      )}
      {!garment.inWardrobe && <Button kind="tinted" icon="hanger" label={t('wardrobe.add')} onPress={keep} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  picture: { height: 260, borderRadius: radius.card },
  group: { gap: space.xs },
});
