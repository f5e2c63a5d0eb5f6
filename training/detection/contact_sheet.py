"""Contact sheets: labels in green, detections and their directions in blue, false ones in red."""

from pathlib import Path

import cv2
import numpy as np

from detection.metrics import PhotoResult
from lunula.tryon.nail import RgbImage

TILE_SIDE = 400
COLUMN_COUNT = 5
LABEL_COLOR = (0, 255, 0)
DETECTION_COLOR = (0, 110, 255)
FALSE_POSITIVE_COLOR = (255, 0, 0)
ARROW_LENGTH = 24


def draw_tile(result: PhotoResult) -> RgbImage:
    photo = result.photo
    scale = TILE_SIDE / max(photo.mask.shape)
    image = cv2.resize(photo.image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    mask = cv2.resize(photo.mask, image.shape[1::-1], interpolation=cv2.INTER_NEAREST_EXACT)
    for nail in photo.nails:
        nail_mask = np.equal(mask, nail.label).astype(np.uint8)
        contours, _ = cv2.findContours(nail_mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_NONE)
        cv2.drawContours(image, contours, -1, LABEL_COLOR)
    for detection in result.detections:
        color = FALSE_POSITIVE_COLOR if detection in result.false_positives else DETECTION_COLOR
        outline = (detection.outline + 0.5) * scale
        cv2.polylines(image, [outline.astype(np.int32)], True, color, 1, cv2.LINE_AA)
        start = outline.mean(axis=0)
        end = start + ARROW_LENGTH * detection.direction
        cv2.line(image, start.astype(int), end.astype(int), color, 1, cv2.LINE_AA)
    tile = np.zeros((TILE_SIDE, TILE_SIDE, 3), np.uint8)
    tile[: image.shape[0], : image.shape[1]] = image
    tile[:20] //= 3
    caption = f"{photo.photo_id[:18]} iou={result.iou:.2f} missed={result.missed_count}"
    cv2.putText(tile, caption, (4, 15), cv2.FONT_HERSHEY_SIMPLEX, 0.5, (255, 255, 255))
    return tile


def write_contact_sheet(results: list[PhotoResult], path: Path) -> None:
    if not results:
        return
    tiles = [draw_tile(result) for result in results]
    tiles += [np.zeros_like(tiles[0])] * (-len(tiles) % COLUMN_COUNT)
    rows = [np.hstack(tiles[i : i + COLUMN_COUNT]) for i in range(0, len(tiles), COLUMN_COUNT)]
    cv2.imwrite(str(path), cv2.cvtColor(np.vstack(rows), cv2.COLOR_RGB2BGR))
