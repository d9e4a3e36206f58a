"""The frozen DINOv2-small that every head is trained on: the very graph that the engine runs."""

import shutil
from pathlib import Path

import numpy as np
import onnxruntime

PATCH = 14
CHANNELS = 1152
WEIGHTS_FILE = "model.safetensors"
HEADS_DIR = Path(__file__).parent.parent / "engine/models/weights"
GRAPH = HEADS_DIR / "backbone.onnx"


class Backbone:
    def __init__(self, models_dir: Path, threads: int = 2) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = threads
        options.add_session_config_entry("session.intra_op.allow_spinning", "0")
        # ONNX Runtime reads external weights only from beside the graph.
        self.session = onnxruntime.InferenceSession(shutil.copy(GRAPH, models_dir), options)

    def __call__(self, rgb: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
        """From 8-bit RGB whose sides are multiples of 14: features (1152, rows, columns) and the class token (384)."""
        image = rgb.transpose(2, 0, 1)[None].astype(np.float32) / 255
        groups = np.arange(1 + image[0, 0].size // PATCH**2)
        features, token = self.session.run(["features", "token"], {"image": image, "groups": groups})
        return features[0], token[0]
