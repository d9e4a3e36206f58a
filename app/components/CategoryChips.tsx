import { Category } from '@tryon/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { Chip } from './Chip';

interface Props {
  value: Category;
  onChange: (category: Category) => void;
  options?: Category[];
  centered?: boolean;
}

export function CategoryChips({ value, onChange, options = Category.options, centered }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('garment.category')} style={[styles.chips, centered && styles.centered]}>
      {options.map((category) => (
        <Chip
          key={category}
          label={t(`category.${category}`)}
          selected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  centered: { justifyContent: 'center' },
});
