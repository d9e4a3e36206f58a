"""The Finder head: from backbone features to where the main garment is, its embedding, its pattern and its style."""

import torch
from torch import Tensor, nn

from backbone import CHANNELS
from finder.labels import ATTRIBUTES
from person.head import conv

TOKEN = 384
SUMMARY = TOKEN + CHANNELS
EMBEDDING = 512
WIDTH = 64


class Attention(nn.Module):
    """A logit for each patch. Unlike the garment head, it has seen close-ups, which is how shoppers crop."""

    def __init__(self) -> None:
        super().__init__()
        self.reduce = nn.Sequential(nn.Dropout2d(0.2), conv(CHANNELS, WIDTH, 1))
        self.whole = nn.Linear(TOKEN, WIDTH)
        self.decide = nn.Sequential(conv(WIDTH, WIDTH), conv(WIDTH, WIDTH), nn.Conv2d(WIDTH, 1, 1))

    def forward(self, features: Tensor, token: Tensor) -> Tensor:
        return self.decide(self.reduce(features) + self.whole(nn.functional.normalize(token))[..., None, None])


class FinderHead(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.attention = Attention()
        self.embed = nn.Linear(SUMMARY, EMBEDDING)
        self.attributes = nn.ModuleDict({name: nn.Linear(SUMMARY, len(values)) for name, values in ATTRIBUTES.items()})

    def summarise(self, features: Tensor, token: Tensor) -> tuple[Tensor, Tensor]:
        """The garment's share of each patch; and the class token with the mean of the features over the garment."""
        cloth = self.attention(features, token).sigmoid()
        weight = cloth * cloth + 1e-5
        return cloth, torch.cat([token, (features * weight).sum((2, 3)) / weight.sum((2, 3))], 1)

    def forward(self, features: Tensor, token: Tensor) -> tuple[Tensor, ...]:
        cloth, summary = self.summarise(features, token)
        return cloth, self.embed(summary), *(layer(summary).softmax(1) for layer in self.attributes.values())
