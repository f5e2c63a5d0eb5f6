from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request, Response

from lunula.designs.schemas import DesignForm, NailDetection, NailDetectionForm, ReservationRequest
from lunula.errors import ErrorCode
from lunula.ledger.schemas import Entitlement, Reservation
from lunula.users.authentication import CurrentUser, verify_app_user_id
from lunula.web.dependencies import ClientAddress, CurrentServices
from lunula.web.openapi import AUTHENTICATION_ERRORS, BODY_ERRORS, describe_errors, describe_form

DETECT_NAILS_PATH = "/photos/detect-nails"
GENERATE_DESIGN_PATH = "/designs/generate"
UPLOAD_PATHS = (DETECT_NAILS_PATH, GENERATE_DESIGN_PATH)
UPLOAD_FORMS = (NailDetectionForm, DesignForm)
NAIL_COUNT_HEADER = "X-Nail-Count"
NAIL_BOUNDS_HEADER = "X-Nail-Bounds"

UPLOAD_ERRORS = (
    *AUTHENTICATION_ERRORS,
    ErrorCode.INVALID_REQUEST,
    ErrorCode.REQUEST_TIMEOUT,
    ErrorCode.RATE_LIMITED,
    ErrorCode.EMPTY_IMAGE,
    ErrorCode.CORRUPT_IMAGE,
    ErrorCode.IMAGE_TOO_SMALL,
    ErrorCode.IMAGE_TOO_LARGE,
    ErrorCode.UNSUPPORTED_IMAGE,
    ErrorCode.MODEL_ERROR,
    ErrorCode.SERVER_BUSY,
)
DESIGN_RESPONSE = {
    "description": "The design, at the upload's size or scaled down to a long side of 1536 px.",
    "content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}},
    "headers": {
        NAIL_COUNT_HEADER: {"required": True, "schema": {"type": "integer"}},
        NAIL_BOUNDS_HEADER: {
            "description": "`left,top,width,height` of the new nails, in pixels.",
            "required": True,
            "schema": {"type": "string"},
        },
    },
}

router = APIRouter(tags=["designs"])


# The upload routes declare no body parameter: FastAPI would read it before authentication.
@router.post(
    DETECT_NAILS_PATH,
    openapi_extra=describe_form(NailDetectionForm),
    responses=describe_errors(*UPLOAD_ERRORS),
)
async def detect_nails(
    request: Request, services: CurrentServices, user: CurrentUser, client_address: ClientAddress
) -> NailDetection:
    """Return the outline of each nail. It costs no credit."""
    async with services.upload_buffer.open_upload(request) as upload:
        return await services.designs.detect_nails(user.public_id, client_address, upload)


@router.post(
    "/designs/reserve",
    responses=describe_errors(
        *AUTHENTICATION_ERRORS,
        *BODY_ERRORS,
        ErrorCode.USER_MISMATCH,
        ErrorCode.INSUFFICIENT_CREDITS,
        ErrorCode.STORE_UNAVAILABLE,
    ),
)
def reserve_design(
    body: ReservationRequest, services: CurrentServices, user: CurrentUser
) -> Reservation:
    """Reserve one credit for 90 seconds. Repeating the call reserves no second credit."""
    verify_app_user_id(user, body.app_user_id)
    return services.designs.reserve_design(user.public_id, body.design_id)


@router.post(
    GENERATE_DESIGN_PATH,
    response_class=Response,
    openapi_extra=describe_form(DesignForm),
    responses={
        200: DESIGN_RESPONSE,
        **describe_errors(
            *UPLOAD_ERRORS,
            ErrorCode.RESERVATION_NOT_FOUND,
            ErrorCode.DESIGN_CONFLICT,
            ErrorCode.NO_NAILS,
            ErrorCode.SAFETY_REFUSAL,
        ),
    },
)
async def generate_design(
    request: Request, services: CurrentServices, user: CurrentUser
) -> Response:
    """Render a reserved design and spend its credit. The same request again is free."""
    async with services.upload_buffer.open_upload(request) as upload:
        design = await services.designs.generate_design(user.public_id, upload)
    headers = {
        NAIL_COUNT_HEADER: str(design.nail_count),
        NAIL_BOUNDS_HEADER: ",".join(map(str, design.bounds)),
    }
    return Response(design.image_bytes, media_type="image/jpeg", headers=headers)


@router.post(
    "/designs/{id}/refund",
    responses=describe_errors(
        *AUTHENTICATION_ERRORS, ErrorCode.INVALID_REQUEST, ErrorCode.ALREADY_COMMITTED
    ),
)
def refund_design(
    design_id: Annotated[UUID, Path(alias="id")], services: CurrentServices, user: CurrentUser
) -> Entitlement:
    """Return a reserved credit. A design without a reservation is not an error."""
    services.ledger.refund_credit(user.public_id, design_id)
    return services.ledger.get_entitlement(user.public_id)
