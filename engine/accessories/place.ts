import type { Body } from '../body/body';
import type { Figure } from '../fit/figure/figure';
import type { Accessory } from '../garment/garment';
import type { Placement } from '../render/placement';
import { placeBag } from './bag';
import { placeBelt } from './belt';
import { placeGlasses } from './glasses';
import { placeHat } from './hat';
import { placeScarf, placeTie } from './neckwear';
import { placeShoes } from './shoes';

/** Where an accessory goes on this body. Throws a Refusal if that part of the body is not in the photo. */
export async function placeAccessory(body: Body, figure: Figure, { kind, cutout }: Accessory): Promise<Placement> {
  switch (kind) {
    case 'shoes':
      return placeShoes(body, figure, cutout);
    case 'hat':
      return placeHat(body, cutout);
    case 'glasses':
      return placeGlasses(body, cutout);
    case 'bag':
      return placeBag(body, figure, cutout);
    case 'belt':
      return placeBelt(body, figure, cutout);
    case 'tie':
      return placeTie(figure, cutout);
    case 'scarf':
      return placeScarf(figure, cutout);
  }
}
