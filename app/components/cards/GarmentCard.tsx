import { useNavigation } from '@react-navigation/native';
import type { Garment } from '@tryon/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useStartTryOn } from '../../hooks/useStartTryOn';
import { makeStyles } from '../../hooks/useTheme';
import { garmentName } from '../../utils/garments';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Tile } from './Tile';

interface Props {
  garment: Garment;
  /** Undefined outside outfit selection. */
  selected?: boolean;
  onToggle: (garment: Garment) => void;
}

export const GarmentCard = memo(function GarmentCard({ garment, selected, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startTryOn = useStartTryOn();
  const format = useFormat();
  const styles = useStyles();
  const selecting = selected !== undefined;
  return (
    <Tile
      picture={garment.thumbnailUrl}
      fit="contain"
      title={garmentName(garment, t)}
      subtitle={garment.name ? t(`category.${garment.category}`) : format.date(garment.createdAt)}
      price={format.price(garment)}
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      onPress={() => (selecting ? onToggle(garment) : navigation.navigate('Garment', { garmentId: garment.id }))}
      onLongPress={() => onToggle(garment)}
      badge={
        selecting && (
          <View style={[styles.tick, selected && styles.ticked]}>
            {selected && <Icon name="check" size={18} color="onPrimary" />}
          </View>
        )
      }
      footer={
        !selecting && (
          <Button compact kind="tinted" label={t('common.tryOn')} onPress={() => startTryOn({ garments: [garment] })} />
        )
      }
    />
  );
});

const useStyles = makeStyles((colors) => ({
  tick: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.secondary,
    backgroundColor: colors.backdrop,
  },
  ticked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
