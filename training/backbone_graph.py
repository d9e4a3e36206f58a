"""Writes DINOv2-small as an ONNX graph that holds no weights, only their byte offsets in model.safetensors.

All that is done to the weights is constant, so ONNX Runtime works it out once.

Usage: python -m backbone_graph MODELS_DIR
"""

import sys
from pathlib import Path

import numpy as np
import onnx
from onnx import TensorProto, helper

from backbone import CHANNELS, GRAPH, PATCH, WEIGHTS_FILE
from graph import Graph

WIDTH = 384
HEADS = 6
LAYERS = 12
TAPPED_LAYERS = (6, 9, 12)
POSITION_GRID = 37
MEAN = np.array([0.485, 0.456, 0.406]).reshape(1, 3, 1, 1)
DEVIATION = np.array([0.229, 0.224, 0.225]).reshape(1, 3, 1, 1)
# With all eight bits, AVX2's sums of two products would overflow.
LARGEST_WEIGHT = 63

Linear = tuple[str, str]


def cosine_basis(graph: Graph) -> str:
    """A few of DINOv2's channels dwarf the rest, which ruins eight-bit arithmetic. In this basis all are alike.

    The idea is QuaRot's (Ashkboos et al., 2024). Leaving out the constant wave also takes away a token's mean.
    """
    waves = np.arange(WIDTH)
    angles = graph.op("Mul", graph.floats(waves[:, None] + 0.5), graph.floats(waves * np.pi / WIDTH))
    return graph.op("Mul", graph.op("Cos", angles), graph.floats(np.sqrt(2 / WIDTH) * (waves > 0)))


def reading(graph: Graph, basis: str, norm: str, name: str) -> Linear:
    """A layer that takes normed tokens, with the basis and the norm's own weights folded in."""
    op = graph.op
    (gain, shift), (weight, bias) = graph.affine(norm), graph.affine(name)
    return op("Transpose", op("MatMul", op("Mul", weight, gain), basis)), op("Add", op("MatMul", weight, shift), bias)


def writing(graph: Graph, basis: str, name: str, scale: str) -> Linear:
    """A layer that adds to the tokens, with its layer scale and the basis folded in."""
    op = graph.op
    (weight, bias), gain = graph.affine(name), graph.weight(f"{scale}.lambda1")
    return op("MatMul", op("Mul", op("Transpose", weight), gain), basis), op("MatMul", op("Mul", bias, gain), basis)


def in_floats(graph: Graph, tokens: str, linear: Linear) -> str:
    return graph.op("Gemm", tokens, *linear)


def in_bytes(graph: Graph, tokens: str, linear: Linear) -> str:
    op = graph.op
    weight, bias = linear
    step = op("Div", op("ReduceMax", op("Abs", weight), graph.ints(0), keepdims=0), graph.floats(LARGEST_WEIGHT))
    steps = op("Cast", op("Round", op("Div", weight, step)), to=TensorProto.INT8)
    return op("DynamicQuantizeMatMul", tokens, steps, step, "", bias, domain="com.microsoft")


def normed(graph: Graph, tokens: str) -> str:
    return graph.op("SimplifiedLayerNormalization", tokens, graph.floats(np.ones(WIDTH)), epsilon=1e-6)


def stretching(graph: Graph, length: str) -> str:
    """The matrix of a cubic resize of one side of the position table. Resizing the table itself is far slower."""
    size = graph.op("Concat", length, graph.ints(POSITION_GRID), axis=0)
    return graph.op("Resize", graph.floats(np.eye(POSITION_GRID)), "", "", size, mode="cubic")


def embed(graph: Graph) -> tuple[str, str]:
    """Gives the first layer's tokens, and the rows and columns of patches."""
    op = graph.op
    pixels = op("Div", op("Sub", "image", graph.floats(MEAN)), graph.floats(DEVIATION))
    patches = op("Conv", pixels, *graph.affine("embeddings.patch_embeddings.projection"), strides=[PATCH, PATCH])
    table = op("Reshape", graph.weight("embeddings.position_embeddings"), graph.ints(-1, WIDTH))
    places = op("Reshape", op("Transpose", graph.rows(table, 1)), graph.ints(WIDTH, POSITION_GRID, POSITION_GRID))
    down, across = (stretching(graph, op("Shape", patches, start=axis, end=axis + 1)) for axis in (2, 3))
    places = op("MatMul", down, op("MatMul", places, op("Transpose", across)))
    placed = op("Transpose", op("Reshape", op("Add", patches, places), graph.ints(WIDTH, -1)))
    first = op(
        "Add", op("Reshape", graph.weight("embeddings.cls_token"), graph.ints(1, WIDTH)), graph.rows(table, 0, 1)
    )
    return op("Concat", first, placed, axis=0), op("Shape", patches, start=2)


