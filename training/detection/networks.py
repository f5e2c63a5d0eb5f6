"""The two networks. Both take RGB images in 0..1, shape (batch, 3, height, width)."""

from collections.abc import Sequence

import torch
from torch import Tensor, nn
from torch.nn import functional

from detection.encoder import FEATURE_CHANNELS, Encoder

INITIAL_CENTER_LOGIT = -4.0
INITIAL_LOG_SIZE = 3.0


def create_convolution(
    input_channels: int, output_channels: int, kernel_size: int, groups: int = 1
) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(
            input_channels,
            output_channels,
            kernel_size,
            padding=kernel_size // 2,
            groups=groups,
            bias=False,
        ),
        nn.BatchNorm2d(output_channels),
    )


class Decoder(nn.Module):
    """Sums feature maps from the coarsest to the finest, doubling the resolution at each step."""

    def __init__(self, feature_channels: Sequence[int], channels: Sequence[int]) -> None:
        super().__init__()
        self.laterals = nn.ModuleList(
            create_convolution(source, target, 1)
            for source, target in zip(feature_channels, channels, strict=True)
        )
        self.mixers = nn.ModuleList(
            nn.Sequential(
                nn.ReLU(),
                create_convolution(source, source, 3, groups=source),
                create_convolution(source, target, 1),
            )
            for source, target in zip(channels, [channels[0], *channels[:-1]], strict=True)
        )

    def forward(self, feature_maps: list[Tensor]) -> Tensor:
        features = self.mixers[-1](self.laterals[-1](feature_maps[-1]))
        for index in reversed(range(len(feature_maps) - 1)):
            features = functional.interpolate(features, scale_factor=2.0, mode="bilinear")
            features = self.mixers[index](features + self.laterals[index](feature_maps[index]))
        return functional.relu(features)


class Locator(nn.Module):
    """Finds nail centres in a whole photo.

    The output has stride 4 and five channels: centre logit, log of the nail size, direction x,
    direction y, and a nail mask logit that only serves as an auxiliary training target.
    """

    def __init__(self) -> None:
        super().__init__()
        self.encoder = Encoder()
        self.decoder = Decoder(FEATURE_CHANNELS[1:], (32, 64, 96, 128))
        self.head = nn.Conv2d(32, 5, 1)
        self.head.bias = nn.Parameter(
            torch.tensor([INITIAL_CENTER_LOGIT, INITIAL_LOG_SIZE, 0, 0, INITIAL_CENTER_LOGIT])
        )

    def forward(self, images: Tensor) -> Tensor:
        output: Tensor = self.head(self.decoder(self.encoder(images)[1:]))
        return output


class Refiner(nn.Module):
    """Segments the nail in the middle of a crop.

    Returns mask logits at stride 2, and for each crop: nail logit, direction x, direction y.
    """

    def __init__(self) -> None:
        super().__init__()
        self.encoder = Encoder()
        self.decoder = Decoder(FEATURE_CHANNELS, (16, 32, 64, 96, 128))
        self.mask_head = nn.Conv2d(16, 1, 3, padding=1)
        self.summary_head = nn.Sequential(
            create_convolution(FEATURE_CHANNELS[-1], 32, 1),
            nn.ReLU(),
            nn.Flatten(),
            nn.Linear(32 * 3 * 3, 128),
            nn.ReLU(),
            nn.Linear(128, 3),
        )

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor]:
        feature_maps = self.encoder(images)
        return self.mask_head(self.decoder(feature_maps)), self.summary_head(feature_maps[-1])
