from typing import Annotated

from pydantic import EmailStr, StringConstraints

from lunula.schemas import CamelCaseModel

MAX_MESSAGE_LENGTH = 4000


class SupportRequestBody(CamelCaseModel):
    email: EmailStr
    message: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True,
            min_length=1,
            max_length=MAX_MESSAGE_LENGTH,
            # PostgreSQL text cannot hold a NUL character.
            pattern=r"^[^\x00]*$",
        ),
    ]
