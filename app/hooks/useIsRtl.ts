import { useTranslation } from 'react-i18next';
import { RIGHT_TO_LEFT } from '../constants/languages';

export function useIsRtl(): boolean {
  return RIGHT_TO_LEFT.includes(useTranslation().i18n.language);
}
