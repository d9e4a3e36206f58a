import type { Category } from '@tryon/contract';
import type { Models } from '../models/models';
import { type Glance, glanceInto } from './glance';
import { CATEGORY_OF, likeliestKind } from './kinds';

const SURE_OF_KIND = 0.5;

const categoryOf = ({ odds }: Glance): Category => CATEGORY_OF[likeliestKind(odds)];

/** Of garments that lie side by side, the largest of a category or else of all, and the categories of the rest. */
export async function chooseAmong(
  models: Models,
  main: Glance,
  category?: Category,
): Promise<{ chosen: Glance; others: Category[] }> {
  const glances = [main];
  for (const box of main.neighbours) {
    const glance = await glanceInto(models, main, box, 0.1);
    if (glance.box && categoryOf(glance) !== 'other' && glance.odds[likeliestKind(glance.odds)] > SURE_OF_KIND)
      glances.push(glance);
  }
  const chosen = glances.find((glance) => categoryOf(glance) === category) ?? main;
  const others = glances.map(categoryOf).filter((found) => found !== categoryOf(chosen));
  return { chosen, others };
}
