import { fill, folds, line, mirrored, oval, solid, symmetric } from './svg';

// Each drawing fits x from -450 to 450 and y from 0 to 1100. `cloth` is an SVG paint, and `print` lies on the chest.

const SEAM = '#00000038';
const stitches = (path: string, colour = SEAM): string => line(path, colour, 2, 'stroke-dasharray="6 5"');

/** The inside of the back, seen through the neck. */
const inside = (half: string, cloth: string): string =>
  fill(symmetric(half), cloth) + fill(symmetric(half), '#00000048');

function crewNeck(cloth: string, print: string, sleeve: string, cuff: string): string {
  const outline = symmetric(
    `M0 276 Q74 274 88 196 L212 244 ${sleeve} L204 450 C196 600 202 760 210 880 Q100 896 0 896`,
  );
  const details = [
    line('M212 244 Q188 350 204 450 M0 296 Q92 294 108 204', SEAM, 2.5),
    stitches(`M0 874 Q100 874 210 858 ${cuff}`),
    folds('M196 460 Q160 560 166 720 M120 700 Q126 790 110 870 M226 330 L246 440'),
  ];
  return (
    inside('M0 212 Q50 212 88 196 L80 300 L0 300', cloth) + solid(outline, cloth, print + mirrored(details.join('')))
  );
}

export const tShirt = (cloth: string, print: string): string =>
  crewNeck(cloth, print, 'C262 276 312 366 350 440 L238 506', 'M340 422 L228 488');

export const longSleeve = (cloth: string, print: string): string =>
  crewNeck(cloth, print, 'C280 290 330 600 376 846 L296 866 C270 740 236 590 218 510', 'M370 812 L288 832');

export function jacket(cloth: string): string {
  const outline = symmetric(
    'M0 290 L84 190 L222 244 C296 290 344 600 384 850 L292 870 C270 750 240 600 216 480 C208 600 212 740 214 846 Q100 860 0 860',
  );
  const details = [
    line('M222 244 Q196 360 216 480 M0 812 L214 800 M378 806 L284 826', SEAM, 3),
    stitches('M20 330 L20 856 M24 372 L204 372 M84 520 L96 806 M150 520 L140 804'),
    solid('M62 404 L170 404 L166 506 L116 524 L66 506Z', cloth, line('M62 436 L116 452 L170 436', SEAM, 3)),
    oval(116, 436, 7, 7, '#c9b48a'),
    folds('M250 520 Q280 560 316 556 M262 640 Q296 668 334 660'),
  ];
  const buttons = [360, 470, 580, 690, 832].map((y) => oval(0, y, 9, 9, '#c9b48a')).join('');
  return [
    inside('M0 176 Q50 176 80 166 L84 200 L0 300', cloth),
    solid(outline, cloth, mirrored(details.join('')) + line('M-12 300 L-12 860', SEAM, 3) + buttons),
    mirrored(solid('M80 166 L128 232 L92 330 L2 290 Q60 240 80 166Z', cloth, '', '#00000048')),
  ].join('');
}

export function dress(cloth: string): string {
  const outline = symmetric(
    'M0 176 Q66 172 72 60 L122 72 C120 150 130 210 156 240 C150 310 124 360 122 420 C190 560 260 820 300 1010 Q160 1056 0 1056',
  );
  const details =
    line('M0 428 Q70 428 122 418', SEAM, 3) +
    folds('M30 440 L56 1040 M70 440 L160 1030 M104 440 L246 1010 M146 260 L84 300');
  return inside('M0 104 Q50 102 72 60 L70 200 L0 200', cloth) + solid(outline, cloth, mirrored(details));
}

const THREAD = '#d9a95bbb';

function legwear(cloth: string, outline: string, hem: string): string {
  const details = [
    line('M0 96 Q80 96 150 84', SEAM, 3),
    stitches(`M74 96 Q84 166 166 168 ${hem}`, THREAD),
    line('M84 56 L85 100', SEAM, 9),
    folds('M16 300 Q80 280 140 236 M20 340 Q80 336 140 306 M70 620 Q120 644 176 612 M84 960 Q130 990 180 960'),
  ];
  const fly =
    line('M0 96 L0 330', SEAM, 3) + stitches('M34 98 L34 220 Q32 252 2 258', THREAD) + oval(0, 76, 9, 9, '#c9b48a');
  return solid(
    symmetric(`M0 58 Q80 58 146 46 C166 120 186 200 188 300 ${outline} L0 326`),
    cloth,
    mirrored(details.join('')) + fly,
  );
}

export const jeans = (cloth: string): string =>
  legwear(cloth, 'C190 520 186 800 192 1056 L72 1060 C56 820 34 540 8 336', 'M190 1036 L70 1040');

export const shorts = (cloth: string): string =>
  `<g transform="translate(0 120) scale(1.5)">${legwear(cloth, 'L206 500 L30 524 L8 336', 'M204 480 L28 504')}</g>`;

export function skirt(cloth: string): string {
  const outline = symmetric('M0 260 Q80 260 150 248 L156 296 C220 440 280 660 314 830 Q170 876 0 876');
  const details = line('M0 308 Q80 308 156 296', SEAM, 3) + folds('M34 320 L60 866 M84 316 L166 856 M130 310 L258 836');
  return solid(outline, cloth, mirrored(details));
}
