import { useNavigation } from '@react-navigation/native';
import type { Garment } from '@tryon/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { garmentName } from '../../utils/garments';
import { useCardStyles } from '../Card';
import { Icon } from '../Icon';
import { Picture } from '../Picture';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface Props {
  garment: Garment;
  /** Shows its picture as large as there is room for, to hold the result against. */
  large: boolean;
}

/** Leads to the garment's own page, where it can be named or its category corrected. */
export function GarmentLink({ garment, large }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = garmentName(garment, t);
  const price = useFormat().price(garment);

  return (
    <Tappable
      label={price ? `${name}, ${price}` : name}
      style={[useCardStyles().card, large && styles.large]}
      onPress={() => navigation.navigate('Garment', { garmentId: garment.id })}
    >
      {large && (
        <Picture source={garment.imageUrl} standIn={garment.thumbnailUrl} fit="contain" style={styles.picture} />
      )}
      <View style={styles.row}>
        {!large && <Picture source={garment.thumbnailUrl} fit="contain" style={styles.thumbnail} />}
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
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  large: { flexGrow: 1, maxHeight: 480 },
  picture: { flexGrow: 1, minHeight: 120, margin: space.md, marginBottom: 0, borderRadius: radius.picture },
  thumbnail: { width: 48, height: 48, borderRadius: radius.picture },
  words: { flex: 1 },
});
