"""The CSV files of an export."""

import csv
from collections.abc import Iterable
from datetime import datetime
from typing import IO, Any
from uuid import UUID
from zoneinfo import ZoneInfo

import orjson

from evenwave.feedback.schemas import FeedbackSchema
from evenwave.fields import convert_to_camel_case
from evenwave.sync.reads import stream_records
from evenwave.sync.tables import MEDICATIONS, SyncedTable

Row = dict[str, Any]

# A spreadsheet evaluates a cell that starts with one of these, including the full-width forms.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\uff1d", "\uff0b", "\uff0d", "\uff20")

# A table with one of these keys gets columns that a person can read without a lookup.
MEDICATION_KEYS = ("medicationId", "emergencyMedId")
INSTANT_KEYS = ("startedAt", "actedAt")


def write_table_csv(file: IO[str], table: SyncedTable, user_id: UUID) -> None:
    keys = [convert_to_camel_case(name) for name in table.field_names if name != "deleted"]
    rows: Iterable[Row] = map(orjson.loads, stream_records(table, user_id))
    if medication_key := next((key for key in keys if key in MEDICATION_KEYS), None):
        medications = {
            row["id"]: row for row in map(orjson.loads, stream_records(MEDICATIONS, user_id))
        }
        keys += ["medicationName", "medicationUnit"]
        rows = (add_medication(row, medications.get(row[medication_key], {})) for row in rows)
    if instant_key := next((key for key in keys if key in INSTANT_KEYS), None):
        keys.append("localTime")
        rows = (add_local_time(row, row[instant_key]) for row in rows)
    write_rows(file, keys, rows)


def write_feedback_csv(file: IO[str], feedback: list[Row]) -> None:
    write_rows(file, [convert_to_camel_case(name) for name in FeedbackSchema().fields], feedback)


def add_medication(row: Row, medication: Row) -> Row:
    return row | {
        "medicationName": medication.get("name"),
        "medicationUnit": medication.get("unit"),
    }


def add_local_time(row: Row, instant: str) -> Row:
    local_time = datetime.fromisoformat(instant).astimezone(ZoneInfo(row["timezone"]))
    return row | {"localTime": f"{local_time:%Y-%m-%d %H:%M:%S}"}


def write_rows(file: IO[str], keys: list[str], rows: Iterable[Row]) -> None:
    # Quotes all text, and leaves numbers bare so that they can be summed.
    writer = csv.writer(file, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(keys)
    writer.writerows([format_cell(row[key]) for key in keys] for row in rows)


def format_cell(value: object) -> object:
    if isinstance(value, bool):
        return "true" if value else "false"
    if isinstance(value, list):
        value = "; ".join(map(str, value))
    if isinstance(value, str) and (
        value.startswith(("\t", "\r")) or value.lstrip().startswith(FORMULA_PREFIXES)
    ):
        return f"'{value}"
    return value
