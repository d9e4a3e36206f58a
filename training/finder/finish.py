"""Fits the embedding and the attributes on the trained attention's summaries, and exports all as one graph.

Usage: python -m finder.finish FINDER_CACHE_DIR
"""

import sys
from pathlib import Path

import numpy as np
import torch
from sklearn.linear_model import LogisticRegression
from sklearn.model_selection import GroupKFold, cross_val_score
from torch import Tensor, nn

from export import export_head
from finder.head import EMBEDDING, TOKEN, FinderHead
from finder.labels import ATTRIBUTES, load_labels
from garment.views import View, load_views

# A few thousand views cannot show every way in which pictures differ, so each direction is assumed to vary a little.
SHRINKAGE = 0.3


def inputs_of(view: View) -> dict[str, Tensor]:
    return {"features": torch.from_numpy(view.features).float()[None], "token": torch.from_numpy(view.token)[None]}


def whitening(summaries: np.ndarray, garments: np.ndarray) -> np.ndarray:
    """Damps what changes between views of one garment, and keeps the directions in which garments differ most."""
    groups = [summaries[garments == name] for name in np.unique(garments)]
    within = np.concatenate([group - group.mean(0) for group in groups])
    variances, directions = np.linalg.eigh(within.T @ within)
    damping = directions / np.sqrt(variances + SHRINKAGE * variances.mean())
    damped = summaries @ damping
    return (damping @ np.linalg.eigh(damped.T @ damped)[1][:, -EMBEDDING:]).T


def classifier(name: str, summaries: np.ndarray, garments: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
    labels = load_labels()
    values = np.array([labels.get(garment, {}).get(name, "") for garment in garments])
    known = values != ""
    answers = [ATTRIBUTES[name].index(value) for value in values[known]]
    # Rare patterns are plain to see, so they get an equal say. A style in doubt is better called casual.
    model = LogisticRegression(C=0.004, class_weight="balanced" if name == "pattern" else None, max_iter=300)
    right = cross_val_score(model, summaries[known], answers, groups=garments[known], cv=GroupKFold(5)).mean()
    print(f"{name}: {right:.0%} right on garments left out")
    model.fit(summaries[known], answers)
    return model.coef_, model.intercept_


@torch.no_grad()
def main(cache: Path) -> None:
    head = FinderHead().eval()
    head.attention.load_state_dict(torch.load(cache / "attention.pt"))
    folders = sorted(cache.glob("*/"))
    rows = [(folder.name, head.summarise(**inputs_of(view))[1][0]) for folder in folders for view in load_views(folder)]
    garments, summaries = np.array([name for name, _ in rows]), np.stack([row.double() for _, row in rows])
    # The token and each tapped layer get the same say.
    mean, spread = summaries.mean(0), np.sqrt(summaries.var(0).reshape(-1, TOKEN).mean(1)).repeat(TOKEN)
    standard = (summaries - mean) / spread

    def install(layer: nn.Module, slopes: np.ndarray, offsets: np.ndarray | float) -> None:
        values = {"weight": slopes / spread, "bias": offsets - slopes @ (mean / spread)}
        layer.load_state_dict({name: torch.from_numpy(value) for name, value in values.items()})

    install(head.embed, whitening(standard, garments), 0)
    for name, layer in head.attributes.items():
        install(layer, *classifier(name, standard, garments))
    export_head(head, "finder", inputs_of(load_views(folders[0])[0]), ["cloth", "embedding", *ATTRIBUTES])


if __name__ == "__main__":
    main(Path(sys.argv[1]))
