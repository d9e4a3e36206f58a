"""Drawn things that the photo sets lack: glasses, bags, belts, ties, scarves, underwear, and objects nobody wears."""

from collections.abc import Callable

import numpy as np

from garment.drawing import Drawing, Piece, Seam, bezier, box, chance, join, oval, path, pick, ribbon, whole
from garment.views import Random


def draw_glasses(drawing: Drawing, random: Random) -> None:
    uniform = random.uniform
    rim, tall, square = uniform(0.1, 0.32) ** 2, uniform(0.28, 0.44), uniform(1, 2)
    frame, yaw = pick(random, metal=1, label=2), uniform(-1, 1) * chance(random, 0.6)
    lens = pick(random, lens=1, glass=1)
    for side in (-1, 1):
        ear = np.array([side * uniform(0.55, 0.8) + yaw, -0.2 - abs(yaw) * 0.5])
        temple = join(path((side * 1.02, -tall * 0.5), ear), bezier(ear, ear + (yaw * 0.2, 0), ear + (yaw * 0.35, 0.3)))
        drawing.add(Piece(ribbon(temple, rim * 1.2), cloth=frame, bulge=0.5))
    drawing.add(Piece(ribbon(bezier((-0.16, -0.1), (0, -0.2), (0.16, -0.1)), rim * 1.4), cloth=frame))
    for grow, cloth in ((rim, frame), (0, lens)):
        ring = oval((0, 0), 0.44 + grow, tall + grow, square)
        drawing.add_pair(
            Piece(ring * (1 - 0.25 * ring[:, 1:] * (1, 0)) + (0.56, 0), cloth=cloth, bulge=0.6 * (cloth != "glass"))
        )
    slant = np.array([[1, -yaw * 0.25], [0, 1]])
    drawing.layers = drawing.moved(lambda curve: curve @ slant).layers


def draw_bag(drawing: Drawing, random: Random) -> None:
    uniform = random.uniform
    top, tall, grip, rise = uniform(0.7, 1.15), uniform(1.1, 2.2), uniform(0.3, 0.7), uniform(0.6, 2.4)
    strap, handle = uniform(0.04, 0.12), bezier((-grip, 0.3), (-grip, -rise), (grip, -rise), (grip, 0.3), steps=30)
    drawing.add(Piece(ribbon(handle + (uniform(0, 0.15), 0), strap), cloth="trim", tone=0.8))
    body = join(bezier((0, uniform(-0.1, 0.15)), (top, 0)), bezier((top, 0), (1.1, tall), (1.05, tall), (0, tall)))
    drawing.add(Piece(whole(body), bulge=1.2), Seam(whole(body) * 0.94 + (0, 0.04), 2))
    if chance(random, 0.5):
        drawing.add(Piece(oval((0, 0), top * 1.1, tall * 0.55, 3), shadow=0.6, bulge=0.5, trimming=True))
        drawing.add(Piece(oval((0, tall * 0.52), 0.13, 0.1, uniform(1, 4)), cloth="metal", shadow=0.5))
    else:
        drawing.add(Piece(ribbon(handle, strap), cloth="trim", shadow=0.5, bulge=0.5))
        drawing.add_pair(Piece(oval((grip, 0.3), 0.06, 0.06), cloth="metal"))


def draw_belt(drawing: Drawing, random: Random) -> None:
    uniform = random.uniform
    wide, depth, at = uniform(0.14, 0.5), uniform(0.1, 0.45), uniform(-0.5, 0.5)
    if chance(random, 0.7):
        loop = oval((0, 0), 1, depth)
        for size in np.linspace(1, 0.6, random.integers(1, 4)):
            drawing.add(
                Piece(join(loop[20:] * size, loop[:19:-1] * size + (0, wide)), cloth="lining", tone=0.8, shadow=0.4)
            )
        drawing.add(Piece(join(loop[:20], loop[19::-1] + (0, wide)), shadow=0.4, bulge=0.6))
        level = depth * np.sqrt(1 - at**2) + wide / 2
    else:
        wide, at, level = wide * 0.4, -1, wide * 0.2
        drawing.add(Piece(oval((0, level), 1, wide / 2, 8), bulge=0.5))
    for step in range(5):
        drawing.add(Piece(oval((at + wide * (1.2 + step * 0.4), level), 0.015, 0.015), cloth="lens", trimming=True))
    square = uniform(1, 4)
    drawing.add(Piece(oval((at, level), wide * 0.75, wide * 0.68, square), cloth="metal", shadow=0.5, bulge=1))
    drawing.add(Piece(oval((at, level), wide * 0.58, wide * 0.5, square)))
    drawing.add(Piece(oval((at, level), wide * 0.65, wide * 0.06), cloth="metal", shadow=0.4))


