from fastapi import APIRouter

from lunula.errors import ErrorCode
from lunula.rate_limits.service import LimitedAction
from lunula.users.schemas import UserCredentials
from lunula.web.dependencies import ClientAddress, CurrentServices
from lunula.web.openapi import describe_errors

router = APIRouter(tags=["users"])


@router.post("/users", status_code=201, responses=describe_errors(ErrorCode.RATE_LIMITED))
def create_user(services: CurrentServices, client_address: ClientAddress) -> UserCredentials:
    """Create an anonymous user with an empty balance."""
    services.rate_limiter.consume_limit(LimitedAction.USER_CREATION, client_address)
    return services.users.create_user()
