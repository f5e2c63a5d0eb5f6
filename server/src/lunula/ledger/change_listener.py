"""Receives entitlement changes from all server processes through PostgreSQL LISTEN."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
import structlog
from sqlalchemy import URL

from lunula.database import CONNECT_TIMEOUT_SECONDS
from lunula.ledger.accounts import ENTITLEMENT_CHANNEL

RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


class ChangeListener:
    def __init__(self, database_url: URL):
        self._connection_string = database_url.set(drivername="postgresql").render_as_string(
            hide_password=False
        )
        self._events_by_user_id: defaultdict[str, set[asyncio.Event]] = defaultdict(set)

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the user's entitlement may have changed."""
        event = asyncio.Event()
        user_events = self._events_by_user_id[str(user_id)]
        user_events.add(event)
        try:
            yield event
        finally:
            user_events.remove(event)
            if not user_events:
                del self._events_by_user_id[str(user_id)]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._dispatch_notifications()
            except psycopg.Error as error:
                logger.warning("change_listener_disconnected", error_type=type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_string, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        ) as connection:
            await connection.execute(f"LISTEN {ENTITLEMENT_CHANNEL}")
            # Notifications that were sent before LISTEN are lost, so every subscriber reads again.
            for user_id in self._events_by_user_id:
                self._set_user_events(user_id)
            async for notification in connection.notifies():
                self._set_user_events(notification.payload)

    def _set_user_events(self, user_id: str) -> None:
        for event in self._events_by_user_id.get(user_id, ()):
            event.set()
