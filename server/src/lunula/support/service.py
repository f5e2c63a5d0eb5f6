"""Support requests wait in PostgreSQL, so an outage of Redis or of the mail server loses none."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select, update

from lunula.clock import Clock
from lunula.database import SessionFactory
from lunula.ledger.service import Ledger
from lunula.support.mailer import MailDeliveryError, Mailer, SupportMail
from lunula.support.models import SupportRequest

RETRY_INTERVAL = timedelta(minutes=5)

logger = structlog.get_logger()


class SupportService:
    def __init__(self, session_factory: SessionFactory, ledger: Ledger, clock: Clock):
        self._session_factory = session_factory
        self._ledger = ledger
        self._clock = clock

    def create_request(self, user_id: UUID, email: str, message: str) -> None:
        with self._session_factory.begin() as session:
            session.add(
                SupportRequest(
                    user_id=user_id, email=email, message=message, next_attempt_at=self._clock()
                )
            )

    def send_pending_requests(self, mailer: Mailer) -> None:
        while request := self._claim_request():
            try:
                mailer.send_mail(self._build_mail(request))
            except MailDeliveryError as error:
                logger.warning("support_mail_failed", reason=str(error))
                return
            with self._session_factory.begin() as session:
                session.execute(delete(SupportRequest).where(SupportRequest.id == request.id))

    def _claim_request(self) -> SupportRequest | None:
        """Postpone one due request and return it, so that no other worker sends it meanwhile."""
        now = self._clock()
        due_request_id = (
            select(SupportRequest.id)
            .where(SupportRequest.next_attempt_at <= now)
            .order_by(SupportRequest.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
            .scalar_subquery()
        )
        with self._session_factory.begin() as session:
            return session.scalar(
                update(SupportRequest)
                .where(SupportRequest.id == due_request_id)
                .values(next_attempt_at=now + RETRY_INTERVAL)
                .returning(SupportRequest)
            )

    def _build_mail(self, request: SupportRequest) -> SupportMail:
        entitlement = self._ledger.get_entitlement(request.user_id)
        lines = [
            f"Public id: {request.user_id}",
            f"Plan: {entitlement.plan} ({entitlement.plan_used} of {entitlement.plan_limit} used)",
            f"Pack credits: {entitlement.pack_credits}",
            f"Reply to: {request.email}",
            "",
            request.message,
        ]
        return SupportMail(
            subject=f"Lunula support request from {request.user_id}",
            body="\n".join(lines),
            reply_to=request.email,
        )
