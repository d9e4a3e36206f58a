"""Clothing Co-Parsing's 59 labels as the engine's regions. A label that is vague allows several regions."""

from pathlib import Path

import cv2
import numpy as np
from scipy.io import loadmat

# The order of Region in engine/body/body.ts.
REGIONS = [
    "background", "hair", "skin", "top", "outerwear", "dress", "trousers", "skirt",
    "hosiery", "shoes", "hat", "glasses", "bag", "belt", "scarf",
]  # fmt: skip
VAGUE = {
    "vest": ["top", "outerwear"],
    "suit middle": ["outerwear", "trousers", "skirt"],
    "suit bottom": ["trousers", "skirt"],
    "trinket": REGIONS[1:],
}
LABELS = REGIONS + list(VAGUE)
LABEL = {name: index for index, name in enumerate(LABELS)}
ALLOWED = np.array([[region in VAGUE.get(label, [label]) for region in REGIONS] for label in LABELS], np.float32)
CLOTHES = ["top", "outerwear", "dress", "trousers", "skirt"]

SOURCE_NAMES = {
    "background": "null",
    "hair": "hair",
    "skin": "skin bracelet ring watch earrings gloves",
    "top": "blouse bra hoodie intimate jumper shirt sweater sweatshirt t-shirt top",
    "outerwear": "blazer cape cardigan coat jacket suit",
    "dress": "dress romper bodysuit swimwear",
    "trousers": "jeans leggings panties pants shorts",
    "skirt": "skirt",
    "hosiery": "socks stockings tights",
    "shoes": "boots clogs flats heels loafers pumps sandals shoes sneakers wedges",
    "hat": "hat",
    "glasses": "glasses sunglasses",
    "bag": "bag purse wallet",
    "belt": "belt",
    "scarf": "scarf tie",
    "vest": "vest",
    "trinket": "accessories necklace",
}
LABELLED_PHOTOS = 1004
# One with an empty label, and those that the product is tested on.
LEFT_OUT = {536, 419, 698, 818, 860}


def photo_numbers(held_out: bool) -> list[int]:
    return [n for n in range(1, LABELLED_PHOTOS + 1) if n not in LEFT_OUT and (n % 10 == 0) == held_out]


class CoParsing:
    def __init__(self, root: Path) -> None:
        self.root = root
        self.names = [str(name[0]) for name in loadmat(root / "label_list.mat")["label_list"][0]]
        label_of = {name: LABEL[label] for label, names in SOURCE_NAMES.items() for name in names.split()}
        self.table = np.array([label_of[name] for name in self.names], np.uint8)

    def photo(self, number: int) -> np.ndarray:
        return np.asarray(cv2.imread(str(self.root / f"photos/{number:04}.jpg"), cv2.IMREAD_COLOR_RGB))

    def labels(self, number: int) -> tuple[np.ndarray, np.ndarray]:
        """Our labels, and the source's, which tell one garment from the next."""
        source = loadmat(self.root / f"annotations/pixel-level/{number:04}.mat")["groundtruth"]
        labels = self.table[source]
        rows = np.flatnonzero(labels.any(axis=1))
        down = (np.arange(len(labels))[:, None] - rows[0]) / (rows[-1] - rows[0])
        suit = source == self.names.index("suit")
        if not np.isin(labels, [LABEL["trousers"], LABEL["skirt"], LABEL["dress"]]).any():
            labels[suit & (down > 0.42)] = LABEL["suit middle"]
            labels[suit & (down > 0.6)] = LABEL["suit bottom"]
        return np.ascontiguousarray(labels), np.ascontiguousarray(source)
