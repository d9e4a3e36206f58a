import { useNavigation } from '@react-navigation/native';
import type { Search } from '@tryon/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { attributeNames } from '../../utils/garments';
import { FavoriteButton } from '../FavoriteButton';
import { Tile } from './Tile';

export const SearchCard = memo(function SearchCard({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      picture={search.thumbnailUrl}
      fit="contain"
      title={attributeNames(search.attributes, t).slice(0, 2).join(' · ')}
      subtitle={t('finder.results', { count: search.hits.length })}
      corner={<FavoriteButton kind="search" target={search} fill="well" />}
      onPress={() => navigation.navigate('Search', { searchId: search.id })}
    />
  );
});
