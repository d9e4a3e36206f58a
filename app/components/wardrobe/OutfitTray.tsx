import { OUTFIT_SIZE, outfitConflict, type Garment } from '@tryon/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pageWidth, radius, space } from '../../constants/theme';
import { useStartTryOn } from '../../hooks/useStartTryOn';
import { makeStyles } from '../../hooks/useTheme';
import { haptics } from '../../services/haptics';
import { toast } from '../../services/toast';
import { garmentName } from '../../utils/garments';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Picture } from '../Picture';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

const SLOTS = Array.from({ length: OUTFIT_SIZE.max }, (_, index) => index);

interface Props {
  garments: Garment[];
  onRemove: (garment: Garment) => void;
}

export function OutfitTray({ garments, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const startTryOn = useStartTryOn();
  const count = garments.length;
  const inRange = count >= OUTFIT_SIZE.min && count <= OUTFIT_SIZE.max;
  const [first, second] = (inRange && outfitConflict(garments)?.map((garment) => garmentName(garment, t))) || [];
  const conflict = first && t(first === second ? 'errors.outfit_conflict' : 'wardrobe.conflict', { first, second });
  const tally = t('wardrobe.selected', { count });

  function tryOutfit(): void {
    if (!conflict) return void startTryOn({ garments });
    haptics.error();
    toast(t('errors.outfit_conflict'));
  }

  return (
    <View style={styles.tray}>
      <View style={styles.slots}>
        {SLOTS.map((index) => {
          const garment = garments.at(index);
          return garment ? (
            <Tappable
              key={garment.id}
              label={t('wardrobe.deselect', { name: garmentName(garment, t) })}
              onPress={() => onRemove(garment)}
            >
              <Picture source={garment.thumbnailUrl} fit="contain" style={[styles.slot, styles.filled]} />
              <View style={styles.remove}>
                <Icon name="close" size={14} color="page" />
              </View>
            </Tappable>
          ) : (
            <View key={index} style={styles.slot}>
              <Icon name="hanger" color="secondary" />
            </View>
          );
        })}
      </View>
      <Text
        aria-live="polite"
        variant="secondary"
        centered
        color={conflict || count > OUTFIT_SIZE.max ? 'destructive' : undefined}
      >
        {conflict || (inRange ? tally : `${tally} · ${t('wardrobe.selectHint')}`)}
      </Text>
      <Button label={t('wardrobe.tryOutfit')} icon="creation" disabled={!inRange} onPress={tryOutfit} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tray: { width: '100%', maxWidth: pageWidth.reading, alignSelf: 'center', gap: space.sm },
  slots: { flexDirection: 'row', justifyContent: 'center', gap: space.md },
  slot: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  filled: { borderStyle: 'solid', borderColor: colors.primary },
  remove: {
    position: 'absolute',
    top: -5,
    end: -5,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.title,
  },
}));
