import { useNavigation } from '@react-navigation/native';
import type { Garment } from '@tryon/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { useChangeGarment } from '../../hooks/queries/garments';
import { useFormat } from '../../hooks/useFormat';
import { haptics } from '../../services/haptics';
import { openStore } from '../../services/links';
import { garmentName } from '../../utils/garments';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Picture } from '../Picture';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

/** One garment of a result: open it, keep it, buy it. */
export function WornGarment({ garment }: { garment: Garment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const change = useChangeGarment();
  const { id, inWardrobe, productUrl } = garment;
  const name = garmentName(garment, t);
  const price = useFormat().price(garment);

  return (
    <Card style={styles.card}>
      <Tappable
        label={price ? `${name}, ${price}` : name}
        style={styles.summary}
        onPress={() => navigation.navigate('Garment', { garmentId: id })}
      >
        <Picture source={garment.thumbnailUrl} fit="contain" style={styles.picture} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          {price && (
            <Text variant="label" color="success">
              {price}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" color="secondary" />
      </Tappable>
      <View style={styles.actions}>
        <Button
          compact
          kind="tinted"
          icon={inWardrobe ? 'check' : 'hanger'}
          label={t(inWardrobe ? 'comparison.saved' : 'comparison.saveGarment')}
          disabled={inWardrobe}
          busy={change.isPending}
          style={styles.action}
          onPress={() => change.mutate({ id, changes: { inWardrobe: true } }, { onSuccess: haptics.success })}
        />
        {productUrl && (
          <Button
            compact
            icon="shopping-outline"
            label={t('comparison.shop')}
            style={styles.action}
            onPress={() => openStore(productUrl)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { width: 48, height: 48, borderRadius: radius.picture },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
