"""What is sewn round a neck opening: bands, collars, lapels and hoods, and the back that shows through it."""

import numpy as np

from garment.drawing import Curve, Drawing, Piece, Seam, bezier, box, chance, join, oval, path, pick, ribbon, whole
from garment.views import FRONT, HOOD, INSIDE, Random


def front_line(random: Random, style: str, neck: np.ndarray) -> Curve:
    """The right half of the front's top edge, from the middle up to the neck point."""
    x, y = neck
    uniform = random.uniform
    if style in ("vee", "lapels", "open_collar"):
        depth = y + {"vee": uniform(0.5, 1.5), "lapels": uniform(1.0, 2.0), "open_collar": uniform(0.45, 0.9)}[style]
        return bezier((0, depth), (x * uniform(0.5, 0.9), (depth + y) * 0.53), neck)
    if style == "square":
        depth = y + uniform(0.5, 1.0)
        return path((0, depth + uniform(-0.03, 0.15)), (x * uniform(0.85, 1), depth), neck)
    depth = y + {"scoop": uniform(0.5, 1.05), "boat": uniform(0.12, 0.35)}.get(style, uniform(0.22, 0.48))
    return bezier((0, depth), (x * 0.55, depth), (x, y + (depth - y) * 0.6), neck)


def add_back(drawing: Drawing, random: Random, front: Curve, depth: float) -> None:
    """The inside of the back, from its own neckline at the given depth down to the front's."""
    neck = front[-1]
    edge = bezier((0, depth), (neck[0] * 0.7, depth), neck)
    outline = whole(join(edge, front[::-1] + (0.02, 0.02)))
    drawing.add(Piece(outline, INSIDE, "lining", random.uniform(0.68, 1.05)))
    if chance(random, 0.75):
        band = ribbon(join(edge[:0:-1] * (-1, 1), edge), random.uniform(0.08, 0.26))
        drawing.add(Piece(band, INSIDE, "trim", random.uniform(0.85, 1), 0.2, trimming=True))
    if chance(random, 0.7):
        half, top = random.uniform(0.05, 0.16), depth + random.uniform(0.08, 0.18)
        drawing.add(Piece(box(-half, top, half, top + random.uniform(0.05, 0.16)), INSIDE, "label", trimming=True))


def add_collar(drawing: Drawing, random: Random, front: Curve, lapels: bool) -> None:
    uniform = random.uniform
    x, depth = front[-1, 0], front[0, 1]
    top = np.array([x * uniform(0.72, 0.95), -uniform(0.1, 0.3)])
    stand = join(bezier((0, top[1] + uniform(-0.04, 0.06)), top), path(top, (x, 0.08), (0, 0.1)))
    drawing.add(Piece(whole(stand), INSIDE, "trim", uniform(0.75, 1), 0.2))
    meet = (0.01, depth) if depth < 0.5 else front[7 if lapels else 5]
    tip = (x * uniform(0.8, 1.5), meet[1] + uniform(-0.1 if lapels else 0.05, 0.3))
    fold = bezier(meet, (top[0] * 0.9, meet[1] * 0.4), top)
    flap = join(fold, path(top, (x + uniform(0.08, 0.2), 0.07), tip, meet))
    if lapels:
        wing = path(front[0], (x + uniform(0.15, 0.45), meet[1] - uniform(0, 0.3)), meet, front[0])
        drawing.add_pair(Piece(wing, shadow=uniform(0.2, 0.5)))
    drawing.add_pair(Piece(flap, FRONT, "trim", uniform(0.95, 1.08), uniform(0.2, 0.6), 0.3))


def add_turtleneck(drawing: Drawing, random: Random, front: Curve) -> None:
    x, top = front[-1, 0], -random.uniform(0.08, 0.5)
    rim, dip = x * random.uniform(0.8, 1.05), random.uniform(0.02, 0.14)
    drawing.add(Piece(oval((0, top), rim, dip * 0.5), INSIDE, "trim", random.uniform(0.5, 0.85)))
    drawing.add(Piece(oval((0, top + dip), rim * 0.85, dip), INSIDE, "trim", random.uniform(0.5, 0.85)))
    tube = join(bezier((0, top + dip), (rim * 0.8, top + dip), (rim, top)), front[::-1] + (0.01, 0.02))
    drawing.add(Piece(whole(tube), FRONT, "trim", 1, random.uniform(0.05, 0.3), 0.6))


def add_hood(drawing: Drawing, random: Random, front: Curve) -> None:
    uniform = random.uniform
    height = uniform(0.9, 1.5) if chance(random, 0.5) else uniform(0.35, 0.8)
    wide, chin = uniform(0.55, 0.85), front[0, 1] + 0.04
    shell = bezier((0, -height), (wide, -height), (wide * 1.25, -height * 0.1), (front[-1, 0] + 0.12, 0.12))
    drawing.add(Piece(whole(join(shell, path(shell[-1], (0, 0.1)))), HOOD, shadow=0.3, bulge=1))
    drawing.add(Piece(whole(join(path((0, 0.03), shell[-1]), front[::-1] + (0.1, 0.08))), bulge=0.4))
    brow = -height * uniform(0.55, 0.9)
    opening = bezier((0, brow), (wide * uniform(0.6, 0.9), brow), (wide * uniform(0.6, 1), 0), (0, chin - 0.05))
    drawing.add(Piece(whole(opening), INSIDE, "lining", uniform(0.45, 0.9), 0.15, -0.8))
    drawing.add_pair(Seam(front + (0.1, 0.08), 2))
    if chance(random, 0.7):
        cord = bezier((0.14, chin), (uniform(0.1, 0.3), 0.9), (0.18, uniform(1, 1.6)))
        drawing.add_pair(Piece(ribbon(cord, 0.035), cloth=pick(random, trim=1, label=1), shadow=0.3))


def finish_neck(drawing: Drawing, random: Random, style: str, front: Curve) -> None:
    if style in ("collar", "open_collar", "lapels"):
        add_collar(drawing, random, front, style == "lapels")
    elif style == "turtle":
        add_turtleneck(drawing, random, front)
    elif style == "hood":
        add_hood(drawing, random, front)
    elif chance(random, 0.8):
        band = ribbon(join(front[:0:-1] * (-1, 1), front), random.uniform(0.06, 0.26))
        drawing.add(Piece(band, cloth="trim", shadow=0.15, trimming=True))


def add_bow(drawing: Drawing, random: Random, level: float) -> None:
    cloth, wide = pick(random, main=1, label=2), random.uniform(0.08, 0.25)
    tail = bezier((0, level), (0.2, level + 0.3), (random.uniform(0.05, 0.3), level + random.uniform(0.6, 1.6)))
    loop = oval((0.2, level + 0.1), 0.22, wide)
    drawing.add_pair(Piece(ribbon(tail, wide), cloth=cloth, shadow=0.3), Piece(loop, cloth=cloth, shadow=0.3, bulge=1))
