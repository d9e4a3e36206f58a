import { useNavigation } from '@react-navigation/native';
import type { Category, Garment } from '@tryon/contract';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { GarmentCard } from '../components/cards/GarmentCard';
import { PagedGrid } from '../components/Grid';
import { IconButton } from '../components/IconButton';
import { OptionRow } from '../components/OptionRow';
import { Page } from '../components/Page';
import { StateView } from '../components/StateView';
import { CategoryFilter } from '../components/wardrobe/CategoryFilter';
import { OutfitTray } from '../components/wardrobe/OutfitTray';
import { useWardrobe } from '../hooks/queries/garments';
import { haptics } from '../services/haptics';

export function WardrobeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [category, setCategory] = useState<Category>();
  /** Undefined until the shopper starts an outfit. It outlasts a change of category. */
  const [outfit, setOutfit] = useState<Garment[]>();
  const wardrobe = useWardrobe(category);

  const toggle = useCallback((garment: Garment) => {
    haptics.tick();
    setOutfit((chosen = []) => {
      const others = chosen.filter(({ id }) => id !== garment.id);
      return others.length < chosen.length ? others : [...chosen, garment];
    });
  }, []);

  const empty = (
    <StateView icon="wardrobe-outline" title={t('wardrobe.empty')} message={t('onboarding.wardrobe.text')}>
      <Button icon="plus" label={t('wardrobe.add')} onPress={() => navigation.navigate('AddGarment')} />
    </StateView>
  );
  const invitation = (
    <OptionRow
      featured
      icon="layers-triple-outline"
      title={t('wardrobe.outfit')}
      hint={t('wardrobe.selectHint')}
      onPress={() => setOutfit([])}
    />
  );

  return (
    <Page
      wide
      scroll={false}
      title={t(outfit ? 'wardrobe.outfit' : 'tabs.wardrobe')}
      leading={
        outfit ? (
          <IconButton icon="close" fill="fill" label={t('common.cancel')} onPress={() => setOutfit(undefined)} />
        ) : null
      }
      footer={outfit && <OutfitTray garments={outfit} onRemove={toggle} />}
    >
      <CategoryFilter value={category} onChange={setCategory} />
      <PagedGrid
        key={category}
        list={wardrobe}
        empty={empty}
        header={!outfit && wardrobe.items.length > 0 ? invitation : undefined}
        extraData={outfit}
        renderItem={(garment) => (
          <GarmentCard garment={garment} selected={outfit?.some(({ id }) => id === garment.id)} onToggle={toggle} />
        )}
      />
    </Page>
  );
}
