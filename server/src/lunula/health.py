from fastapi import APIRouter

from lunula.database import is_database_available
from lunula.errors import ApiError, ErrorCode
from lunula.schemas import CamelCaseModel
from lunula.web.dependencies import CurrentServices
from lunula.web.openapi import describe_errors

RETRY_AFTER_SECONDS = 5

router = APIRouter(tags=["operations"])


class Health(CamelCaseModel):
    is_database_ready: bool
    is_model_ready: bool


@router.get("/health", responses=describe_errors(ErrorCode.SERVER_BUSY))
def get_health(services: CurrentServices) -> Health:
    """Answer 200 if the database and the model respond, and 503 otherwise."""
    if not is_database_available(services.session_factory):
        raise ApiError(
            ErrorCode.DATABASE_UNAVAILABLE, "database does not respond", RETRY_AFTER_SECONDS
        )
    if not services.try_on_model.is_ready():
        raise ApiError(ErrorCode.SERVER_BUSY, "model does not respond", RETRY_AFTER_SECONDS)
    return Health(is_database_ready=True, is_model_ready=True)
