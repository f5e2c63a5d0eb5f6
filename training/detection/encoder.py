"""The convolutional encoder of MediaPipe's `hand_landmark_lite` model, as a PyTorch module."""

from collections.abc import Iterator
from pathlib import Path

import numpy as np
import tflite
import torch
from torch import Tensor, nn
from torch.nn import functional

# One tuple for each output stride (4, 8, 16, 32), with one entry for each block:
# (expanded_channels, output_channels, kernel_size). The first block of a stage has stride 2.
STAGES = (
    ((64, 16, 3), (96, 16, 3)),
    ((96, 24, 5), (144, 24, 5)),
    ((144, 48, 3), (288, 48, 3), (288, 48, 3), (288, 64, 5), (384, 64, 5), (384, 64, 5)),
    ((384, 112, 5), (672, 112, 5), (672, 112, 5), (672, 112, 5)),
)
STEM_CHANNELS = 16
FEATURE_CHANNELS = (STEM_CHANNELS, *(stage[-1][1] for stage in STAGES))
"""Channel counts of the encoder's outputs, at strides 2, 4, 8, 16 and 32."""


class ScaledConvolution(nn.Module):
    """A convolution whose weight is `weight * scale`, with a fixed scale for each output channel.

    Batch normalisation is folded into the pretrained weights, so their magnitudes differ widely.
    Training the unit-RMS `weight` lets one learning rate suit every channel.
    """

    scale: Tensor

    def __init__(
        self, input_channels: int, output_channels: int, kernel_size: int, stride: int, groups: int
    ) -> None:
        super().__init__()
        shape = (output_channels, input_channels // groups, kernel_size, kernel_size)
        self.weight = nn.Parameter(torch.zeros(shape))
        self.bias = nn.Parameter(torch.zeros(output_channels))
        self.register_buffer("scale", torch.ones(output_channels, 1, 1, 1))
        self.stride = stride
        self.groups = groups
        self.padding = kernel_size // 2

    def set_weights(self, weight: Tensor, bias: Tensor) -> None:
        self.scale.copy_(weight.square().mean((1, 2, 3), keepdim=True).sqrt().clamp_min(1e-4))
        self.weight.data.copy_(weight / self.scale)
        self.bias.data.copy_(bias)

    def forward(self, features: Tensor) -> Tensor:
        # Symmetric padding, unlike TensorFlow's, needs no copy; training absorbs the offset.
        weight = self.weight * self.scale
        return functional.conv2d(
            features, weight, self.bias, self.stride, self.padding, groups=self.groups
        )


class InvertedResidual(nn.Module):
    def __init__(
        self,
        input_channels: int,
        expanded_channels: int,
        output_channels: int,
        kernel_size: int,
        stride: int,
    ) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            ScaledConvolution(input_channels, expanded_channels, 1, 1, 1),
            nn.ReLU6(),
            ScaledConvolution(
                expanded_channels, expanded_channels, kernel_size, stride, expanded_channels
            ),
            nn.ReLU6(),
            ScaledConvolution(expanded_channels, output_channels, 1, 1, 1),
        )
        self.has_shortcut = input_channels == output_channels
        self.shortcut = nn.MaxPool2d(stride) if stride > 1 else nn.Identity()

    def forward(self, features: Tensor) -> Tensor:
        output: Tensor = self.layers(features)
        if self.has_shortcut:
            output = output + self.shortcut(features)
        return output


class Encoder(nn.Module):
    """Maps RGB images in 0..1 to feature maps with `FEATURE_CHANNELS` channels."""

    def __init__(self) -> None:
        super().__init__()
        stem = nn.Sequential(
            ScaledConvolution(3, 24, 3, 2, 1),
            nn.ReLU6(),
            ScaledConvolution(24, 24, 3, 1, 24),
            nn.ReLU6(),
            ScaledConvolution(24, STEM_CHANNELS, 1, 1, 1),
        )
        self.stages = nn.ModuleList([stem])
        input_channels = STEM_CHANNELS
        for stage in STAGES:
            blocks = nn.Sequential()
            for index, (expanded_channels, output_channels, kernel_size) in enumerate(stage):
                stride = 2 if index == 0 else 1
                blocks.append(
                    InvertedResidual(
                        input_channels, expanded_channels, output_channels, kernel_size, stride
                    )
                )
                input_channels = output_channels
            self.stages.append(blocks)

    def load_tflite_weights(self, tflite_path: Path) -> None:
        convolutions = (layer for layer in self.modules() if isinstance(layer, ScaledConvolution))
        # The file ends with two convolutions of the landmark head, which are not used.
        for layer, weights in zip(convolutions, read_convolutions(tflite_path), strict=False):
            layer.set_weights(*weights)

    def freeze_first_layers(self) -> None:
        """Freeze the layers that work at stride 2, whose gradients cost 30% of a step."""
        self.get_submodule("stages.0").requires_grad_(False)
        self.get_submodule("stages.1.0").requires_grad_(False)

    def forward(self, images: Tensor) -> list[Tensor]:
        feature_maps = []
        features = images
        for stage in self.stages:
            features = stage(features)
            feature_maps.append(features)
        return feature_maps


def read_convolutions(tflite_path: Path) -> Iterator[tuple[Tensor, Tensor]]:
    """Yield each convolution's weight and bias in execution order, in PyTorch's layout."""
    model = tflite.Model.GetRootAsModel(tflite_path.read_bytes(), 0)
    graph = model.Subgraphs(0)
    constants: dict[int, Tensor] = {}
    for index in range(graph.OperatorsLength()):
        operator = graph.Operators(index)
        code = model.OperatorCodes(operator.OpcodeIndex()).BuiltinCode()
        if code == tflite.BuiltinOperator.DEQUANTIZE:
            tensor = graph.Tensors(operator.Inputs(0))
            values = model.Buffers(tensor.Buffer()).DataAsNumpy().view(np.float16)
            constants[operator.Outputs(0)] = torch.from_numpy(
                values.astype(np.float32).reshape(tensor.ShapeAsNumpy())
            )
        elif code == tflite.BuiltinOperator.CONV_2D:
            yield constants[operator.Inputs(1)].permute(0, 3, 1, 2), constants[operator.Inputs(2)]
        elif code == tflite.BuiltinOperator.DEPTHWISE_CONV_2D:
            yield constants[operator.Inputs(1)].permute(3, 0, 1, 2), constants[operator.Inputs(2)]
