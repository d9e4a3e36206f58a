"""Tops, outerwear, dresses and jumpsuits."""

from dataclasses import dataclass, replace

import numpy as np

from garment.bottoms import add_legs, add_pleats, skirt_edge
from garment.drawing import (
    Curve,
    Drawing,
    Piece,
    Seam,
    bezier,
    box,
    chance,
    join,
    oval,
    path,
    pick,
    ribbon,
    ruffled,
    whole,
)
from garment.necklines import add_back, add_bow, finish_neck, front_line
from garment.sleeves import add_sleeves, cut_sleeve
from garment.views import FRONT, INSIDE, Random


@dataclass
class Yoke:
    """The right half of a bodice above the armpit."""

    style: str
    neckline: Curve
    armhole: Curve
    back_depth: float | None

    def edge(self) -> Curve:
        return join(self.neckline, path(self.neckline[-1], self.armhole[0]), self.armhole)


def cut_yoke(random: Random, kind: str, sleeves: str) -> Yoke:
    uniform = random.uniform
    armpit = np.array([uniform(0.86, 1.04), uniform(1.05, 1.45)])
    if sleeves in ("strapless", "off_shoulder"):
        corner = np.array([armpit[0] + 0.03, armpit[1] - (uniform(0.3, 0.55) if sleeves == "off_shoulder" else 0.06)])
        line = bezier((0, corner[1] + uniform(-0.05, 0.25)), (0.5, corner[1] - uniform(-0.1, 0.3)), corner)
        return Yoke("bare", line, path(corner, armpit), corner[1] - uniform(0, 0.15) if chance(random, 0.5) else None)
    if sleeves == "straps":
        neck, width, apex = np.array([uniform(0.42, 0.72), 0.05]), uniform(0.03, 0.13), uniform(0.5, 0.95)
        foot = np.array([neck[0] + uniform(-0.08, 0.06), apex])
        dip = apex + uniform(0.05, 0.6)
        line = join(bezier((0, dip), (foot[0] * 0.6, uniform(apex + 0.1, dip + 0.05)), foot), path(foot, neck))
        hole = join(
            path(neck + (width, 0.01), foot + (width, 0)),
            bezier(foot + (width, 0), (foot[0] + 0.15, armpit[1]), armpit),
        )
        return Yoke("straps", line, hole, uniform(apex - 0.1, dip) if chance(random, 0.7) else None)
    if kind == "outerwear":
        style = pick(random, lapels=3, collar=2, open_collar=1, hood=3, turtle=1.5, vee=3, crew=1)
    else:
        style = pick(
            random, crew=7, scoop=3, vee=3, boat=1, square=1, collar=2, open_collar=1.5, turtle=2, hood=kind == "top"
        )
    wide = style in ("scoop", "boat", "square") or (style == "vee" and chance(random, 0.5))
    neck = np.array([uniform(0.48, 0.7) if wide else uniform(0.32, 0.48), 0])
    x = uniform(neck[0] + 0.1, 1) if sleeves == "none" else armpit[0] + uniform(-0.03, 0.1)
    shoulder = np.array([x, (x - neck[0]) * uniform(0.22, 0.55)])
    scoop = min(x, armpit[0]) - uniform(0, 0.2 if sleeves == "none" else 0.1)
    hole = bezier(shoulder, (scoop, armpit[1] * 0.5), (scoop, armpit[1] * 0.9), armpit)
    line = front_line(random, style, neck)
    low_back = wide and chance(random, 0.25)
    return Yoke(style, line, hole, line[0, 1] * uniform(0.4, 0.9) if low_back else uniform(0.0, 0.13))


def cut_body(random: Random, kind: str, armpit: np.ndarray) -> tuple[Curve, Curve]:
    """The right side from the armpit down, and the right half of the hem."""
    uniform = random.uniform
    fitted = kind in ("dress", "jumpsuit") or chance(random, 0.45)
    waist = np.array([armpit[0] * (uniform(0.7, 0.95) if fitted else uniform(0.95, 1.1)), uniform(1.9, 2.4)])
    upper = bezier(armpit, (armpit[0], 1.6), (waist[0], waist[1] - 0.3), waist)
    if kind == "dress":
        side, hem = skirt_edge(random, waist, uniform(1.9, 5.2))
        return join(upper, side), hem
    coat = kind == "outerwear" and chance(random, 0.3)
    length = 0.05 if kind == "jumpsuit" else uniform(1.5, 3.4) if coat else uniform(0.05, 1.4)
    corner = waist + (min(length, 1.5) * uniform(0.05 if fitted else -0.08, 0.25), length)
    low = corner[1] + uniform(-0.03, 0.3 if chance(random, 0.3) else 0.1)
    hem = ruffled(bezier(corner, (corner[0] * 0.6, low), (0, low)), uniform(0, 0.02), random)
    return join(upper, ruffled(bezier(waist, (waist[0], waist[1] + length / 3), corner), uniform(0, 0.02), random)), hem


