import type { Category } from '@tryon/contract';
import { handbag, hat, sunglasses, trainer } from './accessories';
import { dress, jacket, jeans, longSleeve, shorts, skirt, tShirt } from './clothes';
import { fill, line, oval, rasterise } from './svg';

export type SamplePattern = 'plain' | 'striped' | 'checked' | 'dotted' | 'lettered';

/** Colours are CSS. */
export interface GarmentStyle {
  colour: string;
  /** Lettering shows on the two tops only. */
  pattern: SamplePattern;
  /** Of the stripes, checks, dots or letters. */
  accent: string;
  /** Behind the garment; 'none' leaves it clear. */
  ground: string;
  /** Of the picture, in pixels. */
  width: number;
}

interface Sample {
  category: Category;
  draw(cloth: string, print: string): string;
  colour: string;
  pattern?: SamplePattern;
}

export const SAMPLE_GARMENTS = {
  tShirt: { category: 'tops', draw: tShirt, colour: '#1f7a68', pattern: 'lettered' },
  longSleeve: { category: 'tops', draw: longSleeve, colour: '#23365e', pattern: 'striped' },
  jacket: { category: 'outerwear', draw: jacket, colour: '#b07a3c' },
  dress: { category: 'dresses', draw: dress, colour: '#2f5fb3', pattern: 'dotted' },
  jeans: { category: 'bottoms', draw: jeans, colour: '#4a6f9c' },
  shorts: { category: 'bottoms', draw: shorts, colour: '#b8a27a' },
  skirt: { category: 'bottoms', draw: skirt, colour: '#7d2b3c', pattern: 'checked' },
  trainer: { category: 'shoes', draw: trainer, colour: '#c23b32' },
  hat: { category: 'accessories', draw: hat, colour: '#c9a46a' },
  sunglasses: { category: 'accessories', draw: sunglasses, colour: '#4a2c1c' },
  handbag: { category: 'accessories', draw: handbag, colour: '#8a4a28' },
} satisfies Record<string, Sample>;
export type SampleKind = keyof typeof SAMPLE_GARMENTS;

/** HELLO in strokes, so that no font is needed. */
const WORD =
  'M-136 400 v76 M-136 438 h40 M-96 400 v76 M-34 400 h-36 v76 h36 M-70 438 h30 M-10 400 v76 h34 M46 400 v76 h34 ' +
  'M120 400 c-32 0 -32 76 0 76 c32 0 32 -76 0 -76';

function tile(pattern: SamplePattern, accent: string): string {
  const stripe = fill('M0 0 H56 V18 H0Z', accent);
  if (pattern === 'striped') return stripe;
  if (pattern === 'checked')
    return [stripe, fill('M0 0 V56 H18 V0Z', accent)].map((bar) => `<g opacity="0.4">${bar}</g>`).join('');
  return pattern === 'dotted' ? oval(14, 14, 6, 6, accent) + oval(42, 42, 6, 6, accent) : '';
}

/** A drawn packshot, as a PNG. */
export function drawGarment(kind: SampleKind, style: Partial<GarmentStyle> = {}): Promise<Uint8Array> {
  const sample: Sample = SAMPLE_GARMENTS[kind];
  const {
    colour = sample.colour,
    pattern = sample.pattern ?? 'plain',
    accent = '#f6f1e4',
    ground = 'white',
    width = 900,
  } = style;
  const weave = tile(pattern, accent);
  const cloth = `<pattern id="cloth" width="56" height="56" patternUnits="userSpaceOnUse">${fill('M-1 -1 H57 V57 H-1Z', colour)}${weave}</pattern>`;
  const print = pattern === 'lettered' ? line(WORD, accent, 13) : '';
  const drawing = sample.draw(weave ? 'url(#cloth)' : colour, print);
  return rasterise(
    cloth + fill('M-450 0 H450 V1100 H-450Z', ground) + drawing,
    { x: -450, y: 0, width: 900, height: 1100 },
    width,
  );
}
