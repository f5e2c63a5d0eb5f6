"""Orders the nails and blends each one into the photo."""

from collections.abc import Sequence

import cv2

from lunula.tryon.nail import RgbImage
from lunula.tryon.rendering.arrays import FloatArray, blur_field, blur_planes, clamp, to_float32
from lunula.tryon.rendering.camera import CameraResponse, add_grain
from lunula.tryon.rendering.color import encode_srgb
from lunula.tryon.rendering.frame import NailGrid
from lunula.tryon.rendering.region import Region
from lunula.tryon.rendering.silhouette import Silhouette

MAX_ALPHA_SAMPLE_COUNT = 500_000


def sort_back_to_front(silhouettes: Sequence[Silhouette]) -> list[Silhouette]:
    """Put an extension above a nail bed that it crosses, and otherwise the wider nail on top."""
    outlines = [to_float32(silhouette.image_outline) for silhouette in silhouettes]

    def get_sort_key(index: int) -> tuple[int, float]:
        finger = silhouettes[index].finger
        bed_outline = finger.nail.frame.to_image(finger.nail.outline[::16])
        covered_count = sum(
            cv2.pointPolygonTest(outline, point, measureDist=False) > 0
            for outline in outlines[:index] + outlines[index + 1 :]
            for point in bed_outline.tolist()
        )
        return -covered_count, finger.full_width

    return [silhouettes[index] for index in sorted(range(len(silhouettes)), key=get_sort_key)]


def composite_nail(
    image: RgbImage,
    silhouette: Silhouette,
    grid: NailGrid,
    radiance: FloatArray,
    camera: CameraResponse,
) -> None:
    """Draw `radiance` into `image`, in place, with the photo's blur and grain."""
    outline = silhouette.image_outline
    region = Region.enclose_points(outline, 3 * camera.blur_sigma + 1, image)
    # The blur is also the low-pass filter for resampling from the grid to the photo.
    encoded = blur_planes(encode_srgb(radiance), max(0.7 * camera.blur_sigma / grid.step, 0.55))
    color = add_grain(grid.project_planes(encoded, region), camera)
    factor = int(clamp((MAX_ALPHA_SAMPLE_COUNT / (region.width * region.height)) ** 0.5, 3, 6))
    alpha = blur_field(region.rasterize_polygon(outline, factor=factor), camera.blur_sigma)
    region.blend_pixels(image, color, alpha)
