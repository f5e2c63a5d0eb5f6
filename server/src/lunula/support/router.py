from fastapi import APIRouter, BackgroundTasks, Response

from lunula.errors import ErrorCode
from lunula.jobs import Job
from lunula.rate_limits.service import LimitedAction
from lunula.support.schemas import SupportRequestBody
from lunula.users.authentication import CurrentUser
from lunula.web.dependencies import ClientAddress, CurrentServices
from lunula.web.openapi import AUTHENTICATION_ERRORS, BODY_ERRORS, describe_errors

router = APIRouter(tags=["support"])


@router.post(
    "/support-requests",
    status_code=202,
    response_class=Response,
    responses=describe_errors(*AUTHENTICATION_ERRORS, *BODY_ERRORS, ErrorCode.RATE_LIMITED),
)
def create_support_request(
    body: SupportRequestBody,
    services: CurrentServices,
    user: CurrentUser,
    client_address: ClientAddress,
    background_tasks: BackgroundTasks,
) -> None:
    """Mail a message to the operator, with the user's public id and plan."""
    services.rate_limiter.consume_limit(
        LimitedAction.SUPPORT_REQUEST, client_address, user.public_id
    )
    services.support.create_request(user.public_id, body.email, body.message)
    background_tasks.add_task(services.job_queue.enqueue_job, Job.SEND_SUPPORT_MAIL)
