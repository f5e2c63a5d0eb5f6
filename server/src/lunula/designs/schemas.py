from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, WithJsonSchema

from lunula.schemas import CamelCaseModel
from lunula.tryon.model import DetectionResult
from lunula.tryon.options import DesignOptions, NailLength, NailShape, NailStyle, PhotoKind

ImageFile = Annotated[
    bytes, Field(strict=True, repr=False), WithJsonSchema({"type": "string", "format": "binary"})
]
ColorHex = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$", to_upper=True)]


class ReservationRequest(CamelCaseModel):
    design_id: UUID
    app_user_id: UUID


class NailDetectionForm(CamelCaseModel):
    kind: PhotoKind
    image: ImageFile


class DesignForm(CamelCaseModel):
    design_id: UUID
    """Send it before `image`, so that the server can refund an upload that it refuses."""
    kind: PhotoKind
    shape: NailShape
    length: NailLength
    style: NailStyle
    color_name: str = Field(min_length=1, max_length=64)
    """A label only. It does not reach the model."""
    color_hex: ColorHex
    image: ImageFile

    @property
    def options(self) -> DesignOptions:
        return DesignOptions(self.kind, self.shape, self.length, self.style, self.color_hex)


class Point(CamelCaseModel):
    x: float
    y: float


class NailOutline(CamelCaseModel):
    outline: list[Point]
    """A closed polygon, in pixels of the detection's `width` and `height`."""
    confidence: float


class NailDetection(CamelCaseModel):
    width: int
    height: int
    nails: list[NailOutline]

    @classmethod
    def from_result(cls, result: DetectionResult) -> Self:
        nails = [
            NailOutline(
                outline=[Point(x=round(x, 1), y=round(y, 1)) for x, y in nail.outline.tolist()],
                confidence=round(nail.confidence, 3),
            )
            for nail in result.nails
        ]
        return cls(width=result.width, height=result.height, nails=nails)
