"""Background jobs. Each finds its work in PostgreSQL, so it is safe to repeat or to skip."""

from enum import StrEnum
from typing import Protocol

from lunula.services import Services
from lunula.support.mailer import Mailer


class Job(StrEnum):
    RECONCILE_SUBSCRIPTIONS = "reconcile_subscriptions"
    RETRY_ACKNOWLEDGEMENTS = "retry_acknowledgements"
    POLL_VOIDED_PURCHASES = "poll_voided_purchases"
    SEND_SUPPORT_MAIL = "send_support_mail"
    DELETE_EXPIRED_COUNTERS = "delete_expired_counters"


class JobQueue(Protocol):
    def enqueue_job(self, job: Job) -> None:
        """Ask for `job` to run ahead of its schedule. Never raises for an unavailable queue."""


def run_job(job: Job, services: Services, mailer: Mailer) -> None:
    match job:
        case Job.RECONCILE_SUBSCRIPTIONS:
            services.reconciler.reconcile_subscriptions()
        case Job.RETRY_ACKNOWLEDGEMENTS:
            services.reconciler.retry_acknowledgements()
        case Job.POLL_VOIDED_PURCHASES:
            services.purchases.poll_voided_purchases()
        case Job.SEND_SUPPORT_MAIL:
            services.support.send_pending_requests(mailer)
        case Job.DELETE_EXPIRED_COUNTERS:
            services.rate_limiter.delete_expired_counters()
