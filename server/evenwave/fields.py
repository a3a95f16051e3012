"""The base schema and strict marshmallow fields. The app shows their messages to the user."""

import re
from datetime import UTC, date, datetime
from importlib.resources import files
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

from evenwave import limits

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
UUID_PATTERN = re.compile("[0-9a-fA-F]{8}(?:-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}")
TIME_ZONE_NAMES = frozenset(files("tzdata").joinpath("zones").read_text().split())
YEAR_MESSAGE = f"Use a year from {limits.MIN_YEAR} to {limits.MAX_YEAR}."


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class ApiSchema(Schema):
    """Has snake_case attributes and camelCase keys, and ignores unknown keys."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: "fields.Field[Any]") -> None:
        field_obj.data_key = convert_to_camel_case(field_name)


class Text(fields.String):
    def __init__(self, max_length: int, *, min_length: int = 0, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.min_length = min_length
        self.max_length = max_length
        self.metadata = {"minLength": min_length, "maxLength": max_length, **self.metadata}

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        if not isinstance(value, str):
            raise self.make_error("invalid")
        if len(value) > self.max_length:
            raise ValidationError(f"Use at most {self.max_length:,} characters.")
        if len(value) < self.min_length:
            raise ValidationError(f"Use at least {self.min_length} characters.")
        if UNSTORABLE_CHARACTER.search(value):
            raise ValidationError("This has a character that can't be saved.")
        return value


class NonBlankText(Text):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if not text.strip():
            raise ValidationError("This can't be empty.")
        return text


class Choice(fields.String):
    def __init__(self, *choices: str, **kwargs: Any) -> None:
        super().__init__(validate=validate.OneOf(choices), **kwargs)


class EmailAddress(Text):
    """Loads an address trimmed and in lower case."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(limits.EMAIL_LENGTH, metadata={"format": "email"}, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        address = normalize_email(super()._deserialize(value, attr, data, **kwargs))
        message = "Enter an email address such as name@example.com."
        # A quoted local part can hold separators that mail software reads as a second address.
        if '"' in address or not address.partition("@")[0].isascii():
            raise ValidationError(message)
        return validate.Email(error=message)(address)


def normalize_email(address: str) -> str:
    return address.strip().lower()


class RecordId(fields.String):
    """A hyphenated UUID, loaded as a lower-case string, which is far cheaper than a `UUID`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(metadata={"format": "uuid"}, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        if not isinstance(value, str) or not UUID_PATTERN.fullmatch(value):
            raise ValidationError("This is not a valid id.")
        return value.lower()


class TimeZone(fields.String):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        if not isinstance(value, str) or value not in TIME_ZONE_NAMES:
            raise ValidationError("This is not a known time zone.")
        return value


class Instant(fields.AwareDateTime):
    """An ISO 8601 instant, converted to UTC and truncated to milliseconds."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> datetime:
        try:
            instant = datetime.fromisoformat(value)
        except (TypeError, ValueError):
            raise ValidationError("This is not a valid date and time.") from None
        if instant.tzinfo is None:
            raise ValidationError("This time has no time zone.")
        if not limits.MIN_YEAR <= instant.year <= limits.MAX_YEAR:
            raise ValidationError(YEAR_MESSAGE)
        instant = instant.astimezone(UTC)
        if excess := instant.microsecond % 1000:
            return instant.replace(microsecond=instant.microsecond - excess)
        return instant

    def _serialize(self, value: datetime | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else format_instant(value)


def format_instant(instant: datetime) -> str:
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class LocalDate(fields.Date):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> date:
        local_date = super()._deserialize(value, attr, data, **kwargs)
        if not limits.MIN_YEAR <= local_date.year <= limits.MAX_YEAR:
            raise ValidationError(YEAR_MESSAGE)
        return local_date


class Flag(fields.Boolean):
    """A JSON boolean. `fields.Boolean` would also accept values such as "no" and 1."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> bool:
        if not isinstance(value, bool):
            raise self.make_error("invalid")
        return value


class WholeNumber(fields.Integer):
    def __init__(self, minimum: int, maximum: int, **kwargs: Any) -> None:
        message = f"Use a whole number from {minimum:,} to {maximum:,}."
        super().__init__(
            strict=True,
            validate=validate.Range(minimum, maximum, error=message),
            error_messages={"invalid": message},
            **kwargs,
        )


class Quantity(fields.Float):
    """A JSON number from 0 to `maximum`. `fields.Float` would also accept a string."""

    def __init__(self, maximum: int, *, allow_zero: bool = True, **kwargs: Any) -> None:
        lower_bound = "from 0 to" if allow_zero else "above 0 and up to"
        message = f"Use a number {lower_bound} {maximum:,}."
        super().__init__(
            validate=validate.Range(0, maximum, min_inclusive=allow_zero, error=message), **kwargs
        )

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> float:
        if isinstance(value, str):
            raise self.make_error("invalid")
        return super()._deserialize(value, attr, data, **kwargs)


class BoundedList(fields.List[Any]):
    """Checks the length before the items, so that an oversized list is refused quickly."""

    def __init__(self, item: "fields.Field[Any]", max_length: int, **kwargs: Any) -> None:
        super().__init__(item, metadata={"maxItems": max_length}, **kwargs)
        self.max_length = max_length

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> list[Any]:
        if not isinstance(value, list):
            raise self.make_error("invalid")
        if len(value) > self.max_length:
            raise ValidationError(f"Use at most {self.max_length} items.")
        return super()._deserialize(value, attr, data, **kwargs) if value else []


class OneOfSchemas(fields.Raw):
    """Documents a value as one of `schemas`, and passes it through unchanged."""

    def __init__(self, *schemas: type[Schema], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.schemas = schemas

    def deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        """Accept any value, even null: the caller validates each one separately."""
        return value
