"""Per-vertex albedo of bare and painted nail plates."""

from dataclasses import dataclass
from enum import Enum, auto

import numpy as np

from synthetic.nail_geometry import NailPlate
from synthetic.numerics import (
    FloatArray,
    Random,
    decode_srgb,
    gaussian,
    mix_colors,
    sample_noise,
    smoothstep,
)
from synthetic.skin_color import SkinStyle, compute_base_color, interpolate_tone

BED_COLORS = [(222, 172, 164), (212, 160, 148), (198, 146, 130), (180, 128, 112), (150, 104, 90)]
FREE_EDGE_COLOR = decode_srgb((236, 216, 200))
LUNULA_COLOR = decode_srgb((234, 202, 190))
YELLOWED_COLOR = decode_srgb((200, 172, 118))
FRENCH_TIP_COLOR = decode_srgb((240, 238, 234))


class PolishPattern(Enum):
    SOLID = auto()
    GROWN_OUT = auto()
    CHIPPED = auto()
    FRENCH = auto()
    COLORED_TIP = auto()
    GLITTER = auto()
    OMBRE = auto()
    BLOTCHES = auto()


@dataclass(frozen=True)
class Polish:
    color: FloatArray
    accent_color: FloatArray
    accent_opacity: float
    pattern: PolishPattern


@dataclass(frozen=True)
class NailStyle:
    skin_similarity: float = 0  # 1 gives the bed the colour of the skin.
    brightness: float = 1
    lunula_size: float = 0.2  # Share of the bed length.
    free_edge_opacity: float = 0.85
    yellowing: float = 0
    streakiness: float = 0.012
    mottling: float = 0.025
    coolness: float = 0  # Positive values turn the bed towards grey and mauve.
    edge_darkening: float = 0  # Dirt and shadow under the free edge.
    polish: Polish | None = None


def paint_nail(rng: Random, plate: NailPlate, skin: SkinStyle, style: NailStyle) -> FloatArray:
    across = plate.coordinates[:, 0] / plate.half_width
    along = plate.coordinates[:, 1] / plate.bed_length
    skin_color = compute_base_color(skin)
    bed_color = mix_colors(
        interpolate_tone(BED_COLORS, skin.tone), skin_color, style.skin_similarity
    )
    # Distance past the smile line, in millimetres.
    smile = (along - 1) * plate.bed_length + 0.36 * plate.half_width * np.abs(across) ** 2.3

    flush = 0.2 * gaussian(smile + 1.3, 1.2) + 0.12 * gaussian(along - 0.3, 0.2) + 0.14 * across**2
    colors = bed_color * np.exp(-np.outer(flush - 0.06, [0.45, 1, 0.95]))
    colors *= np.exp(style.coolness * np.array([-0.5, 0.2, 0.8]))
    keratin_scale = 1 - 0.35 * skin.tone
    if style.lunula_size > 0:
        lunula = smoothstep(1.25, 0.65, np.hypot(across / 0.72, along / style.lunula_size))
        colors = mix_colors(colors, LUNULA_COLOR * keratin_scale, 0.5 * lunula)
    blotches = smoothstep(-1.5, 1.5, sample_noise(rng, plate.coordinates, (3, 5)) + 2 * along - 1)
    colors = mix_colors(colors, YELLOWED_COLOR * keratin_scale, style.yellowing * blotches)
    free_edge = smoothstep(-0.35, 0.45, smile) * style.free_edge_opacity
    edge_color = mix_colors(FREE_EDGE_COLOR, YELLOWED_COLOR, style.yellowing) * keratin_scale
    colors = mix_colors(colors, edge_color, free_edge)
    margin = smoothstep(0.9, 0, plate.edge_distances) * smoothstep(0, -1.5, smile)
    colors = mix_colors(colors, skin_color, 0.5 * margin)
    mottling = style.mottling * sample_noise(rng, plate.coordinates, (3.5, 2.5))
    dirt = gaussian(smile - 0.2, 0.6) * smoothstep(-1.5, 1, sample_noise(rng, plate.coordinates, 3))
    colors *= np.exp(-np.outer(mottling + style.edge_darkening * dirt, [0.7, 1, 1.05]))
    streaks = sample_noise(rng, plate.coordinates, (0.5, 14))
    colors = colors * (style.brightness * (1 + style.streakiness * streaks))[:, None]

    if style.polish is not None:
        colors = _apply_polish(rng, plate, colors, smile, style.polish)
    return np.asarray(np.clip(colors, 0, 0.92))


def _apply_polish(
    rng: Random, plate: NailPlate, bare_colors: FloatArray, smile: FloatArray, polish: Polish
) -> FloatArray:
    across, along = plate.coordinates.T
    colors = np.broadcast_to(polish.color, bare_colors.shape)
    match polish.pattern:
        case PolishPattern.SOLID:
            return colors
        case PolishPattern.GROWN_OUT:
            regrowth = 0.17 * plate.bed_length + 0.3 * across**2 / plate.half_width
            return mix_colors(bare_colors, colors, smoothstep(-0.2, 0.2, along - regrowth))
        case PolishPattern.CHIPPED:
            wear = sample_noise(rng, plate.coordinates, 2.5) + 0.7 * plate.edge_distances
            return mix_colors(bare_colors, colors, smoothstep(-0.1, 0.1, wear))
        case PolishPattern.FRENCH:
            return mix_colors(bare_colors, FRENCH_TIP_COLOR, smoothstep(-1.4, -1, smile))
        case PolishPattern.COLORED_TIP:
            boundary = smile - 0.3 * max(along.max() - plate.bed_length, 0) + 1.5
            base_colors = mix_colors(bare_colors, polish.accent_color, polish.accent_opacity)
            return mix_colors(base_colors, colors, smoothstep(-0.2, 0.2, boundary))
        case PolishPattern.GLITTER:
            return mix_colors(colors, FRENCH_TIP_COLOR, rng.random(len(along)) ** 5)
        case PolishPattern.OMBRE:
            return mix_colors(polish.accent_color, colors, smoothstep(0, along.max(), along))
        case PolishPattern.BLOTCHES:
            blotches = smoothstep(0.3, 0.6, sample_noise(rng, plate.coordinates, 2.2))
            return mix_colors(colors, polish.accent_color, blotches)
