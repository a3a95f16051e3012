"""Writes an account's zip archive in constant memory."""

import io
from collections.abc import Iterator
from typing import IO, Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

import orjson
from sqlalchemy import select

from evenwave.clock import get_current_time
from evenwave.database import db
from evenwave.exports.spreadsheets import write_feedback_csv, write_table_csv
from evenwave.feedback.models import Feedback
from evenwave.feedback.schemas import FeedbackSchema
from evenwave.fields import format_instant
from evenwave.sync.reads import stream_records
from evenwave.sync.tables import SYNCED_TABLES

FORMAT_NAME = "evenwave-export"
FORMAT_VERSION = 1
# Excel reads a file as UTF-8 only if it starts with a byte order mark.
CSV_ENCODING = "utf-8-sig"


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
            with open_text_file(archive, f"{table.name}.csv", CSV_ENCODING) as file:
                write_table_csv(file, table, user_id)
        with open_text_file(archive, "feedback.csv", CSV_ENCODING) as file:
            write_feedback_csv(file, feedback)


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
