"""Train the locator or the refiner on one core, resuming from the run directory's checkpoint."""

import argparse
import time
from collections import Counter
from pathlib import Path
from types import ModuleType

import cv2
import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor, nn
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from detection import locator_task, refiner_task
from detection.networks import Locator, Refiner
from detection.optimizer import MuonAdamW
from detection.training_set import TrainingSet

NETWORKS: dict[str, tuple[type[Locator | Refiner], ModuleType, int]] = {
    "locator": (Locator, locator_task, 12),
    "refiner": (Refiner, refiner_task, 32),
}
"""For each name: the network, the module with its examples and loss, and the batch size."""
WARMUP_STEP_COUNT = 60
CHECKPOINT_STEP_COUNT = 200
AVERAGE_DECAY = 0.995


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network", choices=NETWORKS)
    parser.add_argument("--photos", type=Path, required=True)
    parser.add_argument("--renders", type=Path, required=True)
    parser.add_argument("--run-directory", type=Path, required=True)
    parser.add_argument("--encoder", type=Path, required=True, help="hand_landmark_lite.tflite")
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--learning-rates", type=float, nargs=2, metavar=("FIRST", "LAST"))
    parser.add_argument("--seed", type=int, default=0)
    parser.set_defaults(learning_rates=(3e-3, 0.0))
    return parser.parse_args()


def sample_batch(
    task: ModuleType, random: Generator, training_set: TrainingSet, batch_size: int
) -> tuple[Tensor, list[Tensor]]:
    examples = [task.sample_example(random, training_set) for _ in range(batch_size)]
    images, targets = zip(*examples, strict=True)
    return (
        torch.from_numpy(np.stack(images)).permute(0, 3, 1, 2) / 255,
        [torch.from_numpy(np.stack(target)) for target in zip(*targets, strict=True)],
    )


def save_checkpoint(network: nn.Module, path: Path) -> None:
    temporary_path = path.with_suffix(".tmp")
    torch.save(network.state_dict(), temporary_path)
    temporary_path.replace(path)


def main() -> None:
    arguments = parse_arguments()
    cv2.setNumThreads(1)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(arguments.seed)
    random = np.random.default_rng(arguments.seed)
    network_class, task, batch_size = NETWORKS[arguments.network]
    training_set = TrainingSet(arguments.photos, arguments.renders, arguments.run_directory)

    network = network_class()
    network.encoder.load_tflite_weights(arguments.encoder)
    checkpoint_path = arguments.run_directory / f"{arguments.network}.pt"
    if checkpoint_path.exists():
        network.load_state_dict(torch.load(checkpoint_path))
    network.encoder.freeze_first_layers()
    network.to(memory_format=torch.channels_last)  # type: ignore[call-overload]
    average = AveragedModel(
        network, multi_avg_fn=get_ema_multi_avg_fn(AVERAGE_DECAY), use_buffers=True
    )
    optimizer = MuonAdamW(network.parameters())

    start_time = time.monotonic()
    step_count = 0
    loss_sums: Counter[str] = Counter()
    while (progress := (time.monotonic() - start_time) / (60 * arguments.minutes)) < 1:
        step_count += 1
        images, targets = sample_batch(task, random, training_set, batch_size)
        losses = task.compute_losses(network(images), targets)
        network.zero_grad()
        torch.stack(list(losses.values())).sum().backward()
        nn.utils.clip_grad_norm_(network.parameters(), 1.0)
        learning_rate = float(np.interp(progress, (0, 1), arguments.learning_rates))
        optimizer.update_parameters(learning_rate * min(1, step_count / WARMUP_STEP_COUNT))
        average.update_parameters(network)
        loss_sums.update({name: loss.item() for name, loss in losses.items()})
        if step_count % CHECKPOINT_STEP_COUNT == 0:
            means = [
                f"{name}={sum_ / CHECKPOINT_STEP_COUNT:.3f}" for name, sum_ in loss_sums.items()
            ]
            print(f"step={step_count} progress={progress:.2f}", *means, flush=True)
            loss_sums.clear()
            save_checkpoint(average.module, checkpoint_path)
            training_set.load_new_files()
    save_checkpoint(average.module, checkpoint_path)


if __name__ == "__main__":
    main()
