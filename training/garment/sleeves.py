"""Sleeves that hang beside the torso, as on an invisible mannequin, or lie spread on a floor."""

from dataclasses import dataclass

import numpy as np

from garment.drawing import Curve, Drawing, Piece, Seam, bezier, chance, join, path, pick, ribbon, ruffled
from garment.views import SLEEVE, Random


@dataclass
class SleeveCut:
    # Along the underarm seam. A cap sleeve has none.
    length: float
    # From straight down, in radians.
    angle: float
    bend: float
    width: float
    cuff_width: float
    puff: float
    balloon: float
    ruffle: float
    band: float
    cloth: str
    seam_drop: float


def cut_sleeve(random: Random, length: str, hanging: bool) -> SleeveCut:
    uniform = random.uniform
    long = length in ("long", "three_quarter")
    reach = {"cap": (0, 0), "short": (0.08, 0.5), "elbow": (0.5, 1.1), "three_quarter": (1.3, 2), "long": (2.1, 3.1)}
    if hanging:
        angle, width = (uniform(-3, 9) if long else uniform(-5, 18)), uniform(0.26, 0.56)
    else:
        angle, width = uniform(2, 30) if chance(random, 0.6 if long else 0.3) else uniform(30, 75), uniform(0.5, 0.85)
    bend = uniform(-angle - 5, 2) if hanging else uniform(-angle - 12, 5)
    if long and chance(random, 0.4):
        # Pressed against the torso, so that the gap between them opens far below the armpit.
        angle, bend = uniform(-5, 1), uniform(2, 14)
    elif long and hanging and chance(random, 0.15):
        # As on a model with a hand in a pocket.
        angle, bend = uniform(8, 25), uniform(-55, -20)
    flared = chance(random, 0.12)
    return SleeveCut(
        length=uniform(*reach[length]),
        angle=np.radians(angle),
        bend=np.radians(bend) if long else 0,
        width=width,
        cuff_width=width * (uniform(1.1, 1.5) if flared else uniform(0.5, 0.85) if long else uniform(0.85, 1.05)),
        puff=uniform(0.1, 0.35) if chance(random, 0.16) else 0,
        balloon=uniform(0.1, 0.3) if chance(random, 0.2) else 0,
        ruffle=uniform(0.02, 0.05) if chance(random, 0.15) else uniform(0, 0.015),
        band=uniform(0.06, 0.3 if long else 0.14) if chance(random, 0.55) else 0,
        cloth=pick(random, main=6, second=1),
        seam_drop=uniform(0, 1) if chance(random, 0.3) else 0,
    )


def sleeve_edges(random: Random, cut: SleeveCut, shoulder: np.ndarray, armpit: np.ndarray) -> tuple[Curve, Curve]:
    """The outer edge from the shoulder, and the inner edge from the armpit."""
    share = np.linspace(0, 1, 26 if cut.length > 1.2 else 8)
    elbow = np.clip((share - 0.3) / 0.35, 0, 1)
    angles = cut.angle + random.normal(0, 0.02 + cut.angle * 0.12) + cut.bend * random.uniform(0.7, 1.2) * elbow
    steps = np.stack([np.sin(angles), np.cos(angles)], 1) * cut.length / len(share)
    inner = armpit + np.cumsum(steps, 0) - steps[0]
    swell = cut.balloon * np.sin(np.pi * share**2.2) * min(1, cut.length)
    widths = cut.width + (cut.cuff_width - cut.width) * share * min(1, cut.length * 2) + swell
    outer = inner + np.stack([np.cos(angles), -np.sin(angles)], 1) * widths[:, None]
    outer[:, 1] = np.maximum(outer[:, 1] - random.uniform(0, 0.15) * (1 - share * (cut.length > 1)), shoulder[1] + 0.08)
    reach = np.linalg.norm(outer[0] - shoulder)
    lift = shoulder + reach * np.array([0.25, 0.12]) + cut.puff * np.array([0.5, -1])
    fall = outer[0] - reach * 0.4 * np.array([np.sin(cut.angle + 0.1), np.cos(cut.angle + 0.1)]) + (cut.puff * 0.7, 0)
    cap = bezier(shoulder, lift, fall, outer[0], steps=16)
    if cut.length == 0:
        return cap[: random.integers(8, 14)], np.array([armpit - (0, random.uniform(0.02, 0.2))] * 2)
    return join(cap[:-1], ruffled(outer, cut.ruffle, random)), inner


def add_sleeve(drawing: Drawing, random: Random, cut: SleeveCut, armhole: Curve, side: int, bulge: float) -> None:
    outer, inner = sleeve_edges(random, cut, armhole[0], armhole[-1])
    sag = (outer[-1] + inner[-1]) / 2 + (0, random.uniform(-0.04, 0.07))
    cuff = ruffled(bezier(outer[-1], sag, inner[-1]), cut.ruffle * 0.6, random)
    mirror = (side, 1)
    outline = join(outer, cuff, inner[::-1], armhole[::-1] - (0.02, 0))
    drawing.add(Piece(outline * mirror, SLEEVE, cut.cloth, random.uniform(0.94, 1.04), random.uniform(0, 0.45), bulge))
    if cut.band:
        drawing.add(Piece(ribbon(cuff, cut.band * 2) * mirror, SLEEVE, "trim", shadow=0.1, trimming=True))
    if cut.seam_drop and cut.length:
        drawing.add(Seam(path(outer[int(5 + cut.seam_drop * 9)], inner[1]) * mirror))
    if cut.ruffle > 0.035:
        for index in range(3, len(inner), 6):
            drawing.add(Seam(ruffled(path(outer[15 + index], inner[index]), 0.03, random) * mirror, 2.5))
    drawing.mark("cuff_outer", outer[-1] * mirror)
    drawing.mark("cuff_inner", inner[-1] * mirror)


def add_sleeves(drawing: Drawing, random: Random, cut: SleeveCut, armhole: Curve, bulge: float) -> None:
    for side in (-1, 1):
        add_sleeve(drawing, random, cut, armhole, side, bulge)
