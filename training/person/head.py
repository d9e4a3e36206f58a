"""The person parser: backbone features say what is where, and the image puts the borders on edges."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from backbone import CHANNELS
from person.labels import REGIONS

WIDTH = 160


def conv(inputs: int, outputs: int, size: int = 3, stride: int = 1) -> nn.Sequential:
    # An even kernel keeps a strided output centred on its input.
    padding = (size - 1) // 2
    return nn.Sequential(
        nn.Conv2d(inputs, outputs, size, stride, padding, bias=False), nn.BatchNorm2d(outputs), nn.ReLU()
    )


def enlarge(coarse: Tensor, like: Tensor) -> Tensor:
    return functional.interpolate(coarse, size=like.shape[2:], mode="bilinear")


class Context(nn.Module):
    """Lets a patch hear from its neighbours and from the whole picture."""

    def __init__(self) -> None:
        super().__init__()
        self.near = nn.Conv2d(WIDTH, WIDTH, 5, padding=2, groups=WIDTH)
        self.whole = nn.Conv2d(WIDTH, WIDTH, 1)
        self.mix = nn.Sequential(conv(WIDTH, 2 * WIDTH, 1), nn.Dropout2d(0.1), nn.Conv2d(2 * WIDTH, WIDTH, 1))

    def forward(self, patches: Tensor) -> Tensor:
        return patches + self.mix(self.near(patches) + self.whole(patches.mean((2, 3), keepdim=True)))


class PersonHead(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.patches = nn.Sequential(
            conv(CHANNELS, WIDTH, 1), Context(), Context(), Context(), conv(WIDTH, 4 * 40, 1), nn.PixelShuffle(2)
        )
        self.halved = conv(3, 16, 4, 2)
        self.quartered = conv(16, 24, 4, 2)
        self.coarse = nn.Sequential(conv(64, 32, 1), conv(32, 32), conv(32, 32))
        self.coarse_logits = nn.Conv2d(64 + 32, len(REGIONS), 1)
        self.hints = nn.Conv2d(32, 16, 1)
        self.fine = nn.Sequential(conv(16, 16), nn.Conv2d(16, len(REGIONS), 1))

    def forward(self, features: Tensor, image: Tensor) -> Tensor:
        """Logits of each region, at half the image's size."""
        halved = self.halved(image - 0.5)
        quartered = self.quartered(halved)
        joined = torch.cat([enlarge(self.patches(features), quartered), quartered], 1)
        coarse = self.coarse(joined)
        logits = self.coarse_logits(torch.cat([joined, coarse], 1))
        return enlarge(logits, halved) + self.fine(functional.relu(enlarge(self.hints(coarse), halved) + halved))
