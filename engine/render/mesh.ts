import type { Point } from '../geometry/point';
import { clamp } from '../geometry/scalar';
import type { Pin } from '../geometry/spline';
import type { Size } from '../picture/raster';

/** A grid of vertices, row by row. Each has x and y in the target, u and v in the texture, and a shade. */
export interface Mesh {
  columns: number;
  vertices: Float32Array;
}

export const VERTEX_SIZE = 5;

/** A run of pixels in a row, from `from` up to `to`, with the values at the first one and their step to each next. */
export type Span = Record<'y' | 'from' | 'to' | 'u' | 'v' | 'shade' | 'uStep' | 'vStep' | 'shadeStep', number>;

type Visit = (span: Span) => void;

/** Refilled for each visit. */
const span: Span = { y: 0, from: 0, to: 0, u: 0, v: 0, shade: 0, uStep: 0, vStep: 0, shadeStep: 0 };

/** The first of `count` pixels whose centre lies at or past a place. */
const firstPixelFrom = (place: number, count: number): number => Math.ceil(clamp(place - 0.5, 0, count)) | 0;

/** For each side of a cell: its upper vertex, then how that changes with each row, but its last y in the place of y's. */
const SIDE_SIZE = 2 * VERTEX_SIZE;
const sides = new Float64Array(4 * SIDE_SIZE);

function setSide(side: number, vertices: Float32Array, a: number, b: number): void {
  const top = vertices[a + 1] <= vertices[b + 1] ? a : b;
  const bottom = a + b - top;
  const perRow = 1 / (vertices[bottom + 1] - vertices[top + 1]);
  for (let part = 0, at = side * SIDE_SIZE; part < VERTEX_SIZE; part++, at++) {
    sides[at] = vertices[top + part];
    sides[at + VERTEX_SIZE] = (vertices[bottom + part] - vertices[top + part]) * perRow;
  }
  sides[side * SIDE_SIZE + VERTEX_SIZE + 1] = vertices[bottom + 1];
}

const along = (at: number, rows: number): number => sides[at] + sides[at + VERTEX_SIZE] * rows;

/** Visits each pixel whose centre lies within the sides. Neighbouring cells share no pixel and miss none. */
function fillCell({ width, height }: Size, visit: Visit): void {
  let top = Infinity;
  let bottom = -Infinity;
  for (let side = 0; side < sides.length; side += SIDE_SIZE) {
    if (sides[side + 1] < top) top = sides[side + 1];
    if (sides[side + VERTEX_SIZE + 1] > bottom) bottom = sides[side + VERTEX_SIZE + 1];
  }
  for (let y = firstPixelFrom(top, height), end = firstPixelFrom(bottom, height); y < end; y++) {
    let left = 0;
    let right = 0;
    let leftX = Infinity;
    let rightX = -Infinity;
    for (let side = 0; side < sides.length; side += SIDE_SIZE) {
      if (y + 0.5 < sides[side + 1] || y + 0.5 >= sides[side + VERTEX_SIZE + 1]) continue;
      const x = along(side, y + 0.5 - sides[side + 1]);
      if (x < leftX) {
        leftX = x;
        left = side;
      }
      if (x > rightX) {
        rightX = x;
        right = side;
      }
    }
    span.from = firstPixelFrom(leftX, width);
    span.to = firstPixelFrom(rightX, width);
    if (span.from >= span.to) continue;
    const leftRows = y + 0.5 - sides[left + 1];
    const rightRows = y + 0.5 - sides[right + 1];
    const perPixel = 1 / (rightX - leftX);
    const inset = span.from + 0.5 - leftX;
    const u = along(left + 2, leftRows);
    const v = along(left + 3, leftRows);
    const shade = along(left + 4, leftRows);
    span.y = y;
    span.uStep = (along(right + 2, rightRows) - u) * perPixel;
    span.vStep = (along(right + 3, rightRows) - v) * perPixel;
    span.shadeStep = (along(right + 4, rightRows) - shade) * perPixel;
    span.u = u + span.uStep * inset;
    span.v = v + span.vStep * inset;
    span.shade = shade + span.shadeStep * inset;
    visit(span);
  }
}

/** Later rows are drawn over earlier ones, so a forearm lies in front of its upper arm. */
export function rasterise({ columns, vertices }: Mesh, size: Size, visit: Visit): void {
  const down = columns * VERTEX_SIZE;
  for (let row = 0; row + down < vertices.length; row += down) {
    for (let at = row; at < row + down - VERTEX_SIZE; at += VERTEX_SIZE) {
      setSide(0, vertices, at, at + VERTEX_SIZE);
      setSide(1, vertices, at + VERTEX_SIZE, at + down + VERTEX_SIZE);
      setSide(2, vertices, at + down, at + down + VERTEX_SIZE);
      setSide(3, vertices, at, at + down);
      fillCell(size, visit);
    }
  }
}

/** From pins to pixels: `to` is taken from `origin` and zoomed, and `from` is scaled. */
export interface Projection {
  origin: Point;
  zoom: number;
  scale: number;
}

export function meshOf<Vertex extends Pin>(
  rows: Vertex[][],
  { origin: { x, y }, zoom, scale }: Projection,
  shadeOf: (vertex: Vertex) => number,
): Mesh {
  const columns = rows[0]?.length ?? 1;
  const vertices = new Float32Array(rows.length * columns * VERTEX_SIZE);
  let at = 0;
  for (const row of rows) {
    for (const vertex of row) {
      const { from, to } = vertex;
      vertices[at++] = (to.x - x) * zoom;
      vertices[at++] = (to.y - y) * zoom;
      vertices[at++] = from.x * scale;
      vertices[at++] = from.y * scale;
      vertices[at++] = shadeOf(vertex);
    }
  }
  return { columns, vertices };
}
