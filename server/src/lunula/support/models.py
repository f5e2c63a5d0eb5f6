from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lunula.database import Base


class SupportRequest(Base):
    """A request that has not been mailed yet. It is deleted once the mail server accepts it."""

    __tablename__ = "support_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    email: Mapped[str]
    message: Mapped[str]
    next_attempt_at: Mapped[datetime]
