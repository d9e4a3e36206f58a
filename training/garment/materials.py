"""Cloth and grounds for drawings: cut from photos, or patterned by code."""

import string

import cv2
import numpy as np

from garment.drawing import chance, pick
from garment.photos import Photo
from garment.views import Random, read_rgb
from person.labels import CoParsing, photo_numbers


def noise(random: Random, side: int, across: int, down: int | None = None) -> np.ndarray:
    cells = random.standard_normal((down or across, across), np.float32)
    return cv2.resize(cells, (side, side), interpolation=cv2.INTER_CUBIC)


def colour(random: Random) -> np.ndarray:
    grey = {"white": (225, 253), "black": (12, 45), "grey": (60, 215), "any": (0, 0)}
    low, high = grey[pick(random, white=2, black=2, grey=1, any=5)]
    if high:
        return (random.uniform(low, high) + random.normal(0, 2.5, 3)).astype(np.float32)
    tint = random.uniform(10, 250, 3)
    return (tint + (tint.mean() - tint) * random.uniform(0, 0.7)).astype(np.float32)


def plain(shade: np.ndarray, side: int) -> np.ndarray:
    return np.tile(shade.astype(np.float32), (side, side, 1))


def tiled(random: Random, patch: np.ndarray, side: int, zoom: float) -> np.ndarray:
    matrix = np.array([[zoom, 0, random.uniform(0, side)], [0, zoom, random.uniform(0, side)]])
    return cv2.warpAffine(patch, matrix, (side, side), borderMode=cv2.BORDER_REFLECT).astype(np.float32)


def write(random: Random, canvas: np.ndarray, x: float, y: float, size: float, ink: np.ndarray) -> None:
    letters = string.ascii_uppercase if chance(random, 0.5) else string.ascii_lowercase + "  $19."
    text = "".join(random.choice(list(letters), random.integers(3, 12)))
    stencil = np.zeros(canvas.shape[:2], np.uint8)
    cv2.putText(stencil, text, (int(x), int(y)), int(random.integers(5)), size, 255, max(1, int(size * 3)), cv2.LINE_AA)
    canvas += (ink - canvas) * (stencil[..., None] / np.float32(255))


