import { gt } from 'drizzle-orm';
import { likenessFloor } from '../../engine/describe/likeness';
import type { Description } from '../../engine/engine';
import { stores } from '../catalogue/schema';
import type { Db } from '../database/database';
import { probeOf } from './cosines';
import { closestOn, loadShelf, type Match, type Shelf } from './shelf';

const MAX_HITS = 24;
const FAIR_SHARE = 8;

const bestFirst = (matches: Match[]): Match[] => matches.toSorted((a, b) => b.score - a.score);

/** Each store's few best come before any store's others, so that a large store leaves room for the rest. */
export function mixStores(byStore: Match[][]): Match[] {
  const leading = bestFirst(byStore.flatMap((matches) => matches.slice(0, FAIR_SHARE)));
  const others = bestFirst(byStore.flatMap((matches) => matches.slice(FAIR_SHARE)));
  return bestFirst([...leading, ...others].slice(0, MAX_HITS));
}

/** The catalogue's embeddings in this process's memory, kept in step with imports by any process. */
export class ProductIndex {
  private readonly shelves = new Map<string, { edition: number; loading: Promise<Shelf> }>();

  constructor(private readonly db: Db) {}

  async closest({ embedding, attributes }: Description): Promise<Match[]> {
    const probe = probeOf(embedding);
    const byStore: Match[][] = [];
    for (const { shelf, sample } of await this.refresh()) {
      const floor = likenessFloor(attributes.category, sample ? 'drawings' : 'photos');
      byStore.push(await closestOn(shelf, probe, floor, MAX_HITS));
    }
    return mixStores(byStore);
  }

  /** Loads the stores that were imported since the last call. Samples count only while there is no real store. */
  async refresh(): Promise<{ shelf: Shelf; sample: boolean }[]> {
    const imported = await this.db.select().from(stores).where(gt(stores.edition, 0));
    const real = imported.filter(({ sample }) => !sample);
    const shelves = [];
    for (const { name, edition, sample } of real.length > 0 ? real : imported) {
      shelves.push({ shelf: await this.shelfOf(name, edition), sample });
    }
    return shelves;
  }

  private shelfOf(store: string, edition: number): Promise<Shelf> {
    const held = this.shelves.get(store);
    if (held && held.edition >= edition) return held.loading;
    const loading = loadShelf(this.db, store);
    this.shelves.set(store, { edition, loading });
    loading.catch(() => this.shelves.delete(store));
    return loading;
  }
}
