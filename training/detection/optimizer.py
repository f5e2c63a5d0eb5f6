"""Muon (Jordan et al., 2024) for dense convolutions, AdamW for the other parameters."""

from collections.abc import Iterable

import torch
from torch import Tensor, nn

MOMENTUM = 0.95
MUON_RMS = 0.4
WEIGHT_DECAY = 0.01
MIN_MATRIX_SIDE = 16
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalize_matrix(matrix.T).T
    first, second, third = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(5):
        gram = matrix @ matrix.T
        matrix = first * matrix + (second * gram + third * gram @ gram) @ matrix
    return matrix


def is_dense_weight(parameter: Tensor) -> bool:
    return parameter.ndim > 1 and min(parameter.shape[:2]) >= MIN_MATRIX_SIDE


class MuonAdamW:
    """`torch.optim.Muon` computes in bfloat16, which is slow on CPUs without that type."""

    def __init__(self, parameters: Iterable[nn.Parameter]) -> None:
        trainable = [parameter for parameter in parameters if parameter.requires_grad]
        self._momenta = {
            parameter: torch.zeros_like(parameter)
            for parameter in trainable
            if is_dense_weight(parameter)
        }
        others = [parameter for parameter in trainable if not is_dense_weight(parameter)]
        self._adam = torch.optim.AdamW(others, betas=(0.9, 0.99), weight_decay=0, fused=True)

    def update_parameters(self, learning_rate: float) -> None:
        self._adam.param_groups[0]["lr"] = learning_rate
        self._adam.step()
        for parameter, momentum in self._momenta.items():
            if parameter.grad is None:
                continue
            momentum.lerp_(parameter.grad, 1 - MOMENTUM)
            direction = orthogonalize_matrix(parameter.grad.lerp(momentum, MOMENTUM).flatten(1))
            # This factor gives the update an RMS of about MUON_RMS, near that of AdamW's.
            step_size = learning_rate * MUON_RMS * max(direction.shape) ** 0.5
            parameter.data.mul_(1 - learning_rate * WEIGHT_DECAY)
            parameter.data.sub_(direction.reshape(parameter.shape), alpha=step_size)
