"""Paints a drawing as a lit, creased garment on a ground, with exact labels."""

from dataclasses import dataclass

import cv2
import numpy as np

from garment.drawing import Curve, Drawing, Piece, Seam, bezier, box, chance, join, path, pick, ribbon
from garment.materials import Materials, colour, noise, plain, write
from garment.views import GROUND, Marks, Random

FINE = 2


@dataclass
class Painting:
    image: np.ndarray
    alpha: np.ndarray
    labels: np.ndarray
    marks: Marks


def blur(raster: np.ndarray, sigma: float) -> np.ndarray:
    size = int(sigma * 2.4) // 2 * 2 + 1
    return cv2.blur(cv2.blur(raster, (size, size)), (size, size))


def coverage(layer: Piece | Seam, side: int) -> np.ndarray:
    fine = np.zeros((side * FINE, side * FINE), np.uint8)
    points = [np.round(((layer.outline + 0.5) * FINE - 0.5) * 16).astype(np.int32)]
    if isinstance(layer, Seam):
        cv2.polylines(fine, points, False, 255, FINE, shift=4)
    else:
        cv2.fillPoly(fine, points, 255, shift=4)
    return cv2.resize(fine, (side, side), interpolation=cv2.INTER_AREA).astype(np.float32) / 255


def hang(drawing: Drawing, random: Random) -> None:
    if "shoulder" in drawing.marks:
        x, y = np.abs(drawing.marks["shoulder"][0])
        bar = ribbon(bezier((-x * 0.9, y + 0.1), (0, -0.25), (x * 0.9, y + 0.1)), random.uniform(0.05, 0.16))
    else:
        bar = box(-1.1, -0.22, 1.1, -0.12)
    hook = ribbon(join(path((0, 0), (0, -0.4)), bezier((0, -0.42), (0.3, -0.6), (0, -0.9), (-0.14, -0.62))), 0.04)
    drawing.layers[:0] = [Piece(bar, GROUND, "prop", shadow=0.2), Piece(hook, GROUND, pick(random, prop=1, metal=1))]


def placed(drawing: Drawing, random: Random, side: int, fill: float, rumpled: bool) -> Drawing:
    """Bends the drawing a little, and fits it to the given share of the picture."""
    waves, phases = random.normal(0, 1.1, (2, 4)), random.uniform(0, 7, 4)
    sway = random.normal(0, 0.035 if rumpled else 0.01, (4, 2))
    angle = random.normal(0, 0.08 if rumpled else 0.015)
    turn = np.array([[np.cos(angle), np.sin(angle)], [-np.sin(angle), np.cos(angle)]])
    squeeze, perspective = random.uniform(0.85, 1.15), random.normal(0, 0.025 if rumpled else 0.003)

    def bend(curve: Curve) -> Curve:
        bent = (curve + np.sin(curve @ waves + phases) @ sway) * (squeeze, 1) @ turn
        return bent / (1 + perspective * bent[:, 1:])

    drawing = drawing.moved(bend)
    cloth = [layer for layer in drawing.layers if isinstance(layer, Piece) and layer.part and not layer.trimming]
    points = np.concatenate([layer.outline for layer in cloth])
    low, high = points.min(0), points.max(0)
    scale = side * fill / (high - low).max()
    room = np.minimum(np.abs(side - (high - low) * scale), side * (0.12 if fill > 0.8 else 1))
    offset = side / 2 + random.uniform(-0.5, 0.5, 2) * room
    return drawing.moved(lambda curve: (curve - (low + high) / 2) * scale + offset)


def creases(random: Random, side: int) -> np.ndarray:
    drape = noise(random, side, int(random.integers(10, 40)), int(random.integers(3, 8)))
    ridges = np.abs(noise(random, side, int(random.integers(5, 16)))) * np.clip(noise(random, side, 5), 0, 1)
    slope = cv2.Sobel(blur(ridges, 2), cv2.CV_32F, 1, 0) + cv2.Sobel(blur(ridges, 2), cv2.CV_32F, 0, 1)
    return drape * random.uniform(0, 0.045) + slope * random.uniform(0, 0.16)


