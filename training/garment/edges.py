"""Trains the small network that turns the head's coarse outline into a crisp matte at the picture's own size.

Usage: python -m garment.edges CLOTHING_DATASET_DIR CO_PARSING_DIR STEPS
"""

import sys
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from export import export_head
from garment.cache import draw_accessory, draw_clothing
from garment.drawing import chance
from garment.head import with_faint_edges
from garment.materials import Materials, noise
from garment.painter import Painting, blur, paint
from garment.photos import list_photos
from garment.views import Random
from person.head import conv, enlarge
from person.labels import CoParsing

PATCH = 80
PAINTINGS = 400
BATCH = 16


def local_colour(image: Tensor, weight: Tensor) -> Tensor:
    """The mean colour nearby, of the pixels that have weight."""
    sums = functional.avg_pool2d(torch.cat([image * weight, weight], 1), 4)
    near = functional.avg_pool2d(sums, 3, 1, 1)
    sums = near + 0.02 * functional.avg_pool2d(functional.avg_pool2d(near, (9, 1), 1, (4, 0)), (1, 9), 1, (0, 4))
    return enlarge(sums[:, :3] / (sums[:, 3:] + 1e-7), image)


class EdgeNet(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.down = nn.ModuleList([conv(8, 16, 4, 2), conv(16, 24, 4, 2), conv(24, 32, 4, 2)])
        self.up = nn.ModuleList([nn.Sequential(conv(32, 32), conv(32, 24)), conv(24, 16), conv(16, 8)])
        self.finish = nn.Conv2d(8, 4, 3, padding=1)
        self.direct = nn.Conv2d(8, 1, 1)

    def forward(self, image: Tensor, coarse: Tensor) -> Tensor:
        """Sides are multiples of 8. Gives the matte's logits."""
        cloth, ground = (
            (image - local_colour(image, share.square().square().square())).abs().sum(1, keepdim=True)
            for share in (coarse, 1 - coarse)
        )
        clues = [
            coarse * 2 - 1,
            (ground - cloth) / (ground + cloth + 0.02),
            torch.tanh(ground * 12),
            torch.tanh(cloth * 4),
        ]
        skips = [torch.cat([with_faint_edges(image), *clues], 1)]
        for down in self.down:
            skips.append(down(skips[-1]))
        level = self.up[0](skips.pop())
        for up in self.up[1:]:
            skip = skips.pop()
            level = up(enlarge(level, skip) + skip)
        return 3 * (functional.pixel_shuffle(self.finish(level), 2) + self.direct(skips[0]) + clues[0])


def coarsened(random: Random, alpha: np.ndarray) -> np.ndarray:
    """An outline as the head gives it: blurred, astray by a few pixels, and short of thin things."""
    side, stray = len(alpha), random.uniform(0.5, 3.5)
    columns, rows = np.meshgrid(*[np.arange(side, dtype=np.float32)] * 2)
    x, y = (place + noise(random, side, int(random.integers(2, 7))) * stray for place in (columns, rows))
    soft = blur(cv2.remap(alpha, x, y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE), random.uniform(1.5, 6))
    soft = soft.clip(0.01, 0.99)
    logits = np.log(soft / (1 - soft)) * random.uniform(0.7, 2.2) + noise(random, side, 4) * 0.7
    return 1 / (1 + np.exp(-logits))


def outline_of(alpha: np.ndarray) -> np.ndarray:
    """The rows and columns of the outline. Straps and narrow gaps are rare and hard, so theirs come several times."""
    edge = np.abs(alpha - 0.5) < 0.45
    thin = edge & (np.abs(blur(alpha, 4) - 0.5) > 0.25)
    return np.concatenate([np.argwhere(edge), *[np.argwhere(thin)] * 5])


def patch_of(random: Random, painting: Painting, outline: np.ndarray) -> np.ndarray:
    """Red, green, blue, the coarse outline and the true matte."""
    top, left = (outline[random.integers(len(outline))] - random.integers(12, PATCH - 12, 2)).clip(
        0, len(painting.alpha) - PATCH
    )
    at = np.s_[top : top + PATCH, left : left + PATCH]
    image, alpha = painting.image[at][..., random.permutation(3)] / np.float32(255), painting.alpha[at]
    if chance(random, 0.25):
        image = cv2.GaussianBlur(image, (0, 0), random.uniform(0.5, 1.4))
    return np.rot90(np.dstack([image, coarsened(random, alpha), alpha]), random.integers(4))


def main(dataset: Path, co_parsing: Path, steps: int) -> None:
    cv2.setNumThreads(1)
    torch.manual_seed(0)
    random, materials = np.random.default_rng(0), Materials(list_photos(dataset), CoParsing(co_parsing))
    drawings = (draw_accessory(random) if index % 6 == 0 else draw_clothing(random) for index in range(PAINTINGS))
    paintings = [paint(drawing, random, materials, 560, 0.92) for drawing in drawings]
    outlines = [outline_of(painting.alpha) for painting in paintings]
    net = EdgeNet()
    optimiser = torch.optim.AdamW(net.parameters(), fused=True)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, 8e-3, steps, pct_start=0.1)
    history = []
    for step in range(1, steps + 1):
        patches = [
            patch_of(random, paintings[index], outlines[index]) for index in random.choice(len(paintings), BATCH)
        ]
        image, coarse, alpha = torch.from_numpy(np.stack(patches)).float().permute(0, 3, 1, 2).split([3, 1, 1], 1)
        loss = functional.binary_cross_entropy_with_logits(net(image, coarse), alpha)
        optimiser.zero_grad()
        loss.backward()
        optimiser.step()
        schedule.step()
        history.append(loss.item())
        if step % 200 == 0:
            print(f"step {step}: {np.mean(history[-200:]):.4f}", flush=True)
    export_head(net, "garment-edges", {"image": image[:1], "coarse": coarse[:1]}, ["logits"])


if __name__ == "__main__":
    main(Path(sys.argv[1]), Path(sys.argv[2]), int(sys.argv[3]))
