import { fill, line, mirrored, oval, soft, solid, symmetric } from './svg';

const FACE = symmetric('M0 84 C40 84 62 108 62 156 C62 196 52 222 30 242 Q15 255 0 255');

function eye(hair: string): string {
  const lids = 'M13 166 Q26 153 42 164 Q28 173 13 166Z';
  return [
    soft(oval(27, 160, 19, 9, '#5a2c1c38'), 2),
    fill(lids, '#f4eeea'),
    oval(27, 164, 6, 6, '#4a2e1e'),
    oval(27, 164, 2.8, 2.8, '#120c0a'),
    line('M12 166 Q26 152 44 164', '#24160f', 2.4),
    line('M16 157 Q28 150 41 157', '#5a2c1c55', 1),
    fill('M10 146 Q30 135 49 147 Q30 141 11 151Z', hair),
  ].join('');
}

const NOSE = [
  soft(
    line('M8 166 Q7 184 13 196', '#5a2c1c44', 4) + oval(0, 203, 13, 4, '#5a2c1c55') + oval(-1, 191, 5, 7, '#ffffff44'),
    2,
  ),
  mirrored(line('M13 194 Q15 201 9 201', '#5a2c1c77', 1.3) + oval(6.5, 201, 3, 1.6, '#4a2416aa')),
].join('');

const LIPS = [
  fill(symmetric('M0 217 Q7 212 22 218 Q13 232 0 232'), '#b45f5a'),
  line('M-22 218 Q0 226 22 218', '#6d2f2c', 1.5),
  soft(oval(0, 227, 7, 1.5, '#ffffff66') + oval(0, 237, 10, 2, '#5a2c1c44'), 2),
].join('');

/** What hangs behind the neck. */
export const backHair = (hair: string): string =>
  solid(symmetric('M0 62 C56 62 82 100 82 160 C82 200 92 236 78 266 Q50 282 0 272'), hair);

export function head(skin: string, hair: string): string {
  const blush = soft(mirrored(oval(38, 196, 13, 10, '#d9605038')) + oval(0, 122, 26, 14, '#ffffff2c'), 6);
  const glints = oval(-29, 162, 1.4, 1.4, '#fff') + oval(25, 162, 1.4, 1.4, '#fff');
  const parting =
    'M-14 66 C50 58 80 110 70 200 C62 160 44 122 -14 100 C-44 116 -60 150 -68 200 C-84 120 -62 72 -14 66Z';
  const strands = line(
    'M-10 84 C40 92 66 130 70 170 M-6 74 C46 76 72 112 76 150 M-22 84 C-50 98 -66 130 -70 166',
    '#ffffff22',
    3,
  );
  return [
    mirrored(oval(62, 178, 8, 17, skin)),
    solid(FACE, skin, blush + mirrored(eye(hair)) + glints + NOSE + LIPS, '#5a2c1c40'),
    fill(parting, hair),
    soft(strands, 2),
  ].join('');
}
