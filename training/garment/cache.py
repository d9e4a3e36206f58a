"""Makes the training views and stores them with their backbone features. A view that is there already is kept.

Usage: python -m garment.cache CLOTHING_DATASET_DIR CO_PARSING_DIR MODELS_DIR CACHE_DIR [SET...]
"""

import sys
from collections.abc import Callable
from functools import cached_property
from pathlib import Path

import cv2
import numpy as np

from backbone import Backbone
from garment.accessories import DRAWERS
from garment.bodices import draw_bodice
from garment.bottoms import draw_bottoms
from garment.drawing import Drawing, chance, pick
from garment.materials import Materials
from garment.painter import paint
from garment.photos import balanced, list_photos
from garment.street import Street
from garment.views import CLOSE, GLANCE, Random, View, read_rgb, some_turns, squared
from person.labels import CoParsing


def draw_clothing(random: Random) -> Drawing:
    kind = pick(random, top=5, outerwear=1.7, dress=2, jumpsuit=0.4, trousers=1.4, skirt=0.6)
    return draw_bottoms(random, kind) if kind in ("trousers", "skirt") else draw_bodice(random, kind)


def draw_accessory(random: Random) -> Drawing:
    drawing = Drawing(pick(random, glasses=3, bag=3, belt=2.5, tie=2, scarf=2, underwear=3, none=3))
    DRAWERS[drawing.kind](drawing, random)
    return drawing


class Sources:
    def __init__(self, dataset: Path, co_parsing: Path) -> None:
        self.photos = balanced(list_photos(dataset), 150)
        self.materials = Materials(list_photos(dataset), CoParsing(co_parsing))

    @cached_property
    def street(self) -> Street:
        return Street(self.materials.people)

    def painted(self, random: Random, drawing: Drawing, close: bool) -> View:
        side, fill = (CLOSE, random.uniform(0.82, 0.97)) if close else (GLANCE, random.uniform(0.3, 1.02))
        painting = paint(drawing, random, self.materials, side, fill)
        return View(painting.image, drawing.kind, painting.labels, painting.marks)

    def drawn(self, random: Random, index: int) -> View:
        close = index % 5 > 0
        return self.painted(random, draw_clothing(random), close).turned(0 if close else some_turns(random))

    def drawn_accessory(self, random: Random, index: int) -> View:
        return self.painted(random, draw_accessory(random), close=index % 6 == 0)

    def photo(self, random: Random, index: int) -> View:
        photo = self.photos[index]
        return View(squared(read_rgb(photo.path), GLANCE), photo.kind).turned(some_turns(random))

    def worn(self, random: Random, index: int) -> View:
        close = index % 4 == 0 or index % 4 == 2 and index > 900
        kind = pick(random, top=8, outerwear=5, dress=4, trousers=4, skirt=2, hat=1.3, glasses=0.6, shoes=0.8, bag=0.8)
        view = self.street.worn(random, kind, CLOSE if close else GLANCE, close)
        return view.turned(some_turns(random) if not close and chance(random, 0.3) else 0)

    def street_item(self, random: Random, index: int) -> View:
        if index % 3 == 0:
            return self.street.nothing(random, self.materials, GLANCE)
        kind = pick(random, bag=6, glasses=1.5, belt=0.7, tie=0.5, scarf=1.5, hat=1, shoes=1.5)
        return self.street.alone(random, self.materials, kind, GLANCE)

    def sets(self) -> dict[str, tuple[Callable[[Random, int], View], int]]:
        return {
            "drawn": (self.drawn, 2058),
            "photos": (self.photo, len(self.photos)),
            "accessories": (self.drawn_accessory, 520),
            "worn": (self.worn, 1259),
            "street": (self.street_item, 420),
        }


def main(dataset: Path, co_parsing: Path, models_dir: Path, cache: Path, chosen: list[str]) -> None:
    cv2.setNumThreads(1)
    backbone, sets = Backbone(models_dir, threads=1), Sources(dataset, co_parsing).sets()
    for name in chosen or sets:
        make, count = sets[name]
        for index in range(count):
            path = cache / name / f"{index:05}.view"
            if not path.exists():
                make(np.random.default_rng(index), index).save(path, backbone)


if __name__ == "__main__":
    dataset, co_parsing, models_dir, cache = map(Path, sys.argv[1:5])
    main(dataset, co_parsing, models_dir, cache, sys.argv[5:])
