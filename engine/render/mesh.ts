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

/** Visits each pixel whose centre lies in the triangle. Neighbouring triangles share no pixel and miss none. */
function fillTriangle(vertices: Float32Array, a: number, b: number, c: number, size: Size, visit: Visit): void {
  let top = vertices[a + 1] <= vertices[b + 1] ? a : b;
  let bottom = top === a ? b : a;
  let mid = c;
  if (vertices[c + 1] < vertices[top + 1]) {
    mid = top;
    top = c;
  } else if (vertices[c + 1] > vertices[bottom + 1]) {
    mid = bottom;
    bottom = c;
  }
  const x0 = vertices[top];
  const y0 = vertices[top + 1];
  const x1 = vertices[mid] - x0;
  const y1 = vertices[mid + 1] - y0;
  const x2 = vertices[bottom] - x0;
  const y2 = vertices[bottom + 1] - y0;
  const area = x1 * y2 - x2 * y1;
  if (Math.abs(area) < 1e-6) return;

  // Texture place and shade change evenly over a triangle, so each pixel only adds a step to them.
  const u1 = vertices[mid + 2] - vertices[top + 2];
  const v1 = vertices[mid + 3] - vertices[top + 3];
  const shade1 = vertices[mid + 4] - vertices[top + 4];
  const u2 = vertices[bottom + 2] - vertices[top + 2];
  const v2 = vertices[bottom + 3] - vertices[top + 3];
  const shade2 = vertices[bottom + 4] - vertices[top + 4];
  span.uStep = (u1 * y2 - u2 * y1) / area;
  span.vStep = (v1 * y2 - v2 * y1) / area;
  span.shadeStep = (shade1 * y2 - shade2 * y1) / area;

  const lastRow = firstPixelFrom(vertices[bottom + 1], size.height);
  for (let y = firstPixelFrom(y0, size.height); y < lastRow; y++) {
    const dy = y + 0.5 - y0;
    const down = dy / y2;
    const long = x0 + x2 * down;
    const short = dy < y1 ? x0 + (x1 * dy) / y1 : vertices[mid] + ((x2 - x1) * (dy - y1)) / (y2 - y1);
    span.y = y;
    span.from = firstPixelFrom(long < short ? long : short, size.width);
    span.to = firstPixelFrom(long < short ? short : long, size.width);
    const along = span.from + 0.5 - long;
    span.u = vertices[top + 2] + u2 * down + span.uStep * along;
    span.v = vertices[top + 3] + v2 * down + span.vStep * along;
    span.shade = vertices[top + 4] + shade2 * down + span.shadeStep * along;
    if (span.from < span.to) visit(span);
  }
}

/** Later rows are drawn over earlier ones, so a forearm lies in front of its upper arm. */
export function rasterise({ columns, vertices }: Mesh, size: Size, visit: Visit): void {
  const down = columns * VERTEX_SIZE;
  for (let row = 0; row + down < vertices.length; row += down) {
    for (let at = row; at < row + down - VERTEX_SIZE; at += VERTEX_SIZE) {
      fillTriangle(vertices, at, at + VERTEX_SIZE, at + down, size, visit);
      fillTriangle(vertices, at + VERTEX_SIZE, at + down + VERTEX_SIZE, at + down, size, visit);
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
