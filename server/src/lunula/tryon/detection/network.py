"""An ONNX network that takes an RGB image."""

import numpy as np
import onnxruntime
from numpy.typing import NDArray

from lunula.tryon.nail import RgbImage


class Network:
    def __init__(self, weights: bytes) -> None:
        options = onnxruntime.SessionOptions()
        # Requests run in parallel, so each inference stays on its caller's thread.
        options.intra_op_num_threads = 1
        # Input shapes differ between photos; cached memory plans would accumulate.
        options.enable_mem_pattern = False
        self._session = onnxruntime.InferenceSession(
            weights, options, providers=["CPUExecutionProvider"]
        )

    def run_inference(self, image: RgbImage) -> list[NDArray[np.float32]]:
        """Return the outputs for `image`, without their batch axis."""
        batch = np.ascontiguousarray(image.transpose(2, 0, 1)[None], np.float32)
        batch /= 255
        return [np.asarray(output[0]) for output in self._session.run(None, {"images": batch})]


def apply_sigmoid(logits: NDArray[np.float32]) -> NDArray[np.float32]:
    return np.asarray(0.5 + 0.5 * np.tanh(logits / 2), np.float32)