def paint_cloth(drawing: Drawing, random: Random, cloths: dict[str, np.ndarray], side: int) -> Painting:
    """Gives colours premultiplied by the alpha."""
    image, alpha = np.zeros((side, side, 3), np.float32), np.zeros((side, side), np.float32)
    labels = np.zeros((side, side), np.uint8)
    unit, light = side / 336, random.normal(0, 1, 2)
    contrast = random.uniform(0.25, 0.6) if cloths["main"].mean() > 215 else random.uniform(0.5, 1.3)
    folds, softness = creases(random, side) * contrast, random.uniform(1, 4) * unit
    for layer in drawing.layers:
        cover = coverage(layer, side)
        if isinstance(layer, Seam):
            image *= (1 - blur(cover, layer.strength * unit) * 0.14 * layer.strength * contrast)[..., None]
            continue
        if layer.trimming:
            cover *= alpha * (labels == layer.part)
        x, y, width, height = cv2.boundingRect((cover > 0).astype(np.uint8))
        at = np.s_[max(0, y - 12) : y + height + 12, max(0, x - 12) : x + width + 12]
        cover = cover[at]
        if layer.cloth == "hole":
            image[at] *= 1 - cover[..., None]
            alpha[at] *= 1 - cover
            labels[at][cover > 0.5] = GROUND
            continue
        shade = 1 + (layer.tone - 1) * min(1, contrast * 1.3) + np.roll(folds, random.integers(40), 1)[at]
        if layer.bulge:
            dome = blur(cover, random.uniform(5, 13) * unit)
            slope = light[0] * cv2.Sobel(dome, cv2.CV_32F, 1, 0) + light[1] * cv2.Sobel(dome, cv2.CV_32F, 0, 1)
            shade += layer.bulge * contrast * ((dome - 1) * 0.4 + slope * 0.22 * unit)
        if layer.shadow:
            image[at] *= (1 - blur(cover, softness) * layer.shadow * contrast)[..., None]
        # Dark cloth shows its shape by sheen, which does not scale with its colour.
        cloth = np.roll(cloths[layer.cloth], random.integers(12) * (layer.cloth != "print"), 0)[at]
        image[at] += ((cloth + 18) * shade[..., None] - 18 - image[at]) * cover[..., None]
        alpha[at] += (1 - alpha[at]) * cover
        labels[at][cover > 0.5] = layer.part
    return Painting(image, alpha, labels, drawing.marks)


def add_shop_page(random: Random, image: np.ndarray, taken: np.ndarray) -> None:
    """Lettering, buttons and bars, wherever the garment leaves room."""
    side = len(image)
    page = image.copy()
    for _ in range(random.integers(2, 10)):
        x, y = random.uniform(0, side, 2).astype(int)
        if chance(random, 0.4):
            page[y : y + random.integers(side // 30, side // 8), x : x + random.integers(side // 12, side)] = colour(
                random
            )
        write(random, page, x, y + side / 25, random.uniform(0.25, 0.6) * side / 336, colour(random))
    free = blur(taken, 3) < 0.01
    image[free] = page[free]


def backdrop(random: Random, materials: Materials, side: int, studio: bool) -> np.ndarray:
    if not studio:
        return materials.floor(random, side)
    shades = {
        "white": np.full(3, 255),
        "pale": random.uniform(228, 250) + random.normal(0, 2, 3),
        "any": colour(random),
    }
    ground = plain(shades[pick(random, white=3, pale=4, any=1)], side)
    return ground * (1 + noise(random, side, 2)[..., None] * 0.02 * chance(random, 0.3))


def photographed(random: Random, cloth: Painting, ground: np.ndarray, studio: bool) -> np.ndarray:
    """Lays premultiplied cloth on a ground, with its shadow and a camera's faults."""
    side = len(ground)
    if chance(random, 0.3 if studio else 0.85):
        shift = (random.normal((1.5, 0), 3.5) * side / 336).astype(int)
        shadow = np.roll(blur(cloth.alpha, random.uniform(1.5, 8) * side / 336), shift, (0, 1))
        ground = ground * (1 - shadow[..., None] * random.uniform(0.08, 0.5 if studio else 0.6))
    image = cloth.image + ground * (1 - cloth.alpha[..., None])
    if not studio:
        image *= 1 + noise(random, side, 3)[..., None] * 0.07
        image += random.standard_normal((side, side, 1), np.float32) * random.uniform(0, 3)
    elif chance(random, 0.2):
        add_shop_page(random, image, cloth.alpha)
    image = cv2.GaussianBlur(image, (0, 0), random.uniform(0.2, 0.65))
    _, jpeg = cv2.imencode(
        ".jpg", image.clip(0, 255).astype(np.uint8), [cv2.IMWRITE_JPEG_QUALITY, int(random.integers(70, 98))]
    )
    return np.asarray(cv2.imdecode(jpeg, cv2.IMREAD_COLOR))


def paint(drawing: Drawing, random: Random, materials: Materials, side: int, fill: float) -> Painting:
    studio = chance(random, 0.62)
    if drawing.marks and chance(random, 0.08 if studio else 0.4):
        hang(drawing, random)
    ground = backdrop(random, materials, side, studio)
    alike = ground.mean((0, 1)) * random.uniform(0.93, 1.03) if chance(random, 0.14) else None
    cloths = materials.wardrobe(random, side, alike) | {"glass": ground}
    cloth = paint_cloth(placed(drawing, random, side, fill, not studio), random, cloths, side)
    image = photographed(random, cloth, ground, studio)
    worn = cv2.dilate((cloth.labels > 0).astype(np.uint8), np.ones((3, 3), np.uint8))
    return Painting(image, cloth.alpha * worn, cloth.labels, cloth.marks)