def add_trimmings(drawing: Drawing, random: Random, yoke: Yoke, side: Curve, hem: Curve) -> None:
    uniform = random.uniform
    outer = drawing.kind == "outerwear"
    top, bottom = yoke.neckline[0, 1], hem[-1, 1]
    if chance(random, 0.15):
        level = uniform(0.5, 2)
        drawing.add(Piece(box(-2, level, 2, level + uniform(0.2, 3)), cloth="second", trimming=True))
    if not outer and chance(random, 0.5):
        drawing.add(
            Piece(
                oval((0, top + 1.25), uniform(0.55, 0.8), uniform(0.8, 1.15), 4),
                cloth="print",
                trimming=True,
            )
        )
    if chance(random, 0.3):
        drawing.add(
            Piece(
                ribbon(join(hem, hem[-2::-1] * (-1, 1)), uniform(0.15, 0.55)), cloth="trim", shadow=0.15, trimming=True
            )
        )
    if outer or "collar" in yoke.style or chance(random, 0.12):
        end = bottom if outer or chance(random, 0.65) else top + 0.7
        drawing.add(Piece(box(-0.06, top, 0.06, end), cloth=pick(random, main=2, trim=1), shadow=0.3, trimming=True))
        for y in np.arange(top + 0.12, end, uniform(0.3, 0.6)) if chance(random, 0.7) else ():
            drawing.add(Piece(oval((0, y), 0.035, 0.035), cloth="label", shadow=0.3, trimming=True))
    if chance(random, 0.6 if outer else 0.12):
        level = uniform(0.8, 2.4)
        drawing.add_pair(Piece(box(0.3, level, 0.72, level + uniform(0.1, 0.5)), shadow=0.35, trimming=True))
    if outer and chance(random, 0.25):
        drawing.add(
            *(Seam(bezier((-1.6, y), (0, y + 0.1), (1.6, y)), 3) for y in np.arange(0.5, bottom, uniform(0.25, 0.5)))
        )
    if drawing.kind == "dress":
        add_pleats(drawing, random, side[14:])
    if drawing.kind in ("dress", "jumpsuit") and chance(random, 0.5):
        drawing.add(
            Piece(box(-2, side[13, 1] - uniform(0.04, 0.2), 2, side[13, 1]), cloth="trim", shadow=0.3, trimming=True)
        )
    if outer and chance(random, 0.35):
        gap = bezier((0.03, top - 0.15), (uniform(0.05, 0.4), top + 0.5), (uniform(0.08, 0.45), bottom - 0.03))
        drawing.add(Piece(whole(gap), INSIDE, "lining", uniform(0.45, 0.95), 0.2, -0.8))


def draw_bodice(random: Random, kind: str) -> Drawing:
    uniform = random.uniform
    drawing = Drawing(kind)
    if kind == "outerwear":
        sleeves = pick(random, long=12, three_quarter=1, none=1)
    else:
        sleeves = pick(
            random,
            long=6,
            three_quarter=2,
            elbow=1.5,
            short=5,
            cap=1.7,
            none=3.5,
            straps=2,
            strapless=0.6,
            off_shoulder=0.6,
        )
    yoke = cut_yoke(random, kind, sleeves)
    side, hem = cut_body(random, kind, yoke.armhole[-1])
    hanging = chance(random, 0.65)
    bulge = uniform(0.4, 1.1) if hanging else uniform(0.1, 0.5)
    if yoke.back_depth is not None:
        add_back(drawing, random, yoke.neckline[:14], yoke.back_depth)
    if sleeves == "none" and chance(random, 0.4):
        back_hole = bezier(yoke.armhole[0], (yoke.armhole[7, 0] + uniform(0.05, 0.25), 0.8), yoke.armhole[-1])
        drawing.add_pair(Piece(join(back_hole, yoke.armhole[::-1] - (0.02, 0)), INSIDE, "lining", uniform(0.6, 0.95)))
    if kind != "jumpsuit" and chance(random, 0.15):
        tail = bezier(hem[0], hem[7] + (0, 0.2), hem[-1] + (0, uniform(0.08, 0.3)))
        drawing.add(Piece(whole(join(hem[::-1] - (0, 0.05), tail)), INSIDE, "lining", uniform(0.55, 0.9)))

    length = pick(random, short=1, elbow=1, long=1) if sleeves == "off_shoulder" else sleeves
    cut = None if sleeves in ("none", "straps", "strapless") else cut_sleeve(random, length, hanging)
    behind = cut is not None and cut.bend + cut.angle > -0.03 and chance(random, 0.6)
    if cut and behind:
        add_sleeves(drawing, random, cut, yoke.armhole, bulge)
    if kind == "jumpsuit":
        add_legs(drawing, random, bezier((0, hem[0, 1] - 0.1), hem[0] - (0, 0.1)), bulge)
    drawing.add(Piece(whole(join(yoke.edge(), side, hem)), FRONT, shadow=uniform(0.02, 0.5), bulge=bulge))
    add_trimmings(drawing, random, yoke, side, hem)
    if cut and not behind:
        add_sleeves(drawing, random, cut, yoke.armhole, bulge)
    if cut and chance(random, 0.12):
        drawing.add_pair(Seam(bezier(yoke.neckline[-3], (0.75, 0.6), yoke.armhole[-1]), 1.5))
    if yoke.style != "bare":
        drawing.mark_pair("neck", yoke.neckline[-1])
    if yoke.style not in ("bare", "straps"):
        finish_neck(drawing, random, yoke.style, yoke.neckline)
    if chance(random, 0.07):
        add_bow(drawing, random, yoke.neckline[0, 1])
    if chance(random, 0.13):
        # As cut from a photo of its wearer, whose body hid the inside.
        drawing.layers = [
            replace(layer, cloth="hole") if isinstance(layer, Piece) and layer.part == INSIDE else layer
            for layer in drawing.layers
        ]
    drawing.mark_pair("shoulder", yoke.armhole[0])
    drawing.mark_pair("armpit", yoke.armhole[-1])
    return drawing
