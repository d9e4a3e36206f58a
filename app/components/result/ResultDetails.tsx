import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartTryOn } from '../../hooks/useStartTryOn';
import { Button } from '../Button';
import { Text } from '../Text';
import { LookStrip } from './LookStrip';
import type { Sides } from './useSides';
import { WornGarment } from './WornGarment';

export function ResultDetails({ sides }: { sides: Sides }): ReactElement {
  const { t } = useTranslation();
  const start = useStartTryOn();
  const { garments, garmentIds, quality, bodyPhotoId } = sides.subject;
  const canRepeat = quality === 'fast' && garments.length === garmentIds.length;

  return (
    <>
      {sides.choices.length > 2 && <LookStrip sides={sides} />}
      {garments.map((garment) => (
        <WornGarment key={garment.id} garment={garment} />
      ))}
      {canRepeat && (
        <Button
          kind="outline"
          icon="high-definition"
          label={t('comparison.tryHd')}
          onPress={() => start({ garments }, { quality: 'hd', bodyPhotoId })}
        />
      )}
      <Text variant="caption" centered>
        {t('common.disclaimer')}
      </Text>
    </>
  );
}
