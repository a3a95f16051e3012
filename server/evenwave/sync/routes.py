"""Each table has its own typed pair of routes."""

from typing import Any

from flask import Response, jsonify
from marshmallow import Schema, fields, validate

from evenwave import limits
from evenwave.api import Blueprint
from evenwave.auth.sessions import authenticate_request, get_current_user_id, list_active_sessions
from evenwave.fields import ApiSchema, BoundedList, Choice, OneOfSchemas
from evenwave.sync.push import push_records
from evenwave.sync.reads import read_latest_cursors, read_page
from evenwave.sync.record_schemas import TombstoneSchema
from evenwave.sync.tables import SYNCED_TABLES, SyncedTable

blueprint = Blueprint("sync", __name__)
blueprint.before_request(authenticate_request)

# A plain `Schema`, because the keys are table names and stay in snake_case.
CursorsSchema = Schema.from_dict(
    {table.name: fields.String(required=True) for table in SYNCED_TABLES}, name="Cursors"
)


class SyncStatusSchema(ApiSchema):
    cursors = fields.Nested(CursorsSchema, required=True)
    device_count = fields.Integer(required=True, metadata={"description": "Active sessions."})


class PullQuerySchema(ApiSchema):
    since = fields.String(
        load_default="0",
        validate=validate.Regexp(r"^[0-9]{1,18}$", error="Not a cursor from this server."),
    )


@blueprint.get("/sync")
@blueprint.doc(operationId="getSyncStatus")
@blueprint.response(200, SyncStatusSchema)
def get_sync_status() -> dict[str, Any]:
    """Get each table's latest cursor. A table whose cursor equals the client's has no changes."""
    user_id = get_current_user_id()
    # Counted first: `read_latest_cursors` makes the planner avoid sorting from then on.
    device_count = len(list_active_sessions(user_id))
    return {"cursors": read_latest_cursors(user_id), "device_count": device_count}


def register_pull_route(table: SyncedTable) -> None:
    type_name = table.model.__name__
    page_schema = ApiSchema.from_dict(
        {
            "records": fields.List(
                OneOfSchemas(table.output_schema, TombstoneSchema), required=True
            ),
            "cursor": fields.String(required=True),
            "has_more": fields.Boolean(required=True),
        },
        name=f"{type_name}Page",
    )

    @blueprint.get(f"/sync/{table.name}", endpoint=f"pull_{table.name}")
    @blueprint.doc(operationId=f"pull{type_name}s")
    @blueprint.arguments(PullQuerySchema, location="query", as_kwargs=True)
    @blueprint.response(200, page_schema)
    def pull(since: str) -> Response:
        """Get a page of the changes after a cursor."""
        page = read_page(table, get_current_user_id(), int(since))
        return jsonify(records=page.records, cursor=page.cursor, hasMore=page.has_more)


def register_push_route(table: SyncedTable) -> None:
    type_name = table.model.__name__
    pushed_record = OneOfSchemas(type(table.input_schema), TombstoneSchema)
    request_schema = ApiSchema.from_dict(
        {"records": BoundedList(pushed_record, limits.BATCH_SIZE, required=True)},
        name=f"{type_name}PushRequest",
    )
    result_schema = ApiSchema.from_dict(
        {
            "id": fields.String(
                required=True,
                allow_none=True,
                metadata={"description": "Null if the record had no readable id."},
            ),
            "status": Choice("applied", "stale", "rejected", required=True),
            "errors": fields.Dict(keys=fields.String(), values=fields.List(fields.String())),
            "record": OneOfSchemas(table.output_schema, TombstoneSchema),
        },
        name=f"{type_name}PushResult",
    )
    response_schema = ApiSchema.from_dict(
        {"results": fields.List(fields.Nested(result_schema), required=True)},
        name=f"{type_name}PushResponse",
    )

    @blueprint.post(f"/sync/{table.name}", endpoint=f"push_{table.name}")
    @blueprint.doc(operationId=f"push{type_name}s")
    @blueprint.arguments(request_schema, as_kwargs=True)
    @blueprint.response(200, response_schema)
    def push(records: list[Any]) -> Response:
        """Store a batch of records and deletions. An invalid record blocks no other."""
        return jsonify(results=push_records(table, get_current_user_id(), records))


for synced_table in SYNCED_TABLES:
    register_pull_route(synced_table)
    register_push_route(synced_table)