def pool(graph: Graph, tokens: str) -> tuple[str, str]:
    """The mean token of each group, and the bias by which it draws as much attention as its members would have.

    The input `groups` numbers them from 0, which is the class token's.
    """
    op = graph.op
    count = op("Add", op("ReduceMax", "groups"), graph.ints(1))
    members = op("OneHot", "groups", count, graph.floats(np.arange(2)), axis=0)
    sizes = op("ReduceSum", members, graph.ints(1))
    bias = op("Expand", op("Transpose", op("Log", sizes)), op("Concat", graph.ints(1, 1), count, count, axis=0))
    return op("Div", op("MatMul", members, tokens), sizes), bias


def block(graph: Graph, basis: str, tokens: str, bias: str, layer: int) -> str:
    op, name = graph.op, f"encoder.layer.{layer}"
    # Rounding in the first layer would do more harm than in all the others together.
    apply = in_bytes if layer else in_floats
    seen = normed(graph, tokens)
    parts = (f"{name}.attention.attention.{part}" for part in ("query", "key", "value"))
    projections = (apply(graph, seen, reading(graph, basis, f"{name}.norm1", part)) for part in parts)
    batches = (op("Unsqueeze", projection, graph.ints(0)) for projection in projections)
    attended = op("MultiHeadAttention", *batches, "", "", bias, domain="com.microsoft", num_heads=HEADS)
    attended = op("Squeeze", attended, graph.ints(0))
    output = writing(graph, basis, f"{name}.attention.output.dense", f"{name}.layer_scale1")
    tokens = op("Add", tokens, apply(graph, attended, output))
    hidden = apply(graph, normed(graph, tokens), reading(graph, basis, f"{name}.norm2", f"{name}.mlp.fc1"))
    output = writing(graph, basis, f"{name}.mlp.fc2", f"{name}.layer_scale2")
    return op("Add", tokens, apply(graph, op("Gelu", hidden), output))


def build(weights: Path) -> onnx.ModelProto:
    graph = Graph(weights)
    op, basis = graph.op, cosine_basis(graph)
    tokens, grid = embed(graph)
    tokens, bias = pool(graph, tokens)
    tokens = op("MatMul", tokens, basis)
    gain, shift = graph.affine("layernorm")
    tapped = []
    for layer in range(LAYERS):
        tokens = block(graph, basis, tokens, bias, layer)
        if layer + 1 in TAPPED_LAYERS:
            tapped.append(op("Gemm", normed(graph, tokens), op("Mul", op("Transpose", basis), gain), shift))
    patches = graph.rows(op("Gather", op("Concat", *tapped, axis=1), "groups"), 1)
    op("Reshape", op("Transpose", patches), op("Concat", graph.ints(1, CHANNELS), grid, axis=0), output="features")
    op("Identity", graph.rows(tapped[-1], 0, 1), output="token")

    def floats(name: str, *dimensions: int | str) -> onnx.ValueInfoProto:
        return helper.make_tensor_value_info(name, TensorProto.FLOAT, dimensions)

    inputs = [
        floats("image", 1, 3, "height", "width"),
        helper.make_tensor_value_info("groups", TensorProto.INT64, ["tokens"]),
    ]
    outputs = [floats("features", 1, CHANNELS, "rows", "columns"), floats("token", 1, WIDTH)]
    return helper.make_model(
        helper.make_graph(graph.nodes, "dinov2-small", inputs, outputs, list(graph.tensors.values())),
        opset_imports=[helper.make_opsetid("", 20), helper.make_opsetid("com.microsoft", 1)],
        ir_version=9,
    )


if __name__ == "__main__":
    GRAPH.write_bytes(build(Path(sys.argv[1]) / WEIGHTS_FILE).SerializeToString())
