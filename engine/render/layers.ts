import { Region } from '../body/body';
import { ArmLevel } from '../fit/figure/proportions';
import { rowAt } from '../fit/figure/trunk';
import { layersOf } from '../fit/outfit';
import { hemOf, LOWER_WEAR, UPPER_WEAR } from '../fit/worn';
import { SIDES, type Side } from '../geometry/point';
import { clamp, smoothstep } from '../geometry/scalar';
import type { Mask } from '../picture/raster';
import { runsWith, type Run } from '../picture/runs';
import type { BareArms } from './bare/bare';
import { ARM_OWNER, LEVEL_STEPS } from './bare/skinMap';
import { restore, Surface, type Canvas } from './canvas';
import { drawPiece } from './cloth/draw';
import type { Piece } from './cloth/fabric';
import type { Sewn } from './cloth/sew';
import { keepOverClothes, staysBehind } from './depth';
import { evenHem, matteOf, smoothed, tableOf } from './matte';
import { boxAround, cornersOf, overlapOf, patchOf, unionOf, valueAt, type Patch } from './patch';
import { castShadow, SHADOW_REACH } from './shadow';
import type { Stage } from './stage';
import type { Undressed } from './undress';

/** How far something stands off what is under it, as a share of stature, and how dark its shadow is. */
type Standoff = [height: number, depth: number];

const STANDOFF = {
  cloth: [0.006, 0.34],
  hem: [0.011, 0.46],
  sleeve: [0.008, 0.36],
  arm: [0.011, 0.32],
  belonging: [0.009, 0.3],
} satisfies Record<string, Standoff>;

/** Past this ArmLevel, skin is the hand's and no sleeve covers it. */
const HAND = ArmLevel.wrist + 0.026;

const UNLESS_SET = tableOf((byte) => Number(byte === 0));

/** Lays things on the canvas one over another, each with its shadow. */
export class Layers {
  constructor(
    private readonly canvas: Canvas,
    private readonly stage: Stage,
    private readonly undressed: Undressed,
    private readonly arms: BareArms,
  ) {}

  /** Hoods, and sleeves that pass behind the body. */
  drawBehind(): void {
    const { figure, outfit, light, sleeved } = this.stage;
    for (const hood of layersOf(outfit).flatMap(({ panels }) => panels.filter(({ role }) => role === 'back'))) {
      drawPiece(this.canvas, light, hood, true);
    }
    for (const side of SIDES) {
      const sleeves = staysBehind(figure, side) || figure.arms[side].far ? this.sleevesOn(side) : [];
      for (const sleeve of sleeves) drawPiece(this.canvas, light, sleeve);
      if (staysBehind(figure, side) && sleeved[side] > ArmLevel.elbow)
        this.bringForward(this.kept(LOWER_WEAR), STANDOFF.cloth);
    }
  }

  /** Everything new but the sleeves, with the old tops that stay on laid back over new bottoms. */
  drawClothes(): void {
    const { outfit, light } = this.stage;
    for (const garment of layersOf(outfit)) {
      const panels = garment.panels.filter(({ role }) => role === 'front' || role === 'leg');
      // Halves of one garment must not shade each other along their seam.
      for (const { coverage } of panels) this.shade(coverage, STANDOFF.hem, Surface.real);
      for (const panel of panels) drawPiece(this.canvas, light, panel);
      if (garment === outfit.lower && !outfit.upper) this.untuck(panels);
    }
  }

  drawSticker(piece: Piece & { coverage: Patch }): void {
    this.shade(piece.coverage, STANDOFF.cloth, Surface.real);
    drawPiece(this.canvas, this.stage.light, piece);
  }

  /** The arms that lie in front of the body, the farther one first, then bare forearms and hands over any sleeve. */
  drawArms(): void {
    const { body, figure, outfit, sleeved, emerges, light } = this.stage;
    const order = SIDES.toSorted((a, b) => body.pose.wrist[b].z - body.pose.wrist[a].z);
    for (const side of order) {
      const { far } = figure.arms[side];
      this.drawBareArm(side);

      const inFront = staysBehind(figure, side) ? emerges[side] : far ? ArmLevel.elbow + 0.02 : -Infinity;
      for (const sleeve of this.sleevesOn(side)) {
        if (inFront < 0) this.shade(sleeve.caster, STANDOFF.sleeve, Surface.real);
        if (inFront < sleeved[side] && (!staysBehind(figure, side) || outfit.takesOff.includes(Region.trousers)))
          drawPiece(this.canvas, light, { ...sleeve, rows: sleeve.rows.filter(([{ level }]) => level > inFront) });
      }
    }
    for (const side of Math.max(sleeved.left, sleeved.right) > 0 ? order : []) {
      const forearm = this.realArm(
        side,
        Math.max(clamp(sleeved[side] + 0.04, ArmLevel.elbow + 0.03, HAND), emerges[side]),
      );
      if (forearm) restore(this.canvas, this.arms.picture, forearm);
    }
  }

