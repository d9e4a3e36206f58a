import { fill, line, mirrored, oval, solid, symmetric } from './svg';

// Each drawing fits x from -450 to 450 and y from 0 to 1100.

export function trainer(cloth: string): string {
  const upper =
    'M-350 640 C-366 560 -350 480 -330 430 Q-240 500 -140 440 L-100 400 C0 480 120 540 250 560 Q360 580 362 650Z';
  const laces = [0, 1, 2, 3, 4].map((k) => line(`M${-86 + 44 * k} ${426 + 25 * k} l-24 40`, '#f4f1ea', 9)).join('');
  const panels = line('M-250 470 Q-230 560 -260 640 M220 556 Q180 600 196 650', '#00000038', 3);
  return (
    solid(upper, cloth, laces + panels) +
    solid('M-356 630 Q0 650 366 636 Q376 690 330 700 L-336 704 Q-366 690 -356 630Z', '#efebe2')
  );
}

export const hat = (cloth: string): string =>
  solid(symmetric('M0 560 Q260 550 380 640 Q300 730 0 736'), cloth) +
  solid(
    symmetric('M0 370 Q110 340 156 390 Q192 490 196 610 Q110 660 0 660'),
    cloth,
    line('M-200 580 Q0 670 200 580', '#2b2420', 48),
  );

export function sunglasses(cloth: string): string {
  const lens = 'M44 490 Q170 456 312 486 C320 600 270 668 176 668 C90 668 50 590 44 490Z';
  return mirrored(fill(lens, '#23262b') + line(`${lens} M0 506 Q24 504 44 516 M312 494 L356 494`, cloth, 24));
}

export const handbag = (cloth: string): string =>
  line('M-120 500 C-130 170 130 170 120 500', cloth, 24) +
  solid(
    symmetric('M0 470 L250 470 L296 850 Q296 890 250 890 L0 890'),
    cloth,
    line('M-262 600 Q0 700 262 600', '#00000044', 4) + oval(0, 650, 20, 20, '#d3b671'),
  );
