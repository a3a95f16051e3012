"""Bearer tokens, each backed by a row of the sessions table."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from flask import g
from flask_jwt_extended import (
    JWTManager,
    create_access_token,
    decode_token,
    get_jwt,
    verify_jwt_in_request,
)
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import ColumnElement, delete, select, update

from evenwave.auth.hashing import hash_secret
from evenwave.auth.models import DeletionMarker, DeviceSession, User
from evenwave.clock import get_current_time
from evenwave.database import db
from evenwave.errors import ApiError

IDLE_TIMEOUT = timedelta(days=180)
# `last_used_at` is written at most this often, so that most reads write nothing.
LAST_USED_RESOLUTION = timedelta(minutes=5)
TOKEN_ERRORS = (JWTExtendedException, PyJWTError)

jwt = JWTManager()


def create_session(user: User, device_label: str | None) -> str:
    """Add a session to the transaction and return its token."""
    now = get_current_time()
    session = DeviceSession(
        user_id=user.id, device_label=device_label, created_at=now, last_used_at=now
    )
    db.session.add(session)
    db.session.flush()
    token: str = create_access_token(str(user.id), additional_claims={"sid": str(session.id)})
    return token


def authenticate_request() -> None:
    """Raise a 401 `ApiError` unless the request has the token of an active session."""
    try:
        verified_token = verify_jwt_in_request()
    except TOKEN_ERRORS:
        raise create_invalid_token_error() from None
    # Flask-JWT-Extended exempts OPTIONS, which Flask answers without calling a view.
    if verified_token:
        g.device_session = load_session(get_jwt())


def authenticate_token(token: str) -> DeviceSession:
    try:
        claims = decode_token(token)
    except TOKEN_ERRORS:
        raise create_invalid_token_error() from None
    return load_session(claims)


def get_current_session() -> DeviceSession:
    session: DeviceSession = g.device_session
    return session


def get_current_user_id() -> UUID:
    return get_current_session().user_id


def load_session(claims: dict[str, Any]) -> DeviceSession:
    session = db.session.get(DeviceSession, UUID(claims["sid"]))
    if session is None and is_account_deleted(claims["sub"]):
        raise create_account_deleted_error()
    now = get_current_time()
    if session is None or now - session.last_used_at >= IDLE_TIMEOUT:
        raise create_invalid_token_error()
    if now - session.last_used_at >= LAST_USED_RESOLUTION:
        update_session(session.id, last_used_at=now)
    return session


def is_account_deleted(user_id: str) -> bool:
    return db.session.get(DeletionMarker, hash_secret(user_id)) is not None


def update_session(session_id: UUID, **values: object) -> None:
    db.session.execute(update(DeviceSession).where(DeviceSession.id == session_id).values(values))
    db.session.commit()


def list_active_sessions(user_id: UUID) -> list[DeviceSession]:
    return list(
        db.session.scalars(
            select(DeviceSession)
            .where(DeviceSession.user_id == user_id, ~build_expiry_condition())
            .order_by(DeviceSession.last_used_at.desc(), DeviceSession.id)
        )
    )


def revoke_session(user_id: UUID, session_id: UUID) -> bool:
    """Return whether the user had this session."""
    revoked_id = db.session.scalar(
        delete(DeviceSession)
        .where(DeviceSession.user_id == user_id, DeviceSession.id == session_id)
        .returning(DeviceSession.id)
    )
    db.session.commit()
    return revoked_id is not None


def delete_expired_sessions() -> None:
    db.session.execute(delete(DeviceSession).where(build_expiry_condition()))
    db.session.commit()


def build_expiry_condition() -> ColumnElement[bool]:
    return DeviceSession.last_used_at <= get_current_time() - IDLE_TIMEOUT


def lock_user(user_id: UUID) -> User:
    """Lock the user's row until the transaction ends. This serializes the user's writes."""
    user = db.session.get(User, user_id, with_for_update=True, populate_existing=True)
    if user is None:
        raise create_account_deleted_error()
    return user


def create_invalid_token_error() -> ApiError:
    return create_unauthorized_error("invalid_token", "Please sign in again.")


def create_account_deleted_error() -> ApiError:
    return create_unauthorized_error("account_deleted", "This account has been deleted.")


def create_unauthorized_error(code: str, message: str) -> ApiError:
    return ApiError(401, code, message, headers={"WWW-Authenticate": "Bearer"})
