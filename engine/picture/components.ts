import type { Box, Mask } from './raster';
import { boxOfRuns, type Run, runsOf } from './runs';

export interface Component {
  /** The mask's value on it. */
  value: number;
  /** Indexes into the mask. */
  pixels: Int32Array;
  box: Box;
}

function rootOf(parents: Int32Array, run: number): number {
  let root = run;
  while (parents[root] !== root) root = parents[root] = parents[parents[root]];
  return root;
}

/** The runs of each component, in the order of their first pixels. */
function joinedRuns(mask: Mask): Run[][] {
  const runs = runsOf(mask);
  const parents = new Int32Array(runs.length);
  for (let run = 0, above = 0; run < runs.length; run++) {
    const { value, start, end } = runs[run];
    parents[run] = run;
    while (runs[above].end <= start - mask.width) above++;
    for (let other = above; runs[other].start < end - mask.width; other++)
      if (runs[other].value === value) parents[rootOf(parents, run)] = rootOf(parents, other);
  }
  const joined = new Map<number, Run[]>();
  for (let run = 0; run < runs.length; run++) {
    const root = rootOf(parents, run);
    if (!joined.get(root)?.push(runs[run])) joined.set(root, [runs[run]]);
  }
  return [...joined.values()];
}

/** Lists the pixels at the start of `room`. */
function componentOf(runs: Run[], width: number, room: Int32Array): Component {
  let count = 0;
  for (const { start, end } of runs) for (let pixel = start; pixel < end; pixel++) room[count++] = pixel;
  return { value: runs[0].value, pixels: room.subarray(0, count), box: boxOfRuns(runs, width)! };
}

/** Each patch of equal values joined by their sides, zeros too, largest first. */
export function components(mask: Mask): Component[] {
  const room = new Int32Array(mask.data.length);
  let used = 0;
  const found = joinedRuns(mask).map((runs) => {
    const component = componentOf(runs, mask.width, room.subarray(used));
    used += component.pixels.length;
    return component;
  });
  return found.sort((a, b) => b.pixels.length - a.pixels.length);
}
