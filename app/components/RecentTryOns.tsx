import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, space } from '../constants/theme';
import { useHistory } from '../hooks/queries/tryOns';
import { outfitName } from '../utils/garments';
import { Picture } from './Picture';
import { Tappable } from './Tappable';
import { Text } from './Text';

const SHOWN = 8;

export function RecentTryOns(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recent = useHistory()
    .items.filter(({ status }) => status === 'succeeded')
    .slice(0, SHOWN);
  if (recent.length === 0) return null;
  return (
    <>
      <Text variant="section">{t('home.recent')}</Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.row}
      >
        {recent.map(({ id, garments, thumbnailUrl }) => (
          <Tappable
            key={id}
            label={outfitName(garments, t)}
            onPress={() => navigation.navigate('Result', { tryOnId: id })}
          >
            <Picture outlined source={thumbnailUrl} style={styles.picture} />
          </Tappable>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  row: { gap: space.md, paddingHorizontal: space.gutter },
  picture: { width: 104, height: 148, borderRadius: radius.field },
});
