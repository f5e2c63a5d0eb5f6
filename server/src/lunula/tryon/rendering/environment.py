"""The room that the top coat reflects, shared by all nails so that their highlights agree."""

from dataclasses import dataclass

import cv2
import numpy as np

from lunula.tryon.rendering.arrays import (
    FloatArray,
    blur_field,
    compute_magnitude,
    evaluate_gaussian,
    generate_noise,
    smoothstep,
    to_float32,
)
from lunula.tryon.rendering.lighting import SceneLight

MAP_SIZE = 192
ROUGH_BLUR_SIGMA = 0.085 * MAP_SIZE / 2
ROOM_SEED = 11


@dataclass(frozen=True, eq=False)
class Environment:
    """Reflected radiance relative to the irradiance, indexed by the normal's x and y."""

    sharp_map: FloatArray
    rough_map: FloatArray


def build_environment(light: SceneLight) -> Environment:
    coordinates = to_float32(np.linspace(-1, 1, MAP_SIZE))
    normal_x, normal_y = coordinates[None, :], coordinates[:, None]
    key_normal = light.mirror_normal

    # `across` is positive on the key light's side of the hand.
    lateral = np.array([-light.hand_axis[1], light.hand_axis[0]])
    lateral *= np.sign(lateral @ key_normal)
    across = to_float32(normal_x * lateral[0] + normal_y * lateral[1])
    along = to_float32(normal_x * light.hand_axis[0] + normal_y * light.hand_axis[1])
    key_across, key_along = float(lateral @ key_normal), float(light.hand_axis @ key_normal)

    # Features are stretched along the fingers, like the reflections of door frames and curtains.
    noise = generate_noise(
        np.random.default_rng(ROOM_SEED), across.shape, (0.134 * MAP_SIZE, 0.031 * MAP_SIZE)
    )
    patches = sample_map(noise, np.stack([across, along]))
    sharp_map = (
        _draw_window(across - key_across, along - key_along, patches)
        + _draw_fill_light(across, along, patches)
        + _draw_room(across, along, patches)
    )
    return Environment(sharp_map, blur_field(sharp_map, ROUGH_BLUR_SIGMA))


def sample_map(radiance_map: FloatArray, normal: FloatArray) -> FloatArray:
    columns, rows = (normal[:2] + 1) * ((MAP_SIZE - 1) / 2)
    return to_float32(
        cv2.remap(radiance_map, columns, rows, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)
    )


def _draw_panel(
    across: FloatArray, along: FloatArray, half_size: tuple[float, float], softness: float
) -> FloatArray:
    """Return a rectangle with rounded corners."""
    radius = 0.6 * min(half_size)
    excess_across = np.maximum(np.abs(across) - half_size[0] + radius, 0)
    excess_along = np.maximum(np.abs(along) - half_size[1] + radius, 0)
    return smoothstep(
        radius + softness, radius - softness, compute_magnitude(excess_across, excess_along)
    )


def _draw_window(across: FloatArray, along: FloatArray, patches: FloatArray) -> FloatArray:
    """Return a window with a mullion, brighter at the sky end, and its glow on the wall."""
    pane = _draw_panel(across + 0.08 * along, along + 0.01, (0.105, 0.16), 0.008)
    mullion = 1 - 0.85 * evaluate_gaussian(across - 0.03, 0.011)
    sky = smoothstep(0.11, -0.03, along + 0.8 * across + 0.04 * patches)
    glow = evaluate_gaussian(across, 0.13) * evaluate_gaussian(along, 0.24)
    return to_float32(pane * mullion * (0.13 + 1.05 * sky * sky) + 0.014 * glow)


def _draw_fill_light(across: FloatArray, along: FloatArray, patches: FloatArray) -> FloatArray:
    wall = _draw_panel(across + 0.4 + 0.015 * patches, along + 0.02, (0.085, 0.19), 0.012)
    lamp = _draw_panel(across + 0.27, along + 0.3, (0.045, 0.012), 0.014)
    return to_float32(wall * (0.006 + 0.04 * smoothstep(-0.3, 0.9, patches)) + 0.5 * lamp)


def _draw_room(across: FloatArray, along: FloatArray, patches: FloatArray) -> FloatArray:
    """Return faint furniture-like patches, except where the photographer blocks the room."""
    room = smoothstep(0.17, 0.2, compute_magnitude(across + 0.06, 0.55 * along) + 0.02 * patches)
    return to_float32(room * (0.0015 + 0.011 * smoothstep(0.2, 0.6, patches)))
