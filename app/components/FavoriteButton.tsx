import type { FavoriteKind } from '@tryon/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToggleFavorite } from '../hooks/queries/favorites';
import { haptics } from '../services/haptics';
import { IconButton } from './IconButton';

interface Props extends Pick<ComponentProps<typeof IconButton>, 'fill' | 'style'> {
  kind: FavoriteKind;
  target: { id: string; favorite: boolean };
}

export function FavoriteButton({ kind, target: { id, favorite }, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const toggle = useToggleFavorite();
  return (
    <IconButton
      label={t(favorite ? 'favorites.remove' : 'favorites.add')}
      icon={favorite ? 'heart' : 'heart-outline'}
      color={favorite ? 'favorite' : 'title'}
      onPress={() => {
        haptics.light();
        toggle.mutate({ kind, targetId: id, favorite: !favorite });
      }}
      {...props}
    />
  );
}
