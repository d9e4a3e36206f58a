"""Trains the Finder head's attention, on the views of finder.cache and garment.cache that have a mask.

Usage: python -m finder.train FINDER_CACHE_DIR GARMENT_CACHE_DIR
"""

import sys
from pathlib import Path

import numpy as np
import torch
from torch.nn import functional

from backbone import PATCH
from finder.head import Attention
from garment.views import GLANCE, GROUND, load_views

EPOCHS = 8
BATCH = 32


def patch_shares(mask: np.ndarray) -> np.ndarray:
    return mask.reshape(GLANCE // PATCH, PATCH, -1, PATCH).mean((1, 3))


def main(cache: Path, garment_cache: Path) -> None:
    torch.manual_seed(0)
    folders = [*cache.glob("*/"), *(garment_cache / name for name in ("drawn", "accessories", "worn", "street"))]
    examples = [
        (view.features, view.token, patch_shares(view.labels != GROUND))
        for folder in folders
        for view in load_views(folder)
        if view.labels is not None and len(view.image) == GLANCE
    ]
    attention = Attention()
    optimiser = torch.optim.AdamW(attention.parameters(), weight_decay=0.05)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, 4e-3, EPOCHS * -(-len(examples) // BATCH))
    for epoch in range(EPOCHS):
        losses = []
        for batch in torch.randperm(len(examples)).split(BATCH):
            columns = zip(*(examples[index] for index in batch), strict=True)
            features, tokens, shares = (torch.from_numpy(np.stack(column)).float() for column in columns)
            loss = functional.binary_cross_entropy_with_logits(attention(features, tokens)[:, 0], shares)
            optimiser.zero_grad()
            loss.backward()
            optimiser.step()
            schedule.step()
            losses.append(loss.item())
        print(f"epoch {epoch + 1}: {np.mean(losses):.4f}", flush=True)
    torch.save(attention.state_dict(), cache / "attention.pt")


if __name__ == "__main__":
    main(*map(Path, sys.argv[1:3]))
