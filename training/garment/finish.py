"""Fits the classifiers of kind, turn and wearer on the trained head's pooled features, and exports all as one graph.

Usage: python -m garment.finish CACHE_DIR
"""

import sys
from pathlib import Path

import numpy as np
import torch
from sklearn.linear_model import LogisticRegression
from torch import Tensor, nn
from torch.nn import functional

from export import export_head
from garment.head import GarmentHead, mark_shares
from garment.train import inputs_of, load_head
from garment.views import KINDS, View, load_views

TOKEN = 384
SUMMARY = 3 * TOKEN


class Reader(nn.Module):
    def __init__(self, head: GarmentHead) -> None:
        super().__init__()
        self.head = head
        self.kind, self.turns, self.worn = (nn.Linear(SUMMARY, classes) for classes in (len(KINDS), 4, 2))

    def summary(self, features: Tensor, token: Tensor, parts: Tensor) -> Tensor:
        """The class token, and the mean of the last two tapped layers over the garment."""
        weight = functional.avg_pool2d(1.01 - parts[:, :1], 7)
        pooled = (features[:, TOKEN:] * weight).sum((2, 3)) / weight.sum((2, 3))
        return torch.cat([token, pooled], 1)

    def forward(self, features: Tensor, image: Tensor, token: Tensor) -> tuple[Tensor, ...]:
        parts, marks = self.head(features, image)
        parts = parts.softmax(1)
        summary = self.summary(features, token, parts)
        verdicts = (layer(summary).softmax(1) for layer in (self.kind, self.turns, self.worn))
        return parts, mark_shares(marks).exp(), *verdicts


def summarise(reader: Reader, view: View) -> np.ndarray:
    features, image = inputs_of([view])
    parts = reader.head(features, image)[0].softmax(1)
    return reader.summary(features, torch.from_numpy(view.token)[None], parts)[0].numpy()


def fit(layer: nn.Linear, summaries: np.ndarray, answers: np.ndarray, freedom: float) -> None:
    mean, spread = summaries.mean(0), summaries.std(0)
    model = LogisticRegression(C=freedom, max_iter=150).fit((summaries - mean) / spread, answers)
    slopes, offsets = model.coef_ / spread, model.intercept_ - model.coef_ @ (mean / spread)
    layer.weight.zero_()[-len(slopes) :] = torch.from_numpy(slopes)
    layer.bias.zero_()[-len(slopes) :] = torch.from_numpy(offsets)


@torch.no_grad()
def main(cache: Path) -> None:
    reader = Reader(load_head(cache)).eval()
    rows = []
    for view in (view for folder in cache.iterdir() for view in load_views(folder)):
        rows.append(
            (summarise(reader, view), KINDS.index(view.kind) if view.kind in KINDS else -1, view.turns, view.worn)
        )
    summaries, kinds, turns, worn = map(np.array, zip(*rows, strict=True))
    fit(reader.kind, summaries[kinds >= 0], kinds[kinds >= 0], 0.002)
    fit(reader.turns, summaries, turns, 0.01)
    fit(reader.worn, summaries, worn, 0.005)
    features, image = inputs_of([view])
    inputs = {"features": features, "image": image, "token": torch.from_numpy(view.token)[None]}
    export_head(reader, "garment", inputs, ["parts", "marks", "kind", "turns", "worn"])


if __name__ == "__main__":
    main(Path(sys.argv[1]))
