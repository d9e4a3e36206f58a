"""Pattern and style of some of the cached garments. They are model-labelled from thumbnails; a blank means unsure."""

import csv
from pathlib import Path

# engine/describe/describe.ts reads the head's outputs in these orders, which are the contract's.
ATTRIBUTES = {
    "pattern": ("plain", "striped", "checked", "patterned", "graphic"),
    "style": ("casual", "smart", "sporty"),
}


def load_labels() -> dict[str, dict[str, str]]:
    with (Path(__file__).parent / "labels.csv").open() as file:
        return {row["garment"]: row for row in csv.DictReader(file)}
