import fc from 'fast-check';
import { expect, test } from 'vitest';
import { probeOf } from './cosines';
import { mixStores } from './product-index';
import { closestOn, rackOf } from './shelf';

test("a large store leaves room for another's best, and keeps its own", () => {
  const store = (name, top) => Array.from({ length: 24 }, (_, rank) => ({ lookId: name, score: top - rank / 1000 }));
  const mixed = mixStores([store('small', 0.7), store('large', 0.9)]).map(({ lookId }) => lookId);
  expect(mixed).toEqual([...Array(16).fill('large'), ...Array(8).fill('small')]);
});

test("a scan gives what sorting every product's best colour gives", async () => {
  const entries = fc.uniqueArray(
    fc.record({ product: fc.constantFrom(...'abcdefgh'), value: fc.integer({ min: -127, max: 127 }) }),
    {
      selector: ({ value }) => value,
      size: 'medium',
    },
  );
  await fc.assert(
    fc.asyncProperty(entries, async (list) => {
      const shelf = list.map(({ product, value }) =>
        rackOf([{ id: String(value), product, embedding: Int8Array.of(value, 100) }]),
      );
      const sorted = list.filter(({ value }) => value >= 0).sort((a, b) => b.value - a.value);
      const expected = sorted
        .filter((entry) => sorted.find(({ product }) => product === entry.product) === entry)
        .slice(0, 3);
      const found = await closestOn(shelf, probeOf(Float32Array.of(1, 0)), 0, 3);
      expect(found.map(({ lookId }) => Number(lookId))).toEqual(expected.map(({ value }) => value));
    }),
    { seed: 1 },
  );
});

test('giving up on poor matches early loses none of the best', async () => {
  const [first, ...others] = fc.sample(fc.noBias(fc.int8Array({ minLength: 100, maxLength: 100 })), {
    seed: 1,
    numRuns: 400,
  });
  const query = Float32Array.from(first, (value) => value / Math.hypot(...first));
  const entries = others.map((embedding, at) => ({ id: String(at), product: String(at), embedding }));
  const shelf = [entries.slice(0, 100), entries.slice(100)].map(rackOf);
  const cosine = ({ embedding }) =>
    query.reduce((sum, value, at) => sum + value * embedding[at], 0) / Math.hypot(...embedding);
  const best = entries.toSorted((a, b) => cosine(b) - cosine(a)).slice(0, 10);
  expect(await closestOn(shelf, probeOf(query), 0, 10)).toEqual(
    best.map((entry) => ({ lookId: entry.id, score: expect.closeTo(cosine(entry), 6) })),
  );
});
