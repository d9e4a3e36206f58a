"""A garment as layers of cloth. x runs from its middle, y down, in halves of the shoulders' or waist's width."""

from collections.abc import Callable
from dataclasses import dataclass, field, replace
from typing import TypeAlias

import numpy as np

from garment.views import FRONT, Marks, Random

Curve: TypeAlias = np.ndarray
Spot: TypeAlias = np.ndarray | tuple[float, float]
FLIP = np.array([-1.0, 1.0])


@dataclass
class Piece:
    outline: Curve
    part: int = FRONT
    # A key of materials.wardrobe, or "hole" to cut through what lies below.
    cloth: str = "main"
    tone: float = 1.0
    # How dark a shadow it casts on the pieces below, and how much it bulges.
    shadow: float = 0.0
    bulge: float = 0.0
    # Trimmings are clipped to the part that they are sewn on.
    trimming: bool = False


@dataclass
class Seam:
    outline: Curve
    strength: float = 1.0


@dataclass
class Drawing:
    kind: str
    layers: list[Piece | Seam] = field(default_factory=list)
    marks: Marks = field(default_factory=dict)

    def add(self, *layers: Piece | Seam) -> None:
        self.layers += layers

    def add_pair(self, *layers: Piece | Seam) -> None:
        self.add(*layers, *(replace(layer, outline=layer.outline * FLIP) for layer in layers))

    def mark(self, name: str, *spots: Spot) -> None:
        self.marks.setdefault(name, []).extend(np.asarray(spot, float) for spot in spots)

    def mark_pair(self, name: str, spot: Spot) -> None:
        self.mark(name, spot, spot * FLIP)

    def moved(self, move: Callable[[Curve], Curve]) -> "Drawing":
        layers = [replace(layer, outline=move(layer.outline)) for layer in self.layers]
        return Drawing(self.kind, layers, {name: list(move(np.array(spots))) for name, spots in self.marks.items()})


def bezier(*controls: Spot, steps: int = 14) -> Curve:
    share = np.linspace(0, 1, steps)[:, None, None]
    points = np.array(controls, float)[None].repeat(steps, 0)
    while points.shape[1] > 1:
        points = points[:, :-1] * (1 - share) + points[:, 1:] * share
    return points[:, 0]


def path(*spots: Spot) -> Curve:
    return np.concatenate([bezier(start, end, steps=8) for start, end in zip(spots, spots[1:], strict=False)])


def join(*curves: Curve) -> Curve:
    return np.concatenate(curves)


def whole(half: Curve) -> Curve:
    """A right half that runs from the middle, followed by its mirror image."""
    return join(half, half[::-1] * FLIP)


def oval(centre: Spot, across: float, down: float, squareness: float = 1.0) -> Curve:
    angles = np.linspace(0, 2 * np.pi, 40)
    circle = np.stack([np.cos(angles), np.sin(angles)], 1)
    return np.asarray(centre) + np.sign(circle) * np.abs(circle) ** (1 / squareness) * (across, down)


def box(left: float, top: float, right: float, bottom: float) -> Curve:
    return path((left, top), (right, top), (right, bottom), (left, bottom), (left, top))


def normals(curve: Curve) -> Curve:
    """To the right of a curve that runs down."""
    along = np.gradient(curve, axis=0)
    return along[:, ::-1] * (1, -1) / (np.linalg.norm(along, axis=1, keepdims=True) + 1e-9)


def ribbon(curve: Curve, width: float | np.ndarray) -> Curve:
    offset = normals(curve) * np.reshape(width, (-1, 1)) / 2
    return join(curve + offset, (curve - offset)[::-1])


def ruffled(curve: Curve, depth: float, random: Random) -> Curve:
    phase = np.cumsum(random.uniform(0.4, 1.8, len(curve)))
    return curve + normals(curve) * (np.sin(phase) * depth)[:, None]


def chance(random: Random, probability: float) -> bool:
    return bool(random.random() < probability)


def pick(random: Random, **weights: float) -> str:
    shares = np.array(list(weights.values()))
    return str(random.choice(list(weights), p=shares / shares.sum()))
