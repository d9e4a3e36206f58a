import type { Category, Garment } from '@tryon/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorCode, errorText } from '../../utils/errors';
import { Button } from '../Button';
import { CategoryChips } from '../CategoryChips';
import { Page } from '../Page';
import { StateView } from '../StateView';
import { Text } from '../Text';

/** Failures that a wrongly detected category can cause. */
const MAY_BE_MISREAD = ['body_part_not_visible', 'garment_not_supported', 'result_rejected'];

interface Props {
  error: unknown;
  free: boolean;
  garments: Garment[];
  onRetry: (category?: Category) => void;
}

export function Failure({ error, free, garments, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const correctable = garments.length === 1 && MAY_BE_MISREAD.includes(errorCode(error));
  const [category, setCategory] = useState(correctable ? garments[0].category : undefined);
  return (
    <Page footer={<Button label={t('common.retry')} icon="refresh" onPress={() => onRetry(category)} />}>
      <StateView
        icon="alert-circle-outline"
        color="destructive"
        title={t('generating.failed')}
        message={errorText(error, t)}
      >
        <Text variant="strong" color="success" centered>
          {t(free ? 'generating.free' : 'generating.unsure')}
        </Text>
        {category && (
          <View>
            <Text variant="secondary" centered>
              {t('generating.correct')}
            </Text>
            <CategoryChips centered value={category} onChange={setCategory} />
          </View>
        )}
      </StateView>
    </Page>
  );
}
