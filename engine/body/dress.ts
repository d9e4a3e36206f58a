import { steps } from '../geometry/curve';
import { middle } from '../geometry/point';
import { mix, smoothstep } from '../geometry/scalar';
import type { Picture } from '../picture/raster';
import { type Pose, Region } from './body';
import { type Chances, likeliestRegions, REGION_COUNT } from './chances';
import { binOf, cellsWhere, coloursOf, overlap } from './colours';
import { merge } from './vote';

// Heights are in torsos below the shoulders, so the hip joints are at 1.
const SHORTEST_DRESS = 1.25;
const WAISTS = [0.5, 1.1];
const OTHER_CLOTH = 0.22;

/** Finds the top in what the parser calls a dress: one too short to be a dress, or with a skirt of another cloth. */
export function doubtDress(chances: Chances, picture: Picture, pose: Pose): void {
  const regions = likeliestRegions(chances).data;
  const cells = cellsWhere(regions, (region) => region === Region.dress);
  if (cells.length === 0) return;
  const [shoulders, hips] = [middle(pose.shoulder).y, middle(pose.hip).y];
  const heightOf = (cell: number): number => (cell / chances.width - shoulders) / (hips - shoulders);
  if (regions.includes(Region.trousers) && heightOf(cells[Math.floor(0.97 * cells.length)]) < SHORTEST_DRESS) {
    return merge(chances, Region.dress, Region.top);
  }

  const [cut] = steps(13, (share) => mix(WAISTS[0], WAISTS[1], share))
    .flatMap((waist) => {
      const halves = [cells.filter((cell) => heightOf(cell) < waist), cells.filter((cell) => heightOf(cell) >= waist)];
      if (halves.some(({ length }) => length < 0.12 * cells.length)) return [];
      const [above, below] = halves.map((half) => coloursOf(picture, half));
      return [{ waist, above, below, likeness: overlap(above, below) }];
    })
    .sort((a, b) => a.likeness - b.likeness);
  if (!cut || cut.likeness > OTHER_CLOTH) return;
  for (let cell = 0, first = 0; cell < regions.length; cell++, first += REGION_COUNT) {
    // Sleeves hang below the waist, so down there colour has more say.
    const byPlace = mix(0.999, 0.1, smoothstep(cut.waist - 0.12, cut.waist + 0.05, heightOf(cell)));
    const bin = binOf(picture, cell);
    const [top, skirt] = [byPlace * (cut.above[bin] + 0.002), (1 - byPlace) * (cut.below[bin] + 0.002)];
    const share = chances.data[first + Region.dress] / (top + skirt);
    chances.data[first + Region.top] += share * top;
    chances.data[first + Region.skirt] += share * skirt;
    chances.data[first + Region.dress] = 0;
  }
}
