"""Turns street-fashion photos into what shoppers upload: other colours, prints, skin tones and walls."""

import colorsys
import string

import cv2
import numpy as np
from numpy.random import Generator

from person.labels import CLOTHES, LABEL

SKIN_TONES = np.array([[240, 205, 185], [222, 175, 145], [190, 135, 100], [140, 92, 65], [88, 58, 44]], np.float32)


def paint(image: np.ndarray, colour: np.ndarray, where: np.ndarray, softness: float = 0.6) -> None:
    image += (colour - image) * cv2.GaussianBlur(where.astype(np.float32), (0, 0), softness)[..., None]


def smooth_noise(rng: Generator, shape: tuple[int, ...], cells: int) -> np.ndarray:
    coarse = rng.normal(size=(cells, cells)).astype(np.float32)
    return cv2.resize(coarse, (shape[1], shape[0]), interpolation=cv2.INTER_CUBIC)


def any_colour(rng: Generator) -> np.ndarray:
    kind = rng.random()
    if kind < 0.2:
        return rng.uniform(215, 248) + rng.normal(0, 3, 3)
    if kind < 0.3:
        return rng.uniform(15, 50) + rng.normal(0, 3, 3)
    if kind < 0.45:
        return SKIN_TONES[rng.integers(len(SKIN_TONES))] + rng.normal(0, 10, 3)
    return 255 * np.array(colorsys.hsv_to_rgb(rng.random(), rng.uniform(0.2, 1), rng.uniform(0.35, 1)))


def dye(rng: Generator, image: np.ndarray, garment: np.ndarray) -> None:
    grey = image.mean(axis=2)
    spread = max(float(grey[garment].std()), 12)
    shade = np.clip(1 + (grey - np.median(grey[garment])) / spread * rng.uniform(0.04, 0.16), 0.5, 1.3)
    colour = np.broadcast_to(any_colour(rng), image.shape)
    if rng.random() < 0.15:
        rows = np.arange(len(image))[:, None] + 4 * smooth_noise(rng, image.shape, 14)
        colour = np.where((rows / rng.uniform(6, 60) % 1 < rng.uniform(0.2, 0.5))[..., None], any_colour(rng), colour)
    paint(image, shade[..., None] * colour, garment)


def lettering(rng: Generator, shape: tuple[int, ...], x: int, y: int, width: int) -> np.ndarray:
    ink = np.zeros(shape[:2], np.uint8)
    for _ in range(rng.integers(1, 4)):
        word = "".join(rng.choice(list(string.ascii_letters), rng.integers(3, 9)))
        font, weight = int(rng.integers(0, 5)), int(rng.integers(1, 4))
        (length, height), _ = cv2.getTextSize(word, font, 1, weight)
        y += int(1.2 * height * width / length)
        cv2.putText(ink, word, (x, y), font, width / length, (255,), weight)
    return ink > 127


def add_print(rng: Generator, image: np.ndarray, garment: np.ndarray, other: np.ndarray) -> None:
    """Words, or a piece of another photo with its face, on the chest."""
    room = cv2.distanceTransform(garment.astype(np.uint8), cv2.DIST_L2, 3)
    y, x = (int(value) for value in np.unravel_index(room.argmax(), room.shape))
    half = int(room[y, x] * rng.uniform(0.5, 0.95))
    if half < 12 or min(x, y) < half:
        return
    if rng.random() < 0.5:
        paint(image, any_colour(rng), lettering(rng, image.shape, x - half, y - half, 2 * half) & (room > 3))
        return
    side = int(rng.uniform(110, 330))
    left = (other.shape[1] - side) // 2
    zoom = 2 * half / side
    placing = np.array([[zoom, 0, x - half], [0, zoom, y - half]])
    piece = cv2.warpAffine(other[30 : 30 + side, left : left + side] + np.float32(1), placing, image.shape[1::-1])
    paint(image, piece, (piece[..., 0] >= 1) & (room > 4))


def retone_skin(rng: Generator, image: np.ndarray, skin: np.ndarray) -> None:
    tone = SKIN_TONES[rng.integers(1, len(SKIN_TONES))] * rng.uniform(0.9, 1.1)
    paint(image, image * np.minimum(tone / np.maximum(np.median(image[skin], axis=0), 1), 1.2), skin, 1)


def tattoo(rng: Generator, image: np.ndarray, skin: np.ndarray) -> None:
    lines = np.abs(smooth_noise(rng, image.shape, int(rng.integers(70, 160)))) < rng.uniform(0.2, 0.6)
    inked = skin & lines & (smooth_noise(rng, image.shape, 16) > 0)
    inked[: np.flatnonzero(skin.any(axis=1))[0] + len(image) // 8] = False
    paint(image, image * rng.uniform(0.25, 0.5) + rng.uniform(0, 20, 3), inked)


def put_before_wall(rng: Generator, image: np.ndarray, labels: np.ndarray) -> None:
    # The labels stray by a pixel, so the outline is drawn in and smoothed: no street clings to it.
    person = cv2.GaussianBlur((labels > 0).astype(np.float32), (0, 0), 1.6) > 0.68
    labels[~person] = 0
    colour = rng.uniform(190, 255) + rng.normal(0, 4, 3) if rng.random() < 0.75 else any_colour(rng)
    light = 1 + rng.uniform(0, 0.04) * smooth_noise(rng, image.shape, 3)
    if rng.random() < 0.5:
        shadow = np.roll(person, (rng.integers(0, 15), rng.integers(-40, 40)), (0, 1)).astype(np.float32)
        light *= 1 - rng.uniform(0.05, 0.35) * cv2.GaussianBlur(shadow, (0, 0), rng.uniform(2, 14))
    paint(image, light[..., None] * colour + rng.normal(0, 1, (*labels.shape, 1)), ~person)


def restyle(rng: Generator, photo: np.ndarray, labels: np.ndarray, items: np.ndarray, other: np.ndarray) -> np.ndarray:
    """Changes `labels` to match."""
    image = photo.astype(np.float32)
    dyed_share = rng.choice([0, 0.5, 0.9], p=[0.4, 0.4, 0.2])
    for item in np.unique(items[np.isin(labels, [LABEL[name] for name in [*CLOTHES, "vest"]])]):
        garment = items == item
        if rng.random() < dyed_share:
            dye(rng, image, garment)
        if labels[garment][0] in (LABEL["top"], LABEL["dress"]) and rng.random() < 0.3:
            add_print(rng, image, garment, other)
    skin = labels == LABEL["skin"]
    if skin.any() and rng.random() < 0.3:
        retone_skin(rng, image, skin)
    if skin.any() and rng.random() < 0.15:
        tattoo(rng, image, skin)
    if rng.random() < 0.5:
        put_before_wall(rng, image, labels)
    exposed = 255 * (image.clip(0, 255) / 255) ** rng.uniform(0.8, 1.2) * rng.normal(1, 0.025, 3)
    return exposed.clip(0, 255).astype(np.uint8)
