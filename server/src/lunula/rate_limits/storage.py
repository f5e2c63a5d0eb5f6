"""A PostgreSQL backend for the `limits` library, so that the API does not depend on Redis."""

from datetime import timedelta

from limits.storage import Storage
from sqlalchemy import ColumnElement, case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError

from lunula.clock import Clock
from lunula.database import SessionFactory, is_database_available
from lunula.rate_limits.models import RateLimitCounter


class PostgresStorage(Storage):
    def __init__(self, session_factory: SessionFactory, clock: Clock):
        super().__init__()
        self._session_factory = session_factory
        self._clock = clock

    @property
    def base_exceptions(self) -> type[Exception]:
        return SQLAlchemyError

    def incr(self, key: str, expiry: int, amount: int = 1) -> int:
        now = self._clock()
        expires_at = now + timedelta(seconds=expiry)
        is_expired = RateLimitCounter.expires_at <= now
        statement = (
            insert(RateLimitCounter)
            .values(key=key, hit_count=amount, expires_at=expires_at)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={
                    "hit_count": case((is_expired, 0), else_=RateLimitCounter.hit_count) + amount,
                    "expires_at": case((is_expired, expires_at), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(RateLimitCounter.hit_count)
        )
        with self._session_factory.begin() as session:
            return session.scalars(statement).one()

    def get(self, key: str) -> int:
        counter = self._find_counter(key)
        return counter.hit_count if counter else 0

    def get_expiry(self, key: str) -> float:
        counter = self._find_counter(key)
        return (counter.expires_at if counter else self._clock()).timestamp()

    def check(self) -> bool:
        return is_database_available(self._session_factory)

    def reset(self) -> None:
        self._delete_counters()

    def clear(self, key: str) -> None:
        self._delete_counters(RateLimitCounter.key == key)

    def delete_expired_counters(self) -> None:
        self._delete_counters(RateLimitCounter.expires_at <= self._clock())

    def _find_counter(self, key: str) -> RateLimitCounter | None:
        with self._session_factory() as session:
            return session.scalar(
                select(RateLimitCounter).where(
                    RateLimitCounter.key == key, RateLimitCounter.expires_at > self._clock()
                )
            )

    def _delete_counters(self, *conditions: ColumnElement[bool]) -> None:
        with self._session_factory.begin() as session:
            session.execute(delete(RateLimitCounter).where(*conditions))
