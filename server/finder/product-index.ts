import { gt } from 'drizzle-orm';
import { MIN_LIKENESS } from '../../engine/describe/likeness';
import { stores } from '../catalogue/schema';
import type { Db } from '../database/database';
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

  async closest(query: Float32Array): Promise<Match[]> {
    const byStore: Match[][] = [];
    for (const shelf of await this.refresh()) byStore.push(await closestOn(shelf, query, MIN_LIKENESS, MAX_HITS));
    return mixStores(byStore);
  }

  /** Loads the stores that were imported since the last call. Samples count only while there is no real store. */
  async refresh(): Promise<Shelf[]> {
    const imported = await this.db.select().from(stores).where(gt(stores.edition, 0));
    const real = imported.filter(({ sample }) => !sample);
    const shelves: Shelf[] = [];
    for (const { name, edition } of real.length > 0 ? real : imported) shelves.push(await this.shelfOf(name, edition));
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
