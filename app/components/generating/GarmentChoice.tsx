import type { Category, Garment } from '@tryon/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { CategoryChips } from '../CategoryChips';
import { Page } from '../Page';
import { Text } from '../Text';
import { WholePicture } from '../WholePicture';

interface Props {
  garment: Garment;
  onChoose: (category: Category) => void;
}

/** Asked before the credit is spent, with the picture's main garment already chosen. */
export function GarmentChoice({ garment, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState(garment.category);
  const options = [...new Set([garment.category, ...garment.alternatives])];
  return (
    <Page
      title={t('home.pick')}
      footer={<Button label={t('common.tryOn')} icon="creation" onPress={() => onChoose(category)} />}
    >
      <WholePicture source={garment.imageUrl} standIn={garment.thumbnailUrl} />
      <Text variant="strong" centered>
        {t('generating.choose')}
      </Text>
      <CategoryChips centered options={options} value={category} onChange={setCategory} />
    </Page>
  );
}
