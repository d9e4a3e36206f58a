import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../constants/theme';
import { Card } from './Card';
import { Picture } from './Picture';
import { Text } from './Text';

interface Props {
  picture: string;
  title: string;
  store: string;
  price?: string;
}

export function ProductSummary({ picture, title, store, price }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Picture source={picture} label={title} fit="contain" style={styles.picture} />
      <View style={styles.words}>
        {!!title && (
          <Text variant="strong" numberOfLines={3}>
            {title}
          </Text>
        )}
        <Text variant="secondary">{store}</Text>
        {price && (
          <Text variant="rowTitle" color="success">
            {price}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The picture gives way, so that a small phone shows the price without scrolling.
  card: { flexGrow: 1, maxHeight: 460 },
  picture: { flexGrow: 1, minHeight: 120, borderTopStartRadius: radius.card - 1, borderTopEndRadius: radius.card - 1 },
  words: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
});
