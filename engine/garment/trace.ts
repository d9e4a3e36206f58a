import { contours } from 'd3-contour';
import sharp from 'sharp';
import { type Curve, lengthOf, relax, resample } from '../geometry/curve';
import { across, add, direction, type Point } from '../geometry/point';
import { blur } from '../picture/blur';
import { toField } from '../picture/convert';
import { type Field, type Picture, type Size, rasterOf } from '../picture/raster';
import { resizeOpaque, resizeField, scaleSize } from '../picture/resize';
import { sample, samplePicture } from '../picture/sample';
import { colourEvidence } from './evidence';

// Lengths are in pixels of the evidence, which has this long side.
const SIDE = 420;
const SPACING = 1.25;
/** The outline is sought in steps of half a pixel, and farther in than out: lost cloth shows less than a strip of wall. */
const [STEP, STEPS_IN, STEPS_OUT] = [0.5, 16, 8];
const PLACES = STEPS_IN + STEPS_OUT + 1;
/** What a sharp edge is worth, and what a sideways step costs, in steps across sure cloth. */
const [EDGE_WORTH, STEP_COST] = [5, 1.6];
/** As shares of the garment's area. */
const [LEAST_PIECE, LEAST_HOLE] = [0.02, 0.001];

/** Irons out a closed curve. */
function relaxRing(ring: Curve, rounds: number): Curve {
  const lap = Math.min(rounds, ring.length);
  return relax([...ring.slice(-lap), ...ring, ...ring.slice(0, lap)], rounds).slice(lap, -lap);
}

const areaOf = (ring: Curve): number =>
  Math.abs(ring.reduce((sum, { x, y }, at) => sum + x * ring.at(at - 1)!.y - y * ring.at(at - 1)!.x, 0)) / 2;

/** The outlines of the cloth and of its holes, without crumbs. The cloth lies to the same hand of each. */
function ringsOf({ width, height, data }: Field): Curve[] {
  const pieces = contours()
    .size([width, height])
    .contour(data as unknown as number[], 0)
    .coordinates.map((piece) => piece.map((ring) => ring.map(([x, y]) => ({ x: x - 0.5, y: y - 0.5 }))));
  const area = Math.max(...pieces.map(([outer]) => areaOf(outer)));
  return pieces
    .filter(([outer]) => areaOf(outer) > LEAST_PIECE * area)
    .flatMap((piece) => piece.filter((ring) => areaOf(ring) > LEAST_HOLE * area))
    .map((ring) => relaxRing(resample(ring, Math.ceil(lengthOf(ring) / SPACING) + 3).slice(1), 10));
}

/** How well the outline would lie at each place along a line across it. */
function meritsAcross(point: Point, outward: Point, evidence: Field, picture: Picture): Float32Array {
  const [zoomX, zoomY] = [picture.width / evidence.width, picture.height / evidence.height];
  const colours = new Float32Array(4 * (PLACES + 2));
  const colour = new Float32Array(4);
  const merits = new Float32Array(PLACES);
  for (let place = -1, passed = 0; place <= PLACES; place++) {
    const { x, y } = add(point, outward, (place - STEPS_IN) * STEP);
    samplePicture(picture, (x + 0.5) * zoomX - 0.5, (y + 0.5) * zoomY - 0.5, colour);
    colours.set(colour, 4 * (place + 1));
    if (place < 0 || place === PLACES) continue;
    merits[place] = passed;
    passed += sample(evidence, x, y);
  }
  for (let place = 0; place < PLACES; place++) {
    let change = 0;
    for (let c = 4 * place; c < 4 * place + 3; c++) change += Math.abs(colours[c + 8] - colours[c]);
    merits[place] += (EDGE_WORTH * change) / (change + 40);
  }
  // Across a strap, the search must not reach the far edge.
  for (let place = STEPS_IN - 3; place > 0; place--) {
    const { x, y } = add(point, outward, 1.6 * (place - STEPS_IN) * STEP);
    const { x: farX, y: farY } = add({ x, y }, outward, -1);
    if (Math.max(sample(evidence, x, y), sample(evidence, farX, farY)) < -0.9) return merits.fill(-1e3, 0, place);
  }
  return merits;
}

