import type { Attributes, Garment } from '@tryon/contract';
import type { TFunction } from 'i18next';

export function garmentName(garment: Garment, t: TFunction): string {
  return garment.name || t(`garment.unnamed.${garment.category}`);
}

export function outfitName(garments: Garment[], t: TFunction): string {
  return garments.map((garment) => garmentName(garment, t)).join(' + ') || t('tabs.home');
}

export function attributeNames({ category, colour, pattern, style }: Attributes, t: TFunction): string[] {
  return [t(`category.${category}`), t(`colour.${colour}`), t(`pattern.${pattern}`), t(`style.${style}`)];
}
