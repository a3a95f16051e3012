from typing import Any
from uuid import UUID

from evenwave.api import Blueprint
from evenwave.auth.schemas import SessionListSchema, SessionUpdateSchema
from evenwave.auth.sessions import (
    authenticate_request,
    get_current_session,
    get_current_user_id,
    list_active_sessions,
    revoke_session,
    update_session,
)
from evenwave.errors import ApiError

blueprint = Blueprint("sessions", __name__)
blueprint.before_request(authenticate_request)


@blueprint.post("/auth/sign-out")
@blueprint.doc(operationId="signOut")
@blueprint.response(204)
def sign_out() -> None:
    """Revoke this token."""
    revoke_session(get_current_user_id(), get_current_session().id)


@blueprint.get("/sessions")
@blueprint.doc(operationId="listSessions")
@blueprint.response(200, SessionListSchema)
def list_sessions() -> dict[str, Any]:
    """List the signed-in devices, most recently used first."""
    return {
        "sessions": [
            {
                "id": session.id,
                "device_label": session.device_label,
                "created_at": session.created_at,
                "last_used_at": session.last_used_at,
                "is_current": session.id == get_current_session().id,
            }
            for session in list_active_sessions(get_current_user_id())
        ]
    }


@blueprint.patch("/sessions/current")
@blueprint.doc(operationId="updateCurrentSession")
@blueprint.arguments(SessionUpdateSchema, as_kwargs=True)
@blueprint.response(204)
def update_current_session(device_label: str | None) -> None:
    """Change this device's label."""
    update_session(get_current_session().id, device_label=device_label)


@blueprint.delete("/sessions/<uuid:id>")
@blueprint.doc(operationId="revokeSession")
@blueprint.response(204)
@blueprint.alt_response(404, "NOT_FOUND")
def delete_session(id: UUID) -> None:
    """Sign a device out."""
    if not revoke_session(get_current_user_id(), id):
        raise ApiError(404, "not_found", "That device is already signed out.")
