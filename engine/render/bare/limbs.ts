import type { Figure } from '../../fit/figure/figure';
import { stationAt, type Limb, type Station } from '../../fit/figure/limb';
import { locator, type Place } from '../../fit/figure/locate';
import { ArmLevel, Level } from '../../fit/figure/proportions';
import { levelOf, rowAt } from '../../fit/figure/trunk';
import { add, between, type Point, type Side } from '../../geometry/point';
import { clamp, mix, smoothstep } from '../../geometry/scalar';
import { endsBehind } from '../depth';
import type { Light } from '../light';
import type { Ridge } from '../relief';
import { ARM, LEG } from './anatomy';
import { newTouch, skinShade, type Form, type Touch } from './form';

/** A limb runs on this far past its last joint, to take its colour from the hand or the foot and fade into it. */
const OVERRUN = 0.06;

interface Anatomy {
  ridges: Ridge[];
  blend: number;
  /** Where it ends. Without one, it runs on and fades out. */
  tip?: Station;
  /** For an arm: the depth in pixels over which its inner side melts into the chest. */
  melts?: number;
}

interface BareLimb extends Pick<Anatomy, 'tip' | 'melts'> {
  limb: Limb;
  from: number;
  light: Light;
  locate: (x: number, y: number) => Place;
  touch: Touch;
}

function touchLimb(
  { limb, from, light, locate, tip, melts, touch }: BareLimb,
  x: number,
  y: number,
  least: number,
): Touch {
  const { depth, level, offX, offY } = locate(x, y);
  touch.depth = depth;
  if (depth < least) return touch;
  const end = limb[limb.length - 1].level;
  const nearest = Math.round((level - limb[0].level) / (limb[1].level - limb[0].level));
  const { outward } = limb[Math.min(nearest, limb.length - 1)];
  const position = offX * outward.x + offY * outward.y;
  const inside = 0.96 / Math.max(1, Math.sqrt(offX * offX + offY * offY));
  // The body, or the other leg, takes light from the inner side.
  touch.shade = skinShade(light, inside * offX, inside * offY) - 0.08 * smoothstep(0, -1, position);
  touch.share = level < from ? 0 : tip ? 1 : smoothstep(end + 0.75 * OVERRUN, end + 0.35 * OVERRUN, level);
  if (!melts) return touch;
  // From the armpit down it comes clear of the chest.
  const clear = smoothstep(0.025, ArmLevel.armpit + 0.01, level);
  touch.distinct = mix(1, mix(smoothstep(0, melts, depth), 1, clear), clamp(-3 * position + 0.6, 0, 1));
  return touch;
}

function limbForm(limb: Limb, from: number, light: Light, { ridges, blend, tip, melts }: Anatomy): Form {
  const knots = [...limb, tip ?? stationAt(limb, limb[limb.length - 1].level + OVERRUN)];
  return {
    outline: knots.filter(({ level }, at) => level >= from || at === limb.length),
    margin: 1.1 * Math.max(...limb.map(({ radius }) => radius)) + 2,
    blend,
    ridges,
    place([position, level]) {
      const station = stationAt(limb, level);
      return add(station, station.outward, position * station.radius);
    },
    at: touchLimb.bind(null, { limb, from, light, locate: locator(knots), tip, melts, touch: newTouch() }),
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
  return limbForm(legs[side], from, light, { ridges: LEG, blend: 0.016, tip });
}

/** An arm from a level down. */
export function armForm(figure: Figure, side: Side, light: Light, from: number): Form {
  const { arms, trunk, stature } = figure;
  const knuckles = stationAt(arms[side].limb, ArmLevel.wrist + OVERRUN);
  // A hand that is out of sight curls in behind the hip, so that the arm does not end in the air.
  const tip = endsBehind(figure, side)
    ? { ...knuckles, ...between(knuckles, rowAt(trunk, levelOf(trunk, knuckles)).centre, 0.35) }
    : undefined;
  return limbForm(arms[side].limb, from, light, { ridges: ARM, blend: 0.008, tip, melts: 0.028 * stature });
}
