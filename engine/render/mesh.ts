import type { Size } from '../picture/raster';

/** A grid of vertices, row by row. Each has x and y in the target, u and v in the texture, and a shade. */
export interface Mesh {
  columns: number;
  vertices: Float32Array;
}

export const VERTEX_SIZE = 5;

export type Fragment = (x: number, y: number, u: number, v: number, shade: number) => void;

/** Visits each pixel whose centre lies in the triangle. Neighbouring triangles share no pixel and miss none. */
function fillTriangle(vertices: Float32Array, a: number, b: number, c: number, size: Size, visit: Fragment): void {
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

  const lastRow = Math.min(size.height, Math.ceil(vertices[bottom + 1] - 0.5));
  for (let y = Math.max(0, Math.ceil(y0 - 0.5)); y < lastRow; y++) {
    const dy = y + 0.5 - y0;
    const long = x0 + (x2 * dy) / y2;
    const short = dy < y1 ? x0 + (x1 * dy) / y1 : vertices[mid] + ((x2 - x1) * (dy - y1)) / (y2 - y1);
    const lastColumn = Math.min(size.width, Math.ceil(Math.max(long, short) - 0.5));
    for (let x = Math.max(0, Math.ceil(Math.min(long, short) - 0.5)); x < lastColumn; x++) {
      const dx = x + 0.5 - x0;
      const ofMid = (dx * y2 - x2 * dy) / area;
      const ofBottom = (x1 * dy - dx * y1) / area;
      const ofTop = 1 - ofMid - ofBottom;
      visit(
        x,
        y,
        vertices[top + 2] * ofTop + vertices[mid + 2] * ofMid + vertices[bottom + 2] * ofBottom,
        vertices[top + 3] * ofTop + vertices[mid + 3] * ofMid + vertices[bottom + 3] * ofBottom,
        vertices[top + 4] * ofTop + vertices[mid + 4] * ofMid + vertices[bottom + 4] * ofBottom,
      );
    }
  }
}

/** Later rows are drawn over earlier ones, so a forearm lies in front of its upper arm. */
export function rasterise({ columns, vertices }: Mesh, size: Size, visit: Fragment): void {
  const down = columns * VERTEX_SIZE;
  for (let row = 0; row + down < vertices.length; row += down) {
    for (let at = row; at < row + down - VERTEX_SIZE; at += VERTEX_SIZE) {
      fillTriangle(vertices, at, at + VERTEX_SIZE, at + down, size, visit);
      fillTriangle(vertices, at + VERTEX_SIZE, at + down + VERTEX_SIZE, at + down, size, visit);
    }
  }
}

export function meshOf<Vertex>(
  rows: Vertex[][],
  write: (vertex: Vertex) => [number, number, number, number, number],
): Mesh {
  const columns = rows[0]?.length ?? 1;
  const vertices = new Float32Array(rows.length * columns * VERTEX_SIZE);
  rows.forEach((row, y) => row.forEach((vertex, x) => vertices.set(write(vertex), (y * columns + x) * VERTEX_SIZE)));
  return { columns, vertices };
}
