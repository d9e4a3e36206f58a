"""Stores several views of each of many garments, with their backbone features. A garment that is there is kept.

Usage: python -m finder.cache CLOTHING_DATASET_DIR CO_PARSING_DIR MODELS_DIR CACHE_DIR
"""

import sys
from functools import partial
from pathlib import Path

import cv2
import numpy as np

from backbone import Backbone
from finder.labels import load_labels
from garment.drawing import chance, pick
from garment.materials import Materials
from garment.painter import blur
from garment.photos import Photo, list_photos
from garment.street import SOURCE_NAMES, Street, cut_onto_ground
from garment.views import GLANCE, GROUND, Random, View, read_rgb, squared
from person.labels import CoParsing

STREET_GARMENTS = 800


def view_of(random: Random, kind: str, image: np.ndarray, mask: np.ndarray | None = None) -> View:
    step = -1 if chance(random, 0.5) else 1
    labels = None if mask is None else squared(mask[:, ::step].astype(np.uint8), GLANCE, GROUND)
    return View(squared(image[:, ::step], GLANCE), kind, labels)


def around(x: float, y: float, width: float, height: float) -> tuple[slice, slice]:
    return np.s_[max(0, int(y - height / 2)) : int(y + height / 2), max(0, int(x - width / 2)) : int(x + width / 2)]


def street_views(street: Street, materials: Materials, number: int, kind: str, random: Random) -> list[View]:
    """As it is worn, as a packshot, and close up."""
    image, (labels, items) = street.data.photo(number), street.data.labels(number)
    mask = np.isin(items, street.ids(SOURCE_NAMES[kind])) & (labels > 0)
    person = np.clip(blur((labels > 0).astype(np.float32), 1.3) * 3 - 1.5, 0, 1)[..., None]
    studio = (image * person + random.uniform(235, 255) * (1 - person)).astype(np.uint8)
    x, y, width, height = cv2.boundingRect(mask.astype(np.uint8))
    margins = random.uniform(0.1, 1.1, 2) * max(width, height)
    scene = studio if chance(random, 0.6) else image
    worn = around(x + width / 2, y + height / 2, width + margins[0], height + margins[1])
    row, column = random.choice(np.argwhere(mask), 2).mean(0)
    reach = max(60, random.uniform(0.4, 0.9) * max(width, height))
    detail = around(column, row, 0.8 * reach, reach)
    packshot = cut_onto_ground(random, materials, View(image, kind), mask, GLANCE)
    shots = [(scene[worn], mask[worn]), (packshot.image, packshot.labels), (studio[detail], mask[detail])]
    return [view_of(random, kind, *shot) for shot in shots]


def photo_views(photo: Photo, random: Random) -> list[View]:
    """Whole, and close up."""
    image = read_rgb(photo.path)
    height, width = image.shape[:2]
    x, y = random.uniform(0.35, 0.65) * width, random.uniform(0.25, 0.6) * height
    reach = random.uniform(0.35, 0.6) * max(width, height)
    return [view_of(random, photo.kind, picture) for picture in (image, image[around(x, y, 0.8 * reach, reach)])]


def street_garments(street: Street) -> list[tuple[int, str]]:
    random = np.random.default_rng(0)
    unused = {kind: list(numbers) for kind, numbers in street.showing.items()}
    kinds = [pick(random, top=4, outerwear=3, dress=2, trousers=2, skirt=1, bag=0.5) for _ in range(STREET_GARMENTS)]
    return [(unused[kind].pop(), kind) for kind in kinds if unused[kind]]


def main(dataset: Path, co_parsing: Path, models_dir: Path, cache: Path) -> None:
    cv2.setNumThreads(1)
    backbone, street = Backbone(models_dir, threads=1), Street(CoParsing(co_parsing))
    photos = list_photos(dataset)
    materials = Materials(photos, street.data)
    labelled = load_labels()
    makers = {
        **{photo.path.stem: partial(photo_views, photo) for photo in photos if photo.path.stem in labelled},
        **{f"{n}-{kind}": partial(street_views, street, materials, n, kind) for n, kind in street_garments(street)},
    }
    for index, (name, make) in enumerate(makers.items()):
        for place, view in enumerate(make(np.random.default_rng(index))):
            if not (cache / name / f"{place}.view").exists():
                view.save(cache / name / f"{place}.view", backbone)


if __name__ == "__main__":
    main(*map(Path, sys.argv[1:5]))
