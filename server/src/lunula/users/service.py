from hashlib import sha256
from uuid import UUID, uuid4

from sqlalchemy import select

from lunula.database import SessionFactory
from lunula.errors import ApiError, ErrorCode
from lunula.ledger.accounts import create_account
from lunula.users.models import User
from lunula.users.schemas import UserCredentials


class UserService:
    def __init__(self, session_factory: SessionFactory):
        self._session_factory = session_factory

    def create_user(self) -> UserCredentials:
        token = uuid4()
        with self._session_factory.begin() as session:
            user = User(token_digest=_digest_token(token), account_id=create_account(session))
            session.add(user)
        return UserCredentials(app_user_id=token, public_id=user.id)

    def authenticate_token(self, token: str) -> UserCredentials:
        try:
            app_user_id = UUID(token)
        except ValueError:
            raise ApiError(ErrorCode.UNKNOWN_USER, "bearer token is not a UUID") from None
        with self._session_factory() as session:
            user_id = session.scalar(
                select(User.id).where(User.token_digest == _digest_token(app_user_id))
            )
        if user_id is None:
            raise ApiError(ErrorCode.UNKNOWN_USER, "bearer token matches no user")
        return UserCredentials(app_user_id=app_user_id, public_id=user_id)


def _digest_token(token: UUID) -> bytes:
    return sha256(token.bytes).digest()
