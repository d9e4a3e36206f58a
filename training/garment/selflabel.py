"""Has the first head outline the real photos. Those that it is sure of are labelled, and pasted onto other grounds.

Usage: python -m garment.selflabel CLOTHING_DATASET_DIR CO_PARSING_DIR MODELS_DIR CACHE_DIR
"""

import pickle
import sys
from pathlib import Path

import cv2
import numpy as np
import torch

from backbone import Backbone
from garment.cache import Sources
from garment.drawing import chance
from garment.head import GarmentHead
from garment.street import cut_onto_ground
from garment.train import inputs_of, load_head
from garment.views import ANY_PART, CLOSE, GLANCE, GROUND, UNKNOWN, View, read_rgb, squared

SHARP = 448
MOST_DOUBT = 0.2
# The drawings have no hats or shoes, so more of those are pasted, and into street scenes too.
PASTED_SHARE = {"hat": 1.0, "shoes": 1.0, "outerwear": 0.6}


@torch.no_grad()
def outline_of(head: GarmentHead, view: View) -> np.ndarray | None:
    """The garment as one piece without holes, or None if much of the head's answer is in doubt."""
    cloth = 1 - head(*inputs_of([view]))[0].softmax(1)[0, GROUND].numpy()
    cloth = np.asarray(cv2.resize(cloth, (SHARP, SHARP), interpolation=cv2.INTER_CUBIC))
    contours = cv2.findContours((cloth > 0.5).astype(np.uint8), cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_NONE)[0]
    largest = sorted(contours, key=cv2.contourArea, reverse=True)[: 2 if view.kind == "shoes" else 1]
    mask = np.asarray(cv2.drawContours(np.zeros((SHARP, SHARP), np.uint8), largest, -1, (1,), cv2.FILLED))
    doubt = (np.abs(cloth - mask) > 0.15).sum() / max(mask.sum(), 1)
    return mask if doubt < MOST_DOUBT and mask.mean() > 0.04 else None


def main(dataset: Path, co_parsing: Path, models_dir: Path, cache: Path) -> None:
    cv2.setNumThreads(1)
    head, backbone, sources = load_head(cache).eval(), Backbone(models_dir, threads=1), Sources(dataset, co_parsing)
    for index, photo in enumerate(sources.photos):
        path, random = cache / "photos" / f"{index:05}.view", np.random.default_rng(index)
        view: View = pickle.loads(path.read_bytes())
        mask = outline_of(head, view)
        if mask is None:
            continue
        if index % 2 == 0 or view.kind in PASTED_SHARE:
            view.labels = np.where(mask[::2, ::2], ANY_PART, GROUND).astype(np.uint8)
            view.labels[cv2.morphologyEx(view.labels, cv2.MORPH_GRADIENT, np.ones((5, 5), np.uint8)) > 0] = UNKNOWN
            path.write_bytes(pickle.dumps(view))
        if chance(random, PASTED_SHARE.get(view.kind, 0.35)):
            side = CLOSE if chance(random, 0.3) else GLANCE
            outdoors = chance(random, 0.5 if view.kind in ("hat", "shoes") else 0.15)
            scene = sources.street.nothing(random, sources.materials, side).image if outdoors else None
            upright = View(squared(read_rgb(photo.path), SHARP), view.kind)
            pasted = cut_onto_ground(random, sources.materials, upright, np.rot90(mask, -view.turns), side, scene)
            pasted.save(cache / "pasted" / path.name, backbone)


if __name__ == "__main__":
    main(*map(Path, sys.argv[1:5]))
