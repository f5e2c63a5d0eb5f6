"""A model that each user can switch from the real one to a fixed reply."""

import threading
from enum import StrEnum

import cv2
import numpy as np
from PIL import ImageColor
from pydantic import Field

from dev.server.request_token import request_token
from lunula.schemas import CamelCaseModel
from lunula.tryon.errors import FailureReason, TryOnError
from lunula.tryon.image_codec import decode_image, encode_image
from lunula.tryon.model import DetectionResult, GeneratedDesign, TryOnModel
from lunula.tryon.nail import DetectedNail
from lunula.tryon.options import DesignOptions, PhotoKind

FIXED_NAIL_COUNT = 5


class Scenario(StrEnum):
    REAL = "real"
    FIXED_IMAGE = "fixed_image"
    ERROR = "error"
    SLOW = "slow"
    NO_NAILS = "no_nails"
    REFUSAL = "refusal"


class ModelScenario(CamelCaseModel):
    scenario: Scenario = Scenario.REAL
    delay_seconds: float = Field(default=70, ge=0, le=300)
    """How long the `slow` scenario waits before it returns the fixed image."""


class ScenarioModel(TryOnModel):
    def __init__(self, real_model: TryOnModel):
        self._real_model = real_model
        self._scenario_by_token: dict[str, ModelScenario] = {}
        self._delays_cancelled = threading.Event()

    def get_scenario(self) -> ModelScenario:
        return self._scenario_by_token.get(request_token.get(), ModelScenario())

    def set_scenario(self, scenario: ModelScenario) -> None:
        self._scenario_by_token[request_token.get()] = scenario

    def detect_nails(self, image_bytes: bytes, kind: PhotoKind) -> DetectionResult:
        scenario = self.get_scenario().scenario
        if scenario is Scenario.REAL:
            return self._real_model.detect_nails(image_bytes, kind)
        height, width = decode_image(image_bytes).pixels.shape[:2]
        nails = [] if scenario is Scenario.NO_NAILS else _create_fixed_nails(width, height)
        return DetectionResult(width, height, nails)

    def generate_design(self, image_bytes: bytes, options: DesignOptions) -> GeneratedDesign:
        model_scenario = self.get_scenario()
        match model_scenario.scenario:
            case Scenario.REAL:
                return self._real_model.generate_design(image_bytes, options)
            case Scenario.ERROR:
                raise RuntimeError("model scenario is 'error'")
            case Scenario.NO_NAILS:
                raise TryOnError(FailureReason.NO_NAILS, "model scenario is 'no_nails'")
            case Scenario.REFUSAL:
                raise TryOnError(FailureReason.SAFETY_REFUSAL, "model scenario is 'refusal'")
            case Scenario.SLOW:
                self._delays_cancelled.wait(model_scenario.delay_seconds)
        return _create_fixed_design(image_bytes, options)

    def is_ready(self) -> bool:
        return self._real_model.is_ready()

    def close(self) -> None:
        self._delays_cancelled.set()
        self._real_model.close()


def _create_fixed_nails(width: int, height: int) -> list[DetectedNail]:
    nails = []
    for index in range(FIXED_NAIL_COUNT):
        center = (width * (index + 1) // (FIXED_NAIL_COUNT + 1), height // 3)
        points = cv2.ellipse2Poly(center, (width // 30, width // 20), 0, 0, 360, 15)
        nails.append(DetectedNail(np.array(points, np.float32), np.array([0, -1], np.float32), 1.0))
    return nails


def _create_fixed_design(image_bytes: bytes, options: DesignOptions) -> GeneratedDesign:
    pixels = decode_image(image_bytes).pixels
    pixels[:] = ImageColor.getrgb(options.color_hex)
    height, width = pixels.shape[:2]
    bounds = (width // 8, height // 4, width * 3 // 4, height // 4)
    return GeneratedDesign(encode_image(pixels), FIXED_NAIL_COUNT, bounds)
