"""Trains the garment head on every cached view that has labels. It goes on from CACHE_DIR/head.pt if that exists.

Usage: python -m garment.train CACHE_DIR EPOCHS
"""

import sys
from collections.abc import Iterator
from pathlib import Path

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from garment.head import GarmentHead, mark_shares
from garment.views import ANY_PART, CLOSE, GLANCE, HOOD, MARKS, UNKNOWN, Random, View, load_views

BATCH = 8
# For each label, the classes that it allows and how much a pixel of it counts. The inside of a collar is small.
ALLOWED = torch.cat([torch.eye(HOOD + 1), torch.tensor([[0.0, 1, 1, 1, 1], [1, 1, 1, 1, 1]])])
WEIGHT = torch.tensor([1, 1, 1.5, 3, 1.5, 1, 0])


def inputs_of(views: list[View]) -> tuple[Tensor, Tensor]:
    features = torch.from_numpy(np.stack([view.features for view in views])).float()
    image = torch.from_numpy(np.stack([view.image for view in views])).permute(0, 3, 1, 2) / 255
    return features, image


def mark_targets(view: View, side: int) -> np.ndarray:
    """For each landmark, left then right, a bell round its place, then the share of "none". All 0 where unknown."""
    targets = np.zeros((len(MARKS), 2, side * side + 1), np.float32)
    centres = (np.arange(side) + 0.5) * 4 - 0.5
    for index, name in enumerate(MARKS if view.marks else ()):
        spots = sorted((view.marks or {}).get(name, []), key=lambda spot: spot[0])
        targets[index, :, -1] = not spots
        for hand, (x, y) in enumerate(spots):
            bell = np.outer(np.exp(-((centres - y) ** 2) / 18), np.exp(-((centres - x) ** 2) / 18)).ravel()
            targets[index, hand, :-1] = bell / max(bell.sum(), 1)
    return targets.reshape(2 * len(MARKS), -1)


def losses(head: GarmentHead, views: list[View]) -> Tensor:
    features, image = inputs_of(views)
    features = functional.dropout2d(features, 0.25) * (torch.rand_like(features[:, :1]) > 0.05)
    parts, marks = head(features, image[:, torch.randperm(3)].contiguous(memory_format=torch.channels_last))
    labels = torch.from_numpy(np.stack([view.labels for view in views if view.labels is not None])).long()
    labels[labels == UNKNOWN] = ANY_PART + 1
    shares = parts.softmax(1).permute(0, 2, 3, 1)
    # Two of the four labels under each output pixel, on a diagonal, so that outlines are not shifted.
    pixel_loss = torch.stack(
        [
            -(((shares * ALLOWED[sample]).sum(3) + 1e-6).log() * WEIGHT[sample]).mean()
            for sample in (labels[:, ::2, ::2], labels[:, 1::2, 1::2])
        ]
    ).mean()
    targets = torch.from_numpy(np.stack([mark_targets(view, marks.shape[2]) for view in views]))
    return torch.stack([pixel_loss, -(targets * mark_shares(marks)).sum(2).mean() * 0.1])


def batches(views: list[View], random: Random) -> Iterator[list[View]]:
    groups = []
    for side in (GLANCE, CLOSE):
        alike = [views[index] for index in random.permutation(len(views)) if len(views[index].image) == side]
        groups += [alike[start : start + BATCH] for start in range(0, len(alike) - BATCH + 1, BATCH)]
    return (groups[index] for index in random.permutation(len(groups)))


def load_head(cache: Path) -> GarmentHead:
    head = GarmentHead()
    if (cache / "head.pt").exists():
        head.load_state_dict(torch.load(cache / "head.pt"))
    return head


def main(cache: Path, epochs: int) -> None:
    torch.manual_seed(0)
    random = np.random.default_rng(0)
    views = [view for folder in cache.iterdir() for view in load_views(folder) if view.labels is not None]
    head = load_head(cache).to(memory_format=torch.channels_last)
    optimiser = torch.optim.AdamW(head.parameters(), weight_decay=0.05, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, 4e-3, epochs * len(views) // BATCH, pct_start=0.1)
    for epoch in range(epochs):
        history = []
        for batch in batches(views, random):
            loss = losses(head, batch)
            optimiser.zero_grad()
            loss.sum().backward()
            optimiser.step()
            schedule.step()
            history.append(loss.detach())
        print(f"epoch {epoch + 1}: parts and landmarks {torch.stack(history).mean(0).numpy().round(4)}", flush=True)
        torch.save(head.state_dict(), cache / "head.pt")


if __name__ == "__main__":
    main(Path(sys.argv[1]), int(sys.argv[2]))
