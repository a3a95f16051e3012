"""Writes an account's zip archive in constant memory."""

import csv
import io
from collections.abc import Iterable, Iterator
from typing import IO, Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

import orjson
from sqlalchemy import select

from evenwave.clock import get_current_time
from evenwave.database import db
from evenwave.feedback.models import Feedback
from evenwave.feedback.schemas import FeedbackSchema
from evenwave.fields import convert_to_camel_case, format_instant
from evenwave.sync.reads import stream_records
from evenwave.sync.tables import SYNCED_TABLES

FORMAT_NAME = "evenwave-export"
FORMAT_VERSION = 1
# A spreadsheet evaluates a cell that starts with one of these, including the full-width forms.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\uff1d", "\uff0b", "\uff0d", "\uff20")


def write_archive(user_id: UUID, output: IO[bytes]) -> None:
    """The caller's transaction must be REPEATABLE READ, so that all the files agree."""
    feedback = FeedbackSchema(many=True).dump(
        db.session.scalars(
            select(Feedback).where(Feedback.user_id == user_id).order_by(Feedback.sent_at)
        )
    )
    with ZipFile(output, "w") as archive:
        with open_text_file(archive, f"{FORMAT_NAME}.json", "utf-8") as file:
            file.writelines(generate_json(user_id, feedback))
        for table in SYNCED_TABLES:
            records = map(orjson.loads, stream_records(table, user_id))
            write_csv(archive, table.name, table.field_names, records)
        write_csv(archive, "feedback", FeedbackSchema().fields, feedback)


def open_text_file(archive: ZipFile, file_name: str, encoding: str) -> IO[str]:
    entry = ZipInfo(file_name, get_current_time().timetuple()[:6])
    entry.compress_type = ZIP_DEFLATED
    return io.TextIOWrapper(archive.open(entry, "w"), encoding, newline="")


def generate_json(user_id: UUID, feedback: list[dict[str, Any]]) -> Iterator[str]:
    exported_at = format_instant(get_current_time())
    yield f'{{"format":"{FORMAT_NAME}","version":{FORMAT_VERSION},"exportedAt":"{exported_at}",'
    yield '"records":{'
    for table_index, table in enumerate(SYNCED_TABLES):
        yield f'{"," if table_index else ""}\n"{table.name}":['
        for record_index, record in enumerate(stream_records(table, user_id)):
            yield f"{',' if record_index else ''}\n{record}"
        yield "]"
    yield f'}},\n"feedback":{orjson.dumps(feedback).decode()}}}\n'


def write_csv(
    archive: ZipFile, name: str, field_names: Iterable[str], records: Iterable[dict[str, Any]]
) -> None:
    keys = [convert_to_camel_case(field) for field in field_names if field != "deleted"]
    # Excel reads a file as UTF-8 only if it starts with a byte order mark.
    with open_text_file(archive, f"{name}.csv", "utf-8-sig") as file:
        # With all text quoted, a semicolon cannot start a cell where it is the locale's separator.
        writer = csv.writer(file, quoting=csv.QUOTE_NONNUMERIC)
        writer.writerow(keys)
        writer.writerows([format_cell(record[key]) for key in keys] for record in records)


def format_cell(value: object) -> object:
    if isinstance(value, bool):
        return "true" if value else "false"
    if isinstance(value, list):
        value = "; ".join(map(str, value))
    if isinstance(value, str) and value.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value