class Materials:
    def __init__(self, photos: list[Photo], people: CoParsing) -> None:
        self.people = people
        self.tees = [photo for photo in photos if photo.label == "T-Shirt"]
        self.cloths = [photo for photo in photos if photo.label in ("T-Shirt", "Longsleeve", "Dress", "Skirt", "Top")]
        self.floors = [photo for photo in photos if photo.kind in ("shoes", "hat")]

    def swatch(self, random: Random) -> np.ndarray:
        image = read_rgb(self.cloths[random.integers(len(self.cloths))].path)
        height, width = image.shape[:2]
        return image[int(height * 0.42) : int(height * 0.68), int(width * 0.36) : int(width * 0.64)]

    def floor(self, random: Random, side: int) -> np.ndarray:
        image = read_rgb(self.floors[random.integers(len(self.floors))].path)
        rims = [np.rot90(image, turns)[: image.shape[turns % 2] // 7] for turns in range(4)]
        # The calmest rim is the least likely to hold a piece of the shoe or hat.
        calmest = min(rims, key=lambda rim: float(cv2.blur(rim.copy(), (15, 15)).std((0, 1)).sum()))
        strip = np.rot90(calmest, random.integers(2)).copy()
        return tiled(random, strip, side, random.uniform(0.8, 1.8) * side / 336)

    def cloth(self, random: Random, side: int, shade: np.ndarray | None = None) -> np.ndarray:
        style = "dyed" if shade is not None else pick(random, dyed=5, photo=3, stripes=1.5, checks=0.6, blots=1.5)
        cloth = plain(colour(random) if shade is None else shade, side)
        if style in ("dyed", "photo"):
            photo = tiled(random, self.swatch(random), side, random.uniform(0.7, 1.8) * side / 336)
            grey = photo.mean(2, keepdims=True) + 20
            folds = np.clip(grey / cv2.GaussianBlur(grey, (0, 0), 9)[..., None], 0.75, 1.2)
            return photo if style == "photo" else cloth * folds ** random.uniform(0, 0.5)
        if style == "blots":
            cells = int(random.integers(15, 90))
            for _ in range(random.integers(1, 5)):
                cloth[noise(random, side, cells) > random.uniform(0.4, 1.2)] = colour(random)
            return cv2.GaussianBlur(cloth, (0, 0), 0.6)
        ramp, period, ink = np.arange(side, dtype=np.float32), random.uniform(4, 36), colour(random)
        bands = np.clip((np.sin(ramp * 2 * np.pi / period) - random.uniform(-0.3, 0.7)) * period / 5, 0, 1)
        for axis in (0, 1) if style == "checks" else (int(chance(random, 0.3)),):
            cover = (bands[None, :] if axis else bands[:, None]) + np.zeros((side, side), np.float32)
            cloth += (ink - cloth) * cover[..., None] * (0.55 if style == "checks" else 1)
        return cloth

    def motif(self, random: Random) -> tuple[np.ndarray, np.ndarray]:
        """A picture to print and its mask: the print of a real T-shirt, or a figure, which may be a cartoon."""
        for _ in range(5 * chance(random, 0.5)):
            image = read_rgb(self.tees[random.integers(len(self.tees))].path)
            chest = image[len(image) // 4 : len(image) * 2 // 3, image.shape[1] // 3 : image.shape[1] * 2 // 3]
            inked = np.abs(chest - np.median(chest, (0, 1))).sum(2) > 130
            if inked.mean() > 0.15:
                return chest, inked
        number = int(random.choice(photo_numbers(held_out=False)))
        figure = self.people.labels(number)[0] > 0
        x, y, width, height = cv2.boundingRect(figure.astype(np.uint8))
        at = np.s_[y : y + int(height * random.uniform(0.25, 0.7)), x : x + width]
        image = self.people.photo(number)[at]
        if chance(random, 0.6):
            flat = cv2.medianBlur(image, 7)
            image = flat // 86 * 127
            image[cv2.dilate(cv2.Canny(flat, 60, 140), np.ones((2, 2), np.uint8)) > 0] = 0
        return image, figure[at]

    def printed(self, random: Random, main: np.ndarray) -> np.ndarray:
        """Cloth with a print where the chest of a top usually lies."""
        side = len(main)
        cloth = self.cloth(random, side) if chance(random, 0.2) else main.copy()
        if chance(random, 0.65):
            image, mask = self.motif(random)
            zoom = side * random.uniform(0.28, 0.5) / max(mask.shape)
            matrix = np.array(
                [[zoom, 0, (side - zoom * mask.shape[1]) / 2], [0, zoom, side * random.uniform(0.18, 0.3)]]
            )
            ink = cv2.warpAffine(np.dstack([image, mask]).astype(np.float32), matrix, (side, side))
            return cloth + (ink[..., :3] - cloth) * ink[..., 3:]
        size, shade = random.uniform(0.5, 1.4) * side / 336, colour(random)
        for y in np.arange(0.2 * side, 0.7 * side, size * 36):
            write(random, cloth, side * random.uniform(0.25, 0.45), y, size, shade)
        return cloth

    def wardrobe(self, random: Random, side: int, shade: np.ndarray | None) -> dict[str, np.ndarray]:
        """Every cloth that the pieces of one drawing may name."""
        main = self.cloth(random, side, shade)
        mean = main.mean((0, 1))
        linings = {"same": main[::-1], "pale": (main + mean + 200) / 3, "other": plain(colour(random), side)}
        return {
            "main": main,
            "second": self.cloth(random, side),
            "trim": main[:, ::-1] if chance(random, 0.7) else plain(colour(random), side),
            "lining": linings[pick(random, same=7, pale=1.5, other=1.5)],
            "label": plain(colour(random), side),
            "print": self.printed(random, main),
            "metal": plain(np.array([1, 0.95, random.uniform(0.6, 1)]) * random.uniform(90, 230), side),
            "lens": plain(random.uniform(15, 70) + random.uniform(0, 25, 3), side),
            "prop": plain(colour(random) if chance(random, 0.7) else np.array([170, 120, 70]), side),
        }
