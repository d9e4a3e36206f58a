"""An ONNX graph in the making, whose weights are byte offsets in model.safetensors."""

import json
from pathlib import Path
from typing import Any

import numpy as np
import onnx
from onnx import TensorProto, helper, numpy_helper

from backbone import WEIGHTS_FILE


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

    def floats(self, values: float | np.ndarray) -> str:
        return self.constant(np.array(values, np.float32))

    def affine(self, name: str) -> tuple[str, str]:
        return self.weight(f"{name}.weight"), self.weight(f"{name}.bias")

    def rows(self, matrix: str, start: int, end: int = 2**31) -> str:
        return self.op("Slice", matrix, self.ints(start), self.ints(end))
