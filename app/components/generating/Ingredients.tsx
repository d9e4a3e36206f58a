import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { Icon } from '../Icon';
import { Picture } from '../Picture';

interface Props {
  photo: string | null | undefined;
  garments: { source: string; label: string }[];
}

/** The shopper's photo, and what is being put on it. */
export function Ingredients({ photo, garments }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Picture outlined source={photo} label={t('bodyPhoto.title')} style={[styles.side, styles.picture]} />
      <Icon name="plus" color="secondary" />
      <View style={[styles.side, styles.garments]}>
        {garments.map(({ source, label }) => (
          <Picture
            outlined
            key={source}
            source={source}
            label={label}
            fit="contain"
            style={[styles.picture, garments.length > 1 ? styles.several : styles.single]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  side: { flex: 1, maxWidth: 170, aspectRatio: 3 / 4 },
  picture: { borderRadius: radius.card },
  garments: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', justifyContent: 'center', gap: space.xs },
  single: { width: '100%', height: '100%' },
  several: { width: '48%', height: '48%' },
});
