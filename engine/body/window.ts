import type { Point } from '../geometry/point';
import type { Picture } from '../picture/raster';
import { clipBox, resizeOpaque, scaleSize } from '../picture/resize';
import { samplePicture } from '../picture/sample';

/** The turned square of a picture that a MediaPipe model looks at. */
export interface Window {
  centre: Point;
  side: number;
  /** Clockwise, in radians. */
  turn: number;
}

export const windowOver = ({ width, height }: Picture): Window => ({
  centre: { x: width / 2, y: height / 2 },
  side: Math.max(width, height),
  turn: 0,
});

/** From shares of the window's side to the picture's pixels. */
export function fromWindow({ centre, side, turn }: Window, u: number, v: number): Point {
  const [x, y] = [(u - 0.5) * side, (v - 0.5) * side];
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  return { x: centre.x + x * cos - y * sin, y: centre.y + x * sin + y * cos };
}

export function toWindow({ centre, side, turn }: Window, point: Point): Point {
  const [x, y] = [(point.x - centre.x) / side, (point.y - centre.y) / side];
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  return { x: 0.5 + x * cos + y * sin, y: 0.5 - x * sin + y * cos };
}

/** The window as a model's input: interleaved RGB from `black` to 1, and black beyond the picture. */
export async function lookThrough(
  picture: Picture,
  window: Window,
  size: number,
  black: 0 | -1,
): Promise<Float32Array<ArrayBuffer>> {
  const reach = 0.71 * window.side;
  const { x, y } = window.centre;
  const box = clipBox({ x: x - reach, y: y - reach, width: 2 * reach, height: 2 * reach }, picture);
  const small = await resizeOpaque(picture, scaleSize(box, Math.min(1, size / window.side)), box);
  const rgb = new Float32Array(size * size * 3).fill(black);
  const colour = new Float32Array(4);
  // prettier-ignore
  const [first, right, below] = [[0.5, 0.5], [1.5, 0.5], [0.5, 1.5]].map(([column, row]) => {
    const point = fromWindow(window, column / size, row / size);
    return { x: (point.x - box.x) / box.width, y: (point.y - box.y) / box.height };
  });
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const u = first.x + column * (right.x - first.x) + row * (below.x - first.x);
      const v = first.y + column * (right.y - first.y) + row * (below.y - first.y);
      if (u < 0 || u > 1 || v < 0 || v > 1) continue;
      samplePicture(small, u * small.width - 0.5, v * small.height - 0.5, colour);
      for (let c = 0; c < 3; c++) rgb[3 * (row * size + column) + c] += (colour[c] / 255) * (1 - black);
    }
  }
  return rgb;
}
