"""Procedural textures, as linear RGB or height images."""

import colorsys
from collections.abc import Sequence
from functools import cache
from pathlib import Path

import cv2
import numpy as np
from scipy.spatial import KDTree

from synthetic.images import read_linear_image
from synthetic.numerics import FloatArray, Random, decode_srgb, mix_colors, smoothstep

FLOOR_RESOLUTION = 512
MICRORELIEF_RESOLUTION = 1024
MICRORELIEF_TILE_SIZE = 48


def sample_color(
    rng: Random,
    hue: tuple[float, float] = (0, 1),
    saturation: tuple[float, float] = (0, 0.7),
    value: tuple[float, float] = (0.15, 0.9),
) -> FloatArray:
    """Return a linear colour that is uniform within the given HSV ranges."""
    rgb = colorsys.hsv_to_rgb(rng.uniform(*hue) % 1, rng.uniform(*saturation), rng.uniform(*value))
    return decode_srgb(np.array(rgb) * 255)


def sample_floor_texture(rng: Random, photo_paths: Sequence[Path]) -> FloatArray:
    if photo_paths and rng.random() < 0.25:
        photo = read_linear_image(photo_paths[int(rng.integers(len(photo_paths)))])
        return np.asarray(np.minimum(photo, 0.9))
    painters = [_draw_tiles, _draw_wood, _draw_carpet, _draw_terrazzo, _draw_plain]
    texture = painters[rng.integers(len(painters))](rng)
    stains = np.exp(0.06 * _draw_noise(rng, 6, 6))
    return np.asarray(np.minimum(texture * stains[..., None], 0.9))


@cache
def draw_microrelief() -> FloatArray:
    """Return a tileable height map in 0..1 of the skin's grooves and pores."""
    rng = np.random.default_rng(0)
    axis = np.arange(MICRORELIEF_RESOLUTION) / MICRORELIEF_RESOLUTION
    pixels = np.stack(np.meshgrid(axis, axis), axis=-1)
    height = np.ones(pixels.shape[:2])
    for cell_size, depth, width in (((0.45, 0.85), 0.42, 0.4), ((0.9, 2.8), 0.14, 0.2)):
        cell_counts = MICRORELIEF_TILE_SIZE / np.array(cell_size)
        seeds = rng.random((int(cell_counts.prod()), 2)) * cell_counts
        distances = KDTree(seeds, boxsize=cell_counts).query(pixels * cell_counts, k=2)[0]
        height -= depth * smoothstep(width, 0, distances[..., 1] - distances[..., 0])
    pore_distances = KDTree(rng.random((1500, 2)), boxsize=1).query(pixels)[0]
    height -= 0.6 * smoothstep(0.22, 0.03, pore_distances * MICRORELIEF_TILE_SIZE)
    return np.clip(height, 0, 1)


def _draw_noise(rng: Random, row_count: int, column_count: int) -> FloatArray:
    lattice = rng.standard_normal((row_count, column_count), dtype=np.float32)
    size = (FLOOR_RESOLUTION, FLOOR_RESOLUTION)
    return np.asarray(cv2.resize(lattice, size, interpolation=cv2.INTER_CUBIC))


def _sample_floor_color(rng: Random) -> FloatArray:
    if rng.random() < 0.6:
        return sample_color(rng, (0.04, 0.14), (0, 0.3), (0.3, 0.92))
    return sample_color(rng)


def _draw_tiles(rng: Random) -> FloatArray:
    tile_count = int(rng.choice([1, 2, 4, 8, 16]))
    indices, offsets = np.divmod(np.arange(FLOOR_RESOLUTION), FLOOR_RESOLUTION // tile_count)
    shades = rng.normal(0, rng.uniform(0.02, 0.3), (tile_count, tile_count))[indices][:, indices]
    marbling = np.abs(_draw_noise(rng, 7, 9) + 0.4 * _draw_noise(rng, 40, 40))
    shades -= rng.uniform(0, 0.5) * smoothstep(0.3, 0, marbling)
    is_grout = offsets < rng.integers(1, 5)
    tiles = _sample_floor_color(rng) * np.exp(shades)[..., None]
    return mix_colors(tiles, _sample_floor_color(rng) * 0.6, is_grout | is_grout[:, None])


def _draw_wood(rng: Random) -> FloatArray:
    indices, offsets = np.divmod(np.arange(FLOOR_RESOLUTION), rng.integers(50, 200))
    rings = np.sin(rng.uniform(4, 12) * _draw_noise(rng, 3, 14))
    grain = rng.uniform(0.06, 0.22) * (_draw_noise(rng, 14, 300) + 0.7 * rings)
    shades = grain + rng.normal(0, 0.2, FLOOR_RESOLUTION)[indices] - 0.9 * (offsets < 1)
    color = sample_color(rng, (0.045, 0.11), (0.1, 0.68), (0.28, 0.85))
    return np.asarray(color * np.exp(shades)[..., None])


def _draw_carpet(rng: Random) -> FloatArray:
    cell_count = int(rng.integers(6, 50))
    pattern = smoothstep(0.3, 0.5, _draw_noise(rng, cell_count, cell_count)) * (rng.random() < 0.4)
    colors = mix_colors(_sample_floor_color(rng), _sample_floor_color(rng), pattern)
    pile = rng.uniform(0.1, 0.35) * (_draw_noise(rng, 400, 400) + 0.5 * _draw_noise(rng, 110, 110))
    return np.asarray(colors * np.exp(pile)[..., None])


def _draw_terrazzo(rng: Random) -> FloatArray:
    colors = _sample_floor_color(rng)
    for cell_count in rng.integers(35, 260, 3):
        threshold = rng.uniform(0.6, 2.2)
        chips = smoothstep(threshold, threshold + 0.2, _draw_noise(rng, cell_count, cell_count))
        colors = mix_colors(colors, _sample_floor_color(rng), chips * rng.uniform(0.3, 1))
    return colors


def _draw_plain(rng: Random) -> FloatArray:
    return np.asarray(_sample_floor_color(rng) * (1 + 0.03 * _draw_noise(rng, 200, 200))[..., None])
