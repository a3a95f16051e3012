"""Applies a batch of records. The newest `updatedAt` wins, and a tie keeps the stored one."""

from typing import Any
from uuid import UUID

import orjson
from marshmallow import ValidationError

from evenwave.auth.sessions import lock_user
from evenwave.database import db
from evenwave.errors import flatten_errors
from evenwave.live.publisher import publish_table_change
from evenwave.sync.batch_loader import BatchLoader, Record
from evenwave.sync.reads import read_versions
from evenwave.sync.record_schemas import TombstoneSchema
from evenwave.sync.tables import PROFILES, SyncedTable
from evenwave.sync.writes import write_records

Result = dict[str, Any]

tombstone_schema = TombstoneSchema()


def push_records(table: SyncedTable, user_id: UUID, raw_records: list[Any]) -> list[Result]:
    """Return one result for each of `raw_records`, in order."""
    row_loader = BatchLoader(table.input_schema)
    tombstone_loader = BatchLoader(tombstone_schema)
    results: list[Result] = []
    candidates: list[tuple[Record, Result]] = []
    for raw_record in raw_records:
        result: Result = {"id": get_raw_id(raw_record)}
        results.append(result)
        try:
            record = (tombstone_loader if is_deletion(raw_record) else row_loader).load(raw_record)
            if table is PROFILES:
                validate_profile(record, user_id)
            candidates.append((record, result))
        except ValidationError as error:
            result.update(status="rejected", errors=flatten_errors(error.messages_dict))
    if candidates:
        apply_candidates(table, user_id, candidates)
    return results


def get_raw_id(raw_record: object) -> str | None:
    raw_id = raw_record.get("id") if isinstance(raw_record, dict) else None
    return raw_id if isinstance(raw_id, str) and raw_id.isascii() else None


def is_deletion(raw_record: object) -> bool:
    return isinstance(raw_record, dict) and raw_record.get("deleted") is True


def validate_profile(profile: Record, user_id: UUID) -> None:
    if profile["deleted"]:
        raise ValidationError({"deleted": ["A profile is deleted only with its account."]})
    if profile["id"] != str(user_id):
        raise ValidationError({"id": ["This profile belongs to another account."]})


def apply_candidates(
    table: SyncedTable, user_id: UUID, candidates: list[tuple[Record, Result]]
) -> None:
    """Commit the winning records, and complete each candidate's result."""
    user = lock_user(user_id)
    stored_versions = read_versions(table, user_id, [record["id"] for record, _ in candidates])
    latest_times = {id: version.updated_at for id, version in stored_versions.items()}
    winners: dict[str, Record] = {}
    stale_results: list[tuple[str, Result]] = []
    for record, result in candidates:
        id = record["id"]
        if id in latest_times and record["updated_at"] <= latest_times[id]:
            stale_results.append((id, result))
        else:
            result["status"] = "applied"
            latest_times[id] = record["updated_at"]
            winners[id] = record

    if winners:
        write_records(table, user, winners.values(), stored_versions)
    # A record can also lose to another one of the same batch.
    if rewritten_ids := [id for id, _ in stale_results if id in winners]:
        stored_versions |= read_versions(table, user_id, rewritten_ids)
    for id, result in stale_results:
        result.update(status="stale", record=orjson.Fragment(stored_versions[id].json))
    db.session.commit()
    if winners:
        publish_table_change(user_id, table.name)
