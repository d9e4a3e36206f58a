"""The garment head: from backbone features and the picture to parts and landmarks."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from backbone import CHANNELS
from garment.views import HOOD, MARKS
from person.head import conv, enlarge

WIDTH = 112


def with_faint_edges(image: Tensor) -> Tensor:
    """Adds a channel in which the outline of white on white is as plain as any other."""
    grey = image.mean(1, keepdim=True)
    surround = enlarge(functional.avg_pool2d(grey, 8, 4, 2, count_include_pad=False), grey)
    return torch.cat([image * 2 - 1, torch.tanh((grey - surround) * 40)], 1)


class Mixer(nn.Module):
    """A patch hears from its neighbours, and from the rest of its row, its column and the picture."""

    def __init__(self) -> None:
        super().__init__()
        self.near = nn.Conv2d(WIDTH, WIDTH, 5, padding=2, groups=WIDTH)
        self.row, self.column, self.whole = (nn.Conv2d(WIDTH, WIDTH, 1, bias=False) for _ in range(3))
        self.mix = nn.Sequential(nn.BatchNorm2d(WIDTH), conv(WIDTH, 2 * WIDTH, 1), nn.Conv2d(2 * WIDTH, WIDTH, 1))

    def forward(self, patches: Tensor) -> Tensor:
        rows, columns = patches.mean(3, keepdim=True), patches.mean(2, keepdim=True)
        far = self.row(rows) + self.whole(rows.mean(2, keepdim=True)) + self.column(columns)
        return patches + self.mix(self.near(patches) + far)


class GarmentHead(nn.Module):
    """Gives logits of ground and parts at half the picture's size, and of each landmark's place at a quarter."""

    def __init__(self) -> None:
        super().__init__()
        self.reduce, self.place = conv(CHANNELS, WIDTH, 1), nn.Conv2d(2, WIDTH, 1)
        self.mixers = nn.Sequential(Mixer(), Mixer(), Mixer(), conv(WIDTH, 48, 1))
        self.down = nn.ModuleList([conv(4, 8, 4, 2), conv(8, 24, 4, 2), conv(24, 48, 4, 2)])
        self.up = nn.ModuleList([conv(48, 48), conv(24, 24), conv(8, 8)])
        self.narrow = nn.ModuleList([nn.Identity(), nn.Conv2d(48, 24, 1), nn.Conv2d(24, 8, 1)])
        self.parts, self.coarse_parts = nn.Conv2d(8, HOOD + 1, 1), nn.Conv2d(24, HOOD + 1, 1)
        self.marks, self.coarse_marks = nn.Conv2d(24, 2 * len(MARKS), 1), nn.Conv2d(48, 2 * len(MARKS), 1)

    def forward(self, features: Tensor, image: Tensor) -> tuple[Tensor, Tensor]:
        ones = torch.ones_like(features[:, :1])
        places = torch.cat([ones.cumsum(axis) / ones.sum(axis, keepdim=True) for axis in (2, 3)], 1) * 4 - 2
        levels = [self.mixers(self.reduce(features) + self.place(places))]
        skips = [with_faint_edges(image)]
        for down in self.down:
            skips.append(down(skips[-1]))
        for narrow, up in zip(self.narrow, self.up, strict=True):
            skip = skips.pop()
            levels.append(up(enlarge(narrow(levels[-1]), skip) + skip))
        _, eighth, quarter, half = levels
        parts = self.parts(half) + enlarge(self.coarse_parts(quarter), half)
        return parts, self.marks(quarter) + enlarge(self.coarse_marks(eighth), quarter)


def mark_shares(logits: Tensor) -> Tensor:
    """Log shares of each place for each landmark. The last place stands for "this garment has none"."""
    return functional.pad(logits.flatten(2), (0, 1), value=6.0).log_softmax(2)
