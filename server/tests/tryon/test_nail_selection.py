import numpy as np

from lunula.tryon.detection.selection import select_nails
from lunula.tryon.nail import DetectedNail


def create_candidate(left, confidence, width=20):
    outline = np.float32([(left, 0), (left + width, 0), (left + width, 30), (left, 30)])
    return DetectedNail(outline, np.float32([0, -1]), confidence)


def create_row(*confidences):
    return [create_candidate(40 * index, value) for index, value in enumerate(confidences)]


def test_weak_candidates_alone_are_rejected():
    assert select_nails(create_row(0.5, 0.5, 0.5)) == []


def test_weak_candidate_completes_five_nails():
    assert len(select_nails(create_row(0.9, 0.9, 0.9, 0.9, 0.35))) == 5


def test_weak_candidate_beyond_five_nails_is_rejected():
    assert len(select_nails(create_row(0.9, 0.9, 0.9, 0.9, 0.9, 0.5))) == 5


def test_overlapping_candidates_give_the_more_confident_one():
    weaker, stronger = create_candidate(0, 0.8), create_candidate(4, 0.9)

    assert select_nails([weaker, stronger]) == [stronger]


def test_touching_candidates_stay_separate():
    assert len(select_nails([create_candidate(0, 0.9), create_candidate(20, 0.9)])) == 2


def test_sliver_is_rejected():
    assert select_nails([create_candidate(0, 0.9, width=1)]) == []
