"""Views cut from the street photos of Clothing Co-Parsing: garments as a shop frames them on a model."""

import cv2
import numpy as np

from garment.drawing import chance, pick
from garment.materials import Materials
from garment.painter import Painting, backdrop, blur, photographed
from garment.views import ANY_PART, CLOSE, GROUND, UNKNOWN, Random, View, squared
from person.augment import restyle
from person.labels import CoParsing, photo_numbers

SOURCE_NAMES = {
    "top": "blouse jumper shirt sweater sweatshirt t-shirt top",
    "outerwear": "blazer cardigan coat jacket",
    "dress": "dress",
    "trousers": "jeans pants shorts leggings",
    "skirt": "skirt",
    "shoes": "boots flats heels loafers pumps sandals shoes sneakers wedges",
    "hat": "hat",
    "glasses": "glasses sunglasses",
    "bag": "bag purse",
    "belt": "belt",
    "tie": "tie",
    "scarf": "scarf",
}
COVERS = "blazer cardigan coat jacket suit cape vest"
# Least share of the person's area for an item to be worth a view.
LEAST_SHARE = {
    "top": 0.2,
    "outerwear": 0.24,
    "dress": 0.35,
    "trousers": 0.12,
    "skirt": 0.12,
    "bag": 0.045,
    "scarf": 0.05,
}


class Street:
    def __init__(self, data: CoParsing) -> None:
        self.data = data
        self.numbers = photo_numbers(held_out=False)
        self.showing: dict[str, list[int]] = {kind: [] for kind in SOURCE_NAMES}
        for number in self.numbers:
            areas = np.bincount(data.labels(number)[1].ravel(), minlength=len(data.names))
            shares = areas / areas[1:].sum()
            covered = shares[self.ids(COVERS)].sum() > 0.02
            topped = shares[self.ids(SOURCE_NAMES["top"])].sum() > 0.04
            for kind, names in SOURCE_NAMES.items():
                hidden = (covered and kind in ("top", "dress")) or (topped and kind == "dress")
                if shares[self.ids(names)].sum() > LEAST_SHARE.get(kind, 0.008) and not hidden:
                    self.showing[kind].append(number)

    def ids(self, names: str) -> list[int]:
        return [self.data.names.index(name) for name in names.split()]

    def item(self, random: Random, kind: str, restyled: bool) -> tuple[np.ndarray, np.ndarray, np.ndarray]:
        """A photo, the mask of its item of this kind, and the mask of the person."""
        number = int(random.choice(self.showing[kind]))
        image, (labels, items) = self.data.photo(number), self.data.labels(number)
        if restyled:
            image = restyle(random, image, labels, items, self.data.photo(int(random.choice(self.numbers))))
        return image, np.isin(items, self.ids(SOURCE_NAMES[kind])) & (labels > 0), labels > 0

    def worn(self, random: Random, kind: str, side: int, close: bool) -> View:
        image, mask, _ = self.item(random, kind, restyled=True)
        x, y, width, height = cv2.boundingRect(mask.astype(np.uint8))
        if close:
            above, below, beside = random.uniform(0.03, 0.09, 3) * max(width, height)
        else:
            loose = {"top": 0.7, "outerwear": 0.6, "dress": 0.5, "hat": 1, "glasses": 1}.get(kind, 0.25)
            above, below, beside = random.uniform(0.03, loose, 3) * max(width, height)
            if kind in ("trousers", "skirt", "shoes", "bag"):
                above = min(above, 0.3 * height)
            elif kind in ("top", "outerwear", "dress") and chance(random, 0.35):
                above = below = len(image)
        at = np.s_[max(0, int(y - above)) : int(y + height + below), max(0, int(x - beside)) : int(x + width + beside)]
        labels = np.where(mask, ANY_PART, GROUND).astype(np.uint8)
        # The source's outlines stray by a pixel or two.
        labels[cv2.morphologyEx(labels, cv2.MORPH_GRADIENT, np.ones((3, 3), np.uint8)) > 0] = UNKNOWN
        return View(squared(image[at], side), kind, squared(labels[at], side, GROUND), worn=True)

    def alone(self, random: Random, materials: Materials, kind: str, side: int) -> View:
        image, mask, _ = self.item(random, kind, restyled=False)
        _, pieces, stats, _ = cv2.connectedComponentsWithStats(mask.astype(np.uint8))
        return cut_onto_ground(random, materials, View(image, kind), pieces == 1 + stats[1:, -1].argmax(), side)

    def nothing(self, random: Random, materials: Materials, side: int) -> View:
        style = pick(random, street=6, ground=2, face=1)
        image, _, person = self.item(random, "shoes", restyled=False)
        x, y, width, height = cv2.boundingRect(person.astype(np.uint8))
        if style == "face":
            across = int(np.flatnonzero(person[y + height // 14]).mean())
            image = image[y : y + height // 7, max(0, across - height // 14) : across + height // 14]
        elif style == "street" and max(x, image.shape[1] - x - width) > 110:
            strip = image[:, :x] if x > image.shape[1] - x - width else image[:, x + width :]
            top = random.integers(len(strip) - strip.shape[1])
            image = strip[top : top + int(strip.shape[1] * random.uniform(0.7, 1.4))]
        else:
            studio = chance(random, 0.6)
            empty = Painting(np.zeros((side, side, 3), np.float32), np.zeros((side, side), np.float32), np.empty(0), {})
            image = photographed(random, empty, backdrop(random, materials, side, studio), studio)
        return View(squared(image, side), "none", np.zeros((side, side), np.uint8))


def cut_onto_ground(
    random: Random, materials: Materials, source: View, mask: np.ndarray, side: int, scene: np.ndarray | None = None
) -> View:
    """Makes a packshot of a real item, or sets it in a scene."""
    x, y, width, height = cv2.boundingRect(mask.astype(np.uint8))
    zoom = side * random.uniform(0.82 if side == CLOSE else 0.4, 0.96) / max(width, height)
    matrix = np.array([[zoom, 0, side / 2 - zoom * (x + width / 2)], [0, zoom, side / 2 - zoom * (y + height / 2)]])
    soft = cv2.warpAffine(blur(mask.astype(np.float32), 1.3), matrix, (side, side))
    alpha = np.clip((soft - 0.7) * zoom * 3 + 0.5, 0, 1).astype(np.float32)
    cloth = cv2.warpAffine(source.image, matrix, (side, side), flags=cv2.INTER_CUBIC) * alpha[..., None]
    labels = np.where(alpha > 0.5, ANY_PART, GROUND).astype(np.uint8)
    studio = scene is None and chance(random, 0.9)
    ground = backdrop(random, materials, side, studio) if scene is None else scene.astype(np.float32)
    image = photographed(random, Painting(cloth, alpha, labels, {}), ground, studio)
    return View(image, source.kind, labels)
