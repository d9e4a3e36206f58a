import { useNavigation } from '@react-navigation/native';
import type { ProductHit } from '@tryon/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useStartTryOn } from '../../hooks/useStartTryOn';
import { openProduct } from '../../services/links';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { FavoriteButton } from '../FavoriteButton';
import { IconButton } from '../IconButton';
import { Tile } from './Tile';

export const ProductCard = memo(function ProductCard({ hit }: { hit: ProductHit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startTryOn = useStartTryOn();
  return (
    <Tile
      picture={hit.thumbnailUrl}
      fit="contain"
      title={hit.title}
      subtitle={hit.store}
      price={useFormat().price(hit)}
      spoken={hit.sample ? t('finder.sample') : undefined}
      badge={hit.sample && <Badge label={t('finder.sample')} />}
      corner={<FavoriteButton kind="product" target={hit} fill="well" />}
      onPress={() => navigation.navigate('Product', { hitId: hit.id })}
      footer={
        <>
          <Button compact label={t('common.tryOn')} style={styles.main} onPress={() => startTryOn({ hit })} />
          <IconButton
            icon="open-in-new"
            color="primaryText"
            label={t('common.openStore')}
            onPress={() => openProduct(hit)}
          />
        </>
      }
    />
  );
});

const styles = StyleSheet.create({ main: { flex: 1, paddingHorizontal: 4 } });
