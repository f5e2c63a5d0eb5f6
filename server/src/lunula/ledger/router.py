import asyncio
from contextlib import suppress
from uuid import UUID

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool

from lunula.database import DATABASE_UNAVAILABLE_ERRORS
from lunula.errors import ApiError
from lunula.ledger.schemas import Entitlement
from lunula.users.authentication import CurrentUser
from lunula.web.dependencies import ApiServices, CurrentServices
from lunula.web.openapi import AUTHENTICATION_ERRORS, describe_errors

TOKEN_TIMEOUT_SECONDS = 10
# A new quota window or an expired reservation changes the balance without a notification.
POLL_INTERVAL_SECONDS = 30
CLOSE_CODE_UNKNOWN_USER = 4401
CLOSE_CODE_TOKEN_TIMEOUT = 4408

router = APIRouter(tags=["entitlement"])


@router.get("/entitlement", responses=describe_errors(*AUTHENTICATION_ERRORS))
def get_entitlement(services: CurrentServices, user: CurrentUser) -> Entitlement:
    """Return the plan and the balance. A renewal that is due is checked with the store first."""
    services.reconciler.refresh_due_renewals(user.public_id)
    return services.ledger.get_entitlement(user.public_id)


@router.websocket("/entitlement-events")
async def stream_entitlement_events(websocket: WebSocket, services: CurrentServices) -> None:
    await websocket.accept()
    try:
        async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
            message = await websocket.receive()
    except TimeoutError:
        await websocket.close(CLOSE_CODE_TOKEN_TIMEOUT)
        return
    if message["type"] == "websocket.disconnect":
        return

    async with anyio.create_task_group() as task_group:
        task_group.start_soon(_serve_user, websocket, services, message.get("text") or "")
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        task_group.cancel_scope.cancel()


async def _serve_user(websocket: WebSocket, services: ApiServices, token: str) -> None:
    with suppress(WebSocketDisconnect):
        try:
            user = await run_in_threadpool(services.users.authenticate_token, token)
            await _send_entitlement_changes(websocket, services, user.public_id)
        except ApiError:
            await websocket.close(CLOSE_CODE_UNKNOWN_USER)
        except DATABASE_UNAVAILABLE_ERRORS:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _send_entitlement_changes(
    websocket: WebSocket, services: ApiServices, user_id: UUID
) -> None:
    sent_entitlement = None
    with services.change_listener.subscribe_user(user_id) as change_event:
        while True:
            change_event.clear()
            await run_in_threadpool(services.reconciler.refresh_due_renewals, user_id)
            entitlement = await run_in_threadpool(services.ledger.get_entitlement, user_id)
            if entitlement != sent_entitlement:
                await websocket.send_text(entitlement.model_dump_json(by_alias=True))
                sent_entitlement = entitlement
            with anyio.move_on_after(POLL_INTERVAL_SECONDS):
                await change_event.wait()
