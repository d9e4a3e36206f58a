import { StackActions } from '@react-navigation/native';
import type { Search } from '@tryon/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { ProductCard } from '../components/cards/ProductCard';
import { FavoriteButton } from '../components/FavoriteButton';
import { Grid } from '../components/Grid';
import { Page } from '../components/Page';
import { Picture } from '../components/Picture';
import { QueryView } from '../components/QueryView';
import { StateView } from '../components/StateView';
import { Text } from '../components/Text';
import { radius, space } from '../constants/theme';
import { useSearch } from '../hooks/queries/searches';
import type { ScreenProps } from '../types/navigation';
import { attributeNames } from '../utils/garments';

function Summary({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <Picture outlined source={search.thumbnailUrl} fit="contain" style={styles.query} />
      <View style={styles.words}>
        {search.hits.length > 0 && <Text variant="strong">{t('finder.results', { count: search.hits.length })}</Text>}
        <View style={styles.attributes}>
          {attributeNames(search.attributes, t).map((name, index) => (
            <Badge key={index} label={name} />
          ))}
        </View>
      </View>
    </View>
  );
}

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const query = useSearch(route.params.searchId);
  const empty = (
    <StateView icon="crop" title={t('finder.empty')} message={t('finder.emptyHint')}>
      <Button
        label={t('common.retry')}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Finder' }))}
      />
    </StateView>
  );
  return (
    <Page
      title={t('tabs.finder')}
      scroll={false}
      wide
      actions={query.data && <FavoriteButton kind="search" target={query.data} />}
    >
      <QueryView query={query}>
        {(search) => (
          <Grid
            items={search.hits}
            header={<Summary search={search} />}
            empty={empty}
            renderItem={(hit) => <ProductCard hit={hit} />}
          />
        )}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.xs },
  query: { width: 64, height: 64, borderRadius: radius.field },
  words: { flex: 1, gap: 6 },
  attributes: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
