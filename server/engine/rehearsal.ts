import type { Engine } from '../../engine/engine';
import { drawFigure } from '../../engine/samples/figure';
import { drawGarment, type SampleKind } from '../../engine/samples/garments';

const KINDS: SampleKind[] = ['tShirt', 'jacket', 'dress', 'jeans'];

/** Dresses a drawn figure, so that the first shopper finds the models loaded and the engine's loops compiled. */
export async function rehearse(engine: Engine): Promise<void> {
  const verdict = await engine.checkPhoto(await drawFigure({ view: 'half', width: 768 }));
  if (verdict.status === 'rejected') throw new Error(`The drawn figure was rejected: ${verdict.reason}`);
  const photo = { picture: verdict.picture.bytes, analysis: verdict.analysis };
  for (const kind of KINDS) {
    const { picture, analysis, category } = await engine.readGarment(await drawGarment(kind, { width: 720 }));
    await engine.dress({ photo, garments: [{ picture: picture.bytes, analysis, category }], quality: 'fast' });
  }
}