  /** Bags, the head and the hair lie over all clothes. */
  drawBelongings(): void {
    this.bringForward(this.kept([Region.bag, Region.scarf, Region.hat, Region.glasses]), STANDOFF.belonging);
    this.bringForward(this.stage.head, STANDOFF.belonging);
  }

  /** Brings an arm, real and new, out over the clothes on the trunk. */
  private drawBareArm(side: Side): void {
    const { emerges, sleeved, photo } = this.stage;
    if (emerges[side] === Infinity) return;
    const real = this.realArm(side, Math.max(0.02, sleeved[side] - 0.02));
    const parts = [real, this.arms.mattes[side]].filter((part) => part !== undefined);
    if (!parts.length) return;
    const matte = unionOf(parts, photo);
    keepOverClothes(this.stage, side, matte);
    this.shade(matte, STANDOFF.arm, Surface.newCloth);
    restore(this.canvas, this.arms.picture, matte);
  }

  /** Lays an old top back over new bottoms, and the scene over any of them that sticks out beside it. */
  private untuck(bottoms: Sewn[]): void {
    const { body, figure, photo } = this.stage;
    const hem = rowAt(figure.trunk, (hemOf(body, figure, UPPER_WEAR) ?? 0) - 0.008).centre.y;
    const around = boxAround(
      bottoms.flatMap(({ coverage }) => cornersOf(coverage.box)),
      SHADOW_REACH * STANDOFF.hem[0] * figure.stature,
      photo,
    );
    const above = overlapOf(around, { ...around, height: Math.round(hem - around.y) });
    const isScene = (x: number, y: number): boolean =>
      body.regions.data[y * photo.width + x] === Region.background &&
      (valueAt(this.undressed.distance, x, y) || Infinity) > 0.008 * figure.stature;
    if (above)
      restore(
        this.canvas,
        this.undressed.real,
        patchOf(above, (x, y) => Number(isScene(x, y))),
      );
    const top = this.kept(UPPER_WEAR);
    if (top) evenHem(top, this.undressed.distance, figure.stature);
    this.bringForward(top, STANDOFF.hem);
  }

  /** Only the outermost sleeve is drawn, unless the one inside it is longer. */
  private sleevesOn(side: Side): Sewn[] {
    const garments = layersOf(this.stage.outfit);
    return garments
      .filter(({ cuffs }, at) =>
        garments.slice(at + 1).every((outer) => (outer.cuffs[side] ?? -1) < (cuffs[side] ?? -1)),
      )
      .flatMap(({ panels }) => panels.filter((panel) => panel.role === 'sleeve' && panel.side === side));
  }

  private realArm(side: Side, from: number): Patch | undefined {
    const shares = tableOf((step) => smoothstep(from - 0.008, from, step / LEVEL_STEPS));
    return this.matte(runsWith(this.stage.runs.owners, [ARM_OWNER[side]]), this.stage.skin.levels, shares);
  }

  private kept(regions: Region[]): Patch | undefined {
    return this.matte(runsWith(this.stage.runs.regions, regions), this.undressed.off, UNLESS_SET);
  }

  private matte(runs: Run[], values: Mask, shares: Float32Array): Patch | undefined {
    const matte = matteOf(runs, values, shares);
    return matte && smoothed(matte);
  }

  private bringForward(matte: Patch | undefined, standoff: Standoff, shades: Surface = Surface.drawn): void {
    if (!matte) return;
    this.shade(matte, standoff, shades);
    restore(this.canvas, this.undressed.real, matte);
  }

  private shade(caster: Patch, [height, depth]: Standoff, fallsOn: Surface): void {
    const softness = height * this.stage.figure.stature;
    const offset = { x: -0.5 * this.stage.light.side * softness, y: 0.6 * softness };
    castShadow(this.canvas, caster, { offset, softness, depth, fallsOn });
  }
}
