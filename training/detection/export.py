"""Export a run's checkpoints as `locator.onnx` and `refiner.onnx`."""

import argparse
import io
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper
from torch import nn

from detection.networks import Locator, Refiner
from lunula.tryon.detection.geometry import REFINER_INPUT_SIDE

MIN_FLOAT16_ELEMENT_COUNT = 1024


def store_weights_as_float16(model: onnx.ModelProto) -> None:
    """Halve the file's size. ONNX Runtime folds the casts to float32 when it loads the model."""
    for initializer in model.graph.initializer:
        values = numpy_helper.to_array(initializer)
        if values.dtype == np.float32 and values.size >= MIN_FLOAT16_ELEMENT_COUNT:
            name = initializer.name
            initializer.CopyFrom(numpy_helper.from_array(values.astype(np.float16), f"{name}.f16"))
            cast = helper.make_node("Cast", [initializer.name], [name], to=onnx.TensorProto.FLOAT)
            model.graph.node.insert(0, cast)


def export_network(network: nn.Module, dynamic_axes: dict[int, str], path: Path) -> None:
    buffer = io.BytesIO()
    torch.onnx.export(
        network.eval(),
        (torch.zeros(1, 3, REFINER_INPUT_SIDE, REFINER_INPUT_SIDE),),
        buffer,  # type: ignore[arg-type]
        input_names=["images"],
        dynamic_axes={"images": dynamic_axes},
        # The newer exporter records source paths in the model's metadata.
        dynamo=False,
    )
    model = onnx.load_from_string(buffer.getvalue())
    store_weights_as_float16(model)
    temporary_path = path.with_suffix(".tmp")
    temporary_path.write_bytes(model.SerializeToString())
    temporary_path.replace(path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--run-directory", type=Path, required=True)
    parser.add_argument("--output-directory", type=Path, required=True)
    arguments = parser.parse_args()
    for name, network, dynamic_axes in (
        ("locator", Locator(), {2: "height", 3: "width"}),
        ("refiner", Refiner(), {}),
    ):
        network.load_state_dict(torch.load(arguments.run_directory / f"{name}.pt"))
        export_network(network, dynamic_axes, arguments.output_directory / f"{name}.onnx")


if __name__ == "__main__":
    main()
