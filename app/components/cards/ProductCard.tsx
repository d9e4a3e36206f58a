import { useNavigation } from '@react-navigation/native';
import type { ProductHit } from '@tryon/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useStartTryOn } from '../../hooks/useStartTryOn';
import { openProduct } from '../../services/links';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { FavoriteButton } from '../FavoriteButton';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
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
      spoken={hit.sample ? t('finder.sample') : undefined}
      badge={hit.sample && <Badge label={t('finder.sample')} />}
      corner={<FavoriteButton kind="product" target={hit} fill="well" />}
      onPress={() => navigation.navigate('Product', { hitId: hit.id })}
      footer={
        <>
          <View style={styles.offer}>
            <Text variant="strong" color="success" style={styles.price}>
              {useFormat().price(hit)}
            </Text>
            <IconButton
              icon="open-in-new"
              color="primaryText"
              label={t('common.openStore')}
              onPress={() => openProduct(hit)}
            />
          </View>
          <Button compact label={t('common.tryOn')} onPress={() => startTryOn({ hit })} />
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', alignItems: 'center', marginTop: -space.md, paddingStart: space.xs },
  price: { flex: 1 },
});
