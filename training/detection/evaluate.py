"""Print the packaged detector's accuracy as Markdown, and write contact sheets of worst cases."""

import argparse
from collections.abc import Iterable
from pathlib import Path

import numpy as np

from detection.conditions import CONDITIONS, measure_skin_lightness
from detection.contact_sheet import write_contact_sheet
from detection.metrics import (
    PhotoResult,
    compare_with_labels,
    get_false_positive_rate,
    get_mean_iou,
    get_recall,
)
from detection.photos import LabelledPhoto, load_evaluation_feet, load_real_photos
from lunula.tryon.detection import NailDetector
from lunula.tryon.options import PhotoKind

GUIDE_POSE_IDS_PATH = Path(__file__).parent / "guide_pose_ids.txt"
SHEET_PHOTO_COUNT = 20
LARGE_DIRECTION_ERROR_DEGREES = 45


def evaluate_photos(
    detector: NailDetector, photos: Iterable[LabelledPhoto], kind: PhotoKind
) -> list[PhotoResult]:
    return [
        compare_with_labels(photo, detector.detect_nails(photo.image, kind)) for photo in photos
    ]


def format_share(flags: list[bool]) -> str:
    return f"{np.mean(flags):.1%} ({sum(flags)} of {len(flags)})"


def summarize_accuracy(name: str, results: list[PhotoResult]) -> dict[str, str]:
    return {
        f"{name}: recall": f"{get_recall(results):.1%}",
        f"{name}: nail IoU": f"{get_mean_iou(results):.3f}",
        f"{name}: false positives per photo": f"{get_false_positive_rate(results):.2f}",
    }


def summarize_hands(results: list[PhotoResult]) -> dict[str, str]:
    guide_pose_ids = GUIDE_POSE_IDS_PATH.read_text().split()
    errors = np.concatenate([result.direction_errors for result in results])
    lightnesses = [(measure_skin_lightness(result.photo), result) for result in results]
    measured = [(lightness, result) for lightness, result in lightnesses if lightness is not None]
    by_lightness = [result for _, result in sorted(measured, key=lambda pair: pair[0])]
    third = len(by_lightness) // 3
    return {
        **summarize_accuracy("Hands", results),
        "Hands: photos with 100% recall": format_share([not r.missed_count for r in results]),
        "Hands posed as the guide asks: every nail and no false positive": format_share(
            [
                not result.missed_count and not result.false_positives
                for result in results
                if result.photo.photo_id in guide_pose_ids
            ]
        ),
        f"Direction error on {len(errors)} nails": (
            f"median {np.median(errors):.1f}°; "
            f"{np.mean(errors > LARGE_DIRECTION_ERROR_DEGREES):.1%} "
            f"beyond {LARGE_DIRECTION_ERROR_DEGREES}°"
        ),
        f"Recall, darkest and lightest third ({third} photos each)": (
            f"{get_recall(by_lightness[:third]):.1%} and {get_recall(by_lightness[-third:]):.1%}"
        ),
    }


def print_table(header: list[str], rows: Iterable[Iterable[str]]) -> None:
    for row in (header, ["---"] * len(header), *rows):
        print("|", " | ".join(row), "|")
    print(flush=True)


def print_conditions(
    detector: NailDetector, hands: list[LabelledPhoto], feet: list[LabelledPhoto]
) -> None:
    rows = [
        [name]
        + [
            " / ".join(
                summarize_accuracy(
                    kind, evaluate_photos(detector, map(change_photo, photos), kind)
                ).values()
            )
            for kind, photos in ((PhotoKind.HAND, hands), (PhotoKind.FOOT, feet))
        ]
        for name, change_photo in CONDITIONS.items()
    ]
    print_table(["Condition", "Hands: recall / IoU / false positives", "Feet"], rows)


def write_worst_cases(results: list[PhotoResult], path: Path) -> None:
    ranked = sorted(results, key=lambda r: (-r.missed_count - len(r.false_positives), r.iou))
    write_contact_sheet(ranked[:SHEET_PHOTO_COUNT], path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--photos", type=Path, required=True)
    parser.add_argument("--foot-labels", type=Path, required=True, help="a JSON Lines file")
    parser.add_argument("--foot-images", type=Path, required=True, help="directory of <id>.jpg")
    parser.add_argument("--run-directory", type=Path, required=True)
    arguments = parser.parse_args()
    directions_path = arguments.run_directory / "directions.json"
    photos = load_real_photos(arguments.photos, "validation", directions_path)
    hands, outdoor_feet, no_nails = (
        [photo for photo in photos if photo.kind == kind] for kind in ("hand", "foot", "none")
    )
    feet = load_evaluation_feet(arguments.foot_labels, arguments.foot_images) + outdoor_feet

    detector = NailDetector.load()
    hand_results = evaluate_photos(detector, hands, PhotoKind.HAND)
    foot_results = evaluate_photos(detector, feet, PhotoKind.FOOT)
    summary = summarize_hands(hand_results) | summarize_accuracy("Feet", foot_results)
    write_worst_cases(hand_results, arguments.run_directory / "worst_hands.jpg")
    write_worst_cases(foot_results, arguments.run_directory / "worst_feet.jpg")
    for kind in PhotoKind:
        results = evaluate_photos(detector, no_nails, kind)
        summary[f"Photos without nails that get a detection, as a {kind}"] = format_share(
            [bool(result.detections) for result in results]
        )
        write_worst_cases(results, arguments.run_directory / f"worst_no_nails_{kind}.jpg")
    print_table(["Measure", "Result"], summary.items())
    print_conditions(detector, hands, feet)


if __name__ == "__main__":
    main()
