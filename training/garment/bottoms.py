"""Trousers, shorts and skirts."""

import numpy as np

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
from garment.views import INSIDE, Random


def add_legs(drawing: Drawing, random: Random, top: Curve, bulge: float) -> None:
    """Hangs two legs from the right half of a waist line."""
    uniform = random.uniform
    half, level = top[-1]
    hip = np.array([half * uniform(1.08, 1.35), level + half * uniform(1.25, 1.9)])
    short = chance(random, 0.35)
    length = half * (uniform(0.2, 1.5) if short else uniform(2.6, 5.2))
    width = hip[0] * (
        uniform(0.8, 1.15) if short else uniform(0.38, 0.75) if chance(random, 0.65) else uniform(0.8, 1.2)
    )
    gap = uniform(0.1, 0.45) if short else uniform(-0.03, 0.25) if chance(random, 0.6) else uniform(0.25, 0.9)
    drawing.mark("crotch", (0, hip[1]))
    knee_in, cuffed = uniform(0, 0.15) * (not short), chance(random, 0.3)
    for side in random.permutation([-1, 1]):
        inner = np.array([gap * uniform(0.6, 1.3), hip[1] + length + uniform(-0.04, 0.04)])
        outer = inner + (width, -width * (inner[0] / length * 0.3 + uniform(0, 0.2 if short else 0.06)))
        outseam = join(
            bezier(top[-1], (hip[0], (level + hip[1]) / 2), (hip[0] + 0.03, min(hip[1], outer[1] - 0.1))),
            bezier((hip[0] + 0.03, min(hip[1], outer[1] - 0.1)), (hip + outer) / 2 - (knee_in, 0), outer, steps=26),
        )
        inseam = bezier(inner, (inner[0] / 2 + knee_in, hip[1] + length / 2), (0, hip[1]), steps=26)
        cuff = bezier(outer, (outer + inner) / 2 + (0, uniform(-0.05, 0.12)), inner)
        crease = uniform(0, 0.02)
        fly = path((-0.02, hip[1] - 0.05), top[0] - (0.02, 0))
        outline = join(top, ruffled(outseam, crease, random), cuff, ruffled(inseam, crease, random), fly)
        drawing.add(Piece(outline * (side, 1), shadow=uniform(0.1, 0.4), bulge=bulge))
        if cuffed:
            drawing.add(Piece(ribbon(cuff, 0.4) * (side, 1), cloth="trim", shadow=0.2, trimming=True))
        drawing.mark("hem_outer", outer * (side, 1))
        drawing.mark("hem_inner", inner * (side, 1))


def skirt_edge(random: Random, waist: np.ndarray, length: float) -> tuple[Curve, Curve]:
    """The right side of a skirt, and the right half of its hem."""
    uniform = random.uniform
    hip = waist[0] * uniform(1.15, 1.5)
    flare = hip * uniform(0.8, 1.05) if chance(random, 0.4) else hip + length * uniform(0.03, 0.3)
    corner = np.array([flare, waist[1] + length])
    side = bezier(
        waist, (hip, waist[1] + length * 0.15), (max(hip, flare * 0.85), waist[1] + length * 0.5), corner, steps=24
    )
    low = corner[1] + flare * uniform(0, 0.22)
    hem = bezier(corner, (flare * 0.6, low), (0, low), steps=24)
    return side, ruffled(hem, uniform(0, 0.05) * (flare > hip), random)


def add_pleats(drawing: Drawing, random: Random, side: Curve) -> None:
    if chance(random, 0.5):
        for share in np.linspace(-0.9, 0.9, random.integers(4, 18)):
            drawing.add(Seam(side[random.integers(6) :] * (share + random.normal(0, 0.03), 1), random.uniform(1, 3)))
    if chance(random, 0.25):
        for x, y in side[8::7]:
            drawing.add(Seam(ruffled(bezier((-x, y), (0, y + 0.2), (x, y), steps=30), 0.02, random), 2))


def draw_bottoms(random: Random, kind: str) -> Drawing:
    uniform = random.uniform
    drawing = Drawing(kind)
    dip, bulge = uniform(0, 0.28), uniform(0.2, 1)
    top = bezier((0, dip), (0.6, dip), (1, 0))
    if chance(random, 0.75):
        back = bezier((0, uniform(-0.18, dip * 0.3)), (0.6, -0.04), (0.99, 0))
        drawing.add(Piece(whole(join(back, top[::-1] + (0, 0.03))), INSIDE, "lining", uniform(0.55, 1)))
        drawing.add(Piece(box(-0.15, 0, uniform(-0.15, 0.2), 0.15), INSIDE, "label", trimming=True))
    if kind == "trousers":
        add_legs(drawing, random, top, bulge)
    else:
        side, hem = skirt_edge(random, top[-1], uniform(1.9, 5.5))
        drawing.add(Piece(whole(join(top, side, hem)), shadow=0.3, bulge=bulge))
        add_pleats(drawing, random, side)
    band = ribbon(join(top[:0:-1] * (-1, 1), top) * (1.1, 1), uniform(0.25, 0.6))
    drawing.add(Piece(band, cloth=pick(random, main=3, trim=1), shadow=0.25, trimming=True))
    if chance(random, 0.7 if kind == "trousers" else 0.25):
        drawing.add_pair(
            Seam(bezier((0.55, dip + 0.2), (0.6, 0.7), (1.08, 0.7)), 2), Seam(box(0.5, dip, 0.56, dip + 0.25))
        )
        drawing.add(Seam(bezier((0.18, dip + 0.2), (0.22, 1.1), (0, 1.15)), 1.5))
        drawing.add(Piece(oval((0, dip + 0.1), 0.05, 0.05), cloth="label", shadow=0.3))
    drawing.mark_pair("waist", top[-1])
    return drawing
