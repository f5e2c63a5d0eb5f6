"""Decides which segmented candidates are nails, using the whole photo's evidence."""

import cv2

from lunula.tryon.nail import DetectedNail

MIN_CONFIDENCE_BY_INDEX = (0.58, 0.38, 0.38, 0.38, 0.28)
"""Thresholds within each group of five nails: a sixth is unlikely, and a fifth is expected."""
MAX_OVERLAP_RATIO = 0.4
MIN_WIDTH = 3
MAX_LENGTH_TO_WIDTH_RATIO = 10


def select_nails(candidates: list[DetectedNail]) -> list[DetectedNail]:
    """Return the accepted candidates in order of descending confidence."""
    nails: list[DetectedNail] = []
    for candidate in sorted(filter(is_drawable, candidates), key=lambda nail: -nail.confidence):
        index = len(nails) % len(MIN_CONFIDENCE_BY_INDEX)
        if candidate.confidence < MIN_CONFIDENCE_BY_INDEX[index]:
            break
        if all(get_overlap_ratio(candidate, nail) <= MAX_OVERLAP_RATIO for nail in nails):
            nails.append(candidate)
    return nails


def is_drawable(nail: DetectedNail) -> bool:
    """Reject outlines too thin to render, so that the nail check matches the design."""
    width, length = sorted(cv2.minAreaRect(nail.outline)[1])
    return width >= MIN_WIDTH and length <= MAX_LENGTH_TO_WIDTH_RATIO * width


def get_overlap_ratio(first: DetectedNail, second: DetectedNail) -> float:
    """Return the share of the smaller convex hull that lies inside the other."""
    hulls = [cv2.convexHull(nail.outline) for nail in (first, second)]
    intersection_area, _ = cv2.intersectConvexConvex(hulls[0], hulls[1])
    return intersection_area / min(cv2.contourArea(hull) for hull in hulls)
