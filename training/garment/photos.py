"""Phone photos of single garments, from alexeygrigorev/clothing-dataset (CC0)."""

import csv
from dataclasses import dataclass
from pathlib import Path

KIND_OF_LABEL = {
    **dict.fromkeys(("T-Shirt", "Longsleeve", "Shirt", "Polo", "Blouse", "Top", "Undershirt"), "top"),
    # Zipped ones are outerwear and the others tops, so these teach the outline but not the kind.
    "Hoodie": "hoodie",
    **dict.fromkeys(("Outwear", "Blazer"), "outerwear"),
    **dict.fromkeys(("Pants", "Shorts"), "trousers"),
    "Dress": "dress",
    "Skirt": "skirt",
    "Shoes": "shoes",
    "Hat": "hat",
}


@dataclass
class Photo:
    path: Path
    label: str

    @property
    def kind(self) -> str:
        return KIND_OF_LABEL[self.label]


def held_out() -> set[str]:
    """Names of the pictures that the product is evaluated on."""
    return set((Path(__file__).parent / "held_out.txt").read_text().split())


def list_photos(dataset: Path) -> list[Photo]:
    skipped = held_out()
    with (dataset / "images.csv").open() as file:
        rows = [row for row in csv.DictReader(file) if row["label"] in KIND_OF_LABEL and row["kids"] == "False"]
    photos = [Photo(dataset / "images" / f"{row['image']}.jpg", row["label"]) for row in rows]
    return [photo for photo in photos if photo.path.stem not in skipped and photo.path.exists()]


def balanced(photos: list[Photo], most: int) -> list[Photo]:
    """At most so many of each label, interleaved so that any first part is balanced too."""
    groups = [[photo for photo in photos if photo.label == label] for label in KIND_OF_LABEL]
    return [group[index] for index in range(most) for group in groups if index < len(group)]
