from typing import Annotated
from uuid import UUID

import structlog
from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from lunula.errors import ApiError, ErrorCode
from lunula.users.schemas import UserCredentials
from lunula.web.dependencies import CurrentServices

bearer_scheme = HTTPBearer(auto_error=False, description="The `appUserId` from `POST /users`.")


async def authenticate_user(
    services: CurrentServices,
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> UserCredentials:
    if authorization is None:
        raise ApiError(ErrorCode.MISSING_TOKEN, "Authorization header has no bearer token")
    user = await run_in_threadpool(services.users.authenticate_token, authorization.credentials)
    structlog.contextvars.bind_contextvars(public_id=str(user.public_id))
    return user


CurrentUser = Annotated[UserCredentials, Depends(authenticate_user)]


def verify_app_user_id(user: UserCredentials, app_user_id: UUID) -> None:
    if app_user_id != user.app_user_id:
        raise ApiError(ErrorCode.USER_MISMATCH, "appUserId differs from the bearer token")
