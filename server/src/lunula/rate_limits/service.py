import math
from enum import StrEnum
from uuid import UUID

from limits import RateLimitItem, parse
from limits.strategies import FixedWindowRateLimiter

from lunula.clock import Clock
from lunula.database import SessionFactory
from lunula.errors import ApiError, ErrorCode
from lunula.rate_limits.storage import PostgresStorage
from lunula.settings import Settings


class LimitedAction(StrEnum):
    USER_CREATION = "user_creation"
    PURCHASE = "purchase"
    SUPPORT_REQUEST = "support_request"
    NAIL_CHECK = "nail_check"
    UNPAID_GENERATION = "unpaid_generation"


class RateLimiter:
    def __init__(self, settings: Settings, session_factory: SessionFactory, clock: Clock):
        self._storage = PostgresStorage(session_factory, clock)
        self._strategy = FixedWindowRateLimiter(self._storage)
        self._clock = clock
        self._users_per_address = settings.rate_limit_users_per_address
        self._limit_by_action = {
            LimitedAction.USER_CREATION: parse(settings.rate_limit_user_creation),
            LimitedAction.PURCHASE: parse(settings.rate_limit_purchase),
            LimitedAction.SUPPORT_REQUEST: parse(settings.rate_limit_support_request),
            LimitedAction.NAIL_CHECK: parse(settings.rate_limit_nail_check),
            LimitedAction.UNPAID_GENERATION: parse(settings.rate_limit_unpaid_generation),
        }

    def consume_limit(
        self, action: LimitedAction, address: str, user_id: UUID | None = None
    ) -> None:
        """Count one action, and raise `rate_limited` if it exceeds a limit.

        Users are free to create, so a user's action also counts against a limit for the address.
        """
        limit = self._limit_by_action[action]
        limit_by_subject = {address: limit}
        if user_id is not None:
            address_limit = type(limit)(limit.amount * self._users_per_address, limit.multiples)
            limit_by_subject = {str(user_id): limit, address: address_limit}
        for subject, subject_limit in limit_by_subject.items():
            if not self._strategy.hit(subject_limit, action, subject):
                raise self._create_error(action, subject_limit, subject)

    def verify_user_limit(self, action: LimitedAction, user_id: UUID) -> None:
        """Raise `rate_limited` if the user's limit is exhausted, without counting an action."""
        limit = self._limit_by_action[action]
        if not self._strategy.test(limit, action, str(user_id)):
            raise self._create_error(action, limit, str(user_id))

    def record_user_action(self, action: LimitedAction, user_id: UUID) -> None:
        """Count one action that has already happened."""
        self._strategy.hit(self._limit_by_action[action], action, str(user_id))

    def delete_expired_counters(self) -> None:
        self._storage.delete_expired_counters()

    def _create_error(self, action: LimitedAction, limit: RateLimitItem, subject: str) -> ApiError:
        reset_time = self._strategy.get_window_stats(limit, action, subject).reset_time
        retry_after_seconds = max(1, math.ceil(reset_time - self._clock().timestamp()))
        return ApiError(ErrorCode.RATE_LIMITED, f"{action} exceeds {limit}", retry_after_seconds)
