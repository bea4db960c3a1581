"""The base schema and the fields that several resources share."""

import re
from datetime import UTC, datetime
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

MAX_NAME_LENGTH = 40
# PostgreSQL rejects NUL, and UTF-8 cannot encode an unpaired surrogate.
UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")
WHITESPACE_AND_CONTROLS = re.compile(r"[\s\x00-\x1f\x7f-\x9f]+")


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class CamelCaseSchema(Schema):
    class Meta:
        # An app may be newer than its hub.
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = convert_to_camel_case(field_name)


class Text(fields.String):
    """A string that PostgreSQL can store. Validators receive the result of `normalize_text`."""

    def normalize_text(self, text: str) -> str:
        return text

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(*args, **kwargs)
        if UNSTORABLE_CHARACTERS.search(text):
            raise ValidationError("Must not contain NUL or unpaired surrogate characters.")
        return self.normalize_text(text)


class Name(Text):
    """A trimmed, single-line display name."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Length(1, MAX_NAME_LENGTH), **kwargs)

    def normalize_text(self, text: str) -> str:
        return WHITESPACE_AND_CONTROLS.sub(" ", text).strip()


class Timestamp(fields.DateTime):
    """UTC with milliseconds, the only precision that ECMAScript's `Date` must parse."""

    def _serialize(self, value: datetime | None, *args: Any, **kwargs: Any) -> str | None:
        return value.astimezone(UTC).isoformat(timespec="milliseconds") if value else None
