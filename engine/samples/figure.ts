import { backHair, head } from './head';
import { fill, folds, line, mirrored, oval, rasterise, soft, solid, symmetric } from './svg';

/** Colours are CSS. */
export interface FigureStyle {
  skin: string;
  hair: string;
  top: string;
  trousers: string;
  /** Half shows down to the thighs. */
  view: 'full' | 'half';
  /** Side by side. More than one makes a photo that the check refuses. */
  people: number;
  /** Of the picture, in pixels. */
  width: number;
}

const USUAL: FigureStyle = {
  skin: '#d9a383',
  hair: '#38241b',
  top: '#c9553f',
  trousers: '#343a46',
  view: 'full',
  people: 1,
  width: 900,
};

const SKIN_SHADE = '#5a2c1c4d';
const NECK = symmetric('M0 220 L33 220 C32 270 34 286 80 304 L70 380 L0 380');
const ARM =
  'M104 330 C150 310 166 360 174 420 C180 470 190 510 198 548 C216 600 222 670 236 732 C244 756 254 780 252 800 ' +
  'L250 838 Q244 848 240 838 L238 848 Q230 852 227 840 Q220 844 217 832 L211 790 L204 808 Q195 810 196 798 ' +
  'C196 776 198 760 204 740 C188 680 156 610 146 556 C134 510 116 460 108 420Z';
const TOP = symmetric(
  'M0 338 Q42 336 50 290 C84 302 120 308 138 322 C164 346 174 400 182 450 Q150 470 120 468 L112 440 ' +
    'C108 490 98 530 100 570 C102 610 116 650 122 682 Q60 700 0 700',
);
const TROUSERS = symmetric(
  'M0 650 L112 650 C130 700 136 750 133 810 C130 900 120 970 116 1040 C122 1130 106 1250 100 1336 Q76 1344 52 1336 ' +
    'C46 1240 34 1130 36 1040 C28 950 14 860 6 786 L0 782',
);
const SHOE = 'M52 1364 Q76 1380 98 1362 C108 1390 128 1410 124 1434 Q84 1448 50 1436 C42 1414 48 1386 52 1364Z';

function person({ skin, hair, top, trousers }: FigureStyle): string {
  const fingers = line('M240 806 L240 838 M228 808 L227 840', SKIN_SHADE, 1.5);
  const laces = line('M64 1386 L94 1384 M66 1396 L98 1394 M68 1406 L101 1404 M48 1426 Q86 1438 126 1424', '#a9a6a0', 2);
  const creases = folds('M20 790 Q60 770 100 730 M44 1030 Q76 1046 108 1026 M56 1290 Q80 1306 98 1286');
  const drape = folds('M104 450 Q80 520 72 600 M96 610 Q60 650 20 660');
  const seams = line('M136 322 Q116 380 112 440 M0 348 Q50 346 60 294', '#0000002a', 2);
  return [
    soft(oval(0, 1436, 190, 18, '#00000028'), 6),
    backHair(hair),
    mirrored(solid('M56 1320 L96 1320 L98 1384 L54 1384Z', skin) + solid(SHOE, '#6b4a35', laces)),
    solid(TROUSERS, trousers, mirrored(creases) + line('M0 690 L0 782', '#00000055', 2)),
    solid(NECK, skin, soft(oval(0, 250, 40, 22, '#5a2c1c66') + mirrored(line('M10 318 L44 308', SKIN_SHADE, 4)), 6)),
    mirrored(solid(ARM, skin, fingers, SKIN_SHADE)),
    solid(TOP, top, mirrored(drape + seams)),
    head(skin, hair),
  ].join('');
}

/** A drawn person before a plain wall, as a PNG that passes the photo check. */
export function drawFigure(style: Partial<FigureStyle> = {}): Promise<Uint8Array> {
  const chosen = { ...USUAL, ...style };
  const { view, people, width } = chosen;
  const [across, height] = view === 'full' ? [1000, 1500] : [720, 960];
  const spacing = 540;
  const room = fill('M-4000 0 H4000 V1500 H-4000Z', '#ebe7e1') + fill('M-4000 1290 H4000 V1500 H-4000Z', '#ddd7ce');
  const row = Array.from(
    { length: people },
    (_, place) => `<g transform="translate(${place * spacing})">${person(chosen)}</g>`,
  );
  return rasterise(
    room + row.join(''),
    { x: -across / 2, y: 0, width: across + (people - 1) * spacing, height },
    width,
  );
}
