"""An ONNX network that takes a batch of RGB images."""

import numpy as np
import onnxruntime
from numpy.typing import NDArray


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

    def run(self, images: NDArray[np.uint8]) -> list[NDArray[np.float32]]:
        """Return the outputs for `images` of shape (batch, height, width, 3)."""
        inputs = np.ascontiguousarray(images.transpose(0, 3, 1, 2), np.float32) / 255
        return [np.asarray(output) for output in self._session.run(None, {"images": inputs})]


def apply_sigmoid(logits: NDArray[np.float32]) -> NDArray[np.float32]:
    return np.asarray(0.5 + 0.5 * np.tanh(logits / 2), np.float32)
