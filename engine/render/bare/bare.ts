import { Region } from '../../body/body';
import { Level } from '../../fit/figure/proportions';
import { layersOf } from '../../fit/outfit';
import { bothSides, SIDES, type Pair } from '../../geometry/point';
import { paint, type Canvas } from '../canvas';
import { onShoulders, type Stage } from '../stage';
import type { Undressed } from '../undress';
import type { Form } from './form';
import { armForm, legForm } from './limbs';
import { newSkin, type NewSkin } from './skin';
import { ARM_OWNER, Owner } from './skinMap';
import { trunkForm } from './trunk';
import { paintUnderlays } from './underlay';

/** New skin starts this far up inside a sleeve or hem. */
const OVERLAP = 0.045;
/** A top that ends above this shows the waist. */
const MIDRIFF = 0.3;

/** Draws the body where the old clothes hid it and the new ones will not. Gives the arms, to be drawn again in front. */
export function paintBareBody(canvas: Canvas, stage: Stage, undressed: Undressed): Pair<NewSkin | undefined> {
  const { body, figure, light, outfit, replaced, sleeved, hemmed } = stage;
  const panels = layersOf(outfit).flatMap((garment) => garment.panels);
  const draw = (form: Form, owner: number, clothes = panels): NewSkin | undefined => {
    const skin = newSkin(stage, undressed, form, owner, clothes);
    if (!skin) return undefined;
    paint(canvas, skin);
    // Real arms are brought to the front again later, and must come with their blend into the new skin.
    if (owner !== Owner.trunk && owner !== Owner.legs) paint({ ...canvas, picture: undressed.real }, skin);
    return skin;
  };

  if (replaced.includes(Region.trousers) || replaced.includes(Region.shoes)) {
    const from = Math.max(hemmed - 1.5 * OVERLAP, Level.crotch);
    const toes = replaced.includes(Region.shoes) ? undefined : body.pose.toe;
    for (const side of figure.turn > 0 ? SIDES.toReversed() : SIDES)
      draw(legForm(figure, side, light, from, toes?.[side]), Owner.legs);
  }
  const top = outfit.upper ?? outfit.outer;
  if (top ?? outfit.lower) {
    const chin = { x: body.face.x + body.face.width / 2, y: body.face.y + body.face.height };
    draw(
      trunkForm(figure, light, chin, !top || top.hem < MIDRIFF ? MIDRIFF : Level.bust + 0.04, onShoulders(outfit)),
      Owner.trunk,
    );
  }
  paintUnderlays(canvas, stage, undressed);

  return bothSides((side) => {
    if (!top) return undefined;
    const from = top.clothing.bodice?.neck ? sleeved[side] - OVERLAP : -1;
    return draw(
      armForm(figure, side, light, from, Math.max(sleeved[side] - 0.012, stage.emerges[side])),
      ARM_OWNER[side],
      panels.filter((panel) => panel.role === 'sleeve' && panel.side === side),
    );
  });
}
