import type { Garment } from '@tryon/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useChangeGarment } from '../../hooks/queries/garments';
import { useFormat } from '../../hooks/useFormat';
import { useStartTryOn } from '../../hooks/useStartTryOn';
import { ask } from '../../services/dialog';
import { haptics } from '../../services/haptics';
import { openStore } from '../../services/links';
import { garmentName } from '../../utils/garments';
import { ActionTile } from './ActionTile';
import type { Sides } from './useSides';

function SaveTile({ garments }: { garments: Garment[] }): ReactElement {
  const { t } = useTranslation();
  const change = useChangeGarment();
  const unsaved = garments.filter(({ inWardrobe }) => !inWardrobe);
  const done = unsaved.length === 0;
  return (
    <ActionTile
      icon={done ? 'check' : 'hanger'}
      label={t(done ? 'comparison.saved' : 'comparison.saveGarment')}
      busy={change.isPending}
      done={done}
      onPress={() => {
        for (const { id } of unsaved) {
          change.mutate({ id, changes: { inWardrobe: true } }, { onSuccess: haptics.success });
        }
      }}
    />
  );
}

function ShopTile({ garments }: { garments: Garment[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const sold = garments.filter(({ productUrl }) => productUrl);
  if (sold.length === 0) return null;

  async function shop(): Promise<void> {
    const choices = sold.map((item) => ({ answer: item.id, label: garmentName(item, t), kind: 'tinted' as const }));
    const question = { title: t('comparison.shop'), choices, dismissLabel: t('common.cancel') };
    const chosenId = sold.length === 1 ? sold[0].id : await ask(question);
    const address = sold.find(({ id }) => id === chosenId)?.productUrl;
    if (address) await openStore(address);
  }

  const price = sold.length === 1 ? format.price(sold[0]) : undefined;
  return <ActionTile icon="shopping-outline" label={t('comparison.shop')} price={price} onPress={shop} />;
}

export function ResultActions({ sides: { subject, compareQualities } }: { sides: Sides }): ReactElement | null {
  const { t } = useTranslation();
  const start = useStartTryOn();
  const { garments, garmentIds, quality, bodyPhotoId } = subject;
  if (garments.length === 0) return null;

  return (
    <View style={styles.actions}>
      <SaveTile garments={garments} />
      <ShopTile garments={garments} />
      {compareQualities && (
        <ActionTile icon="compare" label={t('comparison.compareQualities')} onPress={compareQualities} />
      )}
      {!compareQualities && quality === 'fast' && garments.length === garmentIds.length && (
        <ActionTile
          icon="high-definition-box"
          label={t('comparison.tryHd')}
          price={t('common.credits', { count: 1 })}
          onPress={() => start({ garments }, { quality: 'hd', bodyPhotoId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
