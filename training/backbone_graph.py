"""Writes DINOv2-small as an ONNX graph that holds no weights, only their byte offsets in model.safetensors.

Usage: python -m backbone_graph MODELS_DIR
"""

import json
import sys
from pathlib import Path
from typing import Any

import numpy as np
import onnx
from onnx import TensorProto, helper, numpy_helper

from backbone import CHANNELS, GRAPH, PATCH, WEIGHTS_FILE

WIDTH = 384
HEADS = 6
LAYERS = 12
TAPPED_LAYERS = (6, 9, 12)
POSITION_GRID = 37
MEAN = np.array([0.485, 0.456, 0.406], np.float32).reshape(1, 3, 1, 1)
DEVIATION = np.array([0.229, 0.224, 0.225], np.float32).reshape(1, 3, 1, 1)


class Graph:
    def __init__(self, weights: Path) -> None:
        with weights.open("rb") as file:
            header_length = int.from_bytes(file.read(8), "little")
            self.header = json.loads(file.read(header_length))
        self.data_start = 8 + header_length
        self.nodes: list[onnx.NodeProto] = []
        self.tensors: dict[str, TensorProto] = {}

    def weight(self, name: str) -> str:
        start, end = self.header[name]["data_offsets"]
        tensor = TensorProto(name=name, data_type=TensorProto.FLOAT, dims=self.header[name]["shape"])
        tensor.data_location = TensorProto.EXTERNAL
        for key, value in (("location", WEIGHTS_FILE), ("offset", self.data_start + start), ("length", end - start)):
            tensor.external_data.add(key=key, value=str(value))
        self.tensors[name] = tensor
        return name

    def constant(self, value: np.ndarray) -> str:
        name = f"c{len(self.tensors)}"
        self.tensors[name] = numpy_helper.from_array(value, name)
        return name

    def ints(self, *values: int) -> str:
        return self.constant(np.array(values, np.int64))

    def op(self, kind: str, *inputs: str, output: str = "", **attributes: Any) -> str:  # noqa: ANN401
        output = output or f"n{len(self.nodes)}"
        self.nodes.append(helper.make_node(kind, inputs, [output], **attributes))
        return output

    def affine(self, name: str) -> tuple[str, str]:
        return self.weight(f"{name}.weight"), self.weight(f"{name}.bias")

    def linear(self, tokens: str, name: str) -> str:
        weight, bias = self.affine(name)
        return self.op("Add", self.op("MatMul", tokens, self.op("Transpose", weight)), bias)

    def norm(self, tokens: str, name: str) -> str:
        return self.op("LayerNormalization", tokens, *self.affine(name), epsilon=1e-6)

    def tokens(self, tokens: str, start: int, end: int = 2**31, output: str = "") -> str:
        return self.op("Slice", tokens, self.ints(start), self.ints(end), self.ints(1), output=output)

    def to_grid(self, tokens: str, shape: str, output: str = "") -> str:
        return self.op("Reshape", self.op("Transpose", tokens, perm=[0, 2, 1]), shape, output=output)


def stretching(graph: Graph, length: str) -> str:
    """The matrix of a cubic resize of one side of the position table. Resizing the table itself is far slower."""
    identity = graph.constant(np.eye(POSITION_GRID, dtype=np.float32))
    size = graph.op("Concat", length, graph.ints(POSITION_GRID), axis=0)
    return graph.op("Resize", identity, "", "", size, mode="cubic")


def embed(graph: Graph) -> tuple[str, str]:
    """Gives the first layer's tokens, and the rows and columns of patches."""
    op = graph.op
    pixels = op("Div", op("Sub", "image", graph.constant(MEAN)), graph.constant(DEVIATION))
    patches = op("Conv", pixels, *graph.affine("embeddings.patch_embeddings.projection"), strides=[PATCH, PATCH])
    table = graph.weight("embeddings.position_embeddings")
    places = graph.to_grid(graph.tokens(table, 1), graph.ints(1, WIDTH, POSITION_GRID, POSITION_GRID))
    down, across = (stretching(graph, op("Shape", patches, start=axis, end=axis + 1)) for axis in (2, 3))
    places = op("MatMul", down, op("MatMul", places, op("Transpose", across)))
    placed = op("Transpose", op("Reshape", op("Add", patches, places), graph.ints(1, WIDTH, -1)), perm=[0, 2, 1])
    first = op("Add", graph.weight("embeddings.cls_token"), graph.tokens(table, 0, 1))
    return op("Concat", first, placed, axis=1), op("Shape", patches, start=2)


def block(graph: Graph, tokens: str, name: str) -> str:
    op = graph.op
    normed = graph.norm(tokens, f"{name}.norm1")
    projections = [graph.linear(normed, f"{name}.attention.attention.{part}") for part in ("query", "key", "value")]
    attended = op("MultiHeadAttention", *projections, domain="com.microsoft", num_heads=HEADS)
    attended = graph.linear(attended, f"{name}.attention.output.dense")
    tokens = op("Add", tokens, op("Mul", attended, graph.weight(f"{name}.layer_scale1.lambda1")))
    hidden = op("Gelu", graph.linear(graph.norm(tokens, f"{name}.norm2"), f"{name}.mlp.fc1"))
    mixed = graph.linear(hidden, f"{name}.mlp.fc2")
    return op("Add", tokens, op("Mul", mixed, graph.weight(f"{name}.layer_scale2.lambda1")))


def build(weights: Path) -> onnx.ModelProto:
    graph = Graph(weights)
    tokens, grid = embed(graph)
    tapped = []
    for layer in range(LAYERS):
        tokens = block(graph, tokens, f"encoder.layer.{layer}")
        if layer + 1 in TAPPED_LAYERS:
            tapped.append(graph.norm(tokens, "layernorm"))
    shape = graph.op("Concat", graph.ints(1, CHANNELS), grid, axis=0)
    graph.to_grid(graph.tokens(graph.op("Concat", *tapped, axis=2), 1), shape, output="features")
    graph.op("Reshape", graph.tokens(tapped[-1], 0, 1), graph.ints(1, WIDTH), output="token")

    def floats(name: str, *dimensions: int | str) -> onnx.ValueInfoProto:
        return helper.make_tensor_value_info(name, TensorProto.FLOAT, dimensions)

    inputs = [floats("image", 1, 3, "height", "width")]
    outputs = [floats("features", 1, CHANNELS, "rows", "columns"), floats("token", 1, WIDTH)]
    return helper.make_model(
        helper.make_graph(graph.nodes, "dinov2-small", inputs, outputs, list(graph.tensors.values())),
        opset_imports=[helper.make_opsetid("", 20), helper.make_opsetid("com.microsoft", 1)],
        ir_version=9,
    )


if __name__ == "__main__":
    GRAPH.write_bytes(build(Path(sys.argv[1]) / WEIGHTS_FILE).SerializeToString())
