"""Set-based writes of validated records. The caller holds the user's row lock."""

from collections.abc import Collection
from functools import cache

import orjson
from sqlalchemy import JSON, Executable, Text, bindparam, cast, column, delete, func, insert, select

from evenwave.auth.models import User
from evenwave.clock import get_current_time
from evenwave.database import Base, db
from evenwave.sync.batch_loader import Record
from evenwave.sync.models import Tombstone
from evenwave.sync.reads import get_sources
from evenwave.sync.tables import SyncedTable


def allocate_revisions(user: User, count: int) -> range:
    """Reserve the next `count` revisions. The row lock makes them commit in order.

    Revisions never fall behind the clock in microseconds, so that after a restore from backup
    new ones still exceed the cursors that devices hold.
    """
    first_revision = max(user.revision + 1, int(get_current_time().timestamp() * 1_000_000))
    user.revision = first_revision + count - 1
    return range(first_revision, first_revision + count)


def write_records(
    table: SyncedTable, user: User, records: Collection[Record], stored_ids: Collection[str]
) -> None:
    """Store `records`, replacing the row or the tombstone of those in `stored_ids`."""
    user_id = str(user.id)
    rows = [
        record | {"user_id": user_id, "revision": revision}
        for record, revision in zip(records, allocate_revisions(user, len(records)), strict=True)
    ]
    if replaced_ids := [row["id"] for row in rows if row["id"] in stored_ids]:
        for source in get_sources(table):
            db.session.execute(
                delete(source.model).where(source.condition, source.model.id.in_(replaced_ids)),
                {"user_id": user.id},
                execution_options={"synchronize_session": False},
            )
    insert_rows(table.model, [row for row in rows if not row["deleted"]])
    insert_rows(Tombstone, [row | {"table_name": table.name} for row in rows if row["deleted"]])


def insert_rows(model: type[Base], rows: list[Record]) -> None:
    if rows:
        db.session.execute(build_insert(model), {"rows": orjson.dumps(rows).decode()})


@cache
def build_insert(model: type[Base]) -> Executable:
    """Insert from one JSON parameter, which is much faster than a parameter per value."""
    table = Base.metadata.tables[model.__tablename__]
    rows = (
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*(column(item.name, item.type) for item in table.columns))
        .render_derived(with_types=True)
    )
    return insert(table).from_select(table.columns.keys(), select(rows))