/** The place on each line that gives the most merit for the least stepping sideways (Viterbi). */
function bestPlaces(lines: Float32Array[]): number[] {
  const cameFrom = new Uint8Array(lines.length * PLACES);
  let totals = new Float32Array(PLACES);
  for (const [line, merits] of lines.entries()) {
    const before = totals;
    totals = merits.map((merit, place) => {
      let most = -Infinity;
      for (let from = Math.max(place - 2, 0); from <= Math.min(place + 2, PLACES - 1); from++) {
        const total = before[from] - STEP_COST * (place - from) ** 2;
        if (total <= most) continue;
        most = total;
        cameFrom[line * PLACES + place] = from;
      }
      return most + merit;
    });
  }
  const places = lines.map(() => totals.indexOf(Math.max(...totals)));
  for (let line = lines.length - 1; line > 0; line--) places[line - 1] = cameFrom[line * PLACES + places[line]];
  return places;
}

function snapped(ring: Curve, evidence: Field, picture: Picture): Curve {
  const outwards = ring.map((_, at) => across(direction(ring[(at + 2) % ring.length], ring.at(at - 2)!)));
  const lines = ring.map((point, at) => meritsAcross(point, outwards[at], evidence, picture));
  // The search runs on past both ends, so that they meet.
  const lap = Math.min(20, ring.length);
  const places = bestPlaces([...lines.slice(-lap), ...lines, ...lines.slice(0, lap)]).slice(lap);
  // One step more leaves out the pixels that are part ground.
  return relaxRing(
    ring.map((point, at) => add(point, outwards[at], (places[at] - STEPS_IN - 1) * STEP)),
    5,
  );
}

async function filled(rings: Curve[], view: Size, { width, height }: Size): Promise<Field> {
  const path = rings.map((ring) => `M${ring.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join(' ')}Z`).join('');
  const frame = `width="${width}" height="${height}" viewBox="-0.5 -0.5 ${view.width} ${view.height}"`;
  const drawing = Buffer.from(`<svg ${frame} preserveAspectRatio="none"><path d="${path}"/></svg>`);
  return toField(rasterOf({ width, height }, await sharp(drawing).extractChannel('alpha').raw().toBuffer()));
}

/**
 * A matte whose outline is one smooth line along the picture's edges. Among shadows, skin and furniture, the edge
 * network alone follows whatever is sharpest, so its `edges` are only one voice beside the head's and the colours'.
 */
export async function traceOutline(
  picture: Picture,
  edges: Field,
  coarseAt: (size: Size) => Field,
  slitsAt: (size: Size) => Field,
): Promise<Field> {
  const size = scaleSize(picture, SIDE / Math.max(picture.width, picture.height));
  const [cloth, slits] = [coarseAt(size), slitsAt(size).data];
  const colours = colourEvidence(await resizeOpaque(picture, size), cloth).data;
  const evidence = resizeField(edges, size);
  const { data } = evidence;
  for (let i = 0; i < data.length; i++) {
    const edge = data[i] / (Math.abs(data[i]) + 1.5);
    const bothAgainst = Math.min(edge, 0) * Math.min(colours[i], 0);
    data[i] = 1.2 * (cloth.data[i] - 0.62) + 0.25 * edge + 0.4 * colours[i] - 0.6 * bothAgainst;
    data[i] += 1.2 * slits[i] * Math.min(colours[i] + 0.3, 0);
  }
  // Near the outline the head is too coarse to know, so colour counts for more there, and doubt counts against.
  const close = rasterOf(
    size,
    data.map((value, i) => value + 0.3 * colours[i] - 0.3),
  );
  const rings = ringsOf(blur(evidence, 1.2)).map((ring) => snapped(ring, close, picture));
  return filled(rings, size, picture);
}
