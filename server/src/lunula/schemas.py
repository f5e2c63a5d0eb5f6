"""Base types for JSON bodies."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from lunula.errors import ErrorCode


class CamelCaseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        use_attribute_docstrings=True,
        hide_input_in_errors=True,
    )


class ErrorResponse(CamelCaseModel):
    code: ErrorCode
    message: str
    """Technical detail for developers. Clients word their own text from `code`."""
