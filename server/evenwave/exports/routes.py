from uuid import UUID

from flask import Response, jsonify
from marshmallow import fields

from evenwave.api import Blueprint
from evenwave.auth.sessions import authenticate_request, get_current_user_id
from evenwave.errors import ApiError
from evenwave.exports import storage
from evenwave.exports.models import ExportStatus
from evenwave.exports.service import request_export
from evenwave.fields import ApiSchema, Choice

blueprint = Blueprint("exports", __name__)
blueprint.before_request(authenticate_request)


class ExportQuerySchema(ApiSchema):
    export_id = fields.UUID(required=True)


class PendingExportSchema(ApiSchema):
    status = Choice(ExportStatus.PENDING.value, required=True)


class ReadyExportSchema(ApiSchema):
    status = Choice(ExportStatus.READY.value, required=True)
    url = fields.String(required=True, metadata={"description": "Valid for 5 minutes."})
    file_name = fields.String(required=True)


@blueprint.get("/export")
@blueprint.doc(operationId="getExport")
@blueprint.arguments(ExportQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ReadyExportSchema)
@blueprint.alt_response(202, schema=PendingExportSchema, success=True)
def get_export(export_id: UUID) -> dict[str, str] | tuple[Response, int]:
    """Start or poll an export. The client picks a new `exportId` for each export."""
    export = request_export(get_current_user_id(), export_id)
    if export.status is ExportStatus.PENDING:
        return jsonify(status=export.status), 202
    if export.status is ExportStatus.FAILED:
        raise ApiError(
            503, "export_failed", "We couldn't prepare your export. Please try again later."
        )
    file_name = f"evenwave-export-{export.created_at:%Y-%m-%d}.zip"
    url = storage.create_download_url(storage.build_key(export.user_id, export.id), file_name)
    return {"status": export.status, "url": url, "file_name": file_name}
