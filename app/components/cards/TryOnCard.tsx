import { useNavigation } from '@react-navigation/native';
import type { TryOn, TryOnStatus } from '@tryon/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { outfitName } from '../../utils/garments';
import { Badge } from '../Badge';
import { FavoriteButton } from '../FavoriteButton';
import { Tile } from './Tile';

const STATUS_COLORS: Record<TryOnStatus, ColorName> = {
  queued: 'primaryText',
  generating: 'primaryText',
  succeeded: 'success',
  failed: 'destructive',
  cancelled: 'secondary',
};

export const TryOnCard = memo(function TryOnCard({ tryOn }: { tryOn: TryOn }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, status, garments } = tryOn;
  const succeeded = status === 'succeeded';

  function open(): void {
    if (status !== 'cancelled') navigation.navigate(succeeded ? 'Result' : 'Generating', { tryOnId: id });
    else if (garments[0]) navigation.navigate('Garment', { garmentId: garments[0].id });
  }

  return (
    <Tile
      picture={tryOn.thumbnailUrl ?? garments[0]?.thumbnailUrl}
      fit={succeeded ? 'cover' : 'contain'}
      title={outfitName(garments, t)}
      subtitle={`${useFormat().date(tryOn.createdAt)} · ${t(`quality.${tryOn.quality}`)}`}
      spoken={t(`history.status.${status}`)}
      status={<Badge label={t(`history.status.${status}`)} color={STATUS_COLORS[status]} />}
      corner={succeeded && <FavoriteButton kind="tryon" target={tryOn} fill="well" />}
      onPress={open}
    />
  );
});
