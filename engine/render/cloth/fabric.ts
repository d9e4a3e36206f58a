import type { Pin } from '../../geometry/spline';
import type { Mask, Picture } from '../../picture/raster';
import { resize, scaleSize } from '../../picture/resize';
import { sample } from '../../picture/sample';
import { Surface, writable, type Canvas } from '../canvas';
import type { Light } from '../light';
import { meshOf, rasterise } from '../mesh';
import { grainAt } from '../noise';
import { blankPatch, boxAround, valueAt, type Patch } from '../patch';

/** A cutout brought to the size at which it is drawn. */
export interface Fabric {
  /** Premultiplied. */
  texture: Picture;
  /** Texture pixels to a pixel of the cutout. */
  scale: number;
}

/** A piece of fabric on the body. */
export interface Piece {
  fabric: Fabric;
  rows: (Pin & { shade: number })[][];
  /** Which of the fabric shows, over all of it at any resolution. Its middle value is the border. */
  stencil?: Mask;
  /** Shade to add where it lands. Real creases are finer than the mesh. */
  folds?: Patch;
}

/** Folds in black cloth show by their sheen, so shading acts as if cloth were this much lighter. */
const SHEEN = 34;
/** Pale cloth bounces light into its own folds, which takes this share off their depth. */
const BOUNCE = 0.3;
/** A packshot's white is as bright as a picture gets. On a person it is dimmer, which leaves room for highlights. */
const HEADROOM = 0.05;

const MOST_ENLARGED = 1.5;

export async function fabricOf(cutout: Picture, wantedScale: number): Promise<Fabric> {
  const texture = await resize(cutout, scaleSize(cutout, Math.min(wantedScale, MOST_ENLARGED)));
  const { data } = texture;
  for (let at = 0; at < data.length; at += 4) {
    if (data[at + 3] < 255) for (let c = at; c < at + 3; c++) data[c] = (data[c] * data[at + 3]) / 255;
  }
  return { texture, scale: texture.width / cutout.width };
}

function stencilOf({ fabric, stencil }: Piece): (u: number, v: number) => number {
  if (!stencil) return () => 1;
  const [scaleX, scaleY] = [stencil.width / fabric.texture.width, stencil.height / fabric.texture.height];
  const steepness = Math.max(3, 2.2 / scaleX) / 255;
  const { width, data } = stencil;
  return (u, v) => {
    const nearest = data[((v * scaleY) | 0) * width + ((u * scaleX) | 0)];
    if (nearest === 0 || nearest === 255) return nearest / 255;
    return Math.min(1, (sample(stencil, u * scaleX - 0.5, v * scaleY - 0.5) - 127.5) * steepness + 0.5);
  };
}

/** Where a piece lies, coarsely, times its stitches' shades. */
export function coverageOf(piece: Piece, margin: number, within: Mask): Patch {
  const { texture, scale } = piece.fabric;
  const everyOther = <Item>(items: Item[]): Item[] => items.filter((_, at) => at % 2 === 0 || at === items.length - 1);
  const rows = everyOther(piece.rows).map(everyOther);
  const patch = blankPatch(
    boxAround(
      rows.flat().map(({ to }) => to),
      margin,
      within,
    ),
    3,
  );
  const { box, cell, field } = patch;
  const shown = stencilOf(piece);
  const mesh = meshOf(rows, ({ from, to, shade }) => [
    (to.x - box.x) / cell,
    (to.y - box.y) / cell,
    from.x * scale,
    from.y * scale,
    shade,
  ]);
  rasterise(mesh, field, (x, y, u, v, weight) => {
    if (u < 0 || v < 0 || u >= texture.width || v >= texture.height) return;
    const alpha = texture.data[4 * ((v | 0) * texture.width + (u | 0)) + 3] / 255;
    if (alpha)
      field.data[y * field.width + x] = Math.max(field.data[y * field.width + x], alpha * weight * shown(u, v));
  });
  return patch;
}

/** A piece that is `behind` shows only where the scene does. */
export function drawPiece(canvas: Canvas, light: Light, piece: Piece, behind = false): void {
  const { zoom, picture, surface } = canvas;
  const { width, height, data } = piece.fabric.texture;
  const { scale } = piece.fabric;
  const pixels = writable(picture);
  const shown = stencilOf(piece);
  const gains = Float32Array.from(light.white, (share) => share * (1 - light.black / 255));
  const mesh = meshOf(piece.rows, ({ from, to, shade }) => [
    to.x * zoom,
    to.y * zoom,
    from.x * scale,
    from.y * scale,
    shade,
  ]);

  const { folds } = piece;
  rasterise(mesh, picture, (x, y, u, v, smoothShade) => {
    const inside = Math.min(u, v, width - u, height - v);
    const share = inside > 0 ? shown(u, v) * Math.min(1, inside) : 0;
    const index = y * picture.width + x;
    if (share <= 0 || (behind && surface.data[index] !== Surface.far)) return;
    const atX = Math.min(Math.max(u - 0.5, 0), width - 1.001);
    const atY = Math.min(Math.max(v - 0.5, 0), height - 1.001);
    const upper = 4 * ((atY | 0) * width + (atX | 0));
    const lower = upper + 4 * width;
    const along = atX - (atX | 0);
    const down = atY - (atY | 0);
    const ofLast = along * down;
    const ofRight = along - ofLast;
    const ofBelow = down - ofLast;
    const ofFirst = 1 - along - ofBelow;
    const opacity =
      (data[upper + 3] * ofFirst + data[upper + 7] * ofRight + data[lower + 3] * ofBelow + data[lower + 7] * ofLast) /
      255;
    if (opacity === 0) return;

    const alpha = opacity * share;
    const shade = folds ? smoothShade + valueAt(folds, x / zoom, y / zoom) : smoothShade;
    const lift = alpha * (light.black + SHEEN * (shade - 1) + 0.7 * light.grain * grainAt(x, y));
    for (let c = 0; c < 3; c++) {
      const colour =
        data[upper + c] * ofFirst +
        data[upper + 4 + c] * ofRight +
        data[lower + c] * ofBelow +
        data[lower + 4 + c] * ofLast;
      const lit = colour * (gains[c] * shade - (colour / 255) * (BOUNCE * (shade - 1) + (HEADROOM / 255) * colour));
      pixels[4 * index + c] = pixels[4 * index + c] * (1 - alpha) + lit * share + lift;
    }
    if (alpha > 0.5) surface.data[index] = Surface.newCloth;
  });
}
