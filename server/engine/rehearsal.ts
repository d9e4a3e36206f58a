import type { GarmentReading } from '../../engine/engine';
import { drawFigure } from '../../engine/samples/figure';
import { drawGarment, type SampleKind } from '../../engine/samples/garments';
import type { StoppableEngine } from './pool';

const KINDS: SampleKind[] = ['tShirt', 'jacket', 'dress', 'jeans'];
const DELAY_MS = 3000;

/**
 * Dresses a drawn figure, so that the first shopper finds the models loaded and the engine's loops compiled.
 * It stops once anyone else has called the engine.
 */
export async function rehearse(engine: StoppableEngine): Promise<void> {
  let ownCalls = 0;
  const takeTurn = (): boolean => {
    const alone = engine.callsSoFar === ownCalls;
    if (alone) ownCalls++;
    return alone;
  };
  const verdict = takeTurn() && (await engine.checkPhoto(await drawFigure({ view: 'half', width: 768 })));
  if (!verdict || verdict.status === 'rejected' || !takeTurn()) return;
  const picture = verdict.picture.bytes;
  const readAll = async (): Promise<GarmentReading[]> => {
    const readings = [];
    for (const kind of KINDS)
      if (takeTurn()) readings.push(await engine.readGarment(await drawGarment(kind, { width: 720 })));
    return readings;
  };
  // Side by side, as for a quick shopper, so that a second process gets its practice.
  const [analysis, garments] = await Promise.all([engine.studyPhoto({ ...verdict, picture }), readAll()]);
  for (const garment of garments) {
    if (!takeTurn()) return;
    await engine.dress({
      photo: { picture, analysis },
      garments: [{ ...garment, picture: garment.picture.bytes }],
      quality: 'fast',
    });
  }
}

/** Answers the way to call it off. Whatever fails here is reported when a shopper meets it. */
export function rehearseSoon(engine: StoppableEngine): () => void {
  const timer = setTimeout(() => rehearse(engine).catch(() => {}), DELAY_MS);
  return () => clearTimeout(timer);
}
