"""A view is one labelled square picture, stored with its backbone features."""

import pickle
from dataclasses import dataclass, field
from pathlib import Path
from typing import TypeAlias

import cv2
import numpy as np

from backbone import Backbone

# The engine glances at the whole picture, then takes a close look at the garment.
GLANCE = 224
CLOSE = 336

# engine/garment/look.ts reads the heads' outputs in these orders.
KINDS = (
    *("top", "outerwear", "dress", "jumpsuit", "trousers", "skirt"),
    *("shoes", "hat", "glasses", "bag", "belt", "tie", "scarf", "underwear", "none"),
)
MARKS = ("neck", "shoulder", "armpit", "cuff_outer", "cuff_inner", "waist", "crotch", "hem_outer", "hem_inner")
GROUND, FRONT, SLEEVE, INSIDE, HOOD = range(5)
ANY_PART = 5
UNKNOWN = 255

Marks: TypeAlias = dict[str, list[np.ndarray]]
Random: TypeAlias = np.random.Generator


@dataclass
class View:
    image: np.ndarray
    kind: str
    labels: np.ndarray | None = None
    marks: Marks | None = None
    # Quarter turns anticlockwise from upright.
    turns: int = 0
    worn: bool = False
    features: np.ndarray = field(default_factory=lambda: np.empty(0))
    token: np.ndarray = field(default_factory=lambda: np.empty(0))

    def turned(self, turns: int) -> "View":
        """Parts and landmarks are read only from upright garments, so a turned view keeps just its outline."""
        if turns == 0:
            return self
        labels = self.labels
        if labels is not None:
            labels = np.rot90(np.where(np.isin(labels, (GROUND, UNKNOWN)), labels, ANY_PART), turns).astype(np.uint8)
        return View(np.rot90(self.image, turns).copy(), self.kind, labels, None, turns, self.worn)

    def save(self, path: Path, backbone: Backbone) -> None:
        features, self.token = backbone(self.image)
        self.features = features.astype(np.float16)
        path.parent.mkdir(parents=True, exist_ok=True)
        unfinished = path.with_suffix(".part")
        unfinished.write_bytes(pickle.dumps(self))
        unfinished.rename(path)


def load_views(folder: Path) -> list[View]:
    return [pickle.loads(path.read_bytes()) for path in sorted(folder.glob("*.view"))]


def read_rgb(path: Path) -> np.ndarray:
    image = cv2.imread(str(path), cv2.IMREAD_COLOR_RGB)
    if image is None:
        raise FileNotFoundError(path)
    return image


def rim_colour(image: np.ndarray) -> np.ndarray:
    return np.median(np.concatenate([image[0], image[-1], image[:, 0], image[:, -1]]), axis=0)


def squared(raster: np.ndarray, side: int, fill: np.ndarray | int | None = None) -> np.ndarray:
    """Fits a picture, or labels when a fill is given, in the middle of a square, as the engine does."""
    scale = side / max(raster.shape[:2])
    width, height = (max(1, round(length * scale)) for length in raster.shape[1::-1])
    square = np.empty((side, side, *raster.shape[2:]), np.uint8)
    square[:] = rim_colour(raster) if fill is None else fill
    smooth = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
    left, top = (side - width) // 2, (side - height) // 2
    method = smooth if fill is None else cv2.INTER_NEAREST_EXACT
    square[top : top + height, left : left + width] = cv2.resize(raster, (width, height), interpolation=method)
    return square


def some_turns(random: Random) -> int:
    return int(random.choice(4, p=[0.76, 0.1, 0.04, 0.1]))
