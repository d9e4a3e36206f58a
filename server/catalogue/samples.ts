import { gt } from 'drizzle-orm';
import { drawGarment, type SampleKind, type SamplePattern } from '../../engine/samples/garments';
import type { Context } from '../context';
import { addPicture } from './pictures';
import { stores } from './schema';
import { updateStore } from './update-store';

type Sample = [title: string, price: number, kind: SampleKind, colour: string, pattern: SamplePattern];

const SAMPLE_STORES: Record<string, Sample[]> = {
  'Sample Basics': [
    ['White T-shirt', 12.9, 'tShirt', '#f1f0ec', 'plain'],
    ['Black T-shirt', 12.9, 'tShirt', '#222226', 'plain'],
    ['Red T-shirt', 14.9, 'tShirt', '#bf2f35', 'plain'],
    ['Grey long-sleeve top', 19.9, 'longSleeve', '#8d8f93', 'plain'],
    ['Blue jeans', 39.9, 'jeans', '#4a6f9c', 'plain'],
    ['Beige shorts', 24.9, 'shorts', '#b8a27a', 'plain'],
    ['Black jacket', 69, 'jacket', '#26262a', 'plain'],
    ['Black dress', 44.9, 'dress', '#202024', 'plain'],
    ['White trainers', 49.9, 'trainer', '#e9e7e2', 'plain'],
  ],
  'Sample Boutique': [
    ['Striped navy top', 35, 'longSleeve', '#23365e', 'striped'],
    ['Pink long-sleeve top', 32, 'longSleeve', '#e39ab0', 'plain'],
    ['Dotted blue dress', 79, 'dress', '#2f5fb3', 'dotted'],
    ['Red dress', 85, 'dress', '#b3262f', 'plain'],
    ['Checked skirt', 49, 'skirt', '#7d2b3c', 'checked'],
    ['Black skirt', 45, 'skirt', '#242428', 'plain'],
    ['Camel jacket', 129, 'jacket', '#b07a3c', 'plain'],
    ['Brown handbag', 95, 'handbag', '#8a4a28', 'plain'],
    ['Straw hat', 29, 'hat', '#c9a46a', 'plain'],
  ],
  'Sample Street': [
    ['Green Hello T-shirt', 22, 'tShirt', '#1f7a68', 'lettered'],
    ['Black Hello T-shirt', 22, 'tShirt', '#222226', 'lettered'],
    ['Yellow T-shirt', 18, 'tShirt', '#e5bd35', 'plain'],
    ['Blue T-shirt', 18, 'tShirt', '#3572c0', 'plain'],
    ['Black jeans', 59, 'jeans', '#2b2c31', 'plain'],
    ['Denim shorts', 34, 'shorts', '#5f83ad', 'plain'],
    ['Denim jacket', 75, 'jacket', '#4a6f9c', 'plain'],
    ['Red trainers', 65, 'trainer', '#c23b32', 'plain'],
    ['Sunglasses', 25, 'sunglasses', '#4a2c1c', 'plain'],
  ],
};

async function stockSampleStore(context: Context, name: string, samples: Sample[]): Promise<void> {
  // A reserved domain, so no sample leads to anyone's shop.
  const byAddress = new Map(samples.map((sample) => [`https://example.com/samples/${encodeURI(sample[0])}`, sample]));
  await updateStore(context, {
    store: { name, sample: true },
    looks: [...byAddress].map(([address, [title, price]]) => {
      const names = { place: title, key: title, product: title, title };
      return { ...names, productUrl: address, imageUrl: address, price, currency: 'EUR' };
    }),
    picturesAtOnce: 1,
    async loadPicture(address) {
      const [, , kind, colour, pattern] = byAddress.get(address)!;
      const picture = await addPicture(context, await drawGarment(kind, { colour, pattern, width: 720 }));
      return { picture, etag: null, lastModified: null };
    },
  });
}

async function stockSamples(context: Context): Promise<void> {
  for (const [name, samples] of Object.entries(SAMPLE_STORES)) {
    const stocked = await context.db.select().from(stores).where(gt(stores.edition, 0));
    if (stocked.every((store) => store.sample && store.name !== name)) await stockSampleStore(context, name, samples);
  }
}

const stocking = new WeakMap<Context, Promise<void>>();

/** Gives a local server that has no catalogue a drawn one. Every call waits for the same work. */
export function offerSamples(context: Context): Promise<void> {
  if (!context.settings.LOCAL) return Promise.resolve();
  const work = stocking.get(context) ?? stockSamples(context);
  stocking.set(context, work);
  work.catch(() => stocking.delete(context));
  return work;
}

const LULL_MS = 10_000;

/** Has the samples ready before anyone searches, in the first lull, so as not to slow start-up or a try-on. Answers the way to call that off. */
export function offerSamplesSoon(context: Context): () => void {
  const timer = setInterval(() => {
    if (context.engine.idleFor() < LULL_MS) return;
    clearInterval(timer);
    // After a failure the first search tries again, and reports it.
    offerSamples(context).catch(() => {});
  }, 1000);
  return () => clearInterval(timer);
}
