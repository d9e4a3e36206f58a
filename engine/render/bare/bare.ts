import { Region } from '../../body/body';
import { ArmLevel, Level } from '../../fit/figure/proportions';
import { bothSides, dot, SIDES, subtract, type Pair } from '../../geometry/point';
import { smoothstep } from '../../geometry/scalar';
import { paint, type Canvas } from '../canvas';
import type { Stage } from '../stage';
import type { Undressed } from '../undress';
import { armForm, armShare, legForm, trunkForm } from './anatomy';
import { newSkin, skinTone, type NewSkin, type SkinRequest } from './skin';
import { ARM_OWNER, Owner } from './skinMap';
import { paintUnderlays } from './underlay';

/** New skin starts this far up inside a sleeve or hem. */
const OVERLAP = 0.04;

/** Draws the body where the old clothes hid it and the new ones will not. Gives the arms, to be drawn again in front. */
export function paintBareBody(canvas: Canvas, stage: Stage, undressed: Undressed): Pair<NewSkin | undefined> {
  const { body, figure, light, outfit, replaced, sleeved, hemmed } = stage;
  const tone = skinTone(stage);
  const draw = (request: SkinRequest): NewSkin | undefined => {
    const skin = newSkin(stage, undressed, tone, request);
    if (skin) paint(canvas, skin);
    return skin;
  };

  if (replaced.includes(Region.trousers) && hemmed < Level.ankle + OVERLAP) {
    for (const side of figure.turn > 0 ? SIDES.toReversed() : SIDES) {
      const share: SkinRequest['share'] = ({ level }) => Number(level > Math.max(hemmed - 1.5 * OVERLAP, Level.crotch));
      draw({ form: legForm(figure, side, light), joins: [Owner.legs], share });
    }
  }
  const top = outfit.upper ?? outfit.outer;
  if (top) {
    const chin = { x: body.face.x + body.face.width / 2, y: body.face.y + body.face.height };
    const lowest = top.hem < 0.3 ? 0.3 : Level.bust + 0.04;
    draw({ form: trunkForm(figure, light, chin, lowest, 0.004), joins: [Owner.trunk], share: () => 1 });
  }
  paintUnderlays(canvas, stage, undressed);

  return bothSides((side) => {
    if (!top) return undefined;
    const [root] = figure.arms[side].limb;
    const from = top.clothing.bodice?.neck ? sleeved[side] - OVERLAP : -1;
    const share: SkinRequest['share'] = (touch, x, y) => {
      const towardsChest = touch.level < ArmLevel.elbow && dot(subtract({ x, y }, root), root.outward) < 0;
      return smoothstep(from - 0.002, from, touch.level) * armShare(touch, towardsChest, figure.stature);
    };
    return draw({ form: armForm(figure, side, light), joins: [ARM_OWNER[side]], share });
  });
}
