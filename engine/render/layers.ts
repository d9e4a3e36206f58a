import { Region } from '../body/body';
import { ArmLevel } from '../fit/figure/proportions';
import { layersOf } from '../fit/outfit';
import { LOWER_WEAR, UPPER_WEAR } from '../fit/worn';
import { SIDES, type Pair, type Side } from '../geometry/point';
import { smoothstep } from '../geometry/scalar';
import type { Box } from '../picture/raster';
import type { NewSkin } from './bare/skin';
import { ARM_OWNER, Owner } from './bare/skinMap';
import { castShadow, paint, restore, Surface, type Canvas } from './canvas';
import { drawPiece, type Piece } from './cloth/fabric';
import type { Sewn } from './cloth/sew';
import { boxAround, mapPatch, patchOf, soften, type Patch } from './patch';
import type { Stage } from './stage';
import type { Undressed } from './undress';

/** Lays things on the canvas one over another, each with its shadow. */
export class Layers {
  constructor(
    private readonly canvas: Canvas,
    private readonly stage: Stage,
    private readonly undressed: Undressed,
    private readonly newArms: Pair<NewSkin | undefined>,
  ) {}

  /** Hoods, and sleeves that pass behind the body. */
  drawBehind(): void {
    const { body, figure, outfit } = this.stage;
    const hoods = layersOf(outfit).flatMap(({ panels }) => panels.filter(({ role }) => role === 'back'));
    const sleeves = SIDES.flatMap((side) => (figure.arms[side].behind || figure.arms[side].far ? this.sleevesOn(side) : []));
    for (const panel of [...hoods, ...sleeves]) {
      const inFront = (index: number): number => {
        const region = body.regions.data[index] as Region;
        if (panel.role === 'back') return Number(this.canvas.surface.data[this.onCanvas(index)] !== Surface.far);
        return Number(panel.side && figure.arms[panel.side].behind && LOWER_WEAR.includes(region) && !this.undressed.off.data[index]);
      };
      drawPiece(this.canvas, this.stage.light, panel, this.matte(panel.coverage.box, inFront));
    }
  }

  /** Everything new but the sleeves, with the old tops that stay on laid back over new bottoms. */
  drawClothes(): void {
    const { body, outfit } = this.stage;
    for (const garment of layersOf(outfit)) {
      const panels = garment.panels.filter(({ role }) => role === 'front' || role === 'leg');
      // Halves of one garment must not shade each other along their seam.
      for (const { coverage } of panels) this.shade(coverage, 0.006, 0.34, Surface.real);
      for (const panel of panels) drawPiece(this.canvas, this.stage.light, panel);
      if (garment !== outfit.lower) continue;
      const staysOn = (index: number): boolean =>
        UPPER_WEAR.includes(body.regions.data[index] as Region) && !this.undressed.off.data[index];
      this.bringForward(
        this.matte(this.boxOf(panels), (index) => Number(staysOn(index))),
        0.006,
        0.34,
      );
    }
  }

  drawSticker(piece: Piece & { coverage: Patch }): void {
    this.shade(piece.coverage, 0.005, 0.28, Surface.real);
    drawPiece(this.canvas, this.stage.light, piece);
  }

  /** The arms that lie in front of the body, the farther one first, then the hands. */
  drawArms(): void {
    const { body, figure, sleeved } = this.stage;
    const order = SIDES.toSorted((a, b) => body.pose.wrist[b].z - body.pose.wrist[a].z);
    for (const side of order) {
      const { behind, far } = figure.arms[side];
 const [first, last] = [far ? ArmLevel.elbow + 0.02 : -1, behind ? ArmLevel.elbow - 0.02 : 1];
      const from = Math.max(ArmLevel.armpit, sleeved[side] - 0.03);
      const shows = (level: number): number =>
        smoothstep(-0.015, 0, level - Math.max(from, first)) * smoothstep(0.02, -0.02, level - last);
      this.bringForward(
        this.realArm(side, (level) => smoothstep(from - 0.015, from, level)),
        0.011,
        0.3,
      );
      const arm = this.newArms[side];
      if (arm) {
        const matte = mapPatch(arm.matte, (alpha, at) => alpha && alpha * shows(arm.levels.field.data[at]));
        this.shade(matte, 0.011, 0.3, Surface.drawn);
        paint(this.canvas, { ...arm, matte });
      }
      for (const sleeve of this.sleevesOn(side)) {
        const rows = sleeve.rows.filter(([{ level }]) => level > first && level < last);
        if (!behind && !far) this.shade(sleeve.coverage, 0.008, 0.36, Surface.real);
        drawPiece(this.canvas, this.stage.light, { ...sleeve, rows });
      }
    }
    for (const side of order) {
      if (sleeved[side] < ArmLevel.elbow && sleeved[order[1]] < ArmLevel.elbow) continue;
      restore(
        this.canvas,
        this.undressed.real,
        this.realArm(side, (level) => smoothstep(ArmLevel.wrist + 0.022, ArmLevel.wrist + 0.03, level)),
      );
    }
  }

  /** Bags, the head and the hair lie over all clothes. */
  drawBelongings(): void {
    const { body, skin, outfit } = this.stage;
    const box = this.boxOf(layersOf(outfit).flatMap(({ panels }) => panels));
    const over: number[] = [Region.bag, Region.scarf, Region.hat, Region.glasses];
    const isOver = (index: number): boolean =>
      skin.owners.data[index] === Owner.head ||
      (over.includes(body.regions.data[index]) && !this.undressed.off.data[index]);
    const solid = this.matte(box, (index) => Number(isOver(index)));
    const width = body.hair.width;
    this.bringForward(
      mapPatch(solid, (alpha, _, x, y) => Math.min(1, alpha + body.hair.data[y * width + x] / 255)),
      0.009,
      0.3,
    );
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

  private realArm(side: Side, share: (level: number) => number): Patch {
    const { figure, skin, photo } = this.stage;
    const { limb, fingertips } = figure.arms[side];
    const box = boxAround([...limb, fingertips], 0.08 * figure.stature, photo);
    return this.matte(box, (index) =>
      skin.owners.data[index] === ARM_OWNER[side] ? share(skin.levels.data[index]) : 0,
    );
  }

  private bringForward(matte: Patch, height: number, depth: number): void {
    this.shade(matte, height, depth, Surface.drawn);
    restore(this.canvas, this.undressed.real, matte);
  }

  /** `height` is how far the caster stands off what it shades, as a share of stature. */
  private shade(caster: Patch, height: number, depth: number, fallsOn: Surface): void {
    const softness = height * this.stage.figure.stature;
    const offset = { x: -0.5 * this.stage.light.side * softness, y: 0.6 * softness };
    castShadow(this.canvas, caster, { offset, softness, depth, fallsOn });
  }

  private matte(box: Box, value: (index: number) => number): Patch {
    const { width } = this.stage.photo;
    return soften(
      patchOf(box, (x, y) => value(y * width + x)),
      0.8,
    );
  }

  private boxOf(panels: Sewn[]): Box {
    const corners = [this.undressed.box, ...panels.map(({ coverage }) => coverage.box)].flatMap(
      ({ x, y, width, height }) => [
        { x, y },
        { x: x + width, y: y + height },
      ],
    );
    return boxAround(corners, 0, this.stage.photo);
  }

  private onCanvas(index: number): number {
    const { width } = this.stage.photo;
    const { zoom, picture } = this.canvas;
    return Math.floor(Math.floor(index / width) * zoom) * picture.width + Math.floor((index % width) * zoom);
  }
}
