import { useNavigation } from '@react-navigation/native';
import type { Category, Garment } from '@tryon/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '../../constants/theme';
import { usePicker } from '../../hooks/usePicker';
import { useStartTryOn } from '../../hooks/useStartTryOn';
import type { UploadSource } from '../../types/pictures';
import { errorCode, errorText } from '../../utils/errors';
import { Button } from '../Button';
import { CategoryChips } from '../CategoryChips';
import { Page } from '../Page';
import { StateView } from '../StateView';
import { Text } from '../Text';

/** Failures that a wrongly detected category can cause. */
const MAY_BE_MISREAD = ['body_part_not_visible', 'garment_not_supported', 'result_rejected'];
/** Failures that the same picture would meet again. */
const UNUSABLE_PICTURE = [
  'empty_file',
  'file_too_large',
  'too_many_pixels',
  'unsupported_format',
  'damaged_picture',
  'no_garment',
];

interface Props {
  error: unknown;
  free: boolean;
  garments: Garment[];
  /** What another picture would count as. */
  source: UploadSource;
  onRetry: (category?: Category) => void;
}

/** Says why a try-on failed, and offers what can cure it. */
export function Failure({ error, free, garments, source, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startTryOn = useStartTryOn();
  const pick = usePicker(source, (picture) => startTryOn({ picture, source }, { replace: true }));
  const code = errorCode(error);
  const unusable = UNUSABLE_PICTURE.includes(code);
  const correctable = garments.length === 1 && MAY_BE_MISREAD.includes(code);
  const [category, setCategory] = useState(correctable ? garments[0].category : undefined);

  const footer = (
    <>
      {unusable && (
        <Button icon="image-outline" label={t('common.chooseFromGallery')} onPress={() => pick('library')} />
      )}
      <Button
        kind={unusable ? 'tinted' : 'primary'}
        icon="refresh"
        label={t('common.retry')}
        onPress={() => onRetry(category)}
      />
      {code === 'body_part_not_visible' && (
        <Button
          kind="tinted"
          icon="account-box-outline"
          label={t('bodyPhoto.replace')}
          onPress={() => navigation.navigate('BodyPhoto')}
        />
      )}
    </>
  );
  return (
    <Page footer={footer}>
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
          <View style={{ gap: space.sm }}>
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
