import type { Category } from '@tryon/contract';

/** The least dot product of two embeddings at which a product is worth showing, by what the searched picture holds. */
export function likenessFloor(category: Category, products: 'photos' | 'drawings' = 'photos'): number {
  // A mug or a landscape resembles some product a little, so only a near copy counts.
  if (category === 'other') return 0.6;
  return products === 'photos' ? 0.28 : 0.18;
}
