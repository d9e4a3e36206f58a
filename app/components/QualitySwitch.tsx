import type { Quality } from '@tryon/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from './Segments';

interface Props {
  label: string;
  value: Quality;
  onChange: (quality: Quality) => void;
}

export function QualitySwitch(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Segments
      options={[
        { value: 'fast', label: t('quality.fast'), icon: 'lightning-bolt' },
        { value: 'hd', label: t('quality.hd'), icon: 'diamond-stone' },
      ]}
      {...props}
    />
  );
}
