"""Validates the records of one batch several times faster than `Schema.load` alone."""

from collections.abc import Callable
from contextlib import suppress
from functools import lru_cache
from typing import Any

from marshmallow import ValidationError, fields, missing

from evenwave.sync.record_schemas import VersionSchema

Record = dict[str, Any]

# `typed` keeps true, 1 and 1.0 apart.
memoize = lru_cache(maxsize=None, typed=True)


class BatchLoader:
    """Runs the schema's own fields, but only once for each distinct value.

    Most values repeat within a batch: kinds, zones, flags, tags, labels and nulls.
    """

    def __init__(self, schema: VersionSchema) -> None:
        self.schema = schema
        self.deserializers = [
            (name, field.data_key, create_deserializer(field))
            for name, field in schema.load_fields.items()
        ]

    def load(self, raw_record: Any) -> Record:
        """Return what `schema.load` returns, or raise what it raises."""
        if isinstance(raw_record, dict):
            # TypeError is an unhashable value, which no field accepts.
            with suppress(ValidationError, TypeError):
                return self.load_valid_record(raw_record)
        # Collects the errors of all the fields.
        record: Record = self.schema.load(raw_record)
        return record

    def load_valid_record(self, raw_record: dict[Any, Any]) -> Record:
        record = {
            name: deserialize(raw_record.get(key, missing))
            for name, key, deserialize in self.deserializers
        }
        self.schema.validate_record(record)
        return record


def create_deserializer(field: "fields.Field[Any]") -> Callable[[Any], Any]:
    if not isinstance(field, fields.List):
        return memoize(field.deserialize)
    deserialize_items = memoize(lambda *items: field.deserialize(list(items)))
    return lambda value: (
        deserialize_items(*value) if isinstance(value, list) else field.deserialize(value)
    )
