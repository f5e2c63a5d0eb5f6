from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from lunula.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    """The API's `publicId`."""
    token_digest: Mapped[bytes] = mapped_column(unique=True)
    """SHA-256 of `appUserId`, so that a copy of the database holds no bearer token."""
    account_id: Mapped[UUID] = mapped_column(ForeignKey("billing_accounts.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
