"""Per-vertex skin albedo across the range of skin tones."""

from dataclasses import dataclass

import numpy as np

from synthetic.limb import Limb
from synthetic.numerics import FloatArray, decode_srgb, gaussian, mix_colors, smoothstep

# sRGB albedo at evenly spaced tones, light to deep.
DORSAL_COLORS = [(226, 190, 172), (208, 164, 138), (176, 126, 94), (128, 84, 58), (72, 45, 33)]
PALMAR_COLORS = [(228, 184, 168), (218, 170, 148), (204, 152, 124), (184, 132, 104), (156, 110, 86)]
# Relative absorption of red, green and blue light.
BLOOD_ABSORPTION = np.array([0.12, 1.0, 0.85])
MELANIN_ABSORPTION = np.array([0.8, 1.0, 1.12])
VEIN_ABSORPTION = np.array([1.0, 0.55, 0.2])


@dataclass(frozen=True)
class SkinStyle:
    tone: float  # 0 is the lightest and 1 the deepest.
    redness: float = 0  # Negative values are olive.
    tip_flush: float = 0.2
    mottling: float = 1
    joint_darkening: float = 1
    cuticle_paleness: float = 0.3
    groove_darkening: float = 0.3
    texture_index: int = 0


def interpolate_tone(colors: list[tuple[int, int, int]], tone: float) -> FloatArray:
    """Return the linear colour at `tone` along evenly spaced sRGB `colors`."""
    stops = np.linspace(0, 1, len(colors))
    return decode_srgb([np.interp(tone, stops, channel) for channel in np.transpose(colors)])


def compute_base_color(style: SkinStyle) -> FloatArray:
    tint = np.exp(-style.redness * np.array([-0.2, 0.6, -0.1]))
    return np.asarray(interpolate_tone(DORSAL_COLORS, style.tone) * tint)


def paint_skin(limb: Limb, style: SkinStyle) -> FloatArray:
    features, posed = limb.features, limb.posed
    palmar = smoothstep(0.05, -0.55, posed.dorsality) * smoothstep(0.7, 0.2, posed.stem_weights)
    palmar_color = interpolate_tone(PALMAR_COLORS, style.tone)
    colors = mix_colors(compute_base_color(style), palmar_color, palmar)

    noise = 0.03 * features.coarse_noise + 0.022 * features.medium_noise
    blood = (
        style.tip_flush * features.tips
        + 0.16 * features.joints * style.joint_darkening
        + 0.1 * features.creases
        + style.mottling * (noise + 0.016 * features.fine_noise)
        - 0.05 * features.tendons
    ) * (1 - 0.6 * style.tone)
    pigmentation = (0.06 + 0.42 * style.tone) * style.joint_darkening
    freckles = smoothstep(2.3, 3.4, features.fine_noise - 0.3 * features.medium_noise)
    melanin = (
        pigmentation * features.joints
        + (0.14 + 0.3 * style.tone) * features.creases
        + style.mottling * (0.4 + style.tone) * (0.02 * features.fine_noise - 0.8 * noise)
        + 0.16 * style.mottling * freckles
    )

    # The stock textures have their own nails, so they fade out towards the tips.
    texture_weights = 0.7 * smoothstep(0.35, 0, features.tips * (1 - palmar))
    for fold in limb.folds:
        indices, distances = fold.vertex_indices, fold.outline_distances
        proximal = smoothstep(0.75, 0.1, fold.bed_positions)
        surround = gaussian(distances - 2, 2.6) * fold.dorsal_weights
        blood[indices] += 0.45 * style.tip_flush * surround
        melanin[indices] += 0.7 * pigmentation * surround * proximal
        groove = gaussian(distances, 0.35) * fold.dorsal_weights * (1 - 0.6 * proximal)
        melanin[indices] += style.groove_darkening * groove
        cuticle = gaussian(distances - 0.45, 0.5) * (0.4 + 0.6 * proximal) * style.cuticle_paleness
        hyponychium = smoothstep(0.5, 1.15, fold.bed_positions) * 0.3
        paleness = np.maximum(cuticle * fold.dorsal_weights, hyponychium)
        colors[indices] = mix_colors(colors[indices], palmar_color * 1.12, paleness)

    colors *= mix_colors(
        1.0, limb.template.get_skin_variation(style.texture_index), texture_weights
    )
    density = (
        np.outer(blood, BLOOD_ABSORPTION)
        + np.outer(melanin, MELANIN_ABSORPTION)
        + np.outer(0.13 * features.veins, VEIN_ABSORPTION)
    )
    return np.asarray(np.clip(colors * np.exp(-density), 0, 0.9))
