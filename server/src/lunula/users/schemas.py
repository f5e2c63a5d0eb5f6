from uuid import UUID

from lunula.schemas import CamelCaseModel


class UserCredentials(CamelCaseModel):
    app_user_id: UUID
    """The bearer token. It is a secret."""
    public_id: UUID
    """The identifier to give to the stores and to support."""
