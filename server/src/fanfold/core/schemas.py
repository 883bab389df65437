"""Base classes of the API's request and response bodies."""

from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    """A model whose fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(Schema):
    """Untrusted input. The message of a validator's ValueError is shown beside the field."""

    model_config = ConfigDict(str_strip_whitespace=True, from_attributes=False)

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        # PostgreSQL cannot store U+0000 in text.
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\0" in item for item in items):
            raise ValueError("Remove the invisible NUL character from this text.")
        return value


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


# Annotates text that is shown on one line, such as a title in an email subject.
SINGLE_LINE = AfterValidator(collapse_whitespace)
ClientGeneratedId = Annotated[
    UUID,
    Field(default_factory=uuid4, description="Repeat it in a retry, which prevents a duplicate."),
]
