import { outfitConflict, Refusal, type Category } from '@tryon/contract';

export function refuseConflict(outfit: { category: Category; name: string }[]): void {
  if (new Set(outfit).size < outfit.length) throw new Refusal('outfit_conflict', 'The outfit holds one garment twice.');
  const clash = outfitConflict(outfit)?.map(({ name, category }) => (name ? `"${name}" (${category})` : category));
  if (clash) throw new Refusal('outfit_conflict', `Two items are worn in the same place: ${clash.join(' and ')}.`);
}