def draw_tie(drawing: Drawing, random: Random) -> None:
    uniform = random.uniform
    length, wide, lean = uniform(2.5, 7), uniform(0.3, 0.5), uniform(0.03, 0.2)
    blade = whole(path((0, 0), (0.15, 0), (wide, length), (0, length + wide)))
    knotted = chance(random, 0.45)
    drawing.add(Piece(blade * (0.55, uniform(0.7, 1)) @ np.array([[1, 0], [lean * (not knotted), 1]]), tone=0.9))
    drawing.add(Piece(blade, shadow=0.4, bulge=0.5))
    if knotted:
        drawing.add(Piece(ribbon(oval((0, -0.6), 0.5, 0.35), 0.14), tone=0.85))
        drawing.add(Piece(whole(path((0, -0.4), (0.3, -0.4), (0.14, 0.1), (0, 0.1))), shadow=0.6, bulge=1))


def draw_scarf(drawing: Drawing, random: Random) -> None:
    uniform = random.uniform
    wide, fringed = uniform(0.6, 1.1), chance(random, 0.7)
    for side in (-1, 1):
        end = np.array([side * uniform(0.2, 0.6), uniform(2.8, 4.5)])
        tail = bezier((0, -0.5), (side * 1.1, -0.5), (side * uniform(-0.2, 0.5), 1.2), end, steps=30)
        drawing.add(Piece(ribbon(tail, wide * np.linspace(0.5, 1, 30)), shadow=0.5, bulge=0.8))
        drawing.add(*(Seam(tail + (uniform(-0.25, 0.25), 0), 3) for _ in range(3)))
        for x in np.linspace(-wide / 2, wide / 2, 12) if fringed else ():
            drawing.add(Piece(ribbon(path(end + (x, -0.1), end + (x + random.normal(0, 0.03), 0.4)), 0.035)))
    if chance(random, 0.5):
        drawing.add(Piece(ribbon(bezier((-0.75, 0), (0, 1.1), (0.75, 0)), wide * 0.7), shadow=0.6, bulge=1))


def draw_underwear(drawing: Drawing, random: Random) -> None:
    uniform = random.uniform
    style = pick(random, bra=2, briefs=2, both=1)
    if style != "briefs":
        apex = (uniform(0.5, 0.75), uniform(-1, -0.7))
        cup = join(bezier((0.03, -0.15), (0.3, -0.5), apex), bezier(apex, (1.25, -0.1), (0.5, 0.3), (0.03, -0.1)))
        drawing.add(Piece(box(-1, -0.2, 1, uniform(-0.1, 0.12)), cloth="trim"))
        drawing.add_pair(Piece(ribbon(path(apex, (apex[0] + 0.05, -1.9)), uniform(0.03, 0.1)), cloth="trim"))
        drawing.add_pair(Piece(cup, shadow=0.4, bulge=1.5), Seam(cup * 0.93, 2))
    if style != "bra":
        hip, low = uniform(0.9, 1.3), uniform(1.9, 2.3)
        drawing.add(
            Piece(
                whole(join(path((0, 0.8), (1, 0.8)), bezier((1, hip), (0.7, 1.7), (0.15, low)))),
                cloth="lining",
                tone=0.8,
            )
        )
        front = join(bezier((0, 0.98), (0.6, 0.98), (1, 0.8)), bezier((1.04, hip), (0.3, hip + 0.15), (0.16, low)))
        drawing.add(Piece(whole(front), shadow=0.3, bulge=0.6), Seam(whole(front) * (0.95, 1) + (0, 0.08), 2))


def draw_object(drawing: Drawing, random: Random) -> None:
    uniform = random.uniform
    if chance(random, 0.4):
        profile = bezier(*((uniform(0.1, 1), y) for y in np.linspace(0, uniform(1, 4), 5)))
        drawing.add(
            Piece(whole(profile), cloth="prop", bulge=1.5), Piece(oval((0, 0), profile[0, 0], 0.1), cloth="label")
        )
        return
    for _ in range(random.integers(1, 6)):
        shape = oval(random.normal(0, 0.6, 2), uniform(0.1, 1), uniform(0.1, 1), uniform(0.7, 8))
        drawing.add(
            Piece(shape, cloth=pick(random, prop=1, label=1, print=1, lens=1), shadow=0.4, bulge=uniform(0, 1.5))
        )


DRAWERS: dict[str, Callable[[Drawing, Random], None]] = {
    "glasses": draw_glasses,
    "bag": draw_bag,
    "belt": draw_belt,
    "tie": draw_tie,
    "scarf": draw_scarf,
    "underwear": draw_underwear,
    "none": draw_object,
}
