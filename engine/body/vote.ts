import type { Picture } from '../picture/raster';
import { Region } from './body';
import { type Chances, CLOTHES, likeliestRegions, moveChance, REGION_COUNT, strongest } from './chances';
import { cellsWhere, coloursOf, overlap } from './colours';

// The parser judges patch by patch, so one garment may come out as part top, part coat and part dress.

/** The picture has the size of the chances. */
interface Ballot {
  chances: Chances;
  picture: Picture;
}

const SAME_CLOTH = 0.62;

function mass({ data }: Chances, region: number): number {
  let total = 0;
  for (let i = region; i < data.length; i += REGION_COUNT) total += data[i];
  return total;
}

function likeness({ chances, picture }: Ballot, first: number[], second: number[]): number {
  const regions = likeliestRegions(chances).data;
  const [a, b] = [first, second].map((set) =>
    coloursOf(
      picture,
      cellsWhere(regions, (region) => set.includes(region)),
    ),
  );
  return overlap(a, b);
}

export function merge(chances: Chances, from: number, to: number): void {
  for (let cell = 0; cell < chances.width * chances.height; cell++) moveChance(chances, cell, from, to);
}

/** Gives a garment's chance in each cell to the likeliest of its heirs there. */
function dissolve(chances: Chances, region: number, heirs: number[]): void {
  for (let cell = 0; cell < chances.width * chances.height; cell++) {
    const first = cell * REGION_COUNT;
    let heir = heirs[0];
    for (const other of heirs) if (chances.data[first + other] > chances.data[first + heir]) heir = other;
    moveChance(chances, cell, region, heir);
  }
}

/** Two rivals both stay only if each holds its least share and their colours differ. */
function settle(ballot: Ballot, a: number, b: number, leastOfA: number, leastOfB: number): void {
  const share = mass(ballot.chances, a) / (mass(ballot.chances, a) + mass(ballot.chances, b));
  if (share > leastOfA && 1 - share > leastOfB && likeness(ballot, [a], [b]) < SAME_CLOTH) return;
  if (share > 0.5) merge(ballot.chances, b, a);
  else merge(ballot.chances, a, b);
}

/** A dress needs the parser's support, and the more so the less its upper and lower halves look alike. */
function wearsDress(ballot: Ballot): boolean {
  const [dress, top, skirt] = [Region.dress, Region.top, Region.skirt].map((region) => mass(ballot.chances, region));
  const trousers = mass(ballot.chances, Region.trousers);
  const support = dress / (dress + top + skirt + trousers);
  if (skirt + dress < trousers) return support > 0.45;
  const parted =
    likeness(ballot, [Region.top], [Region.dress, Region.skirt]) < SAME_CLOTH && top > 0.25 * (dress + skirt);
  return support > (parted ? 0.65 : 0.3);
}

/** Where the clothes together outweigh another region but none does alone, the likeliest garment gets their votes. */
function closeRanks(chances: Chances): void {
  for (let cell = 0; cell < chances.width * chances.height; cell++) {
    const first = cell * REGION_COUNT;
    if (CLOTHES.includes(strongest(chances.data, first))) continue;
    let leader = CLOTHES[0];
    for (const region of CLOTHES) if (chances.data[first + region] > chances.data[first + leader]) leader = region;
    for (const region of CLOTHES) if (region !== leader) moveChance(chances, cell, region, leader);
  }
}

/** Decides which garments the person wears, and takes the others out of the chances. */
export function voteOnGarments(chances: Chances, picture: Picture): void {
  const ballot = { chances, picture };
  const dressed = wearsDress(ballot);
  if (dressed) {
    merge(chances, Region.top, Region.dress);
    merge(chances, Region.skirt, Region.dress);
    settle(ballot, Region.trousers, Region.dress, 0.1, 0);
  } else {
    dissolve(chances, Region.dress, [Region.top, Region.outerwear, Region.trousers, Region.skirt]);
    settle(ballot, Region.trousers, Region.skirt, 0.3, 0.3);
  }
  settle(ballot, Region.outerwear, dressed ? Region.dress : Region.top, 0.3, 0.02);
  closeRanks(chances);
}
