import { FavoriteKind } from '@tryon/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProductCard } from '../components/cards/ProductCard';
import { SearchCard } from '../components/cards/SearchCard';
import { TryOnCard } from '../components/cards/TryOnCard';
import { PagedGrid } from '../components/Grid';
import { Page } from '../components/Page';
import { Segments } from '../components/Segments';
import { StateView } from '../components/StateView';
import { pageWidth, space } from '../constants/theme';
import { favoritesQueries } from '../hooks/queries/favorites';
import { usePaged, type PagedOptions } from '../hooks/queries/paged';

interface ListProps<Item> {
  query: PagedOptions<Item>;
  renderItem: (item: Item) => ReactElement;
}

function FavoriteList<Item extends { id: string }>({ query, renderItem }: ListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const empty = <StateView icon="heart-outline" title={t('wardrobe.empty')} message={t('favorites.emptyHint')} />;
  return <PagedGrid list={usePaged(query)} renderItem={renderItem} empty={empty} />;
}

export function FavoritesScreen(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<FavoriteKind>('tryon');
  const options = FavoriteKind.options.map((value) => ({ value, label: t(`favorites.${value}`) }));
  return (
    <Page title={t('favorites.title')} scroll={false} wide>
      <View style={styles.segments}>
        <Segments label={t('favorites.title')} options={options} value={kind} onChange={setKind} />
      </View>
      {kind === 'tryon' && (
        <FavoriteList query={favoritesQueries.tryon} renderItem={(tryOn) => <TryOnCard tryOn={tryOn} />} />
      )}
      {kind === 'search' && (
        <FavoriteList query={favoritesQueries.search} renderItem={(search) => <SearchCard search={search} />} />
      )}
      {kind === 'product' && (
        <FavoriteList query={favoritesQueries.product} renderItem={(hit) => <ProductCard hit={hit} />} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  segments: {
    width: '100%',
    maxWidth: pageWidth.reading,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
});
