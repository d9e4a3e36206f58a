"""Trains the person parser on cached views, prints its IoU on the held-out photos and hands it to the engine.

Usage: python -m person.train CACHE_DIR EPOCHS [CHECKPOINT_TO_START_FROM]
"""

import random
import sys
from collections import defaultdict
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn

from export import export_head
from person.head import PersonHead
from person.labels import ALLOWED, CLOTHES, LABEL, REGIONS

BATCH = 4
SAMPLED_PIXELS = 6000
ALLOWED_REGIONS = torch.from_numpy(ALLOWED)
IS_CLOTH = torch.tensor([name in CLOTHES for name in REGIONS])
# Calling one garment another is a small fault; calling it skin or wall is a large one.
ALLOWED_KINDS = ((ALLOWED_REGIONS > 0) | (ALLOWED_REGIONS[:, IS_CLOTH].any(1, keepdim=True) & IS_CLOTH)).float()


def load(files: list[Path]) -> tuple[Tensor, Tensor, Tensor]:
    views = [np.load(file) for file in files]
    features, image, labels = (
        torch.from_numpy(np.stack([view[key] for view in views])) for key in ("features", "image", "labels")
    )
    return features.contiguous(memory_format=torch.channels_last).float(), image.permute(0, 3, 1, 2) / 255, labels


def batches(groups: list[list[Path]]) -> list[list[Path]]:
    shuffled = [random.sample(group, len(group)) for group in groups]
    cut = [group[start : start + BATCH] for group in shuffled for start in range(0, len(group) - BATCH + 1, BATCH)]
    return random.sample(cut, len(cut))


def loss_of(logits: Tensor, labels: Tensor) -> Tensor:
    """Over a sample of pixels that favours borders, and each of them at one of its four labels."""
    labels = labels[:, random.randrange(2) :: 2, random.randrange(2) :: 2]
    border = (labels != labels.roll((2, 2), (1, 2))) | (labels != labels.roll((-2, -2), (1, 2)))
    odds = (1 + (labels > 0) + 3 * border).flatten().float()
    chosen = torch.nonzero(torch.rand(len(odds)) < odds * SAMPLED_PIXELS * len(labels) / odds.sum())[:, 0]
    chances = logits.permute(0, 2, 3, 1).flatten(0, 2)[chosen].softmax(1)
    wanted = labels.flatten()[chosen].long()
    region, kind = (
        -((chances * table[wanted]).sum(1) + 1e-3).log().mean() for table in (ALLOWED_REGIONS, ALLOWED_KINDS)
    )
    return 0.6 * region + kind


@torch.no_grad()
def report(head: nn.Module, files: list[Path]) -> str:
    groups = {name: [name] for name in REGIONS[1:]} | {"person": REGIONS[1:], "clothes": CLOTHES}
    counts = np.zeros((len(REGIONS), len(REGIONS)))
    head.eval()
    for file in files:
        features, image, labels = load([file])
        guess, truth = head(features, image).argmax(1).numpy(), labels[:, ::2, ::2].numpy()
        exact = truth < len(REGIONS)
        np.add.at(counts, (truth[exact], guess[exact]), 1)

    def iou(names: list[str]) -> float:
        members = [LABEL[name] for name in names]
        both = counts[np.ix_(members, members)].sum()
        return float(both / (counts[members].sum() + counts[:, members].sum() - both))

    return ", ".join(f"{name} {iou(names):.2f}" for name, names in groups.items())


def main(cache: Path, epochs: int, start: Path | None) -> None:
    random.seed(0)
    torch.manual_seed(0)
    torch.set_num_threads(2)
    torch.set_flush_denormal(True)
    by_shape = defaultdict(list)
    for file in sorted(cache.glob("train-*.npz")):
        by_shape[np.load(file)["labels"].shape].append(file)
    groups, held_out = list(by_shape.values()), sorted(cache.glob("test-*.npz"))
    head = PersonHead().to(memory_format=torch.channels_last)  # type: ignore[call-overload]
    if start:
        head.load_state_dict(torch.load(start))
    optimiser = torch.optim.AdamW(head.parameters(), weight_decay=0.1, fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, 3e-3, epochs * len(batches(groups)), pct_start=0.1)
    for epoch in range(epochs):
        head.train()
        for files in batches(groups):
            features, image, labels = load(files)
            features *= torch.bernoulli(torch.full((BATCH, features.shape[1], 1, 1), 0.9)) / 0.9
            optimiser.zero_grad()
            loss_of(head(features, image), labels).backward()
            optimiser.step()
            schedule.step()
        print(f"epoch {epoch + 1}: {report(head, held_out)}", flush=True)
        torch.save(head.state_dict(), cache / "person.pt")
    features, image, _ = load(held_out[:1])
    export_head(head, "person", {"features": features, "image": image}, ["logits"])


if __name__ == "__main__":
    main(Path(sys.argv[1]), int(sys.argv[2]), Path(sys.argv[3]) if sys.argv[3:] else None)
