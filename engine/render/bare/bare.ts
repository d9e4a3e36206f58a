import { Region } from '../../body/body';
import { seatedness } from '../../fit/figure/figure';
import { Level } from '../../fit/figure/proportions';
import { layersOf } from '../../fit/outfit';
import { bothSides, SIDES, type Pair, type Side } from '../../geometry/point';
import { type Picture, copyOf } from '../../picture/raster';
import { paint, type Canvas } from '../canvas';
import { staysBehind } from '../depth';
import type { Patch } from '../patch';
import { onShoulders, type Stage } from '../stage';
import type { Undressed } from '../undress';
import type { Form } from './form';
import { armForm, legForm } from './limbs';
import { newSkin } from './skin';
import { ARM_OWNER, Owner } from './skinMap';
import { trunkForm } from './trunk';
import { paintUnderlays } from './underlay';

/** New skin starts this far up inside a sleeve or hem. */
const OVERLAP = 0.045;
/** A top that ends above this shows the waist. */
const MIDRIFF = 0.3;

/** What it takes to bring the arms in front of the clothes. */
export interface BareArms {
  /** The photo at the canvas's size, with the new skin on it. */
  picture: Picture;
  /** Where each arm is new. */
  mattes: Pair<Patch | undefined>;
}

/** Draws the body where the old clothes hid it and the new ones will not. */
export function paintBareBody(canvas: Canvas, stage: Stage, undressed: Undressed): BareArms {
  const { body, figure, light, outfit, replaced, sleeved, hemmed } = stage;
  const panels = layersOf(outfit).flatMap((garment) => garment.panels);
  const picture = copyOf(undressed.real);
  const draw = (form: Form, owner: number, clothes = panels): Patch | undefined => {
    const skin = newSkin(stage, undressed, form, owner, clothes);
    if (!skin) return undefined;
    paint(canvas, skin);
    if (owner !== Owner.legs) paint({ ...canvas, picture }, skin);
    return skin.whole;
  };

  const top = outfit.upper ?? outfit.outer;
  const drawArm = (side: Side): Patch | undefined => {
    const from = top?.clothing.bodice?.neck ? sleeved[side] - OVERLAP : -1;
    const sleeves = panels.filter((panel) => panel.role === 'sleeve' && panel.side === side);
    return (
      top && draw(armForm(figure, side, light, from), ARM_OWNER[side], staysBehind(figure, side) ? panels : sleeves)
    );
  };

  if (replaced.includes(Region.trousers) || replaced.includes(Region.shoes)) {
    const from = Math.max(hemmed - 1.5 * OVERLAP, Level.crotch) - 2 * OVERLAP * seatedness(figure);
    const toes = replaced.includes(Region.shoes) ? undefined : body.pose.toe;
    for (const side of figure.turn > 0 ? SIDES.toReversed() : SIDES)
      draw(legForm(figure, side, light, from, toes?.[side]), Owner.legs);
  }
  if (top ?? outfit.lower) {
    const chin = { x: body.face.x + body.face.width / 2, y: body.face.y + body.face.height };
    draw(
      trunkForm(figure, light, chin, !top || top.hem < MIDRIFF ? MIDRIFF : Level.bust + 0.04, onShoulders(outfit)),
      Owner.trunk,
    );
  }
  const behind = bothSides((side) => (staysBehind(figure, side) ? drawArm(side) : undefined));
  paintUnderlays(canvas, stage, undressed);
  const mattes = bothSides((side) => (staysBehind(figure, side) ? behind[side] : drawArm(side)));
  return { picture, mattes };
}
