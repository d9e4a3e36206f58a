"""Hands a trained head to the engine."""

import warnings

import torch

from backbone import HEADS_DIR


def export_head(head: torch.nn.Module, name: str, inputs: dict[str, torch.Tensor], outputs: list[str]) -> None:
    """Writes a head where the engine loads it. Inputs of four dimensions take any height and width."""
    sizes = {key: {2: f"{key}_height", 3: f"{key}_width"} for key, value in inputs.items() if value.dim() == 4}
    with warnings.catch_warnings(action="ignore"):
        torch.onnx.export(
            head.eval(),
            tuple(inputs.values()),
            HEADS_DIR / f"{name}.onnx",
            input_names=list(inputs),
            output_names=outputs,
            dynamic_axes=sizes,
            opset_version=17,
            dynamo=False,
        )
