import type { Figure } from '../../fit/figure/figure';
import { stationAt, type Limb, type Station } from '../../fit/figure/limb';
import { locator, type Place } from '../../fit/figure/locate';
import { ArmLevel, Level } from '../../fit/figure/proportions';
import { between, type Point, type Side } from '../../geometry/point';
import { bell, clamp, mix, smoothstep } from '../../geometry/scalar';
import type { Light } from '../light';
import { lightSkin, newTouch, type Form, type Touch } from './form';

/** A hollow or a swelling. Positions across the limb run from -1 on the inside to 1 on the outside. */
type Mark = [level: number, length: number, position: number, width: number, light: number];

const ARM_MARKS: Mark[] = [
  [0.005, 0.03, 0.2, 0.6, 0.09], // the ball of the shoulder
  [0.066, 0.018, 0.35, 0.7, -0.05], // under the deltoid
  [0.105, 0.034, -0.1, 0.45, 0.04], // biceps
  [0.115, 0.04, 0.55, 0.22, -0.04], // the groove before the triceps
  [0.165, 0.014, -0.3, 0.5, -0.085], // the crook of the elbow
  [0.198, 0.026, 0.25, 0.45, 0.055], // the forearm's muscle
  [0.26, 0.04, -0.25, 0.25, -0.035], // between the tendons
  [0.075, 0.035, -0.95, 0.45, -0.15], // the armpit's shadow
  [0.18, 0.12, -0.9, 0.6, -0.06], // the trunk's shadow
];

const LEG_MARKS: Mark[] = [
  [0.46, 0.055, 0.1, 0.55, 0.05], // the front of the thigh
  [0.43, 0.07, -0.95, 0.5, -0.13], // between the thighs
  [0.533, 0.012, 0.15, 0.6, -0.05], // above the kneecap
  [0.556, 0.013, 0, 0.36, 0.06], // the kneecap
  [0.566, 0.018, -0.5, 0.22, -0.08], // the hollows beside it
  [0.566, 0.018, 0.5, 0.22, -0.055],
  [0.583, 0.01, 0, 0.6, -0.08], // below it
  [0.67, 0.065, -0.05, 0.24, 0.055], // the shin
  [0.65, 0.05, -0.7, 0.3, -0.05], // the calf
  [0.76, 0.02, 0, 1, -0.04], // the ankle
];

/** A limb runs on this far past its last joint, to take its colour from the hand or the foot and fade into it. */
const OVERRUN = 0.06;

type Finish = (touch: Touch, level: number, position: number, radius: number) => void;

interface Anatomy {
  marks: Mark[];
  blend: number;
  /** Where it ends. Without one, it runs on and fades out. */
  tip?: Station;
  finish?: Finish;
}

function limbForm(limb: Limb, from: number, light: Light, { marks, blend, tip, finish }: Anatomy): Form {
  const end = limb[limb.length - 1].level;
  const knots = [...limb, tip ?? stationAt(limb, end + OVERRUN)];
  const locate = locator(knots);
  const touch = newTouch();
  let place: Place;
  return {
    outline: knots.filter(({ level }, at) => level >= from || at === limb.length),
    margin: 1.1 * Math.max(...limb.map(({ radius }) => radius)) + 2,
    blend,
    at(x, y) {
      place = locate(x, y);
      touch.depth = place.depth;
      return touch;
    },
    light() {
      const { level, offX, offY } = place;
      const nearest = Math.round((level - limb[0].level) / (limb[1].level - limb[0].level));
      const { outward, radius } = limb[Math.min(nearest, limb.length - 1)];
      const position = offX * outward.x + offY * outward.y;
      let relief = 0;
      for (const mark of marks) {
        if (Math.abs(level - mark[0]) < 2.2 * mark[1])
          relief += mark[4] * bell(level, mark[0], mark[1]) * bell(position, mark[2], mark[3]);
      }
      const inside = 0.96 / Math.max(1, Math.sqrt(offX * offX + offY * offY));
      lightSkin(touch, light, inside * offX, inside * offY, relief);
      touch.share = level < from ? 0 : tip ? 1 : smoothstep(end + 0.75 * OVERRUN, end + 0.35 * OVERRUN, level);
      finish?.(touch, level, position, radius);
    },
  };
}

/** A leg from a level down. Given the toes, it has the foot too, which long trousers may have hidden. */
export function legForm({ legs }: Figure, side: Side, light: Light, from: number, toes?: Point): Form {
  const ankle = stationAt(legs[side], Level.ankle);
  const tip = toes && {
    ...ankle,
    ...between(ankle, toes, 0.75),
    level: Level.ankle + OVERRUN,
    radius: 1.15 * ankle.radius,
  };
  return limbForm(legs[side], from, light, { marks: LEG_MARKS, blend: 0.016, tip });
}

/** An arm from a level down. From the level `inFront` on, it lies over the clothes on the trunk. */
export function armForm({ arms, stature }: Figure, side: Side, light: Light, from: number, inFront: number): Form {
  const emerges = arms[side].far ? ArmLevel.elbow + 0.05 : ArmLevel.armpit + 0.015;
  const finish: Finish = (touch, level, position, radius) => {
    // At the shoulder, the arm's inner side melts into the chest; from the armpit down it comes clear of it.
    const clear = smoothstep(0.025, ArmLevel.armpit + 0.02, level);
    const melting = smoothstep(0, 0.028 * stature, touch.depth);
    if (level < ArmLevel.elbow) touch.share *= mix(1, mix(melting, 1, clear), clamp(-3 * position + 0.6, 0, 1));
    const crease = (position + mix(-1, 1.15, smoothstep(emerges - 0.09, emerges, level))) * radius;
    touch.front = Math.min(crease, stature * clamp(level - inFront, -0.1, 1));
  };
  return limbForm(arms[side].limb, from, light, { marks: ARM_MARKS, blend: 0.008, finish });
}
