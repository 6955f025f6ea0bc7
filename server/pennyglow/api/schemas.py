"""Base classes and field types for request and response bodies. JSON keys are camelCase."""

import re
from typing import Annotated, Any

from flask.json.provider import DefaultJSONProvider
from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
    field_validator,
)
from pydantic.alias_generators import to_camel

MAX_AMOUNT = 99_999_999
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:  # Flask answers 400 only to a ValueError.
            raise ValueError("JSON is nested too deeply") from error


class Schema(BaseModel):
    """Base of responses. A response field has no default, so that the app's type requires it."""

    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, from_attributes=True)


class RequestSchema(Schema):
    model_config = ConfigDict(from_attributes=False, hide_input_in_errors=True)

    @field_validator("*")
    @classmethod
    def reject_unstorable_characters(cls, value: object) -> object:
        for item in value if isinstance(value, list) else [value]:
            if isinstance(item, str) and UNSTORABLE_CHARACTERS.search(item):
                raise ValueError("text contains a NUL character or an unpaired surrogate")
        return value


def limit_text(max_length: int, min_length: int = 1) -> StringConstraints:
    """Constraints for typed text, as in Annotated[str, limit_text(60)]. Strips outer spaces."""
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


def remove_separators(value: object) -> object:
    return re.sub(r"[\s\-\u2010-\u2015]", "", value) if isinstance(value, str) else value


PositiveAmount = Annotated[int, Field(ge=1, le=MAX_AMOUNT)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, Field(min_length=1, max_length=200)]
NewPassword = Annotated[str, Field(min_length=10, max_length=200)]
Pin = Annotated[str, Field(pattern=r"^[0-9]{4}$", examples=["4821"])]
SixDigitCode = Annotated[
    str, Field(pattern=r"^[0-9]{6}$", examples=["482193"]), BeforeValidator(remove_separators)
]
