"""Estimates the photo's light: its direction, exposure and tint."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from lunula.tryon.nail import RgbImage
from lunula.tryon.rendering.arrays import (
    FloatArray,
    clamp,
    compute_quantile,
    lerp,
    smoothstep,
    to_float32,
)
from lunula.tryon.rendering.color import (
    compute_luminance,
    compute_median_color,
    create_color,
    create_pastel,
    get_luminance,
    linearize_image,
)
from lunula.tryon.rendering.finger import Finger

THUMBNAIL_SIDE = 64
LIGHT_SKIN_ALBEDO = 0.36
MAX_SKIN_ALBEDO = 0.42
DEEP_SKIN_ALBEDO = 0.09
SCENE_WHITE_ALBEDO = 0.62
SKIN_VARIATION = 0.8
MIN_SKIN_WARMTH = 0.55
NEUTRAL_WARMTH = 0.06
"""The log red-to-blue ratio up to which the light counts as white."""
OVEREXPOSED_SKIN_LUMINANCE = 0.52
MIN_EXPOSURE = 0.06
DEFAULT_SHADING_GRADIENT = np.array([-0.05, -0.03])
"""Light from the upper left, which applies when the fingers are lit evenly."""


@dataclass(frozen=True, eq=False)
class SceneLight:
    direction: FloatArray
    """Unit vector (x, y, z) towards the key light, in image axes; z points at the camera."""
    hand_axis: FloatArray
    """The mean direction of the fingers."""
    irradiance: FloatArray
    """The linear colour of a white surface at the hand."""
    skin_color: FloatArray
    nail_color: FloatArray
    """The median colours of the skin and of the old nails, as photographed."""

    @property
    def mirror_normal(self) -> FloatArray:
        """The x and y of the normal that reflects the key light at the camera."""
        half_vector = self.direction + np.array([0, 0, 1])
        return to_float32(half_vector[:2] / np.linalg.norm(half_vector))

    def get_irradiance(self, finger: Finger) -> FloatArray:
        """Scale the irradiance by the brightness of `finger`, so that a shadow stays a shadow."""
        skin_ratio = get_luminance(finger.skin_color) / get_luminance(self.skin_color)
        nail_ratio = get_luminance(finger.nail_color) / get_luminance(self.nail_color)
        # A bright nail shows that only the skin is shaded; a dark one may just be an accent colour.
        ratio = math.sqrt(skin_ratio * clamp(nail_ratio, skin_ratio, max(skin_ratio, 1)))
        # Fingers differ in pigment too, so a small difference is not a shadow.
        shadow = clamp((ratio / SKIN_VARIATION) ** 0.85, 0.25, 1)
        return to_float32(
            self.irradiance * create_pastel(self.skin_color, 0.4 * (1 - shadow), shadow)
        )


def estimate_light(image: RgbImage, fingers: Sequence[Finger]) -> SceneLight:
    stride = max(max(image.shape[:2]) // THUMBNAIL_SIDE, 1)
    thumbnail = linearize_image(image[::stride, ::stride])
    luminance = compute_luminance(thumbnail)
    scene_white = compute_median_color(thumbnail[:, luminance >= compute_quantile(luminance, 0.94)])
    skin_color = compute_median_color(np.hstack([finger.skin_color for finger in fingers]))
    nail_color = compute_median_color(np.hstack([finger.nail_color for finger in fingers]))

    exposure = _estimate_exposure(skin_color, nail_color, scene_white)
    hand_axis = _compute_hand_axis(fingers)
    return SceneLight(
        direction=_estimate_direction(fingers, hand_axis),
        hand_axis=hand_axis,
        irradiance=_estimate_tint(skin_color, scene_white) * exposure,
        skin_color=skin_color,
        nail_color=nail_color,
    )


def _estimate_exposure(
    skin_color: FloatArray, nail_color: FloatArray, scene_white: FloatArray
) -> float:
    """Tell deep skin in good light from light skin in dim light.

    A bare nail varies much less with skin tone than skin does, so the ratio of their luminances
    gives the skin's albedo. Under dark polish the skin's redness, which melanin raises, stands in.
    The brightest surfaces set a ceiling.
    """
    skin_luminance = get_luminance(skin_color)
    nail_ratio = get_luminance(nail_color) / skin_luminance
    bare_nail_albedo = LIGHT_SKIN_ALBEDO / max(nail_ratio, 1) ** 1.5
    redness = math.log((skin_color[0].item() + 0.005) / (skin_color[1].item() + 0.005))
    hue_albedo = lerp(0.8 * LIGHT_SKIN_ALBEDO, DEEP_SKIN_ALBEDO, smoothstep(0.3, 0.85, redness))
    albedo = lerp(hue_albedo, bare_nail_albedo, smoothstep(0.45, 0.75, nail_ratio)).item()
    hand_exposure = skin_luminance / albedo
    scene_exposure = min(get_luminance(scene_white) / SCENE_WHITE_ALBEDO, 1)
    exposure = min(hand_exposure**0.7 * scene_exposure**0.3, scene_exposure)
    exposure = clamp(max(exposure, skin_luminance / MAX_SKIN_ALBEDO), MIN_EXPOSURE, 1)
    return exposure * clamp(skin_luminance / OVEREXPOSED_SKIN_LUMINANCE, 1, 1.35)


def _estimate_tint(skin_color: FloatArray, scene_white: FloatArray) -> FloatArray:
    """Return the colour cast on which the skin and the brightest surfaces agree.

    Either cue alone would mistake a beige table or a warm skin tone for warm light.
    """
    skin_warmth, white_warmth = (
        math.log((color[0].item() + 0.01) / (color[2].item() + 0.01))
        for color in (skin_color, scene_white)
    )
    skin_excess = skin_warmth - 0.75
    # In a photo without a pale surface, the brightest pixels are skin and say nothing new.
    independence = smoothstep(1.5, 2.6, get_luminance(scene_white) / get_luminance(skin_color))
    white_cast = lerp(0.15 * white_warmth, 0.5 * white_warmth, independence).item()
    warmth = float(np.median([0, skin_excess, white_cast + 0.08 * skin_excess]))
    # No skin is grey or blue, so cool skin proves cool light by itself.
    if skin_warmth < MIN_SKIN_WARMTH:
        warmth = min(warmth, 0.7 * (skin_warmth - MIN_SKIN_WARMTH))
    warmth -= clamp(warmth, -NEUTRAL_WARMTH, NEUTRAL_WARMTH)
    tint = np.exp(create_color(0.35, 0, -0.65) * clamp(warmth, -0.3, 0.4))
    return to_float32(tint / max(get_luminance(tint), 0.96 * tint.max()))


def _compute_hand_axis(fingers: Sequence[Finger]) -> FloatArray:
    """Average the axes as undirected lines, so that opposing hands do not cancel."""
    axes = np.array([finger.nail.frame.axis for finger in fingers])
    principal_axis = np.linalg.eigh(axes.T @ axes).eigenvectors[:, 1]
    return np.asarray(principal_axis * math.copysign(1, (axes @ principal_axis).sum()))


def _estimate_direction(fingers: Sequence[Finger], hand_axis: FloatArray) -> FloatArray:
    """Fit one image-space shading gradient to the slopes across all fingers."""
    laterals = np.array([finger.nail.frame.basis[0] for finger in fingers])
    slopes = np.array([finger.shading_slope for finger in fingers])
    gradient = np.linalg.solve(laterals.T @ laterals + np.eye(2), laterals.T @ slopes)
    gradient += DEFAULT_SHADING_GRADIENT

    # The angles are limited to the range in which a nail reflects the light at the camera.
    hand_lateral = np.array([-hand_axis[1], hand_axis[0]])
    lateral_slope = float(gradient @ hand_lateral)
    lateral = math.copysign(clamp(0.3 + 0.6 * abs(lateral_slope), 0.3, 0.6), lateral_slope)
    longitudinal = clamp(0.3 * float(gradient @ hand_axis) - 0.1, -0.2, 0.0)
    planar = lateral * hand_lateral + longitudinal * hand_axis
    return np.append(planar, math.sqrt(1 - planar @ planar))
