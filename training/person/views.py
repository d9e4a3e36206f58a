"""Caches augmented crops with their backbone features. A view that is there already is kept.

Usage: python -m person.views CO_PARSING_DIR MODELS_DIR CACHE_DIR COUNT
"""

import sys
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator

from backbone import Backbone
from person.augment import restyle
from person.labels import LABEL, CoParsing, photo_numbers

FULL_VIEW = (252, 560)
HALF_VIEW = (308, 448)


def choose_span(rng: Generator) -> tuple[float, float]:
    """From where to where the view shows the person, in shares of their height."""
    kind = rng.random()
    if kind < 0.38:
        return rng.uniform(-0.08, -0.01), rng.uniform(0.95, 1.08)
    if kind < 0.88:
        return rng.uniform(-0.06, 0.02), rng.uniform(0.45, 0.75)
    if kind < 0.95:
        return rng.uniform(0.09, 0.15), rng.uniform(0.55, 0.8)
    return rng.uniform(0.3, 0.42), rng.uniform(0.9, 1.05)


def crop(rng: Generator, image: np.ndarray, labels: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
    rows = np.flatnonzero(labels.any(axis=1))
    start, end = choose_span(rng)
    top, bottom = (rows[0] + share * (rows[-1] - rows[0]) for share in (start, end))
    size = FULL_VIEW if end - start > 0.9 else HALF_VIEW
    columns = np.flatnonzero(labels[max(int(top), 0) : int(bottom)].any(axis=0))
    centre = np.array([(columns[0] + columns[-1]) / 2 + rng.normal(0, 10), (top + bottom) / 2])
    zoom = size[1] / (bottom - top)
    stretch = np.diag([rng.choice([-1, 1]) * rng.uniform(0.95, 1.3), 1])
    turn = stretch @ cv2.getRotationMatrix2D((0, 0), rng.normal(0, 3), zoom)[:, :2]
    placing = np.column_stack([turn, np.array(size) / 2 - turn @ centre])
    if zoom < 0.85:
        image = cv2.GaussianBlur(image, (0, 0), 0.4 / zoom)
    return (
        cv2.warpAffine(image, placing, size, flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE),
        cv2.warpAffine(labels, placing, size, flags=cv2.INTER_NEAREST, borderMode=cv2.BORDER_REPLICATE),
    )


def lightly_dressed(labels: np.ndarray) -> bool:
    return bool((labels == LABEL["outerwear"]).sum() < 0.05 * np.count_nonzero(labels))


def main(source: Path, models_dir: Path, cache: Path, count: int) -> None:
    cv2.setNumThreads(1)
    data, backbone = CoParsing(source), Backbone(models_dir, threads=1)
    training = photo_numbers(held_out=False)
    # Half the photos show coats, which few shoppers pose in, so the others come round twice.
    rota = training + [number for number in training if lightly_dressed(data.labels(number)[0])]
    np.random.default_rng(0).shuffle(rota)

    def write(name: str, number: int, seed: int) -> None:
        if (cache / f"{name}.npz").exists():
            return
        rng = np.random.default_rng(seed)
        image, (labels, items) = data.photo(number), data.labels(number)
        if name.startswith("train"):
            image = restyle(rng, image, labels, items, data.photo(int(rng.choice(training))))
        image, labels = crop(rng, image, labels)
        np.savez(cache / f"{name}.npz", image=image, labels=labels, features=backbone(image)[0].astype(np.float16))

    cache.mkdir(parents=True, exist_ok=True)
    jobs = [(f"test-{number}", number, number) for number in photo_numbers(held_out=True)]
    jobs += [(f"train-{index}", rota[index % len(rota)], index) for index in range(count)]
    with ThreadPoolExecutor(2) as pool:
        list(pool.map(lambda job: write(*job), jobs))


if __name__ == "__main__":
    main(Path(sys.argv[1]), Path(sys.argv[2]), Path(sys.argv[3]), int(sys.argv[4]))
