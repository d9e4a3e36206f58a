import sharp from 'sharp';
import type { Box } from '../picture/raster';

// Samples are drawn around x = 0, mostly as a right half and its mirror image.

export const mirrored = (half: string): string => `${half}<g transform="scale(-1 1)">${half}</g>`;

export const fill = (path: string, colour: string): string => `<path d="${path}" fill="${colour}"/>`;

export const line = (path: string, colour: string, width: number, extra = ''): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" ${extra}/>`;

export const oval = (x: number, y: number, across: number, down: number, colour: string): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${colour}"/>`;

export const soft = (content: string, sigma: 2 | 6): string => `<g filter="url(#blur${sigma})">${content}</g>`;

/**
 * A whole outline from its right half, which runs from the middle back to the middle in absolute M, L, Q and C commands.
 */
export function symmetric(half: string): string {
  const commands = [...half.matchAll(/([MLQC])([^MLQC]+)/g)];
  const points = commands.flatMap(([, , numbers]) => [...numbers.matchAll(/(-?[\d.]+)[ ,](-?[\d.]+)/g)]);
  const back = points.map(([, x, y]) => `${-x} ${y}`).slice(0, -1);
  const steps = commands.slice(1).reverse();
  const taken = (command: string): string =>
    Array.from({ length: 'LQC'.indexOf(command) + 1 }, () => back.pop()).join(' ');
  return `${half} ${steps.map(([, command]) => command + taken(command)).join(' ')}Z`;
}

/** A filled outline that darkens towards its edge, as a round thing does, with details clipped to it. */
export function solid(path: string, paint: string, details = '', rim = '#0000002e'): string {
  const id = `clip${[...path].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) >>> 0, 0)}`;
  const shading = [5, 10, 16, 22, 29, 37].map((width) => line(path, rim, width, 'stroke-opacity="0.17"')).join('');
  return `<clipPath id="${id}"><path d="${path}"/></clipPath>${fill(path, paint)}<g clip-path="url(#${id})">${details}${shading}</g>`;
}

/** Soft creases: each a shadow with a light edge. */
export const folds = (path: string): string =>
  soft(line(path, '#00000030', 7) + `<g transform="translate(-8 -3)">${line(path, '#ffffff22', 7)}</g>`, 6);

/** PNG, `width` pixels wide. */
export function rasterise(content: string, view: Box, width: number): Promise<Uint8Array> {
  const filters = [2, 6].map(
    (sigma) =>
      `<filter id="blur${sigma}" x="-15%" y="-25%" width="130%" height="150%" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${sigma}"/></filter>`,
  );
  const height = Math.round((width * view.height) / view.width);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${view.x} ${view.y} ${view.width} ${view.height}">${filters.join('')}${content}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 3 }).toBuffer();
}
