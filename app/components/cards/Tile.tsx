import type { ImageContentFit } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { Card, useCardStyles } from '../Card';
import { Picture } from '../Picture';
import { Tappable, type TappableProps } from '../Tappable';
import { Text } from '../Text';

interface Props extends Pick<TappableProps, 'onPress' | 'onLongPress' | 'role' | 'aria-checked'> {
  picture: string | null | undefined;
  fit?: ImageContentFit;
  title: string;
  subtitle?: string;
  price?: string;
  /** Read out after the title, for what a badge shows. */
  spoken?: string;
  /** On the picture. */
  badge?: ReactNode;
  /** Under the words. */
  status?: ReactNode;
  corner?: ReactNode;
  footer?: ReactNode;
}

/** A card of a grid. Its corner and footer lie beside the main target, since buttons must not nest. */
export function Tile(props: Props): ReactElement {
  const { picture, fit, title, subtitle, price, spoken, badge, status, corner, footer, ...target } = props;
  const cards = useCardStyles();
  return (
    <Card style={[styles.tile, target['aria-checked'] === true && cards.featured]}>
      <Tappable label={[title, spoken, subtitle, price].filter(Boolean).join(', ')} style={styles.tile} {...target}>
        <Picture source={picture} fit={fit} style={styles.picture} />
        <View style={styles.words}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          {price && (
            <Text variant="label" color="success">
              {price}
            </Text>
          )}
          {status && <View style={styles.status}>{status}</View>}
        </View>
        {badge && <View style={styles.badge}>{badge}</View>}
      </Tappable>
      {corner && <View style={styles.corner}>{corner}</View>}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  picture: { aspectRatio: 4 / 5, borderTopStartRadius: radius.card - 1, borderTopEndRadius: radius.card - 1 },
  words: { gap: 2, padding: space.md, paddingTop: space.sm },
  status: { marginTop: space.xs },
  badge: { position: 'absolute', top: space.sm, start: space.sm, maxWidth: '85%' },
  corner: { position: 'absolute', top: 6, end: 6, pointerEvents: 'box-none' },
  footer: { padding: space.sm, paddingTop: 0 },
});
