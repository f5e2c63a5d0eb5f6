"""Nail detection: a locator proposes nails, and a refiner segments and verifies each one."""

from lunula.tryon.detection.detector import LOCATOR_WEIGHTS_PATH, REFINER_WEIGHTS_PATH, NailDetector

__all__ = ["LOCATOR_WEIGHTS_PATH", "REFINER_WEIGHTS_PATH", "NailDetector"]
